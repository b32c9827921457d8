import { DAY_MS, HOUR_MS } from '@highbeam/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

describe('votes on a camera', () => {
  test('a net of two up-votes activates it', async () => {
    const { camera } = await api.createCamera();

    await api.addVotes(camera, [-1, 1, 1]);
    expect((await api.findInTile(camera)).status).toBe('pending');
    await api.addVotes(camera, [1]);
    expect((await api.findInTile(camera)).status).toBe('active');
  });

  test('down-votes never demote it', async () => {
    const { camera } = await api.createCamera();

    await api.addVotes(camera, [1, 1, -1, -1, -1, -1, -1]);

    expect((await api.findInTile(camera)).status).toBe('active');
  });

  test('a changed vote replaces the earlier one', async () => {
    const { camera } = await api.createCamera();
    const [voter] = await api.addVotes(camera, [1]);

    const { body } = await api.postVote(voter, camera, -1);

    expect(body.camera).toMatchObject({ upVotes: 0, downVotes: 1 });
    expect(
      (await api.send('GET /account/votes', voter)).body.votes
    ).toMatchObject([{ targetId: camera.id, targetKind: 'camera', value: -1 }]);
  });

  test('only an up-vote sets lastConfirmedAt', async () => {
    const { camera } = await api.createCamera();
    api.clock.advanceTime(DAY_MS);
    const votedAtMs = api.clock.now().getTime();

    await api.addVotes(camera, [-1]);
    expect((await api.findInTile(camera)).lastConfirmedAt).toBe(
      camera.lastConfirmedAt
    );
    await api.addVotes(camera, [1]);
    const { lastConfirmedAt } = await api.findInTile(camera);
    expect(Date.parse(lastConfirmedAt)).toBeGreaterThan(votedAtMs - HOUR_MS);
  });

  test('a wrong targetKind gets 404', async () => {
    const { camera } = await api.createCamera();

    const response = await api.send('POST /votes', await api.createUser(), {
      targetId: camera.id,
      targetKind: 'event',
      value: 1,
    });

    expect(response.status).toBe(404);
  });
});

test('nobody votes on their own camera or event', async () => {
  const { owner, camera } = await api.createCamera();
  const { body } = await api.postEvent(owner);
  const refusal = { status: 403, body: { code: 'own_report' } };

  expect(await api.postVote(owner, camera, 1)).toMatchObject(refusal);
  expect(await api.postVote(owner, body.event, 1)).toMatchObject(refusal);
});

describe('problems', () => {
  function postProblem(user, camera, problem) {
    return api.send(`POST /cameras/${camera.id}/problems`, user, problem);
  }

  function listProblems(camera) {
    return api.queryRows(
      'select kind, limit_kmh from problems where camera_id = $1',
      [camera.id]
    );
  }

  test.each(['gone', 'wrong_position'])(
    '%s turns the sender’s vote into a down-vote',
    async kind => {
      const { camera } = await api.createCamera();
      const [voter] = await api.addVotes(camera, [1]);

      const { body } = await postProblem(voter, camera, { kind });

      expect(body.camera).toMatchObject({ upVotes: 0, downVotes: 1 });
    }
  );

  test('the owner’s problem is stored without a vote', async () => {
    const { owner, camera } = await api.createCamera();

    const { body } = await postProblem(owner, camera, { kind: 'gone' });

    expect(body.camera.downVotes).toBe(0);
    expect(await listProblems(camera)).toHaveLength(1);
  });

  test('both_directions takes effect at once', async () => {
    const { camera } = await api.createCamera({ directionDeg: 90 });
    expect((await api.findInTile(camera)).directionDeg).toBe(90);

    await postProblem(await api.createUser(), camera, {
      kind: 'both_directions',
    });

    expect((await api.findInTile(camera)).directionDeg).toBeNull();
  });

  test('wrong_limit only records the proposed limit', async () => {
    const { camera } = await api.createCamera({ limitKmh: 50 });

    const { body } = await postProblem(await api.createUser(), camera, {
      kind: 'wrong_limit',
      limitKmh: 70,
    });

    expect(body.camera).toMatchObject({ limitKmh: 50, downVotes: 0 });
    expect(await listProblems(camera)).toEqual([
      { kind: 'wrong_limit', limit_kmh: 70 },
    ]);
  });

  test('wrong_limit that names the stored limit records nothing', async () => {
    const { owner, camera } = await api.createCamera({ limitKmh: 50 });

    const response = await postProblem(owner, camera, {
      kind: 'wrong_limit',
      limitKmh: 50,
    });

    expect(response.status).toBe(200);
    expect(await listProblems(camera)).toEqual([]);
  });

  test('a user’s second problem replaces the first', async () => {
    const { owner, camera } = await api.createCamera();

    await postProblem(owner, camera, { kind: 'wrong_limit', limitKmh: 70 });
    await postProblem(owner, camera, { kind: 'gone', limitKmh: 70 });

    expect(await listProblems(camera)).toEqual([
      { kind: 'gone', limit_kmh: null },
    ]);
  });
});
