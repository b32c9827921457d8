// Finds and purges ended events, for the sweep job.

import { DAY_MS, TILE_ID_LENGTH } from '@highbeam/shared';
import { and, gt, inArray, lte } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { events } from '../../db/schema';

/** How long an ended event stays in its owner's list of reports. */
const RETENTION_MS = DAY_MS;
const PURGE_BATCH_SIZE = 500;

/** Lists the tiles in which an event ended in the interval (since, until]. */
export async function listTilesWithEndedEvents(
  database: Database,
  since: Date,
  until: Date
): Promise<Set<string>> {
  const endedEvents = await database
    .select({ geohash: events.geohash })
    .from(events)
    .where(and(gt(events.expiresAt, since), lte(events.expiresAt, until)));
  return new Set(
    endedEvents.map(({ geohash }) => geohash.slice(0, TILE_ID_LENGTH))
  );
}

/** Skips locked rows, so it never waits for a request or another instance. */
export async function purgeEndedEvents(
  database: Database,
  now: Date
): Promise<void> {
  const nextBatch = database
    .select({ id: events.id })
    .from(events)
    .where(lte(events.expiresAt, new Date(now.getTime() - RETENTION_MS)))
    .limit(PURGE_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const { rowCount } = await database
    .delete(events)
    .where(inArray(events.id, nextBatch));
  if (rowCount !== 0) await purgeEndedEvents(database, now);
}
