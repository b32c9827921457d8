// Keeps one connection listening for changed tiles, and reconnects when it fails.

import type { TileChange } from '@highbeam/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Settings } from '../../config/settings';
import type { Logger } from '../../logger';
import { parseTileKey, TILE_CHANNEL } from './tileChannel';

const HEARTBEAT_INTERVAL_MS = 500;
export const LISTENER_LEASE_MS = 2000;
const RECONNECT_DELAY_MS = 500;

interface TileListenerOptions {
  settings: Settings;
  logger: Logger;
  onChange(change: TileChange): void;
  /** Called when any tile may have changed without a notification. */
  onReset(): void;
}

export interface TileListener {
  /**
   * Tells whether notifications are arriving. Each heartbeat renews a lease, so
   * a connection that stalls without closing turns this false within LISTENER_LEASE_MS.
   */
  isListening(): boolean;
  stop(): Promise<void>;
}

/** Rejects if the first connection fails; later failures are retried. */
export async function startTileListener({
  settings,
  logger,
  onChange,
  onReset,
}: TileListenerOptions): Promise<TileListener> {
  const stopController = new AbortController();
  const { signal } = stopController;
  let client: pg.Client | null = null;
  let leaseEndMs = 0;

  async function renewLease(connection: pg.Client): Promise<void> {
    const sentAtMs = performance.now();
    // LISTEN is idempotent, so it also serves as the heartbeat.
    await connection.query(`listen ${TILE_CHANNEL}`);
    leaseEndMs = sentAtMs + LISTENER_LEASE_MS;
  }

  async function openConnection(): Promise<pg.Client> {
    const connection = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: 'highbeam-listener',
      connectionTimeoutMillis: settings.databaseTimeoutMs,
      query_timeout: settings.databaseTimeoutMs,
    });
    // The next heartbeat fails and reconnects.
    connection.on('error', () => {
      leaseEndMs = 0;
    });
    connection.on('notification', ({ payload = '' }) => {
      const change = parseTileKey(payload);
      if (change) onChange(change);
      else onReset();
    });
    try {
      await connection.connect();
      await renewLease(connection);
      return connection;
    } catch (error) {
      await connection.end();
      throw error;
    }
  }

  async function maintainConnection(): Promise<void> {
    while (!signal.aborted) {
      try {
        if (client) {
          await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
          await renewLease(client);
        } else {
          await sleep(RECONNECT_DELAY_MS, undefined, { signal });
          client = await openConnection();
          onReset();
          logger.info('Tile listener reconnected');
        }
      } catch (error) {
        if (client && !signal.aborted) {
          logger.warn({ err: error }, 'Tile listener disconnected');
          void client.end();
          client = null;
        }
      }
    }
    await client?.end();
  }

  client = await openConnection();
  const maintenanceLoop = maintainConnection();

  return {
    isListening: () => client !== null && performance.now() < leaseEndMs,
    async stop() {
      stopController.abort();
      await maintenanceLoop;
    },
  };
}
