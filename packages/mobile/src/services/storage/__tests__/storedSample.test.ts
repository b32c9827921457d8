// `version1.json` is what a phone stores at version 1. Never edit it: when a
// schema changes, add a migration that keeps these tests passing.

import { TEST_POSITION } from '../../../../test/fixtures';
import { acceptReports } from '../../../../test/serverStubs';
import { TEST_START_MS } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import { listRequests, startServices } from '../../../../test/testServices';
import { ROW_SCHEMAS } from '../schema';
import sample from './samples/version1.json';

function openSample(isConnected = false) {
  const storedRows = Object.fromEntries(
    Object.entries(sample).map(([key, row]) => [key, JSON.stringify(row)])
  );
  const platform = createTestPlatform({ storedRows, isConnected });
  acceptReports(platform.server);
  return startServices(platform);
}

test('the sample has a row of every name', () => {
  const rowNames = new Set(Object.keys(sample).map(key => key.split(':')[0]));
  expect(rowNames).toEqual(new Set(Object.keys(ROW_SCHEMAS)));
});

test('opening writes nothing', async () => {
  const { platform } = await openSample();
  expect(platform.storage.writes).toEqual([]);
});

test('the settings open', async () => {
  const { settings } = await openSample();
  expect(settings.store.getState()).toMatchObject(sample.settings.value);
});

test('the session opens', async () => {
  const { session } = await openSample();
  expect(session.store.getState().user).toEqual(sample.session.value.user);
});

test('the alert log opens', async () => {
  const { alertLog } = await openSample();
  expect(alertLog.getEntries()).toEqual(sample.alertLog.value);
});

test('the recent places open', async () => {
  const { search } = await openSample();
  expect(search.store.getState().recentPlaces).toEqual(
    sample.recentPlaces.value
  );
});

test('the active route opens', async () => {
  const { routes } = await openSample();
  expect(routes.store.getState().activeRoute).toEqual({
    destination: { lat: 52.11, lng: 5.12, label: 'Destination' },
    points: [TEST_POSITION, { lat: 52.11, lng: 5.12 }],
    distanceM: 1760,
    durationS: 150,
    cameraIds: ['camera-1'],
    createdAtMs: TEST_START_MS,
  });
});

test('the tiles open', async () => {
  const { targets } = await openSample();
  expect(targets.findTarget('camera-1')).toMatchObject({
    limitKmh: 50,
    directionDeg: 90,
  });
  expect(targets.findEvent('event-1')).toMatchObject({ note: 'Na de brug 🚓' });
});

test('the ETags open', async () => {
  const { platform } = await openSample(true);
  expect(
    listRequests(platform, 'GET /cameras')[0].headers['if-none-match']
  ).toBe(sample.cameraEtags.value[0].etag);
});

test('the reports, votes and failed writes open', async () => {
  const { contributions } = await openSample();
  expect(contributions.store.getState()).toMatchObject({
    reports: [
      { id: 'queued-1', status: 'waiting', note: 'Ladder' },
      { id: 'own-camera-1', status: 'pending', limitKmh: 70 },
      { id: 'own-event-1', status: 'live' },
    ],
    votesByTargetId: { 'camera-2': -1, 'event-1': 1 },
    failedWrites: sample['failedWrites:user-1'].value,
  });
});

test('every queued write is sent with the stored token', async () => {
  const { platform } = await openSample(true);
  const writes = platform.network.requests.filter(
    ({ method, headers }) =>
      method !== 'GET' && headers.authorization === 'Bearer current-token'
  );
  expect(writes).toMatchObject([
    { path: '/events', body: { id: 'queued-1', type: 'hazard' } },
    { path: '/cameras/own-camera-1', body: { limitKmh: 70 } },
    { path: '/cameras/own-camera-2', method: 'DELETE' },
    { path: '/votes', body: { targetId: 'event-1', value: 1 } },
    {
      path: '/cameras/camera-1/problems',
      body: { kind: 'wrong_limit', limitKmh: 30 },
    },
  ]);
});

test('the signed-out token is revoked', async () => {
  const { platform } = await openSample(true);
  expect(listRequests(platform, 'POST /auth/logout')).toMatchObject([
    { headers: { authorization: 'Bearer previous-token' } },
  ]);
});
