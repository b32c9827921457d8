// The entry point of `npm run dev`, on a region file and a database of its own.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase } from '../dev/database';
import {
  getDatabaseName,
  getRegionDirectory,
  getRegionId,
} from '../dev/server/regionId';
import { PRACTICE_TOWN_PATH } from '../dev/town/practiceTown';
import { expect, test as baseTest } from './support/fixtures';
import { SETUP_DIRECTORY } from './support/runDirectory';

const ENTRY_PATH = path.join(import.meta.dirname, '../dev/start.ts');
const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+\//;
const START_TIMEOUT_MS = 120_000;

const test = baseTest.extend({
  async regionPath({ town }, use) {
    const directory = await mkdtemp(path.join(SETUP_DIRECTORY, 'extract-'));
    const regionPath = path.join(directory, `${town.name}.osm.pbf`);
    await use(regionPath);
    const regionId = getRegionId(regionPath, true);
    await dropDatabase(getDatabaseName(regionId));
    await rm(getRegionDirectory(regionId), { recursive: true, force: true });
  },

  async startCommand({ regionPath }, use) {
    let child;
    await use(() => {
      child = spawn(
        process.execPath,
        ['--import', 'tsx', ENTRY_PATH, '--region', regionPath],
        {
          env: { ...process.env, HOST: '', PORT: '0', VALHALLA_URL: '' },
        }
      );
      const command = { child, output: '', exit: once(child, 'close') };
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', chunk => (command.output += chunk));
      }
      return command;
    });
    child?.kill('SIGKILL');
  },
});

test('serves a seeded extract until Ctrl-C', async ({
  openPage,
  regionPath,
  startCommand,
}) => {
  test.slow();
  await copyFile(PRACTICE_TOWN_PATH, regionPath);
  const command = startCommand();
  await expect
    .poll(() => command.output, { timeout: START_TIMEOUT_MS })
    .toMatch(LOOPBACK_URL);

  const page = await openPage();
  await page.goto(command.output.match(LOOPBACK_URL)[0]);
  await page
    .getByRole('button', { name: 'Hear a first alert' })
    .click({ timeout: START_TIMEOUT_MS });
  await expect(page.getByRole('region', { name: 'Activity' })).toContainText(
    /camera in \d+ metres/,
    { timeout: START_TIMEOUT_MS }
  );
  await page.close();

  command.child.kill('SIGINT');
  expect(await command.exit).toEqual([0, null]);
});

test('names a region file that does not exist', async ({
  regionPath,
  startCommand,
}) => {
  const command = startCommand();

  expect(await command.exit).toEqual([1, null]);
  expect(command.output).toContain(regionPath);
});
