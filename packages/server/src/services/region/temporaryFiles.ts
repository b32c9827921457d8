// Disk-backed collections that keep the import's memory use independent of the
// number of nodes and places in the extract.

import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  openSync,
  readSync,
  unlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Maps an id to a pair of numbers. Ids must be added in ascending order. */
export interface DiskIndex {
  addEntry(id: number, first: number, second: number): void;
  findEntry(id: number): [first: number, second: number] | null;
  close(): void;
}

/** A list of JSON-serialisable items that is written and read in batches. */
export interface DiskList<Item> {
  appendItems(items: Item[]): void;
  readItems(): Generator<Item>;
  close(): void;
}

const VALUES_PER_ENTRY = 3;
const VALUES_PER_PAGE = 256 * VALUES_PER_ENTRY;

/** The file is unlinked at once, so even a killed import leaves nothing. */
function openTemporaryFile(): number {
  const filePath = path.join(tmpdir(), `highbeam-import-${randomUUID()}`);
  const descriptor = openSync(filePath, 'wx+');
  unlinkSync(filePath);
  return descriptor;
}

/** Returns the index of the last value that is at most `target`, or -1. */
function findFloorIndex(sortedValues: number[], target: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function createDiskIndex(): DiskIndex {
  const descriptor = openTemporaryFile();
  const firstIdsOfPages: number[] = [];
  const lastPage = new Float64Array(VALUES_PER_PAGE);
  const readBuffer = new Float64Array(VALUES_PER_PAGE);
  let lastPageLength = 0;

  function readPage(pageIndex: number): Float64Array {
    if (pageIndex === firstIdsOfPages.length - 1) {
      return lastPage.subarray(0, lastPageLength);
    }
    readSync(descriptor, readBuffer, {
      position: pageIndex * readBuffer.byteLength,
    });
    return readBuffer;
  }

  return {
    addEntry(id, first, second) {
      if (lastPageLength === VALUES_PER_PAGE) {
        appendFileSync(descriptor, new Uint8Array(lastPage.buffer));
        lastPageLength = 0;
      }
      if (lastPageLength === 0) firstIdsOfPages.push(id);
      lastPage[lastPageLength++] = id;
      lastPage[lastPageLength++] = first;
      lastPage[lastPageLength++] = second;
    },
    findEntry(id) {
      const pageIndex = findFloorIndex(firstIdsOfPages, id);
      if (pageIndex < 0) return null;
      const page = readPage(pageIndex);
      for (let offset = 0; offset < page.length; offset += VALUES_PER_ENTRY) {
        if (page[offset] === id) return [page[offset + 1], page[offset + 2]];
      }
      return null;
    },
    close: () => closeSync(descriptor),
  };
}

export function createDiskList<Item>(): DiskList<Item> {
  const descriptor = openTemporaryFile();
  const batchByteLengths: number[] = [];

  return {
    appendItems(items) {
      const bytes = Buffer.from(JSON.stringify(items));
      appendFileSync(descriptor, bytes);
      batchByteLengths.push(bytes.length);
    },
    *readItems() {
      let position = 0;
      for (const byteLength of batchByteLengths) {
        const bytes = Buffer.allocUnsafe(byteLength);
        position += readSync(descriptor, bytes, { position });
        yield* JSON.parse(bytes.toString()) as Item[];
      }
    },
    close: () => closeSync(descriptor),
  };
}
