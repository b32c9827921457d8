import {
  DAILY_REPORT_LIMIT,
  EVENT_TYPES,
  HOUR_MS,
  movePoint,
} from '@highbeam/shared';
import { eq, gt } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  cameras,
  events,
  problems,
  users,
  votes,
} from '../../../packages/server/src/db/schema';
import { restoreCamera } from '../../../packages/server/src/services/moderation/actions';
import { deleteCamera } from '../../../packages/server/src/services/reports/cameras';
import { startTestServer } from '../../../packages/server/test/testServer';
import { seedDatabase } from '../seedDatabase';

const ANDORRA = { lat: 42.5, lng: 1.52 };
const SWITZERLAND = { lat: 46.95, lng: 7.45 };

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server?.close());

const selectRows = table => server.context.database.select().from(table);

describe('a real region', () => {
  function seedRegion(positions) {
    return seedDatabase(server.context, {
      isPracticeTown: false,
      cameras: positions.map(position => ({
        type: 'fixed',
        limitKmh: 50,
        directionDeg: null,
        ...position,
      })),
    });
  }

  test('gets all its cameras when they exceed one user’s daily limit', async () => {
    const cameraCount = 2 * DAILY_REPORT_LIMIT + 5;
    await seedRegion(
      Array.from({ length: cameraCount }, (_, index) =>
        movePoint(ANDORRA, 0, index * 100)
      )
    );
    expect(await selectRows(cameras)).toHaveLength(cameraCount);
  });

  test('gets one two-way camera for an opposed pair', async () => {
    await seedRegion([
      { ...ANDORRA, directionDeg: 0 },
      { ...movePoint(ANDORRA, 90, 8), directionDeg: 180 },
    ]);
    expect(await selectRows(cameras)).toMatchObject([{ directionDeg: null }]);
  });

  test('gets one one-way camera for a pair that faces the same way', async () => {
    await seedRegion([
      { ...ANDORRA, directionDeg: 0 },
      { ...movePoint(ANDORRA, 90, 8), directionDeg: 355 },
    ]);
    expect(await selectRows(cameras)).toMatchObject([{ directionDeg: 0 }]);
  });

  test('gets no camera that lies outside the covered countries', async () => {
    await seedRegion([SWITZERLAND, ANDORRA]);
    expect(await selectRows(cameras)).toMatchObject([{ countryCode: 'AD' }]);
  });
});

describe('seeding the town again', () => {
  const seedTown = () =>
    seedDatabase(server.context, { isPracticeTown: true, cameras: [] });

  beforeEach(seedTown);

  test('changes nothing', async () => {
    const readTables = () =>
      Promise.all([users, cameras, events, votes, problems].map(selectRows));
    const tablesBefore = await readTables();
    await seedTown();
    expect(await readTables()).toEqual(tablesBefore);
  });

  test('renews only the events that have expired', async () => {
    const selectLiveEvents = () =>
      selectRows(events).where(gt(events.expiresAt, server.clock.now()));
    server.clock.advanceTime(3 * HOUR_MS);
    expect(await selectLiveEvents()).toHaveLength(2);
    await seedTown();
    expect(await selectLiveEvents()).toHaveLength(EVENT_TYPES.length);
  });

  test('keeps a moderator’s decision', async () => {
    const selectHiddenCameras = () =>
      selectRows(cameras).where(eq(cameras.status, 'hidden'));
    const [hiddenCamera] = await selectHiddenCameras();
    await restoreCamera(server.context, hiddenCamera.id);
    await seedTown();
    expect(await selectHiddenCameras()).toEqual([]);
  });

  test('does not bring back a camera that its owner deleted', async () => {
    const [camera] = await selectRows(cameras).where(
      eq(cameras.status, 'pending')
    );
    await deleteCamera(server.context, camera.createdBy, camera.id);
    await seedTown();
    expect(
      await selectRows(cameras).where(eq(cameras.geohash, camera.geohash))
    ).toEqual([]);
  });
});
