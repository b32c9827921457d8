// The built production entry, run as a process.

import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/database';
import { openLiveSocket } from '../../../../dev/liveSocket';
import { buildServer, startServerProcess } from '../../../../dev/serverProcess';
import { POLL_OPTIONS } from '../../test/tileFixtures';

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase('test');
  await buildServer();
});
afterAll(() => database.drop());

async function startBuiltServer(env) {
  const server = await startServerProcess({
    databaseUrl: database.url,
    isBuilt: true,
    env,
  });
  onTestFinished(() => server.kill());
  return server;
}

test('exits with the name of a missing setting', () => {
  const entryPath = path.join(import.meta.dirname, '../../dist/server.js');
  const { status, stderr } = spawnSync(process.execPath, [entryPath], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL is required.*\n$/);
});

test('exits with the cause when its database does not exist', async () => {
  const url = new URL(database.url);
  url.pathname += '_missing';
  await expect(startBuiltServer({ DATABASE_URL: url.href })).rejects.toThrow(
    /Cannot connect to DATABASE_URL.*does not exist/
  );
});

test('exits with the cause when its port is in use', async () => {
  const { port } = new URL((await startBuiltServer()).url);
  await expect(startBuiltServer({ PORT: port })).rejects.toThrow('EADDRINUSE');
});

test('finishes a running request after SIGTERM', async () => {
  const server = await startBuiltServer();
  const registration = request(`${server.url}/auth/register`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(registration, 'continue');

  const exitCode = server.stop();
  await vi.waitUntil(
    () => server.logLines.some(line => line.includes('Server stopping')),
    POLL_OPTIONS
  );
  registration.end(
    JSON.stringify({
      email: 'driver@example.com',
      password: 'long enough password',
      nickname: 'driver',
    })
  );

  const [response] = await once(registration, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('exits cleanly after SIGTERM with a live socket open', async () => {
  const server = await startBuiltServer();
  await openLiveSocket(server.url, ['u173'], () => {});
  expect(await server.stop()).toBe(0);
});
