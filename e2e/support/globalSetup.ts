// Runs once: builds the preview, and imports the practice town into new databases.

import { existsSync, readdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { FullConfig } from '@playwright/test';
import { build, mergeConfig } from 'vite';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../dev/database';
import { createViteConfig } from '../../dev/preview/viteConfig';
import { loadRegion } from '../../dev/region/loadRegion';
import { PRACTICE_TOWN_PATH } from '../../dev/town/practiceTown';
import { migrateDatabase } from '../../packages/server/src/db/migrate';
import { importRegion } from '../../packages/server/src/services/region/importRegion';
import {
  BUILD_DIRECTORY,
  MANIFEST_PATH,
  REGION_DIRECTORY,
  RUN_DIRECTORY,
  SETUP_DIRECTORY,
  type RunManifest,
} from './runDirectory';

async function buildPreview(): Promise<void> {
  // React logs its warnings only in development mode.
  process.env.NODE_ENV = 'development';
  await build(
    mergeConfig(createViteConfig(), {
      mode: 'development',
      logLevel: 'error',
      build: {
        outDir: BUILD_DIRECTORY,
        minify: false,
        reportCompressedSize: false,
      },
    })
  );
}

async function importTown(
  databaseUrl: string,
  regionDir: string | null
): Promise<void> {
  await migrateDatabase(databaseUrl);
  await importRegion({ filePath: PRACTICE_TOWN_PATH, databaseUrl, regionDir });
}

/** Keeps only the directories in which failed tests left their screenshots. */
function removeRunFiles(outputDirectory: string): void {
  const hasFailures =
    existsSync(outputDirectory) &&
    readdirSync(outputDirectory, { withFileTypes: true }).some(entry =>
      entry.isDirectory()
    );
  rmSync(hasFailures ? SETUP_DIRECTORY : RUN_DIRECTORY, {
    recursive: true,
    force: true,
  });
}

export default async function setUpRun(config: FullConfig) {
  const databases: TemporaryDatabase[] = [];

  async function tearDownRun() {
    for (const database of databases) await database.drop();
    // Playwright still writes to the output directory after the teardown.
    process.once('exit', () => removeRunFiles(config.projects[0].outputDir));
  }

  try {
    await buildPreview();
    for (let workerIndex = 0; workerIndex < config.workers; workerIndex++) {
      const database = await createTemporaryDatabase('e2e');
      databases.push(database);
      // All workers read the routing tiles that the first import builds.
      await importTown(
        database.url,
        workerIndex === 0 ? REGION_DIRECTORY : null
      );
    }
    const manifest: RunManifest = {
      town: await loadRegion(PRACTICE_TOWN_PATH),
      databaseUrls: databases.map(database => database.url),
    };
    await writeFile(MANIFEST_PATH, JSON.stringify(manifest));
  } catch (error) {
    await tearDownRun();
    throw error;
  }
  return tearDownRun;
}
