// Turns an .osm.pbf into what the preview and the dev seed need.

import path from 'node:path';
import { RegionImportError } from '../../packages/server/src/services/region/errors';
import { PRACTICE_TOWN_PATH } from '../town/practiceTown';
import { buildBaseMap } from './baseMap';
import { listMappedCameras } from './cameras';
import { readExtract } from './extract';
import { listExtractDrives } from './extractDrives';
import { getRegionOverview } from './overview';
import { buildRoadNetwork } from './roadNetwork';
import { listTownDrives } from './townDrives';
import type { Region } from './types';

/** Throws a `RegionImportError` for a file that is unreadable, too large or has no roads. */
export async function loadRegion(osmPbfPath: string): Promise<Region> {
  const extract = await readExtract(osmPbfPath);
  const network = buildRoadNetwork(extract);
  if (network.edges.length === 0)
    throw new RegionImportError(`${osmPbfPath} contains no roads.`);
  const overview = getRegionOverview(osmPbfPath, extract, network);
  const mappedCameras = listMappedCameras(extract, network);
  const isPracticeTown = path.resolve(osmPbfPath) === PRACTICE_TOWN_PATH;
  return {
    ...overview,
    isPracticeTown,
    cameras: mappedCameras.map(({ camera }) => camera),
    drives: isPracticeTown
      ? listTownDrives(mappedCameras, network)
      : listExtractDrives(mappedCameras, overview.center, network),
    baseMap: buildBaseMap(extract),
  };
}
