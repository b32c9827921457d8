// Column types and check conditions that several tables share.

import { LIMIT_STEP, MAX_LIMIT_KMH, MIN_LIMIT_KMH } from '@highbeam/shared';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { customType, timestamp } from 'drizzle-orm/pg-core';

/** The "C" collation lets a B-tree index serve prefix ranges. */
export const geohash = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

/** Has no default: every time comes from the server's injected clock. */
export function timestamptz(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

export function isValidPosition(
  table: Record<'lat' | 'lng' | 'geohash', Column>
): SQL {
  return sql`${table.lat} between -90 and 90 and ${table.lng} between -180 and 180 and length(${table.geohash}) = 7`;
}

export function isValidDirection(directionDeg: Column): SQL {
  return sql`${directionDeg} between 0 and 359`;
}

export function isValidLimit(limitKmh: Column): SQL {
  return sql`${limitKmh} between ${MIN_LIMIT_KMH} and ${MAX_LIMIT_KMH} and ${limitKmh} % ${LIMIT_STEP} = 0`.inlineParams();
}

export function hasValidVoteTotals(
  table: Record<'upVotes' | 'downVotes', Column>
): SQL {
  return sql`${table.upVotes} >= 0 and ${table.downVotes} >= 0`;
}
