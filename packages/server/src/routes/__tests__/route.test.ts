import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  getBearingDeg,
  getDistanceM,
  movePoint,
  ROUTE_UNAVAILABLE_MESSAGE,
} from '@highbeam/shared';
import polyline from '@mapbox/polyline';
import request from 'supertest';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  createGridTown,
  createScratchDirectory,
  requestRoute,
} from '../../../test/regionFixtures';
import { getRoutingSkipReason } from '../../../test/routingSupport';
import { startTestServer } from '../../../test/testServer';
import { importRegion } from '../../services/region/importRegion';

const CORNER = { lat: 52.1, lng: 5.1 };
const ORIGIN = movePoint(CORNER, 90, 200);
const DESTINATION = movePoint(CORNER, 90, 900);

const skipReason = await getRoutingSkipReason();

function decodeLine(body) {
  return polyline.decode(body.polyline, 5).map(([lat, lng]) => ({ lat, lng }));
}

describe('with no routing engine configured', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test('answers 503', async () => {
    await requestRoute(server.url, ORIGIN, DESTINATION).expect(503, {
      code: 'unavailable',
      message: ROUTE_UNAVAILABLE_MESSAGE,
    });
  });

  test.each([
    ['to=1,1', 'from'],
    ['from=1,1&to=north', 'to'],
    ['from=1,1&to=1,181', 'to'],
    ['from=1,1,1&to=1,1', 'from'],
    ['from=1,1&to=1,1&heading=360', 'heading'],
    ['from=1,1&to=1,1&heading=-1', 'heading'],
  ])('refuses ?%s and names %s', async (query, field) => {
    const { body } = await request(server.url)
      .get(`/route?${query}`)
      .expect(400);
    expect(body).toEqual({
      code: 'invalid',
      field,
      message: expect.stringContaining(field),
    });
  });
});

describe('on local tiles', () => {
  let server;
  let directory;

  beforeAll(async () => {
    if (skipReason) return;
    directory = await createScratchDirectory();
    const regionDir = path.join(directory, 'region');
    server = await startTestServer({ env: { REGION_DIR: regionDir } });
    const filePath = await createGridTown('Gridton', CORNER).writeExtract(
      path.join(directory, 'grid.osm.pbf')
    );
    await importRegion({
      filePath,
      databaseUrl: server.databaseUrl,
      regionDir,
    });
    return async () => {
      await server.close();
      await rm(directory, { recursive: true });
    };
  });
  beforeEach(context => context.skip(skipReason !== null, skipReason));

  test('returns a line with precision 5 from the origin to the destination', async () => {
    const { body } = await requestRoute(server.url, ORIGIN, DESTINATION).expect(
      200
    );
    const line = decodeLine(body);
    expect(getDistanceM(line[0], ORIGIN)).toBeLessThan(2);
    expect(getDistanceM(line.at(-1), DESTINATION)).toBeLessThan(2);
  });

  test('gives the distance by road in metres and the duration in seconds', async () => {
    const oppositeCorner = movePoint(movePoint(CORNER, 0, 1000), 90, 1000);
    const { body } = await requestRoute(server.url, CORNER, oppositeCorner);
    expect(body.distanceM).toBeCloseTo(2000, -1);
    expect(body.durationS).toBeGreaterThan(120);
    expect(body.durationS).toBeLessThan(600);
  });

  test('starts in the direction of heading instead of with a U-turn', async () => {
    const { body } = await requestRoute(server.url, ORIGIN, DESTINATION, 270);
    const [first, second] = decodeLine(body);
    expect(getBearingDeg(first, second)).toBeCloseTo(270, -1);
  });

  test('still routes when no road runs along heading', async () => {
    await requestRoute(server.url, ORIGIN, DESTINATION, 0).expect(200);
  });

  test('returns a zero-length route to the origin itself', async () => {
    const { body } = await requestRoute(server.url, ORIGIN, ORIGIN).expect(200);
    expect(body.distanceM).toBe(0);
  });

  test.each([
    ['6 km from any road', movePoint(CORNER, 180, 6000)],
    ['on another continent', { lat: -33.9, lng: 151.2 }],
  ])('answers no_route for a point %s', async (_description, destination) => {
    const { body } = await requestRoute(server.url, ORIGIN, destination).expect(
      404
    );
    expect(body.code).toBe('no_route');
  });
});
