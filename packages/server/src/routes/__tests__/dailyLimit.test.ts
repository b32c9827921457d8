import { HOUR_MS } from '@highbeam/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  startCommunityApi,
  UNCOVERED_POSITION,
  type CommunityApi,
} from '../../../test/communityApi';

const REFUSAL = { status: 429, body: { code: 'daily_limit' } };

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

/** Creates a user with one camera, and events up to `reportCount` in total. */
async function createReporter(reportCount: number, eventFields = {}) {
  const { owner, camera } = await api.createCamera({ directionDeg: 0 });
  for (let count = 1; count < reportCount; count++) {
    expect((await api.postEvent(owner, eventFields)).status).toBe(201);
  }
  return { owner, camera };
}

function postBothDirections(user, camera) {
  return api.send(`POST /cameras/${camera.id}/problems`, user, {
    kind: 'both_directions',
  });
}

test('cameras and events share a limit of 20', async () => {
  const { owner } = await createReporter(20);

  expect(await api.postCamera(owner)).toMatchObject(REFUSAL);
  expect(await api.postEvent(owner)).toMatchObject(REFUSAL);
});

test('each report leaves the window 24 hours after it arrived', async () => {
  const { owner } = await createReporter(1);
  api.clock.advanceTime(12 * HOUR_MS);
  for (let count = 0; count < 19; count++) await api.postEvent(owner);

  api.clock.advanceTime(12 * HOUR_MS);

  expect((await api.postEvent(owner)).status).toBe(201);
  expect(await api.postEvent(owner)).toMatchObject(REFUSAL);
});

test('ageS does not move a report out of the window', async () => {
  const { owner } = await createReporter(20, {
    type: 'hazard',
    ageS: 3 * 3600,
  });

  api.clock.advanceTime(23 * HOUR_MS);

  expect(await api.postEvent(owner)).toMatchObject(REFUSAL);
});

test('deleting refunds nothing', async () => {
  const { owner, camera } = await createReporter(20);

  expect((await api.send(`DELETE /cameras/${camera.id}`, owner)).status).toBe(
    204
  );

  expect(await api.postCamera(owner)).toMatchObject(REFUSAL);
});

test('a refused report costs nothing', async () => {
  const { owner, camera } = await createReporter(19);

  await api.postCamera(owner, { lat: camera.lat, lng: camera.lng });
  await api.postCamera(owner, UNCOVERED_POSITION);
  await api.postEvent(owner, { ageS: 99_999 });

  expect((await api.postCamera(owner)).status).toBe(201);
});

test('a resend succeeds at the limit', async () => {
  const { owner, camera } = await createReporter(20);

  expect((await api.postCamera(owner, camera)).status).toBe(200);
});

test('both_directions counts as a report', async () => {
  const { owner, camera } = await createReporter(19);

  await postBothDirections(owner, camera);

  expect(await api.postCamera(owner)).toMatchObject(REFUSAL);
});

test('both_directions at the limit leaves the camera unchanged', async () => {
  const { owner, camera } = await createReporter(20);

  expect(await postBothDirections(owner, camera)).toMatchObject(REFUSAL);
  expect((await api.getCamera(camera)).directionDeg).toBe(0);
});
