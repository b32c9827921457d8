// A fragment is the JSON of one geohash prefix's items. Phones request different
// combinations of the same tiles, so responses are assembled from fragments.

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TileItem } from './tileQueries';

export interface TileFragment {
  /** Comma-separated JSON objects, without the array's brackets. */
  body: Uint8Array;
  /** When the first event in it expires; Infinity if it holds none. */
  expiresAtMs: number;
}

/** Sorts `prefixes`, and removes those that another one covers. */
export function normalizePrefixes(prefixes: readonly string[]): string[] {
  const normalized: string[] = [];
  for (const prefix of prefixes.toSorted()) {
    const previous = normalized.at(-1);
    if (!previous || !prefix.startsWith(previous)) normalized.push(prefix);
  }
  return normalized;
}

function encodeFragment(items: TileItem[]): TileFragment {
  const json = JSON.stringify(items.map(item => item.resource));
  return {
    body: new TextEncoder().encode(json.slice(1, -1)),
    expiresAtMs: items.reduce(
      (earliestMs, item) => Math.min(earliestMs, item.expiresAtMs),
      Infinity
    ),
  };
}

/** Loads that start in the same turn of the event loop share one query. */
export function createFragmentLoader(
  queryItems: (prefixes: string[]) => Promise<TileItem[]>
): (prefix: string) => Promise<TileFragment> {
  const pendingPrefixes: string[] = [];
  let batch: Promise<TileItem[]>;
  return async prefix => {
    if (pendingPrefixes.length === 0) {
      batch = yieldToEventLoop().then(() =>
        queryItems(pendingPrefixes.splice(0))
      );
    }
    pendingPrefixes.push(prefix);
    const items = await batch;
    return encodeFragment(
      items.filter(item => item.geohash.startsWith(prefix))
    );
  };
}
