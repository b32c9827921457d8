// The current server must open the database of every earlier release. Never edit
// a released sample to make these tests pass: write a migration.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../packages/server/test/testServer';
import { createTemporaryDatabase, queryRows } from '../database';

const SAMPLE_DIRECTORY = path.join(import.meta.dirname, '../databaseSamples');
const versions = readdirSync(SAMPLE_DIRECTORY)
  .filter(fileName => fileName.endsWith('.sql'))
  .map(fileName => path.basename(fileName, '.sql'));

function readSampleFile(fileName) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');
}

async function readTables(databaseUrl) {
  const tables = await queryRows(
    databaseUrl,
    'select relid::regclass as name from pg_stat_user_tables'
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await queryRows(databaseUrl, `table ${name}`);
  }
  return rowsByTable;
}

describe.each(versions)('the database of release %s', version => {
  const expected = JSON.parse(readSampleFile(`${version}.json`));
  let database, server, storedTables, migratedTables;

  beforeAll(async () => {
    database = await createTemporaryDatabase('test');
    await queryRows(database.url, readSampleFile(`${version}.sql`));
    storedTables = await readTables(database.url);
    server = await startTestServer({ databaseUrl: database.url });
    migratedTables = await readTables(database.url);
    server.clock.advanceTime(Date.parse(expected.recordedAt) - Date.now());
  });

  afterAll(async () => {
    await server?.close();
    await database.drop();
  });

  test('has rows in every table', () => {
    for (const [name, rows] of Object.entries(storedTables)) {
      expect(rows, name).not.toEqual([]);
    }
  });

  test('keeps every stored value through the migrations', () => {
    for (const [name, rows] of Object.entries(storedTables)) {
      expect(migratedTables[name], name).toEqual(
        expect.arrayContaining(rows.map(row => expect.objectContaining(row)))
      );
    }
  });

  test.each(Object.entries(expected.responses))(
    'answers GET %s for a stored token as that release did',
    async (requestPath, expectedBody) => {
      const { body } = await request(server.url)
        .get(requestPath)
        .auth(expected.token, { type: 'bearer' });
      expect(body).toMatchObject(expectedBody);
    }
  );

  test('accepts a stored password', async () => {
    await request(server.url)
      .post('/auth/login')
      .send(expected.login)
      .expect(200);
  });
});
