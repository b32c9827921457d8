// The dependencies that routers, services and jobs are handed.

import type { Settings } from './config/settings';
import type { Database } from './db/client';
import type { Logger } from './logger';
import type { Mailer } from './services/mail/mailer';
import type { TileService } from './services/tiles/tileService';

export interface Clock {
  now(): Date;
}

export interface ServerContext extends Clock {
  database: Database;
  settings: Settings;
  logger: Logger;
  /** Null when mail is not configured. */
  mailer: Mailer | null;
  tiles: TileService;
}
