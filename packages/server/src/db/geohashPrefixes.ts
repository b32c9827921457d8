// The SQL condition for rows that lie in any of several geohash cells.

import { GEOHASH_LENGTH } from '@highbeam/shared';
import { between, or, sql, type Column, type SQL } from 'drizzle-orm';

/** Each prefix becomes one range scan of the B-tree index on `column`. */
export function matchGeohashPrefixes(
  column: Column,
  prefixes: readonly string[]
): SQL {
  const ranges = prefixes.map(prefix =>
    between(column, prefix, prefix.padEnd(GEOHASH_LENGTH, 'z'))
  );
  return or(...ranges) ?? sql`false`;
}
