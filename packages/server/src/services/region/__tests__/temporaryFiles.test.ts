import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDiskIndex, createDiskList } from '../temporaryFiles';

test('a disk index finds the ids that were added, and no others', () => {
  // Node ids exceed 32 bits, and the counts span several pages.
  const getId = index => 2 ** 33 + 2 * index;
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 800 }), entryCount => {
      const diskIndex = createDiskIndex();
      const entries = Array.from({ length: entryCount }, (_, index) => [
        index / 7,
        index + 1,
      ]);
      entries.forEach(([first, second], index) =>
        diskIndex.addEntry(getId(index), first, second)
      );

      const found = entries.map((_, index) =>
        diskIndex.findEntry(getId(index))
      );
      const missing = [getId(-1), getId(0) + 1, getId(entryCount)].map(
        diskIndex.findEntry
      );
      diskIndex.close();

      expect(found).toEqual(entries);
      expect(missing).toEqual([null, null, null]);
    }),
    { seed: 1, numRuns: 20, examples: [[0], [256], [257]] }
  );
});

test('a disk list returns its batches in order', () => {
  const list = createDiskList();
  list.appendItems(['Łódź', 'Київ']);
  list.appendItems([]);
  list.appendItems(['Ordino']);
  expect([...list.readItems()]).toEqual(['Łódź', 'Київ', 'Ordino']);
  list.close();
});
