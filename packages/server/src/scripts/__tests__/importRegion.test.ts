import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import {
  createGridTown,
  createScratchDirectory,
} from '../../../test/regionFixtures';

const SCRIPT_PATH = path.join(import.meta.dirname, '../importRegion.ts');

const database = await createTemporaryDatabase('import');
const directory = await createScratchDirectory();

afterAll(async () => {
  await database.drop();
  await rm(directory, { recursive: true });
});

function runCommand(...args) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, ...args],
    {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        REGION_DIR: '',
        INIT_CWD: directory,
      },
    }
  );
}

test('imports a path relative to where npm was called, into a new database', async () => {
  const town = createGridTown('Gridton', { lat: 52.1, lng: 5.1 });
  await town.writeExtract(path.join(directory, 'my town.osm.pbf'));
  const { stdout, stderr } = await runCommand('my town.osm.pbf');
  expect(stderr).toContain('100% Reading the extract');
  expect(stdout).toContain('Places imported: 1.');
});

test('exits with status 1 and the cause when the import fails', async () => {
  await expect(runCommand('missing.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missing.osm.pbf cannot be read'),
  });
});

test('prints its usage when given two files', async () => {
  await expect(runCommand('a.osm.pbf', 'b.osm.pbf')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
