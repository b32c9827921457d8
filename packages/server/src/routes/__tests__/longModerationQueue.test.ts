import { MAX_MODERATION_SECTION_LENGTH } from '@highbeam/shared';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { insertUsers } from '../../../../../dev/insertUsers';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { insertCamera } from '../../../test/tileFixtures';
import { problems } from '../../db/schema';

let api: CommunityApi;
let moderator;

beforeEach(async () => {
  api = await startCommunityApi();
  moderator = await api.createModerator();
});
afterEach(() => api.close());

async function listQueueIds() {
  const { body } = await api.send('GET /moderation', moderator);
  return body.cameras.map(camera => camera.id);
}

function insertDisputedCamera(index) {
  return insertCamera(api.context.tiles, {
    lat: 52 + index / 1000,
    lng: 5,
    downVotes: 3,
    createdAt: new Date(index),
  });
}

async function insertProblems(camera, users, createdAt) {
  await api.context.database.insert(problems).values(
    users.map(user => ({
      cameraId: camera.id,
      userId: user.id,
      kind: 'gone',
      createdAt,
    }))
  );
}

test('a disputed camera past the limit appears once another is dealt with', async () => {
  const oldestCamera = await insertDisputedCamera(0);
  for (let index = 1; index <= MAX_MODERATION_SECTION_LENGTH; index += 1) {
    await insertDisputedCamera(index);
  }
  const queueIds = await listQueueIds();
  expect(queueIds).not.toContain(oldestCamera.id);

  await api.send(`POST /moderation/${queueIds[0]}/hide`, moderator);

  expect(await listQueueIds()).toContain(oldestCamera.id);
});

test('many problems on one camera do not displace another camera', async () => {
  const { camera: olderCamera } = await api.createCamera();
  const { camera: newerCamera } = await api.createCamera();
  const users = await insertUsers(
    api.context.database,
    MAX_MODERATION_SECTION_LENGTH
  );
  await insertProblems(olderCamera, [moderator], new Date(0));
  await insertProblems(newerCamera, users, new Date(1));

  expect(await listQueueIds()).toEqual([newerCamera.id, olderCamera.id]);
});
