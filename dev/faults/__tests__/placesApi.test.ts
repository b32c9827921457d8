import { getDistanceM } from '@highbeam/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { buildReport } from '../../../packages/mobile/test/fixtures';
import { getRoutingSkipReason } from '../../../packages/server/test/routingSupport';
import { startTestServer } from '../../../packages/server/test/testServer';
import { createTownDatabase } from '../../api/townDatabase';
import { startPhone, startSignedInPhone } from '../testPhone';

const routingSkipReason = await getRoutingSkipReason();
let town;
let server;

beforeAll(async () => {
  town = await createTownDatabase();
  server = await startTestServer({
    databaseUrl: town.databaseUrl,
    env: { REGION_DIR: town.regionDir },
  });
});

afterAll(async () => {
  await server?.close();
  await town.remove();
});

async function findDestination({ search }, label) {
  const [{ lat, lng }] = await search.searchPlaces(label, null);
  return { lat, lng, label };
}

test('a search with accents and URL syntax finds its place', async () => {
  const { search } = await startPhone(server);
  const [place] = await search.searchPlaces('Café & Étoile?', {
    lat: -43.701234,
    lng: 171.575678,
  });
  expect(place.name).toBe('Café Étoile');
});

describe('a route', () => {
  beforeEach(({ skip }) => skip(routingSkipReason !== null, routingSkipReason));

  async function planTownRoute() {
    const phone = await startPhone(server);
    const origin = await findDestination(phone, 'Wrenford Station');
    return phone.routes.planRoute(
      { ...origin, headingDeg: 359.8 },
      await findDestination(phone, 'Oxley Green')
    );
  }

  test('ends at its destination', async () => {
    const { route } = await planTownRoute();
    expect(getDistanceM(route.points.at(-1), route.destination)).toBeLessThan(
      200
    );
  });

  test('lists a camera that lies on it', async () => {
    const { points } = (await planTownRoute()).route;
    const report = buildReport(points.at(-3));
    await (await startSignedInPhone(server)).contributions.submitReport(report);

    expect((await planTownRoute()).route.cameraIds).toEqual([report.id]);
  });

  test('to a point far from any road is unavailable', async () => {
    const phone = await startPhone(server);
    const origin = await findDestination(phone, 'Wrenford Station');

    const plan = phone.routes.planRoute(origin, {
      lat: -44.5,
      lng: 173,
      label: 'At sea',
    });

    await expect(plan).rejects.toMatchObject({
      code: 'no_route',
      message: 'Route unavailable, try again',
    });
  });
});
