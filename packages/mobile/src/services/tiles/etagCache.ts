// The ETags of recent tile requests. An ETag covers a whole request, so it is
// dropped as soon as the cached content of any of its tiles changes.

import type { Row } from '../storage/phoneStorage';

const MAX_ENTRY_COUNT = 16;

interface EtagEntry {
  /** Sorted, as in the request's URL. */
  tileIds: string[];
  etag: string;
}

export interface EtagCache {
  findEtag(tileIds: string[]): string | undefined;
  /** Returns the tiles of the smallest known request that includes `tileIds`. */
  findCoveringRequest(tileIds: string[]): string[] | undefined;
  saveEtag(tileIds: string[], etag: string): void;
  dropEtags(changedTileIds: readonly string[]): void;
}

/** Without `row`, the ETags last until the app ends. */
export function createEtagCache(row?: Row<EtagEntry[]>): EtagCache {
  let entries = row?.readValue() ?? [];

  function setEntries(nextEntries: EtagEntry[]): void {
    entries = nextEntries;
    void row?.writeValue(entries);
  }

  function isEntryFor(entry: EtagEntry, tileIds: string[]): boolean {
    return entry.tileIds.join() === tileIds.join();
  }

  return {
    findEtag: tileIds =>
      entries.find(entry => isEntryFor(entry, tileIds))?.etag,
    findCoveringRequest: tileIds =>
      entries
        .map(entry => entry.tileIds)
        .filter(entryTileIds =>
          tileIds.every(tileId => entryTileIds.includes(tileId))
        )
        .sort((first, second) => first.length - second.length)[0],
    saveEtag(tileIds, etag) {
      const otherEntries = entries.filter(entry => !isEntryFor(entry, tileIds));
      setEntries([...otherEntries, { tileIds, etag }].slice(-MAX_ENTRY_COUNT));
    },
    dropEtags(changedTileIds) {
      const validEntries = entries.filter(
        entry => !changedTileIds.some(tileId => entry.tileIds.includes(tileId))
      );
      if (validEntries.length < entries.length) setEntries(validEntries);
    },
  };
}
