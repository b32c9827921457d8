// Migrates the database, wires the server's parts together and listens.

import { createApp } from './app';
import type { Settings } from './config/settings';
import type { Clock, ServerContext } from './context';
import { createDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import {
  createHttpServer,
  drainHttpServer,
  startListening,
} from './httpServer';
import { startSweepJob } from './jobs/sweepJob';
import { createLogger, type Logger } from './logger';
import { startLiveServer } from './services/live/liveServer';
import type { Mailer } from './services/mail/mailer';
import { createRoutingEngine } from './services/routing/routingEngine';
import { startTileService } from './services/tiles/tileService';

export interface ServerOptions {
  settings: Settings;
  mailer: Mailer | null;
  clock?: Clock;
  logger?: Logger;
}

export interface RunningServer {
  url: string;
  port: number;
  context: ServerContext;
  /** Finishes running requests, then releases every resource. Idempotent. */
  close(): Promise<void>;
}

export async function startServer({
  settings,
  mailer,
  clock = { now: () => new Date() },
  logger = createLogger(settings.logLevel),
}: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl);

  const cleanups: (() => Promise<unknown>)[] = [];
  async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  }

  try {
    const now = () => clock.now();
    const database = createDatabase(settings);
    cleanups.push(() => database.$client.end());

    const tiles = await startTileService({ database, settings, logger, now });
    cleanups.push(() => tiles.stop());

    const routingEngine = createRoutingEngine(settings, logger);
    cleanups.push(() => routingEngine.close());

    const context = { database, settings, logger, now, mailer, tiles };
    const sweepJob = startSweepJob(context);
    cleanups.push(() => sweepJob.stop());

    const httpServer = createHttpServer(createApp(context, routingEngine));
    const liveServer = startLiveServer(httpServer, tiles.changes);
    cleanups.push(() =>
      Promise.all([drainHttpServer(httpServer), liveServer.stop()])
    );

    const address = await startListening(httpServer, settings);
    let shutdown: Promise<void> | undefined;
    return { ...address, context, close: () => (shutdown ??= runCleanups()) };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
