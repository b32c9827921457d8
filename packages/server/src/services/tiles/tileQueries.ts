// Reads the visible cameras and the live events under a set of geohash prefixes.
// Rows have a total order, so equal contents give equal bytes and equal ETags.

import type { RoadEvent, TileCamera } from '@highbeam/shared';
import { and, gt, ne } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { matchGeohashPrefixes } from '../../db/geohashPrefixes';
import { cameras, events } from '../../db/schema';
import { serializeEvent, serializeTileCamera } from '../reports/serializers';

export interface TileItem {
  geohash: string;
  resource: TileCamera | RoadEvent;
  /** Infinity for a camera. */
  expiresAtMs: number;
}

export async function queryCameraTiles(
  database: Database,
  prefixes: readonly string[]
): Promise<TileItem[]> {
  const rows = await database
    .select({
      id: cameras.id,
      type: cameras.type,
      lat: cameras.lat,
      lng: cameras.lng,
      geohash: cameras.geohash,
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
  return rows.map(row => ({
    geohash: row.geohash,
    resource: serializeTileCamera(row),
    expiresAtMs: Infinity,
  }));
}

export async function queryEventTiles(
  database: Database,
  prefixes: readonly string[],
  now: Date
): Promise<TileItem[]> {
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
  return rows.map(row => ({
    geohash: row.geohash,
    resource: serializeEvent(row),
    expiresAtMs: row.expiresAt.getTime(),
  }));
}
