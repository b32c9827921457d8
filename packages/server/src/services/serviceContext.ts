// The part of the server's context that the community services need. Operator
// commands build one without starting a server.

import type { Clock } from '../context';
import type { Database } from '../db/client';
import type { TileWriter } from './tiles/tileWriter';

export interface ServiceContext extends Clock {
  database: Database;
  tiles: TileWriter;
}
