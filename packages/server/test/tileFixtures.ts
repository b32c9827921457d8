// Writes cameras and events straight through a tile writer, with no account.

import { encodeGeohash, HOUR_MS, type LatLng } from '@highbeam/shared';
import { cameras, events } from '../src/db/schema';
import type { TileWriter } from '../src/services/tiles/tileWriter';

/** Options for `vi.waitFor` and `expect.poll` that suit a loaded machine. */
export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

let allocatedTileCount = 0;

/** Returns a position in a tile that no earlier call has returned. */
export function allocateTile(): { tile: string; position: LatLng } {
  const position = { lat: 52.1, lng: allocatedTileCount++ * 0.5 };
  return { tile: encodeGeohash(position, 4), position };
}

export function insertCamera(
  writer: TileWriter,
  fields: LatLng & Partial<typeof cameras.$inferInsert>
) {
  return writer.runTileTransaction(async (transaction, markTileChanged) => {
    const [camera] = await transaction
      .insert(cameras)
      .values({
        type: 'fixed',
        geohash: encodeGeohash(fields),
        countryCode: 'NL',
        createdAt: new Date(),
        lastConfirmedAt: new Date(),
        ...fields,
      })
      .returning();
    markTileChanged('cameras', camera.geohash);
    return camera;
  });
}

export function insertEvent(
  writer: TileWriter,
  fields: LatLng & Partial<typeof events.$inferInsert>
) {
  return writer.runTileTransaction(async (transaction, markTileChanged) => {
    const [event] = await transaction
      .insert(events)
      .values({
        type: 'police',
        geohash: encodeGeohash(fields),
        createdAt: new Date(),
        expiresAt: new Date(Date.now() + HOUR_MS),
        ...fields,
      })
      .returning();
    markTileChanged('events', event.geohash);
    return event;
  });
}
