// Once a minute: announces expired events, and deletes old events and throttle
// counters. Every instance runs it. No read depends on it for correctness.

import { MINUTE_MS } from '@highbeam/shared';
import type { ServerContext } from '../context';
import {
  listTilesWithEndedEvents,
  purgeEndedEvents,
} from '../services/reports/endedEvents';
import { deleteExpiredCounters } from '../services/throttling/throttle';

export interface SweepJob {
  /** Resolves when a running sweep has finished. */
  stop(): Promise<void>;
}

export function startSweepJob(
  context: ServerContext,
  intervalMs = MINUTE_MS
): SweepJob {
  const { database, logger, tiles } = context;
  let announcedUntil = context.now();
  let runningSweep: Promise<void> | null = null;

  async function runSweep(): Promise<void> {
    const now = context.now();
    const tileIds = await listTilesWithEndedEvents(
      database,
      announcedUntil,
      now
    );
    // Each instance tells only its own subscribers, so each is told once. A
    // cached tile expires by itself with its earliest event.
    for (const tile of tileIds) {
      tiles.changes.emit('change', { tile, kind: 'events' });
    }
    announcedUntil = now;
    await purgeEndedEvents(database, now);
    await deleteExpiredCounters(database);
  }

  const timer = setInterval(() => {
    runningSweep ??= runSweep()
      .catch(error => logger.error({ err: error }, 'Sweep failed'))
      .finally(() => {
        runningSweep = null;
      });
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await runningSweep;
    },
  };
}
