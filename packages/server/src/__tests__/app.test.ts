import { sql } from 'drizzle-orm';
import { gzipSync } from 'node:zlib';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { insertCamera, POLL_OPTIONS } from '../../test/tileFixtures';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postBytes(body, headers = {}) {
  return fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });
}

function logError(error) {
  server.context.logger.error({ err: error }, 'Failed');
  return server.logLines.at(-1);
}

test('a new database has no cameras and no users', async () => {
  const { rows } = await server.context.database.execute(
    sql`select id from cameras union all select id from users`
  );
  expect(rows).toEqual([]);
});

test('/health answers 200 while the database does', async () => {
  await request(server.url).get('/health').expect(200, { status: 'ok' });
});

test('/countries lists the 42 covered countries', async () => {
  const { body } = await request(server.url).get('/countries').expect(200);
  expect(body.countries).toHaveLength(42);
  expect(body.countries).toContainEqual({
    code: 'AD',
    name: 'Andorra',
    supported: true,
  });
});

test('an unknown path gets a JSON 404', async () => {
  const { body } = await request(server.url).get('/unknown').expect(404);
  expect(body.code).toBe('not_found');
});

test('a malformed percent-escape in a path gets a 400', async () => {
  const { body } = await request(server.url).get('/cameras/%E0%A4').expect(400);
  expect(body.code).toBe('invalid');
});

test('responses carry security headers', async () => {
  const { headers } = await request(server.url).get('/cameras?geohash=u173');
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['x-powered-by']).toBeUndefined();
});

describe('request bodies', () => {
  test.each([
    ['broken JSON', '{"email":', {}, 'not valid JSON'],
    ['Latin-1 bytes', Buffer.from('{"email":"é"}', 'latin1'), {}, 'UTF-8'],
    [
      'an unsupported charset',
      '{}',
      { 'Content-Type': 'application/json; charset=latin1' },
      'UTF-8',
    ],
    ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }, 'Content-Encoding'],
    ['an unknown encoding', '{}', { 'Content-Encoding': 'zip' }, 'Encoding'],
    ['another media type', 'a=1', { 'Content-Type': 'text/plain' }, 'JSON'],
  ])('%s gets a 400 that names the cause', async (_, body, headers, cause) => {
    const response = await postBytes(body, headers);
    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(cause);
  });

  test('a body over 16 KB gets a 413', async () => {
    const response = await postBytes('{}'.padEnd(16 * 1024 + 1));
    expect(response.status).toBe(413);
    expect((await response.json()).code).toBe('too_large');
  });

  test('a body of exactly 16 KB reaches validation', async () => {
    const response = await postBytes('{}'.padEnd(16 * 1024));
    expect((await response.json()).field).toBe('email');
  });

  test('the limit applies after decompression', async () => {
    const response = await postBytes(gzipSync('{}'.padEnd(100_000)), {
      'Content-Encoding': 'gzip',
    });
    expect(response.status).toBe(413);
  });
});

describe('logs', () => {
  test('a request is logged by its route pattern alone', async () => {
    server.logLines.length = 0;
    await request(server.url)
      .get(`/cameras/${crypto.randomUUID()}?near=52.123456,5.654321`)
      .auth('secret-token', { type: 'bearer' });

    await vi.waitFor(() => {
      const { level, time, pid, hostname, responseTime, ...fields } =
        JSON.parse(server.logLines.at(-1));
      expect(fields).toEqual({
        req: { method: 'GET' },
        res: { route: '/cameras/:id', statusCode: 404 },
        msg: 'request completed',
      });
    }, POLL_OPTIONS);
  });

  test('a constraint violation is logged without the row', async () => {
    const error = await insertCamera(server.context.tiles, {
      lat: 52.123456,
      lng: 5.654321,
      limitKmh: 51,
      note: 'first line\n    at my house',
    }).catch(error => error);

    const line = logError(error);
    expect(line).toContain('cameras_limit_check');
    expect(line).not.toMatch(/52\.123456|5\.654321|my house/);
  });

  test('a value that PostgreSQL quotes in its message is not logged', async () => {
    const error = await server.context.database
      .execute(sql`select ${'secret-token'}::uuid`)
      .catch(error => error);

    const line = logError(error);
    expect(line).toContain('22P02');
    expect(line).not.toContain('secret-token');
  });

  test('coordinates and query strings are redacted from other errors', () => {
    const line = logError(
      new Error('127.0.0.1/route?json=abc found no road near 42.5063,-1.5218.')
    );
    expect(JSON.parse(line).err.message).toBe(
      '127.0.0.1/route[redacted] found no road near [redacted],[redacted].'
    );
  });
});
