// Reads the visible cameras and the live events under a set of geohash prefixes.
// Rows have a total order, so equal contents give equal bytes and equal ETags.

import { and, gt, ne } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { matchGeohashPrefixes } from '../../db/geohashPrefixes';
import { cameras, events } from '../../db/schema';
import { serializeEvent, serializeTileCamera } from '../reports/serializers';
import type { TileContent } from './tilePayload';

export async function queryCameraTiles(
  database: Database,
  prefixes: readonly string[]
): Promise<TileContent> {
  const rows = await database
    .select({
      id: cameras.id,
      type: cameras.type,
      lat: cameras.lat,
      lng: cameras.lng,
      countryCode: cameras.countryCode,
      limitKmh: cameras.limitKmh,
      directionDeg: cameras.directionDeg,
      status: cameras.status,
      lastConfirmedAt: cameras.lastConfirmedAt,
    })
    .from(cameras)
    .where(
      and(
        matchGeohashPrefixes(cameras.geohash, prefixes),
        ne(cameras.status, 'hidden')
      )
    )
    .orderBy(cameras.geohash, cameras.id);
  return {
    document: { cameras: rows.map(serializeTileCamera) },
    expiresAtMs: Infinity,
  };
}

export async function queryEventTiles(
  database: Database,
  prefixes: readonly string[],
  now: Date
): Promise<TileContent> {
  const rows = await database
    .select()
    .from(events)
    .where(
      and(
        matchGeohashPrefixes(events.geohash, prefixes),
        gt(events.expiresAt, now)
      )
    )
    .orderBy(events.geohash, events.id);
  return {
    document: { events: rows.map(serializeEvent) },
    expiresAtMs: rows.reduce(
      (earliestMs, row) => Math.min(earliestMs, row.expiresAt.getTime()),
      Infinity
    ),
  };
}
