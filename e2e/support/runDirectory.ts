// The files of one test run. Each run has its own directory, so runs can overlap.

import path from 'node:path';
import type { Region } from '../../dev/region/types';
import { CACHE_DIRECTORY } from '../../dev/server/paths';

// Workers inherit the variable from the runner's process.
process.env.E2E_RUN_ID ??= `${Date.now()}-${process.pid}`;

export const RUN_DIRECTORY = path.join(
  CACHE_DIRECTORY,
  'e2e',
  process.env.E2E_RUN_ID
);
export const SETUP_DIRECTORY = path.join(RUN_DIRECTORY, 'setup');
export const BUILD_DIRECTORY = path.join(SETUP_DIRECTORY, 'preview');
export const REGION_DIRECTORY = path.join(SETUP_DIRECTORY, 'region');
export const MANIFEST_PATH = path.join(SETUP_DIRECTORY, 'manifest.json');

/** What the global setup passes to the workers. */
export interface RunManifest {
  town: Region;
  /** One database for each parallel worker. */
  databaseUrls: string[];
}
