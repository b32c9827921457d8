import { getTileId, MINUTE_MS, movePoint } from '@highbeam/shared';
import { TEST_POSITION } from '../../../../test/fixtures';
import {
  buildErrorResponse,
  delayNextResponse,
  ignoreRequest,
  PORTAL_PAGE,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import {
  listNearbyIds,
  listRequests,
  startAtTestPosition,
  startServices,
} from '../../../../test/testServices';

test('a slow response does not hide a change made while it was in transit', async () => {
  const platform = createTestPlatform();
  const hiddenCamera = platform.server.addCamera();
  const releaseResponse = delayNextResponse(platform.server, 'GET /cameras');
  const app = await startAtTestPosition(platform);

  platform.server.removeTarget(hiddenCamera.id);
  const newCamera = platform.server.addCamera();
  await flushPromises();
  releaseResponse();
  await flushPromises();

  expect(listNearbyIds(app)).toEqual([newCamera.id]);
});

test('a response that arrives after its timeout does not overwrite a newer one', async () => {
  const platform = createTestPlatform();
  const releaseResponse = delayNextResponse(platform.server, 'GET /cameras');
  const app = await startAtTestPosition(platform);
  const camera = platform.server.addCamera();
  await platform.clock.advanceTime(20_000);

  releaseResponse();
  await flushPromises();

  expect(listNearbyIds(app)).toEqual([camera.id]);
});

test('a tile that returns to earlier content is not mistaken for unchanged', async () => {
  const { platform } = await startAtTestPosition();
  const camera = platform.server.addCamera();
  await flushPromises();
  const nextPlatform = platform.restartApp();
  platform.server.removeTarget(camera.id);

  const app = await startAtTestPosition(nextPlatform);

  expect(listNearbyIds(app)).toEqual([]);
});

test('a damaged tile row costs only that tile', async () => {
  const platform = createTestPlatform();
  const farCamera = platform.server.addCamera(
    movePoint(TEST_POSITION, 0, 40_000)
  );
  await startAtTestPosition(platform);
  platform.storage.rows.set(
    `cameras:${getTileId(TEST_POSITION)}`,
    '{"version":1,"val'
  );

  const { targets } = await startServices(
    platform.restartApp({ isConnected: false })
  );

  expect(targets.isAreaLoaded(TEST_POSITION)).toBe(false);
  expect(targets.findInRadius(TEST_POSITION, 50_000)).toMatchObject([
    { id: farCamera.id },
  ]);
});

test('a damaged tile is downloaded again despite a matching ETag', async () => {
  const platform = createTestPlatform();
  const camera = platform.server.addCamera();
  await startAtTestPosition(platform);
  platform.storage.rows.set(
    `cameras:${getTileId(TEST_POSITION)}`,
    '{"version":1,"value":[7]}'
  );

  const app = await startAtTestPosition(platform.restartApp());

  expect(listNearbyIds(app)).toEqual([camera.id]);
});

test('a captive portal leaves the saved tiles as they are', async () => {
  const platform = createTestPlatform();
  const camera = platform.server.addCamera();
  await startAtTestPosition(platform);
  platform.server.stubRoute('*', { status: 200, body: PORTAL_PAGE });

  const app = await startAtTestPosition(platform.restartApp());

  expect(listNearbyIds(app)).toEqual([camera.id]);
});

test('failed tile requests are retried with back-off until they succeed', async () => {
  const platform = createTestPlatform();
  const removeStub = platform.server.stubRoute(
    'GET /cameras',
    buildErrorResponse('unavailable')
  );
  const { targets } = await startAtTestPosition(platform);

  await platform.clock.advanceTime(2 * MINUTE_MS);
  expect(listRequests(platform, 'GET /cameras').length).toBeLessThan(12);

  removeStub();
  await platform.clock.advanceTime(MINUTE_MS);
  expect(targets.isAreaLoaded(TEST_POSITION)).toBe(true);
});

describe('on a link too slow for more than six tiles a request', () => {
  function startOnSlowLink() {
    const platform = createTestPlatform();
    const { handleRequest } = platform.server;
    platform.server.handleRequest = request =>
      request.query.geohash?.split(',').length > 6
        ? ignoreRequest(request)
        : handleRequest(request);
    return startAtTestPosition(platform);
  }

  test('the tile under the car loads after the first timeout', async () => {
    const { platform, targets } = await startOnSlowLink();
    await platform.clock.advanceTime(20_000);
    expect(targets.isAreaLoaded(TEST_POSITION)).toBe(true);
  });

  test('the rest of the area follows', async () => {
    const { platform, targets } = await startOnSlowLink();
    await platform.clock.advanceTime(5 * MINUTE_MS);
    const edgePoints = [0, 90, 180, 270].map(bearingDeg =>
      movePoint(TEST_POSITION, bearingDeg, 50_000)
    );
    expect(edgePoints.every(targets.isAreaLoaded)).toBe(true);
  });
});
