// Looks up how many places each word pattern matches, for one search.

import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { placeWords } from '../../db/schema';
import type { WordPattern } from './interpretations';

type Pattern = Pick<WordPattern, 'text' | 'isPrefix'>;

export interface Dictionary {
  /** Fetches, in one query, the counts that have not been fetched before. */
  loadCounts(patterns: readonly Pattern[]): Promise<void>;
  /** Sums fetched counts; Infinity when a prefix starts too many words. */
  countPlaces(...patterns: Pattern[]): number;
}

const MAX_WORDS_PER_PREFIX = 1000;

/** Returns the inclusive end of the pattern's range; "{" sorts after "z". */
function getRangeEnd({ text, isPrefix }: Pattern): string {
  return isPrefix ? `${text}{` : text;
}

export function createDictionary(database: Queryable): Dictionary {
  const countsByRangeEnd = new Map<string, number>();

  async function loadCounts(patterns: readonly Pattern[]): Promise<void> {
    const rangeStarts: string[] = [];
    const rangeEnds: string[] = [];
    for (const pattern of patterns) {
      const rangeEnd = getRangeEnd(pattern);
      if (countsByRangeEnd.has(rangeEnd)) continue;
      countsByRangeEnd.set(rangeEnd, 0);
      rangeStarts.push(pattern.text);
      rangeEnds.push(rangeEnd);
    }
    if (rangeEnds.length === 0) return;

    const { rows } = await database.execute<{
      rangeEnd: string;
      wordCount: number;
      placeCount: number;
    }>(sql`
      select range_end as "rangeEnd",
        count(*)::int as "wordCount",
        sum(place_count)::float8 as "placeCount"
      from unnest(${sql.param(rangeStarts)}::text[], ${sql.param(rangeEnds)}::text[])
        as ranges (range_start, range_end),
      lateral (
        select place_count from ${placeWords}
        where word between range_start and range_end
        order by word
        limit ${MAX_WORDS_PER_PREFIX}
      ) as words
      group by range_end`);
    for (const { rangeEnd, wordCount, placeCount } of rows) {
      const isComplete = wordCount < MAX_WORDS_PER_PREFIX;
      countsByRangeEnd.set(rangeEnd, isComplete ? placeCount : Infinity);
    }
  }

  function countPlaces(...patterns: Pattern[]): number {
    return patterns.reduce(
      (sum, pattern) => sum + (countsByRangeEnd.get(getRangeEnd(pattern)) ?? 0),
      0
    );
  }

  return { loadCounts, countPlaces };
}
