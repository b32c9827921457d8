// Small extracts for the tests of the region import, search and routing.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  formatPosition,
  movePoint,
  type LatLng,
  type Place,
} from '@highbeam/shared';
import request from 'supertest';
import {
  encodeOsmPbf,
  type OsmData,
  type Tags,
} from '../../../dev/town/osmPbfWriter';
import { importRegion } from '../src/services/region/importRegion';

/** The path has a space in it, so that every test covers such paths. */
export function createScratchDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'highbeam test '));
}

export function createExtractBuilder() {
  const data: Required<OsmData> = { nodes: [], ways: [], relations: [] };

  function addNode(position: LatLng, tags?: Tags): number {
    return data.nodes.push({ id: data.nodes.length + 1, ...position, tags });
  }

  function addWay(nodeIds: number[], tags?: Tags): number {
    return data.ways.push({ id: data.ways.length + 1, nodeIds, tags });
  }

  /** Adds a square ring whose south-west corner is `corner`. */
  function addSquare(corner: LatLng, sideM: number, tags?: Tags): number {
    const northWest = movePoint(corner, 0, sideM);
    const nodeIds = [
      corner,
      northWest,
      movePoint(northWest, 90, sideM),
      movePoint(corner, 90, sideM),
    ].map(position => addNode(position));
    return addWay([...nodeIds, nodeIds[0]], tags);
  }

  /** Adds 200 m of road that runs east through `center`. */
  function addStreet(center: LatLng, tags: Tags): number {
    const nodeIds = [-100, 0, 100].map(offsetM =>
      addNode(movePoint(center, 90, offsetM))
    );
    return addWay(nodeIds, { highway: 'residential', ...tags });
  }

  async function writeExtract(filePath: string): Promise<string> {
    await writeFile(filePath, encodeOsmPbf(data));
    return filePath;
  }

  return { data, addNode, addWay, addSquare, addStreet, writeExtract };
}

/** Builds a town with a 3 by 3 street grid, 500 m apart, north-east of `corner`. */
export function createGridTown(name: string, corner: LatLng) {
  const extract = createExtractBuilder();
  extract.addNode(corner, { place: 'town', name });
  const offsetsM = [0, 500, 1000];
  const rows = offsetsM.map(northM =>
    offsetsM.map(eastM =>
      extract.addNode(movePoint(movePoint(corner, 0, northM), 90, eastM))
    )
  );
  const columns = offsetsM.map((_, index) => rows.map(row => row[index]));
  for (const nodeIds of [...rows, ...columns]) {
    extract.addWay(nodeIds, { highway: 'residential' });
  }
  return extract;
}

/** Imports the extract's places, and builds no routing tiles. */
export async function importPlaces(
  databaseUrl: string,
  extract: ReturnType<typeof createExtractBuilder>
): Promise<void> {
  const directory = await createScratchDirectory();
  const filePath = await extract.writeExtract(
    path.join(directory, 'places.osm.pbf')
  );
  await importRegion({ filePath, databaseUrl, regionDir: null }).finally(() =>
    rm(directory, { recursive: true })
  );
}

export async function requestPlaces(
  serverUrl: string,
  text: string,
  near?: LatLng
): Promise<Place[]> {
  const response = await request(serverUrl)
    .get('/search')
    .query({ q: text, near: near && formatPosition(near) })
    .expect(200);
  return response.body.places;
}

export function requestRoute(
  serverUrl: string,
  from: LatLng,
  to: LatLng,
  heading?: number
) {
  return request(serverUrl)
    .get('/route')
    .query({ from: formatPosition(from), to: formatPosition(to), heading });
}
