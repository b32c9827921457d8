// Runs index scans and returns the most prominent places of each.

import { METRES_PER_DEGREE, type LatLng } from '@highbeam/shared';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { places } from '../../db/schema';
import { MAX_ROWS_PER_SCAN, type IndexScan } from './indexScans';
import type { Interpretation } from './interpretations';

type CandidateRow = Omit<
  typeof places.$inferSelect,
  'importance' | 'lexemes'
> & {
  /** The place's importance, less a penalty for its distance. */
  prominence: number;
};

export type Candidate = CandidateRow & { interpretation: Interpretation };

const CANDIDATES_PER_SCAN = 20;
// The penalty is 3 at 1 km, 13 at 10 km, 28 at 100 km and 44 at 1,000 km.
const DISTANCE_WEIGHT = 7;
const DISTANCE_SCALE_DEG = 2000 / METRES_PER_DEGREE;

function buildProminence(near: LatLng | null): SQL {
  if (!near) return sql`importance`;
  // An equirectangular distance that wraps at the 180th meridian.
  const deltaLng = sql`(180 - abs(180 - abs(lng - ${near.lng})))`;
  const distanceDeg = sql`sqrt(
    (lat - ${near.lat}) ^ 2 + (${deltaLng} * cosd(${near.lat})) ^ 2)`;
  return sql`importance - ${DISTANCE_WEIGHT} * ln(1 + ${distanceDeg} / ${DISTANCE_SCALE_DEG})`;
}

/** A place appears once for each scan that finds it. */
export async function findCandidates(
  database: Queryable,
  scans: IndexScan[],
  near: LatLng | null
): Promise<Candidate[]> {
  // "is true" keeps the planner from adding the filter to the index condition.
  const { rows } = await database.execute<
    CandidateRow & { scanIndex: number }
  >(sql`
    select scans.ordinality::int - 1 as "scanIndex", candidates.*
    from unnest(
      ${sql.param(scans.map(scan => scan.indexQuery))}::tsquery[],
      ${sql.param(scans.map(scan => scan.filterQuery))}::tsquery[],
      ${sql.param(scans.map(scan => scan.interpretation.countryCode))}::text[]
    ) with ordinality as scans (index_query, filter_query, required_country),
    lateral (
      select *, ${buildProminence(near)} as prominence
      from (
        select id, name, locality, country_code as "countryCode", lat, lng,
          importance, spellings
        from ${places}
        where lexemes @@ index_query
          and (lexemes @@ filter_query) is true
          and (required_country is null or country_code = required_country)
        limit ${MAX_ROWS_PER_SCAN}
      ) as matches
      order by prominence desc
      limit ${CANDIDATES_PER_SCAN}
    ) as candidates`);
  return rows.map(({ scanIndex, ...row }) => ({
    ...row,
    interpretation: scans[scanIndex].interpretation,
  }));
}
