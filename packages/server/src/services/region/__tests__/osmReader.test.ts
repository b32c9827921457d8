import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { encodeOsmPbf } from '../../../../../../dev/town/osmPbfWriter';
import {
  createGridTown,
  createScratchDirectory,
} from '../../../../test/regionFixtures';
import { RegionImportError } from '../errors';
import { readOsmElements } from '../osmReader';

const { nodes, ways } = createGridTown('Gridton', { lat: 52.1, lng: 5.1 }).data;
const bytes = encodeOsmPbf({ nodes, ways });
const directory = await createScratchDirectory();

afterAll(() => rm(directory, { recursive: true }));

async function readElements(content) {
  const filePath = path.join(directory, 'grid.osm.pbf');
  await writeFile(filePath, content);
  const elements = [];
  for await (const block of readOsmElements(filePath)) elements.push(...block);
  return elements;
}

test('reads every node and way', async () => {
  expect(await readElements(bytes)).toMatchObject([
    ...nodes.map(({ id, lat }) => ({
      type: 'node',
      id,
      lat: expect.closeTo(lat, 6),
    })),
    ...ways.map(({ id, nodeIds, tags }) => ({
      type: 'way',
      id,
      refs: nodeIds,
      tags,
    })),
  ]);
});

test('rejects a file that is cut at any byte inside a block', async () => {
  const blockEnds = [
    encodeOsmPbf({ nodes: [] }).length,
    encodeOsmPbf({ nodes }).length,
  ];
  for (let length = 0; length < bytes.length; length += 1) {
    if (blockEnds.includes(length)) continue;
    await expect(readElements(bytes.subarray(0, length))).rejects.toThrow(
      RegionImportError
    );
  }
});

test('names a file that does not exist', async () => {
  const blocks = readOsmElements(path.join(directory, 'missing.osm.pbf'));
  await expect(blocks.next()).rejects.toThrow('missing.osm.pbf cannot be read');
});
