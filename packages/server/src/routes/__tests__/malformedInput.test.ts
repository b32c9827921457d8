// A seeded property test over every operation: it replaces parts of a valid
// request with arbitrary values.

import { ERROR_STATUSES, getTileId } from '@highbeam/shared';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listErrorCodes, OPERATIONS } from '../../../../../dev/api/operations';
import { sendRequest } from '../../../../../dev/api/sendRequest';
import {
  createTownDatabase,
  TOWN_QUERIES,
} from '../../../../../dev/api/townDatabase';
import { INSERTED_USER_PASSWORD } from '../../../../../dev/insertUsers';
import {
  allocatePosition,
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { getRoutingSkipReason } from '../../../test/routingSupport';

const routingSkipReason = await getRoutingSkipReason();
const operationKeys = Object.keys(OPERATIONS);
const keysWithBody = operationKeys.filter(key => OPERATIONS[key].body);
const keysWithId = operationKeys.filter(key => key.includes(':id'));

const EDGE_VALUES = [
  undefined,
  null,
  '',
  'abc\0defg',
  'abc\ud800defg',
  -1,
  0.5,
  2 ** 31,
  1e308,
  ['abc', 'def'],
  { toString: 1 },
];
const degrees = fc.double({ min: -200, max: 200 });
const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...`'"\\%_:*&|!()<>-, a1`), minLength: 3 }),
  fc.integer({ min: -5, max: 365 }),
  fc.uuid(),
  degrees,
  fc.tuple(degrees, degrees).map(String)
);

let town;
let api: CommunityApi;

beforeAll(async () => {
  town = await createTownDatabase();
  api = await startCommunityApi({
    databaseUrl: town.databaseUrl,
    env: { REGION_DIR: town.regionDir },
    mailer: { sendMail: async () => {} },
  });
});
afterAll(async () => {
  await api.close();
  await town.remove();
});

/** Creates a user and the data with which the operation succeeds. */
async function prepareRequest(operationKey: string) {
  const user = await api.createModerator();
  const { camera } = (await api.postCamera(user)).body;
  const { event } = (await api.postEvent(user)).body;
  const { camera: otherCamera } = await api.createCamera();
  const isEvent = operationKey.includes('/events');
  const validValues = {
    ...allocatePosition(),
    ...TOWN_QUERIES.search,
    ...TOWN_QUERIES.route,
    email: operationKey.endsWith('login')
      ? user.email
      : `${randomUUID()}@example.com`,
    password: INSERTED_USER_PASSWORD,
    nickname: 'Driver',
    code: '123456',
    type: isEvent ? 'police' : 'fixed',
    limitKmh: 50,
    kind: 'wrong_limit',
    targetId: otherCamera.id,
    targetKind: 'camera',
    value: 1,
    geohash: getTileId(camera),
  };
  return { token: user.token, id: isEvent ? event.id : camera.id, validValues };
}

function listFields(operationKey: string) {
  const { query, body } = OPERATIONS[operationKey];
  return [...Object.keys((query ?? body)?.shape ?? {}), 'unknownField'];
}

/** An array becomes a repeated parameter. */
function encodeQuery(values) {
  const entries = Object.entries(values).flatMap(([field, value]) =>
    [value ?? []]
      .flat()
      .map(item => [
        field,
        typeof item === 'string' ? item : JSON.stringify(item),
      ])
  );
  return new URLSearchParams(entries).toString();
}

test.for(operationKeys)(
  '%s succeeds as documented, or gets a 4xx and stores nothing',
  async (operationKey, { skip }) => {
    if (operationKey === 'GET /route' && routingSkipReason)
      skip(routingSkipReason);
    const { token, id, validValues } = await prepareRequest(operationKey);
    const requestLine = operationKey.replace(':id', id);
    const fields = listFields(operationKey);

    async function checkRequest(overrides) {
      // Keeps the limits and the duplicate rule from refusing every later request.
      await api.queryRows(
        'delete from submissions; delete from throttle_counters'
      );
      Object.assign(validValues, allocatePosition());
      const values = {
        ...Object.fromEntries(fields.map(field => [field, validValues[field]])),
        ...overrides,
      };
      const storedRows = await api.dumpTables();

      const { status, body } = operationKey.startsWith('GET')
        ? await api.send(`${requestLine}?${encodeQuery(values)}`, { token })
        : await api.send(requestLine, { token }, values);

      expect(status).toBeLessThan(500);
      if (status < 400) {
        const { responses } = OPERATIONS[operationKey];
        expect(responses).toHaveProperty(String(status));
        expect(body).toEqual(responses[status]?.parse(body));
      } else {
        expect(listErrorCodes(operationKey)).toContain(body.code);
        expect(status).toBe(ERROR_STATUSES[body.code]);
        expect(await api.dumpTables()).toBe(storedRows);
      }
    }

    const arbitraryOverrides = fc.dictionary(
      fc.constantFrom(...fields),
      arbitraryValue,
      { minKeys: 1, maxKeys: 2 }
    );
    const examples = [
      [{}],
      ...fields.flatMap(field =>
        EDGE_VALUES.map(value => [{ [field]: value }])
      ),
    ];
    await fc.assert(fc.asyncProperty(arbitraryOverrides, checkRequest), {
      seed: 3,
      examples,
      numRuns: examples.length + 6 * fields.length,
    });
  }
);

describe.each(keysWithBody)('the body of %s', operationKey => {
  let request;

  beforeAll(async () => {
    request = await prepareRequest(operationKey);
  });

  test.each([
    ['broken JSON', 'invalid', '{"note":'],
    ['an array', 'invalid', '[]'],
    ['null', 'invalid', 'null'],
    ['deeply nested', 'invalid', '['.repeat(8000) + ']'.repeat(8000)],
    ['over 16 KB', 'too_large', JSON.stringify({ note: 'x'.repeat(16_384) })],
  ])('that is %s gets %s', async (_name, expectedCode, rawBody) => {
    const { body } = await sendRequest(
      api.url,
      operationKey.replace(':id', request.id),
      { token: request.token, rawBody }
    );

    expect(body.code).toBe(expectedCode);
  });
});

describe.each(keysWithId)('the id in %s', operationKey => {
  test.each([
    ['42', 'invalid'],
    ['%00', 'invalid'],
    ['%E0%A4%A', 'invalid'],
    ['99999999-9999-4999-8999-999999999999', 'not_found'],
  ])('%s gets %s', async (id, expectedCode) => {
    const { body } = await api.send(
      operationKey.replace(':id', id),
      await api.createModerator(),
      OPERATIONS[operationKey].body && { kind: 'gone' }
    );

    expect(body.code).toBe(expectedCode);
  });
});
