// The rules under parallel requests to two server processes.

import { getGeohashBounds, getTileId, movePoint } from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '../../../../../dev/api/sendRequest';
import { insertUsers } from '../../../../../dev/insertUsers';
import { createRandom } from '../../../../../dev/random';
import { startServerProcess } from '../../../../../dev/serverProcess';
import {
  allocatePosition,
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;
let processes;

beforeAll(async () => {
  api = await startCommunityApi();
  const options = { databaseUrl: api.databaseUrl };
  processes = await Promise.all([
    startServerProcess(options),
    startServerProcess(options),
  ]);
});
afterAll(async () => {
  await Promise.all(processes.map(server => server.stop()));
  await api.close();
});

/** Each request is `[requestLine, user, body]`. They alternate between processes. */
async function countParallelStatuses(requests) {
  const responses = await Promise.all(
    requests.map(([requestLine, user, body], index) =>
      sendRequest(processes[index % 2].url, requestLine, {
        token: user?.token,
        body,
      })
    )
  );
  const countsByStatus = {};
  for (const { status } of responses)
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

function listWrongTotals() {
  return api.queryRows(`
    select id from (
      select id, up_votes, down_votes from cameras
      union all select id, up_votes, down_votes from events
    ) as targets
    where up_votes <> (select count(*) from votes where target_id = id and value = 1)
       or down_votes <> (select count(*) from votes where target_id = id and value = -1)`);
}

test.each([20, 21, 22])(
  '20 users around a tile corner near longitude %i make one camera',
  async lng => {
    const { north, east } = getGeohashBounds(getTileId({ lat: 52, lng }));
    const users = await insertUsers(api.database, 20);

    const counts = await countParallelStatuses(
      users.map((user, index) => [
        'POST /cameras',
        user,
        {
          type: 'fixed',
          ...movePoint({ lat: north, lng: east }, 45 + index * 90, 20),
        },
      ])
    );

    expect(counts).toEqual({ 201: 1, 409: 19 });
  }
);

test('of ten cameras moved to one position, one arrives', async () => {
  const position = allocatePosition();
  const reports = await Promise.all(
    Array.from({ length: 10 }, () => api.createCamera())
  );

  const counts = await countParallelStatuses(
    reports.map(({ owner, camera }) => [
      `PATCH /cameras/${camera.id}`,
      owner,
      position,
    ])
  );

  expect(counts).toEqual({ 200: 1, 409: 9 });
});

test('40 reports by one user store 20', async () => {
  const user = await api.createUser();

  const counts = await countParallelStatuses(
    Array.from({ length: 20 }).flatMap(() => [
      ['POST /cameras', user, { type: 'fixed', ...allocatePosition() }],
      ['POST /events', user, { type: 'crash', ...allocatePosition() }],
    ])
  );

  const { body } = await api.send('GET /account/reports', user);
  expect(counts).toEqual({ 201: 20, 429: 20 });
  expect([...body.cameras, ...body.events]).toHaveLength(20);
});

test('one id sent ten times is stored once', async () => {
  const report = { id: randomUUID(), type: 'police', ...allocatePosition() };
  const request = ['POST /events', await api.createUser(), report];

  expect(await countParallelStatuses(Array(10).fill(request))).toEqual({
    200: 9,
    201: 1,
  });
});

test('six sign-ups with one nickname make one account', async () => {
  const counts = await countParallelStatuses(
    Array.from({ length: 6 }, () => [
      'POST /auth/register',
      null,
      {
        email: `${randomUUID()}@example.com`,
        nickname: 'Racer',
        password: 'long enough',
      },
    ])
  );

  expect(counts).toEqual({ 201: 1, 409: 5 });
});

test('votes, changes, edits and account deletions keep totals exact with no deadlock', async () => {
  const random = createRandom(3);
  const moderator = await api.createModerator();
  const users = await insertUsers(api.database, 24);
  // A chain of invitations makes each deletion lock a second user.
  for (const [index, invitee] of users.slice(1).entries()) {
    await api.queryRows('update users set invited_by = $1 where id = $2', [
      users[index].id,
      invitee.id,
    ]);
  }
  const targets = [];
  const requests = [];
  for (const owner of users.slice(0, 4)) {
    const { camera } = (await api.postCamera(owner)).body;
    const { event } = (await api.postEvent(owner)).body;
    targets.push(
      { targetId: camera.id, targetKind: 'camera' },
      { targetId: event.id, targetKind: 'event' }
    );
    requests.push(
      [`PATCH /cameras/${camera.id}`, owner, { limitKmh: 30 }],
      [`PATCH /events/${event.id}`, owner, { directionDeg: 90 }],
      [
        `POST /cameras/${camera.id}/problems`,
        random.pickItem(users),
        { kind: 'gone' },
      ],
      [`POST /moderation/${camera.id}/restore`, moderator]
    );
  }
  for (let count = 0; count < 400; count++) {
    const vote = {
      ...random.pickItem(targets),
      value: random.pickItem([1, 1, -1]),
    };
    requests.push(['POST /votes', random.pickItem(users), vote]);
  }
  for (const user of users.slice(2, 18))
    requests.push(['DELETE /account', user]);
  requests.sort(() => random.nextFloat(-1, 1));

  const counts = await countParallelStatuses(requests);

  expect(counts[204]).toBe(16);
  expect(counts[200]).toBeGreaterThan(50);
  expect(Object.keys(counts).filter(status => Number(status) >= 500)).toEqual(
    []
  );
  expect(await listWrongTotals()).toEqual([]);
  // A retry would hide a deadlock. Backends publish their statistics on exit.
  await Promise.all(processes.map(server => server.stop()));
  expect(
    await api.queryRows(
      'select deadlocks::int from pg_stat_database where datname = current_database()'
    )
  ).toEqual([{ deadlocks: 0 }]);
});
