import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { movePoint } from '@highbeam/shared';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { encodeOsmPbf } from '../../../../../../dev/town/osmPbfWriter';
import {
  createGridTown,
  createScratchDirectory,
  requestPlaces,
  requestRoute,
} from '../../../../test/regionFixtures';
import { getRoutingSkipReason } from '../../../../test/routingSupport';
import { startTestServer } from '../../../../test/testServer';
import { importRegion } from '../importRegion';
import { runImportSession } from '../importSession';

const OLD_CORNER = { lat: 52.1, lng: 5.1 };
const NEW_CORNER = { lat: 48.1, lng: 11.1 };

const skipReason = await getRoutingSkipReason();
const directory = await createScratchDirectory();
const regionDir = path.relative(process.cwd(), path.join(directory, 'region'));
const server = await startTestServer({ env: { REGION_DIR: regionDir } });
const pool = server.context.database.$client;

const oldBytes = encodeOsmPbf(createGridTown('Old Gridton', OLD_CORNER).data);
const newTown = createGridTown('New Gridton', NEW_CORNER).data;
const newBytes = encodeOsmPbf(newTown);

afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

/** Imports from a relative path that has a space and no extension. */
async function importBytes(bytes, options = {}) {
  const filePath = path.relative(
    process.cwd(),
    path.join(directory, 'my extract')
  );
  await writeFile(filePath, bytes);
  return importRegion({
    filePath,
    databaseUrl: server.databaseUrl,
    regionDir: null,
    ...options,
  });
}

async function listTownNames() {
  const places = await requestPlaces(server.url, 'gridton');
  return places.map(place => place.name);
}

function requestRouteIn(corner) {
  return requestRoute(server.url, corner, movePoint(corner, 90, 1000));
}

describe('places', () => {
  beforeEach(async () => {
    await importBytes(oldBytes);
  });

  test('are replaced under a running server', async () => {
    expect(await listTownNames()).toEqual(['Old Gridton']);
    await importBytes(newBytes);
    expect(await listTownNames()).toEqual(['New Gridton']);
  });

  test('keep the indexes that the migration made', async () => {
    const { rows } = await pool.query(
      `select indexname from pg_indexes where tablename like 'place%' order by indexname collate "C"`
    );
    expect(rows.map(row => row.indexname)).toEqual([
      'place_words_word_index',
      'places_lexemes_index',
    ]);
  });

  test.each([
    ['an empty file', Buffer.alloc(0), 'is empty'],
    ['OSM XML', '<?xml version="1.0"?><osm/>', 'is not an .osm.pbf file'],
    ['a gzipped extract', gzipSync(newBytes), 'is not an .osm.pbf file'],
    ['a file cut inside a block', newBytes.subarray(0, -10), 'is truncated'],
    [
      'a file cut after its nodes',
      encodeOsmPbf({ nodes: newTown.nodes }),
      'is truncated',
    ],
    [
      'a file cut between blocks of ways',
      encodeOsmPbf({ ...newTown, ways: newTown.ways.slice(0, 1) }),
      'is truncated',
    ],
    [
      'a zero-filled tail',
      Buffer.from(newBytes).fill(0, newBytes.length - 10),
      'is corrupt',
    ],
    [
      'two extracts concatenated',
      Buffer.concat([newBytes, newBytes]),
      'out of order',
    ],
    [
      'an extract with no elements',
      encodeOsmPbf({ nodes: [] }),
      'has no roads',
    ],
  ])('survive %s', async (_description, bytes, message) => {
    await expect(importBytes(bytes)).rejects.toThrow(message);
    expect(await listTownNames()).toEqual(['Old Gridton']);
  });

  test('stay searchable while the import waits for a backup', async () => {
    const backup = await pool.connect();
    await backup.query('begin; lock table places in access share mode');
    const pendingImport = importBytes(newBytes);
    const countWaitingLocks = async () => {
      const { rowCount } = await backup.query(
        `select from pg_locks where relation = 'places'::regclass and not granted`
      );
      return rowCount;
    };
    await expect.poll(countWaitingLocks, { timeout: 30_000 }).toBe(1);

    const namesDuringBackup = await listTownNames();
    await backup.query('commit');
    backup.release();
    await pendingImport;

    expect(namesDuringBackup).toEqual(['Old Gridton']);
    expect(await listTownNames()).toEqual(['New Gridton']);
  });

  test('accept one import at a time', async () => {
    await runImportSession(server.databaseUrl, () =>
      expect(importBytes(newBytes)).rejects.toThrow('Another import is running')
    );
  });

  test.each([
    ['the same file', oldBytes, true],
    ['another file', newBytes, false],
  ])('with skipIfUnchanged and %s', async (_description, bytes, isSkipped) => {
    expect(await importBytes(bytes, { skipIfUnchanged: true })).toMatchObject({
      isSkipped,
    });
  });
});

describe('routing tiles', () => {
  beforeEach(async context => {
    context.skip(skipReason !== null, skipReason);
    await importBytes(oldBytes, { regionDir, skipIfUnchanged: true });
  });

  test('are replaced under a running server', async () => {
    await requestRouteIn(OLD_CORNER).expect(200);
    await importBytes(newBytes, { regionDir });
    await requestRouteIn(NEW_CORNER).expect(200);
    await requestRouteIn(OLD_CORNER).expect(404);
  });

  test('of the old region are deleted, and other files kept', async () => {
    await writeFile(path.join(regionDir, 'notes.txt'), '');
    await importBytes(newBytes, { regionDir });
    expect((await readdir(regionDir)).sort()).toEqual([
      'current',
      'notes.txt',
      expect.stringMatching(/^tiles-/),
    ]);
  });

  test('stay as they were when the places cannot be published', async () => {
    await pool.query('create view blocker as select from places');
    const [outcome] = await Promise.allSettled([
      importBytes(newBytes, { regionDir }),
    ]);
    await pool.query('drop view blocker');

    expect(outcome.status).toBe('rejected');
    expect(await listTownNames()).toEqual(['Old Gridton']);
    await requestRouteIn(OLD_CORNER).expect(200);
  });

  test('need REGION_DIR to be a directory', async () => {
    const filePath = path.join(directory, 'file.txt');
    await writeFile(filePath, '');
    await expect(
      importBytes(newBytes, { regionDir: filePath })
    ).rejects.toThrow('REGION_DIR is not a writable directory');
  });

  test('are rebuilt with skipIfUnchanged once they are missing', async () => {
    await rm(regionDir, { recursive: true });
    await importBytes(oldBytes, { regionDir, skipIfUnchanged: true });
    await requestRouteIn(OLD_CORNER).expect(200);
  });
});
