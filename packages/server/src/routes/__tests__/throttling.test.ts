import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '../../../../../dev/api/sendRequest';
import { INSERTED_USER_PASSWORD } from '../../../../../dev/insertUsers';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { THROTTLE_LIMITS } from '../../services/throttling/limits';

/** Both run behind one trusted proxy, on one database. */
let first: CommunityApi;
let second: CommunityApi;

beforeAll(async () => {
  const env = { TRUST_PROXY: '1' };
  first = await startCommunityApi({ env });
  second = await startCommunityApi({ env, databaseUrl: first.databaseUrl });
});
afterAll(async () => {
  await second.close();
  await first.close();
});

function sendFrom(address: string, api, requestLine: string, body?) {
  return sendRequest(api.url, requestLine, {
    body,
    headers: { 'X-Forwarded-For': address },
  });
}

function postLogin(
  address: string,
  email: string,
  password = INSERTED_USER_PASSWORD
) {
  return sendFrom(address, first, 'POST /auth/login', { email, password });
}

/** Raises the existing counters of a throttle to its limit. */
function exhaustCounters(name: string) {
  return first.queryRows(
    'update throttle_counters set points = $1 where key like $2',
    [THROTTLE_LIMITS[name].requestCount, `${name}:%`]
  );
}

test.each([
  ['POST /auth/register', 'signUp'],
  ['POST /auth/login', 'signIn'],
  ['POST /auth/reset-code', 'reset'],
  ['POST /auth/reset', 'reset'],
  ['GET /search?q=abc', 'search'],
  ['GET /route?from=52,5&to=52,6', 'route'],
])('%s is throttled by address across instances', async (requestLine, name) => {
  await sendFrom('192.0.2.1', first, requestLine);
  await exhaustCounters(name);

  const response = await sendFrom('192.0.2.1', second, requestLine);

  expect(response).toMatchObject({ status: 429, body: { code: 'throttled' } });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test.each([
  ['192.0.2.10', '192.0.2.11', 'invalid'],
  ['192.0.2.12', '::ffff:192.0.2.12', 'throttled'],
  ['192.0.2.13', '198.51.100.1, 192.0.2.13', 'throttled'],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 'throttled'],
  ['2001:db8:0:2::1', '2001:db8:0:3::1', 'invalid'],
])(
  'with %s at its limit, an empty request from %s is %s',
  async (limitedAddress, address, expectedCode) => {
    await sendFrom(limitedAddress, first, 'POST /auth/register');
    await exhaustCounters('signUp');

    const { body } = await sendFrom(address, first, 'POST /auth/register');

    expect(body.code).toBe(expectedCode);
  }
);

test('writes are throttled by account across instances', async () => {
  const { owner } = await first.createCamera();
  await exhaustCounters('write');

  expect((await second.postCamera(owner)).body.code).toBe('throttled');
  expect((await second.postCamera(await first.createUser())).status).toBe(201);
});

test('a throttled account can still read', async () => {
  const { owner } = await first.createCamera();
  await exhaustCounters('write');

  expect((await first.send('GET /account/reports', owner)).status).toBe(200);
});

test('only ten parallel wrong passwords from one address are checked', async () => {
  const { email } = await first.createUser();

  const responses = await Promise.all(
    Array.from({ length: 14 }, () => postLogin('192.0.2.20', email, 'wrong'))
  );

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await postLogin('192.0.2.20', email)).status).toBe(429);
});

test('wrong passwords from one address do not lock out another', async () => {
  const { email } = await first.createUser();
  await postLogin('192.0.2.21', email, 'wrong');
  await exhaustCounters('passwordAttemptByAddress');

  expect((await postLogin('192.0.2.22', email)).status).toBe(200);
});

test('wrong passwords for one email are limited over all addresses', async () => {
  const { email } = await first.createUser();
  await postLogin('192.0.2.23', email, 'wrong');
  await exhaustCounters('passwordAttempt');

  expect((await postLogin('192.0.2.24', email, 'wrong')).status).toBe(429);
});

test('successful sign-ins do not count as password attempts', async () => {
  const { email } = await first.createUser();

  for (let count = 0; count < 11; count++) {
    expect((await postLogin('192.0.2.25', email)).status).toBe(200);
  }
});
