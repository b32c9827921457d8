import { getBoundsAround, MINUTE_MS, movePoint } from '@highbeam/shared';
import { TEST_POSITION } from '../../../../test/fixtures';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import {
  listNearbyIds,
  listRequests,
  startAtTestPosition,
  startServices,
} from '../../../../test/testServices';

const PARIS = { lat: 48.85, lng: 2.35 };

/** Records the status of each response to a camera tile request. */
function recordCameraStatuses(server) {
  const statuses = [];
  const { handleRequest } = server;
  server.handleRequest = async request => {
    const response = await handleRequest(request);
    if (request.path === '/cameras') statuses.push(response.status);
    return response;
  };
  return statuses;
}

test('the 50 km around the user fill with one camera download', async () => {
  const platform = createTestPlatform();
  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 10) {
    platform.server.addCamera(movePoint(TEST_POSITION, bearingDeg, 49_900));
  }
  const statuses = recordCameraStatuses(platform.server);

  const { targets } = await startAtTestPosition(platform);

  expect(targets.findInRadius(TEST_POSITION, 50_000)).toHaveLength(36);
  // The 304 is the catch-up after the socket has subscribed.
  expect(statuses).toEqual([200, 304]);
});

test('tile ids are sorted in the URL', async () => {
  const { platform } = await startAtTestPosition();
  const tileIds = listRequests(platform, 'GET /cameras')[0].query.geohash.split(
    ','
  );
  expect(tileIds).toEqual([...tileIds].sort());
});

test('checking an unchanged area again is a 304 and writes nothing', async () => {
  const { platform } = await startAtTestPosition();
  const statuses = recordCameraStatuses(platform.server);
  platform.storage.writes.length = 0;

  await platform.clock.advanceTime(31 * MINUTE_MS);

  expect(new Set(statuses)).toEqual(new Set([304]));
  expect(platform.storage.writes).toEqual([]);
});

test('after a restart the area costs only 304s, also when the map loads first', async () => {
  const { platform } = await startAtTestPosition();
  const statuses = recordCameraStatuses(platform.server);

  const { targets } = await startServices(platform.restartApp());
  targets.setViewport(getBoundsAround(TEST_POSITION, 2000));
  await flushPromises();
  targets.setUserPosition(TEST_POSITION);
  await flushPromises();

  expect(new Set(statuses)).toEqual(new Set([304]));
});

test('a cold start with no network has the saved cameras and events', async () => {
  const platform = createTestPlatform();
  const camera = platform.server.addCamera();
  const event = platform.server.addEvent();
  await startAtTestPosition(platform);

  const app = await startServices(platform.restartApp({ isConnected: false }));

  expect(listNearbyIds(app)).toEqual([camera.id, event.id]);
});

test('an area without cameras counts as loaded, also after a restart', async () => {
  const { platform } = await startAtTestPosition();
  const { targets } = await startServices(
    platform.restartApp({ isConnected: false })
  );

  expect(targets.isAreaLoaded(TEST_POSITION)).toBe(true);
  expect(targets.isAreaLoaded(PARIS)).toBe(false);
});

test('viewed tiles stay saved', async () => {
  const { platform, targets } = await startServices();
  const camera = platform.server.addCamera(PARIS);
  targets.setViewport(getBoundsAround(PARIS, 2000));
  await flushPromises();

  const app = await startServices(platform.restartApp({ isConnected: false }));

  expect(app.targets.findTarget(camera.id)).toMatchObject(PARIS);
});

test('a viewport of too many tiles is refused and loads nothing', async () => {
  const { platform, targets } = await startServices();

  const isLoadable = targets.setViewport({
    south: -85,
    west: -180,
    north: 85,
    east: 180,
  });
  await flushPromises();

  expect(isLoadable).toBe(false);
  expect(platform.network.requests).toEqual([]);
});

test('50 km ahead of a moving car is always loaded', async () => {
  const { targets } = await startServices();
  const unloadedOffsetsM = [];

  for (let offsetM = 0; offsetM <= 200_000; offsetM += 500) {
    const position = movePoint(TEST_POSITION, 60, offsetM);
    targets.setUserPosition(position);
    await flushPromises();
    if (!targets.isAreaLoaded(movePoint(position, 60, 50_000)))
      unloadedOffsetsM.push(offsetM);
  }

  expect(unloadedOffsetsM).toEqual([]);
});

test('the area loads on both sides of the 180th meridian', async () => {
  const { platform, targets } = await startServices();
  const position = { lat: -16.8, lng: 179.999 };
  const camera = platform.server.addCamera({ lat: -16.8, lng: -179.999 });

  targets.setUserPosition(position);
  await flushPromises();

  expect(targets.findInRadius(position, 400)).toMatchObject([
    { id: camera.id },
  ]);
});
