// The server's behaviour while its database is unreachable or unresponsive.

import { sql } from 'drizzle-orm';
import request from 'supertest';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import { startDatabaseProxy } from '../../../test/databaseProxy';
import { startTestServer } from '../../../test/testServer';
import { POLL_OPTIONS } from '../../../test/tileFixtures';
import { isDatabaseUnavailable } from '../errors';

let temporaryDatabase, proxy, server, database;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase('test');
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(temporaryDatabase.url);
  server = await startTestServer({
    databaseUrl: proxy.url,
    env: { DATABASE_TIMEOUT_MS: '1500', DATABASE_POOL_SIZE: '1' },
  });
  database = server.context.database;
});
afterEach(async () => {
  proxy.clearFaults();
  await server.close();
  await proxy.close();
});
afterAll(() => temporaryDatabase.drop());

async function getHealthStatus() {
  return (await request(server.url).get('/health')).status;
}

test.each([
  ['get', '/health'],
  ['get', '/cameras?geohash=u173'],
  ['get', '/search?q=high'],
  ['post', '/auth/login'],
])('%s %s gets a 503 while the database is down', async (method, path) => {
  proxy.refuseConnections('pool');
  const agent = request(server.url);
  const response = await agent[method](path).send({
    email: 'driver@example.com',
    password: 'long enough password',
  });
  expect(response.status).toBe(503);
  expect(response.body.code).toBe('unavailable');
  expect(response.headers['retry-after']).toBe('5');
});

test('a request gets a 503 while the database hangs', async () => {
  expect(await getHealthStatus()).toBe(200);
  proxy.stallResponses('pool');
  expect(await getHealthStatus()).toBe(503);
});

test('a connection lost at BEGIN does not leak its pool slot', async () => {
  database.$client.once('acquire', () => proxy.refuseConnections('pool'));
  await expect(database.transaction(async () => {})).rejects.toThrow('begin');

  proxy.clearFaults();
  await expect.poll(getHealthStatus, POLL_OPTIONS).toBe(200);
});

test('a timed-out transaction is not continued by the next query', async () => {
  const failure = await database
    .transaction(async transaction => {
      await transaction.execute(sql`create table uncommitted ()`);
      proxy.stallResponses('pool');
      await transaction.execute(sql`select 1`);
    })
    .catch(error => error);
  expect(isDatabaseUnavailable(failure)).toBe(true);

  proxy.clearFaults();
  const { rows } = await database.execute(
    sql`select to_regclass('uncommitted') as name`
  );
  expect(rows).toEqual([{ name: null }]);
});

test('a statement over the timeout counts as unavailability', async () => {
  await expect(database.execute(sql`select pg_sleep(30)`)).rejects.toSatisfy(
    isDatabaseUnavailable
  );
});

test('an error in a query does not count as unavailability', async () => {
  const error = await database.execute(sql`select 1 / 0`).catch(error => error);
  expect(error).toBeInstanceOf(Error);
  expect(isDatabaseUnavailable(error)).toBe(false);
});
