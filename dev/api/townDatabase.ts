// A temporary database and region directory that hold the practice town, so
// that a server on them answers every operation, search and routes included.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrateDatabase } from '../../packages/server/src/db/migrate';
import { importRegion } from '../../packages/server/src/services/region/importRegion';
import { createTemporaryDatabase } from '../database';
import { PRACTICE_TOWN_PATH } from '../town/practiceTown';

/** Queries that succeed in the practice town. */
export const TOWN_QUERIES = {
  search: { q: 'high street', near: '-43.7,171.575' },
  route: { from: '-43.7,171.575', to: '-43.703,171.58' },
};

export async function createTownDatabase() {
  const { url: databaseUrl, drop } = await createTemporaryDatabase('api');
  const regionDir = await mkdtemp(path.join(tmpdir(), 'highbeam-region-'));
  async function remove(): Promise<void> {
    await drop();
    await rm(regionDir, { recursive: true });
  }

  try {
    await migrateDatabase(databaseUrl);
    const { routingUnavailableReason } = await importRegion({
      filePath: PRACTICE_TOWN_PATH,
      databaseUrl,
      regionDir,
    });
    return {
      databaseUrl,
      regionDir,
      hasRouting: routingUnavailableReason === null,
      remove,
    };
  } catch (error) {
    await remove();
    throw error;
  }
}

export type TownDatabase = Awaited<ReturnType<typeof createTownDatabase>>;
