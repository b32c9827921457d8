import { getGeohashBounds, getTileId, movePoint } from '@highbeam/shared';
import { buildRoute, TEST_POSITION } from '../../../../test/fixtures';
import {
  buildErrorResponse,
  dropRequest,
  ignoreRequest,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listRequests,
  startAtTestPosition,
  startServices,
} from '../../../../test/testServices';
import { encodePolyline } from '../../../helpers/polylines';

const moveNorth = distanceM => movePoint(TEST_POSITION, 0, distanceM);

function planAlong({ platform, routes }, points, signal) {
  const encodedLine = encodePolyline(points);
  platform.server.stubRoute('GET /route', {
    status: 200,
    body: { polyline: encodedLine, distanceM: 1, durationS: 1 },
  });
  return routes.planRoute(
    points[0],
    { ...points.at(-1), label: 'End' },
    signal
  );
}

test('cameras along the whole route are listed in order, with distances', async () => {
  const app = await startServices();
  for (const distanceM of [1_400_000, 1000, 700_000])
    app.platform.server.addCamera(moveNorth(distanceM));

  const { cameras } = await planAlong(app, [
    TEST_POSITION,
    moveNorth(1_500_000),
  ]);

  expect(cameras.map(entry => Math.round(entry.distanceFromStartM))).toEqual([
    1000, 700_000, 1_400_000,
  ]);
});

test('the tiles of a long route are requested 64 at a time', async () => {
  const app = await startServices();
  await planAlong(app, [TEST_POSITION, moveNorth(1_500_000)]);
  const tileCounts = listRequests(app.platform, 'GET /cameras').map(
    ({ query }) => query.geohash.split(',').length
  );
  expect(tileCounts).toEqual([64, 14]);
});

test('a camera across a tile edge from the line is listed', async () => {
  const app = await startServices();
  const edge = {
    lat: 52.1,
    lng: getGeohashBounds(getTileId(TEST_POSITION)).east,
  };
  const start = movePoint(edge, 270, 10);
  const camera = app.platform.server.addCamera(
    movePoint(movePoint(start, 0, 500), 90, 20)
  );

  const { route } = await planAlong(app, [start, movePoint(start, 0, 1000)]);

  expect(route.cameraIds).toEqual([camera.id]);
});

test('a route whose tiles all load has no unloaded stretch', async () => {
  const plan = await planAlong(await startServices(), [
    TEST_POSITION,
    moveNorth(200_000),
  ]);
  expect(plan.unloadedStretches).toEqual([]);
});

test('the stretch beyond the saved area is named when its tiles fail to load', async () => {
  const app = await startAtTestPosition();
  app.platform.server.stubRoute('GET /cameras', dropRequest);

  const { unloadedStretches } = await planAlong(app, [
    TEST_POSITION,
    moveNorth(200_000),
  ]);

  expect(unloadedStretches).toEqual([
    { fromM: 70_000, toM: expect.closeTo(200_000, -1) },
  ]);
});

test.each([
  ['no route', buildErrorResponse('no_route')],
  ['no routing engine', buildErrorResponse('unavailable')],
  ['no network', dropRequest],
  [
    'an empty line',
    { status: 200, body: { polyline: '', distanceM: 0, durationS: 0 } },
  ],
])('%s gives the message for an unavailable route', async (_name, response) => {
  const { platform, routes } = await startServices();
  platform.server.stubRoute('GET /route', response);
  const plan = routes.planRoute(TEST_POSITION, {
    ...moveNorth(1000),
    label: 'End',
  });
  await expect(plan).rejects.toThrow('Route unavailable, try again');
});

test('cancelling while the tiles load rejects the plan', async () => {
  const app = await startServices();
  app.platform.server.stubRoute('GET /cameras', ignoreRequest);
  const controller = new AbortController();
  const plan = planAlong(
    app,
    [TEST_POSITION, moveNorth(1000)],
    controller.signal
  );
  await flushPromises();

  controller.abort();

  await expect(plan).rejects.toMatchObject({ code: 'cancelled' });
});

test.each([
  [90.4, '90'],
  [359.7, '0'],
  [null, undefined],
])('a heading of %p is sent as %p', async (headingDeg, expected) => {
  const app = await startServices();
  await planAlong(app, [{ ...TEST_POSITION, headingDeg }, moveNorth(1000)]);
  expect(listRequests(app.platform, 'GET /route')[0].query.heading).toBe(
    expected
  );
});

test('a 5,000 km route survives a restart in a row that Android can read', async () => {
  const { platform, routes } = await startServices();
  const points = Array.from({ length: 150_000 }, (_value, index) => ({
    lat: (3_000_000 + index * 25) / 1e5,
    lng: (index * 20) / 1e5,
  }));
  routes.setActiveRoute(buildRoute(points));
  await flushPromises();

  const app = await startServices(platform.restartApp({ isConnected: false }));

  expect(platform.storage.rows.get('activeRoute').length).toBeLessThan(
    2_000_000
  );
  expect(JSON.stringify(app.routes.store.getState().activeRoute.points)).toBe(
    JSON.stringify(points)
  );
});

test('a cleared route stays cleared after a restart', async () => {
  const { platform, routes } = await startServices();
  routes.setActiveRoute(buildRoute([TEST_POSITION, moveNorth(1000)]));
  routes.setActiveRoute(null);
  await flushPromises();

  const app = await startServices(platform.restartApp());

  expect(app.routes.store.getState().activeRoute).toBeNull();
});
