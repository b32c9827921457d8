import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  allocatePosition,
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

let api: CommunityApi;
let moderator;

beforeAll(async () => {
  api = await startCommunityApi();
  moderator = await api.createModerator();
});
afterAll(() => api.close());

/** Returns the queue's entries for `cameras`, in the queue's order. */
async function listQueueEntries(...cameras) {
  const { body } = await api.send('GET /moderation', moderator);
  const ids = cameras.map(camera => camera.id);
  return body.cameras.filter(entry => ids.includes(entry.id));
}

async function addProblem(camera, problem) {
  await api.send(
    `POST /cameras/${camera.id}/problems`,
    await api.createUser(),
    problem
  );
}

function postAction(action: 'hide' | 'restore', camera) {
  return api.send(`POST /moderation/${camera.id}/${action}`, moderator);
}

describe('queue', () => {
  test('a camera enters at a net of -3', async () => {
    const { owner, camera } = await api.createCamera();

    await api.addVotes(camera, [1, -1, -1, -1]);
    expect(await listQueueEntries(camera)).toEqual([]);
    await api.addVotes(camera, [-1]);
    expect(await listQueueEntries(camera)).toMatchObject([
      { status: 'pending', submitter: owner.nickname },
    ]);
  });

  test('problems are grouped, most frequent first', async () => {
    const { camera } = await api.createCamera();
    await addProblem(camera, { kind: 'gone' });
    await addProblem(camera, { kind: 'wrong_limit', limitKmh: 70 });
    await addProblem(camera, { kind: 'wrong_limit', limitKmh: 70 });

    expect(await listQueueEntries(camera)).toMatchObject([
      {
        problems: [
          { kind: 'wrong_limit', limitKmh: 70, count: 2 },
          { kind: 'gone', limitKmh: null, count: 1 },
        ],
      },
    ]);
  });

  test('lists disputed cameras, then those with problems, then hidden ones', async () => {
    const { camera: hidden } = await api.createCamera();
    const { camera: disputed } = await api.createCamera();
    const { camera: withProblem } = await api.createCamera();
    await postAction('hide', hidden);
    await api.addVotes(disputed, [-1, -1, -1]);
    await addProblem(withProblem, { kind: 'gone' });

    const entries = await listQueueEntries(hidden, disputed, withProblem);

    expect(entries.map(entry => entry.id)).toEqual([
      disputed.id,
      withProblem.id,
      hidden.id,
    ]);
  });
});

describe('a hidden camera', () => {
  test('leaves its tile', async () => {
    const { camera } = await api.createCamera();
    expect(await api.findInTile(camera)).toBeDefined();

    await postAction('hide', camera);

    expect(await api.findInTile(camera)).toBeUndefined();
  });

  test('has no public detail', async () => {
    const { camera } = await api.createCamera();
    await postAction('hide', camera);

    expect((await api.send(`GET /cameras/${camera.id}`)).status).toBe(404);
  });

  test('takes no votes', async () => {
    const { camera } = await api.createCamera();
    await postAction('hide', camera);

    expect((await api.postVote(moderator, camera, 1)).status).toBe(404);
  });

  test('cannot be deleted by its owner', async () => {
    const { owner, camera } = await api.createCamera();
    await postAction('hide', camera);

    const { body } = await api.send(`DELETE /cameras/${camera.id}`, owner);

    expect(body.code).toBe('not_pending');
  });

  test('stays hidden when a recount reaches the activation threshold', async () => {
    const { owner, camera } = await api.createCamera();
    const [downVoter] = await api.addVotes(camera, [-1, 1, 1]);
    await postAction('hide', camera);

    await api.send('DELETE /account', downVoter);

    const { body } = await api.send('GET /account/reports', owner);
    expect(body.cameras).toMatchObject([
      { status: 'hidden', upVotes: 2, downVotes: 0 },
    ]);
  });
});

describe('restore', () => {
  test('returns a hidden camera to its tile as active', async () => {
    const { camera } = await api.createCamera();
    await postAction('hide', camera);
    expect(await api.findInTile(camera)).toBeUndefined();

    await postAction('restore', camera);

    expect((await api.findInTile(camera)).status).toBe('active');
  });

  test('clears down-votes and problems', async () => {
    const { camera } = await api.createCamera();
    await api.addVotes(camera, [1, -1, -1, -1]);
    await addProblem(camera, { kind: 'gone' });

    const { body } = await postAction('restore', camera);

    expect(body.camera).toMatchObject({ upVotes: 1, downVotes: 0 });
    expect(await listQueueEntries(camera)).toEqual([]);
  });

  test('is refused if the site has been reported again', async () => {
    const position = allocatePosition();
    const { camera } = await api.createCamera(position);
    await postAction('hide', camera);
    const { camera: replacement } = await api.createCamera(position);

    expect((await postAction('restore', camera)).body).toMatchObject({
      code: 'duplicate_camera',
      camera: { id: replacement.id },
    });
  });
});

describe('correction', () => {
  test.each([
    [{ limitKmh: 70 }, { limitKmh: 70, directionDeg: 90 }],
    [{ directionDeg: null }, { limitKmh: 50, directionDeg: null }],
  ])('%o changes only that field', async (changes, expected) => {
    const { camera } = await api.createCamera({
      limitKmh: 50,
      directionDeg: 90,
    });

    await api.send(`PATCH /moderation/${camera.id}`, moderator, changes);

    expect(await api.findInTile(camera)).toMatchObject(expected);
  });

  test('clears the problems and keeps the votes', async () => {
    const { camera } = await api.createCamera();
    await api.addVotes(camera, [1, -1]);
    await addProblem(camera, { kind: 'wrong_limit', limitKmh: 70 });

    const { body } = await api.send(
      `PATCH /moderation/${camera.id}`,
      moderator,
      { limitKmh: 70 }
    );

    expect(body.camera).toMatchObject({ upVotes: 1, downVotes: 1 });
    expect(await listQueueEntries(camera)).toEqual([]);
  });
});
