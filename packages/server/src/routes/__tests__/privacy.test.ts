import { getTileId, HOUR_MS } from '@highbeam/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;
let owner;
let voter;
let camera;
/** Each response that shows `owner`'s reports to another user, by name. */
let responses;

beforeAll(async () => {
  api = await startCommunityApi();
  ({ owner, camera } = await api.createCamera({
    lat: 51.123456,
    lng: 19.654321,
  }));
  const { id, lat, lng } = camera;
  const { event } = (await api.postEvent(owner, { lat, lng })).body;
  const viewer = await api.createModerator();
  voter = await api.createUser();
  await api.send(`POST /cameras/${id}/problems`, voter, { kind: 'gone' });

  responses = {
    cameraTile: await api.send(`GET /cameras?geohash=${getTileId(camera)}`),
    eventTile: await api.send(`GET /events?geohash=${getTileId(event)}`),
    detail: await api.send(`GET /cameras/${id}`),
    duplicate: await api.postCamera(viewer, { lat, lng }),
    cameraVote: await api.postVote(viewer, camera, 1),
    eventVote: await api.postVote(viewer, event, 1),
    problem: await api.send(`POST /cameras/${id}/problems`, viewer, {
      kind: 'gone',
    }),
    queue: await api.send('GET /moderation', viewer),
    correction: await api.send(`PATCH /moderation/${id}`, viewer, {
      limitKmh: 30,
    }),
    hide: await api.send(`POST /moderation/${id}/hide`, viewer),
    restore: await api.send(`POST /moderation/${id}/restore`, viewer),
  };
  expect(listResponsesContaining(String(lat))).toEqual(Object.keys(responses));
});
afterAll(() => api.close());

function listResponsesContaining(text: string) {
  return Object.keys(responses).filter(name =>
    JSON.stringify(responses[name].body).includes(text)
  );
}

test('no response shows another user’s id, email or invite code', () => {
  const secrets = [owner, voter].flatMap(user => [
    user.id,
    user.email,
    user.inviteCode,
  ]);

  expect(secrets.flatMap(listResponsesContaining)).toEqual([]);
});

test('the submitter’s nickname appears only in the detail and the queue', () => {
  expect(listResponsesContaining(owner.nickname)).toEqual(['detail', 'queue']);
});

test('a voter’s nickname appears nowhere', () => {
  expect(listResponsesContaining(voter.nickname)).toEqual([]);
});

test('only an event shows others when it was reported', () => {
  expect(listResponsesContaining('createdAt')).toEqual([
    'eventTile',
    'eventVote',
  ]);
});

test('lastConfirmedAt is given to the hour', () => {
  expect(
    Date.parse(responses.detail.body.camera.lastConfirmedAt) % HOUR_MS
  ).toBe(0);
});

test('a public read ignores the owner’s token', async () => {
  const anonymous = await api.send(`GET /cameras/${camera.id}`);

  expect((await api.send(`GET /cameras/${camera.id}`, owner)).body).toEqual(
    anonymous.body
  );
});

test('an invitee learns nothing of the inviter', async () => {
  const { status, body } = await api.send('POST /auth/register', null, {
    email: 'invitee@example.com',
    nickname: 'Invitee',
    password: 'long enough',
    inviteCode: owner.inviteCode,
  });

  expect(status).toBe(201);
  expect(JSON.stringify(body)).not.toContain(owner.id);
});

test('account data is not cacheable', async () => {
  const { headers } = await api.send('GET /account', owner);

  expect(headers.get('Cache-Control')).toBe('no-store');
});

test('logs hold no token, email, id or coordinate', () => {
  const log = api.logLines.join();
  const secrets = [owner.token, owner.email, owner.id, camera.id, camera.lat];

  expect(log).toContain('/cameras/:id');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
