// Builds small extracts for tests, with positions in metres east and north.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { encodeOsmPbf, type OsmData, type Tags } from '../../town/osmPbfWriter';
import { convertToLatLng } from '../../town/plane';
import { loadRegion } from '../loadRegion';

export function createNode(id: number, x: number, y: number, tags?: Tags) {
  return { id, ...convertToLatLng([x, y]), tags };
}

/** The file is deleted when the current test finishes. */
export async function writeExtract(data: OsmData): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'highbeam-extract-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'sample.osm.pbf');
  await writeFile(filePath, encodeOsmPbf(data));
  return filePath;
}

export async function loadFixtureRegion(data: OsmData) {
  return loadRegion(await writeExtract(data));
}
