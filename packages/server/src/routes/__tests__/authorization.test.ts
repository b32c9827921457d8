import { afterAll, beforeAll, expect, test } from 'vitest';
import { OPERATIONS } from '../../../../../dev/api/operations';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { setModerator } from '../../services/accounts/operatorActions';

const SERVER_OWNED_FIELDS = {
  status: 'active',
  upVotes: 99,
  downVotes: 99,
  geohash: 'zzzzzzz',
  countryCode: 'ZZ',
  createdBy: '99999999-9999-4999-8999-999999999999',
  createdAt: '2999-01-01T00:00:00.000Z',
  expiresAt: '2999-01-01T00:00:00.000Z',
  lastConfirmedAt: '2999-01-01T00:00:00.000Z',
};

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

function listOperationKeys(...roles: string[]) {
  return Object.keys(OPERATIONS).filter(key =>
    roles.includes(OPERATIONS[key].role)
  );
}

function listOverriddenFields(resource) {
  return Object.keys(SERVER_OWNED_FIELDS).filter(
    field => resource[field] === SERVER_OWNED_FIELDS[field]
  );
}

test.each(listOperationKeys('user', 'moderator'))(
  '%s needs a valid token',
  async operationKey => {
    const refusal = { status: 401, body: { code: 'unauthorized' } };

    expect(await api.send(operationKey)).toMatchObject(refusal);
    expect(await api.send(operationKey, { token: 'unknown' })).toMatchObject(
      refusal
    );
  }
);

test.each(listOperationKeys('moderator'))(
  '%s is refused once the flag is revoked',
  async operationKey => {
    const { camera } = await api.createCamera();
    const moderator = await api.createModerator();
    const requestLine = operationKey.replace(':id', camera.id);
    const body = OPERATIONS[operationKey].body && { limitKmh: 30 };
    expect((await api.send(requestLine, moderator, body)).status).toBe(200);

    await setModerator(api.context, moderator.email, false);

    expect(await api.send(requestLine, moderator, body)).toMatchObject({
      status: 403,
      body: { code: 'forbidden' },
    });
  }
);

test.each(['PATCH', 'DELETE'])(
  '%s of another user’s report is refused, even to a moderator',
  async method => {
    const { camera } = await api.createCamera();
    const { event } = await api.createEvent();
    const moderator = await api.createModerator();
    const storedRows = await api.dumpTables();

    for (const path of [`/cameras/${camera.id}`, `/events/${event.id}`]) {
      expect(
        await api.send(`${method} ${path}`, moderator, { note: 'Changed' })
      ).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    }
    expect(await api.dumpTables()).toBe(storedRows);
  }
);

test('a report cannot set a server-owned field', async () => {
  const { camera } = await api.createCamera(SERVER_OWNED_FIELDS);
  const { event } = await api.createEvent(SERVER_OWNED_FIELDS);

  expect([camera, event].flatMap(listOverriddenFields)).toEqual([]);
});

test('an edit or correction cannot set a server-owned field', async () => {
  const moderator = await api.createModerator();
  const { camera } = (await api.postCamera(moderator)).body;
  const { event } = (await api.postEvent(moderator)).body;
  const storedRows = await api.dumpTables();

  await api.send(`PATCH /cameras/${camera.id}`, moderator, SERVER_OWNED_FIELDS);
  await api.send(`PATCH /events/${event.id}`, moderator, SERVER_OWNED_FIELDS);
  await api.send(
    `PATCH /moderation/${camera.id}`,
    moderator,
    SERVER_OWNED_FIELDS
  );

  expect(await api.dumpTables()).toBe(storedRows);
});

test('sign-up cannot set the moderator flag', async () => {
  const { body } = await api.send('POST /auth/register', null, {
    email: 'driver@example.com',
    nickname: 'Driver',
    password: 'long enough',
    isModerator: true,
  });

  expect(body.user.isModerator).toBe(false);
});
