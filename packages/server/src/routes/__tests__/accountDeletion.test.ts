import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

async function deleteAccount(user) {
  expect((await api.send('DELETE /account', user)).status).toBe(204);
}

test('revokes the token', async () => {
  const user = await api.createUser();

  await deleteAccount(user);

  expect((await api.send('GET /account', user)).status).toBe(401);
});

test('keeps a camera, as from a deleted user', async () => {
  const { owner, camera } = await api.createCamera();

  await deleteAccount(owner);

  expect((await api.getCamera(camera)).submitter).toBe('deleted user');
});

test('keeps an event', async () => {
  const { owner, event } = await api.createEvent();

  await deleteAccount(owner);

  expect(await api.findInTile(event)).toEqual(event);
});

test('recounts an active camera without demoting it', async () => {
  const { camera } = await api.createCamera();
  const [voter] = await api.addVotes(camera, [1, 1]);

  await deleteAccount(voter);

  expect(await api.getCamera(camera)).toMatchObject({
    upVotes: 1,
    status: 'active',
  });
});

test('activates a camera that only the deleted down-vote kept pending', async () => {
  const { camera } = await api.createCamera();
  const [downVoter] = await api.addVotes(camera, [-1, 1, 1]);
  expect((await api.findInTile(camera)).status).toBe('pending');

  await deleteAccount(downVoter);

  expect((await api.findInTile(camera)).status).toBe('active');
});

test('withdraws an event’s extension', async () => {
  const { event } = await api.createEvent();
  const [voter] = await api.addVotes(event, [1]);
  expect((await api.findInTile(event)).upVotes).toBe(1);

  await deleteAccount(voter);

  expect(await api.findInTile(event)).toEqual(event);
});

test('leaves no row that identifies the user', async () => {
  const { owner: user } = await api.createCamera();
  const { camera } = await api.createCamera();
  await api.postEvent(user);
  await api.send(`POST /cameras/${camera.id}/problems`, user, { kind: 'gone' });
  await api.send('POST /auth/register', null, {
    email: 'invitee@example.com',
    nickname: 'Invitee',
    password: 'long enough',
    inviteCode: user.inviteCode,
  });
  const identifiers = new RegExp(
    [user.id, user.email, user.nickname].join('|')
  );
  expect(await api.dumpTables()).toMatch(identifiers);

  await deleteAccount(user);

  expect(await api.dumpTables()).not.toMatch(identifiers);
});

test('recounts every target of a user with 5,000 votes', async () => {
  const user = await api.createUser();
  await api.queryRows(
    `with targets as (
       insert into cameras (type, lat, lng, geohash, country_code, up_votes, created_at, last_confirmed_at)
       select 'fixed', 0, 0, 's000000', 'ZA', 1, now(), now() from generate_series(1, 5000)
       returning id
     )
     insert into votes (user_id, target_id, target_kind, value, created_at)
     select $1, id, 'camera', 1, now() from targets`,
    [user.id]
  );

  await deleteAccount(user);

  expect(
    await api.queryRows(
      `select distinct up_votes from cameras where country_code = 'ZA'`
    )
  ).toEqual([{ up_votes: 0 }]);
});
