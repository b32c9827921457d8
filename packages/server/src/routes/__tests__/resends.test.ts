// The phone's queue resends any write whose response was lost.

import { DAY_MS, HOUR_MS } from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  allocatePosition,
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { purgeEndedEvents } from '../../services/reports/endedEvents';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

describe.each([
  ['cameras', 'fixed'],
  ['events', 'police'],
])('/%s', (collection, type) => {
  async function createReport() {
    const owner = await api.createUser();
    const report = { id: randomUUID(), type, ...allocatePosition() };
    const { body } = await api.send(`POST /${collection}`, owner, report);
    return { owner, report, body, path: `/${collection}/${report.id}` };
  }

  test('a resent report returns the stored one', async () => {
    const { owner, report, body } = await createReport();

    const response = await api.send(`POST /${collection}`, owner, {
      ...report,
      id: report.id.toUpperCase(),
      note: 'Ignored',
    });

    expect(response).toMatchObject({ status: 200, body });
    expect((await api.send('GET /account', owner)).body.user.reportCount).toBe(
      1
    );
  });

  test('another user’s id is taken', async () => {
    const { report } = await createReport();

    const response = await api.send(
      `POST /${collection}`,
      await api.createUser(),
      report
    );

    expect(response).toMatchObject({ status: 409, body: { code: 'taken' } });
  });

  test('a deleted account’s id stays taken', async () => {
    const { owner, report } = await createReport();
    await api.send('DELETE /account', owner);

    const { body } = await api.send(
      `POST /${collection}`,
      await api.createUser(),
      report
    );

    expect(body.code).toBe('taken');
  });

  test('a report resent after its deletion is not stored again', async () => {
    const { owner, report, path } = await createReport();
    await api.send(`DELETE ${path}`, owner);
    api.clock.advanceTime(30 * DAY_MS);

    const response = await api.send(`POST /${collection}`, owner, report);

    expect(response.status).toBe(404);
    expect(
      (await api.send('GET /account/reports', owner)).body[collection]
    ).toEqual([]);
  });

  test('a resent deletion succeeds for the owner only', async () => {
    const { owner, path } = await createReport();
    const otherUser = await api.createUser();
    await api.send(`DELETE ${path}`, owner);

    expect((await api.send(`DELETE ${path}`, owner)).status).toBe(204);
    expect((await api.send(`DELETE ${path}`, otherUser)).status).toBe(404);
  });

  test('a resent edit keeps the up-votes cast since', async () => {
    const { owner, body, path } = await createReport();
    const changes = {
      lng: 19.50012345,
      directionDeg: 90,
      note: 'See example.com',
    };
    await api.send(`PATCH ${path}`, owner, changes);
    await api.addVotes(body.camera ?? body.event, [1, 1]);

    const response = await api.send(`PATCH ${path}`, owner, changes);

    expect(response.body.camera ?? response.body.event).toMatchObject({
      upVotes: 2,
    });
  });
});

test('a camera’s id is taken for an event', async () => {
  const { owner, camera } = await api.createCamera();

  expect((await api.postEvent(owner, { id: camera.id })).body.code).toBe(
    'taken'
  );
});

test.each([
  ['ended', 2 * HOUR_MS],
  ['been purged', 2 * DAY_MS],
])('an event that has %s is not stored again', async (_state, elapsedMs) => {
  const { owner, event } = await api.createEvent();
  api.clock.advanceTime(elapsedMs);
  await purgeEndedEvents(api.database, api.clock.now());

  expect((await api.postEvent(owner, event)).status).toBe(404);
  expect(await api.findInTile(event)).toBeUndefined();
});

test('a resent vote changes nothing', async () => {
  const { camera } = await api.createCamera();
  const voter = await api.createUser();
  const { body } = await api.postVote(voter, camera, 1);
  api.clock.advanceTime(DAY_MS);

  expect(await api.postVote(voter, camera, 1)).toMatchObject({
    status: 200,
    body,
  });
});

test('a resent both_directions problem costs one report', async () => {
  const { camera } = await api.createCamera({ directionDeg: 0 });
  const user = await api.createUser();
  const postProblem = () =>
    api.send(`POST /cameras/${camera.id}/problems`, user, {
      kind: 'both_directions',
    });

  await postProblem();

  expect((await postProblem()).status).toBe(200);
  expect(
    await api.queryRows('select from submissions where user_id = $1', [user.id])
  ).toHaveLength(1);
});
