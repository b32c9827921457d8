// Names a region's database, directory and phone storage, so that no two regions share one.

import { createHash } from 'node:crypto';
import path from 'node:path';
import { PRACTICE_TOWN_PATH } from '../town/practiceTown';
import { CACHE_DIRECTORY } from './paths';

export const DEFAULT_REGION_ID = 'town';

/** Keeps the database name within PostgreSQL's 63 characters. */
const MAX_SLUG_LENGTH = 24;

function getFileId(filePath: string): string {
  if (filePath === PRACTICE_TOWN_PATH) return DEFAULT_REGION_ID;
  const slug = path
    .basename(filePath, '.osm.pbf')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_')
    .slice(0, MAX_SLUG_LENGTH);
  const pathHash = createHash('sha256').update(filePath).digest('hex');
  return `${slug}_${pathHash.slice(0, 6)}`;
}

export function getRegionId(filePath: string, isSeeded: boolean): string {
  const fileId = getFileId(path.resolve(filePath));
  return isSeeded ? fileId : `${fileId}_empty`;
}

export function getDatabaseName(regionId: string): string {
  return `highbeam_dev_${regionId}`;
}

export function getRegionDirectory(regionId: string): string {
  return path.join(CACHE_DIRECTORY, 'regions', regionId);
}
