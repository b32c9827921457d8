import { getBoundsAround, HOUR_MS, movePoint } from '@highbeam/shared';
import {
  buildCamera,
  buildReport,
  TEST_POSITION,
} from '../../../../test/fixtures';
import { delayNextResponse } from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import {
  listNearbyIds,
  startAtTestPosition,
  startAcceptingReports,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

/** Records the number of nearby targets at each revision. */
function recordNearbyCounts(app) {
  const counts = new Set();
  app.targets.store.subscribe(() => counts.add(listNearbyIds(app).length));
  return counts;
}

async function startWithSentReport() {
  const app = await startAcceptingReports();
  const report = buildReport();
  await app.contributions.submitReport(report);
  await flushPromises();
  return { ...app, id: report.id };
}

describe('an event', () => {
  async function startOfflineWithPolice() {
    const platform = createTestPlatform();
    const { id } = platform.server.addEvent({ type: 'police' });
    const app = await startAtTestPosition(platform);
    platform.network.setConnected(false);
    return { ...app, id };
  }

  test('is left out of every query from its expiry', async () => {
    const app = await startOfflineWithPolice();
    await app.platform.clock.advanceTime(2 * HOUR_MS - 1);
    expect(listNearbyIds(app)).toEqual([app.id]);

    await app.platform.clock.advanceTime(1);

    expect(listNearbyIds(app)).toEqual([]);
    expect(
      app.targets.findInBounds(getBoundsAround(TEST_POSITION, 100))
    ).toEqual([]);
    expect(app.targets.findEvent(app.id)).toBeNull();
  });

  test('changes the revision once, when it expires', async () => {
    const { platform, targets } = await startOfflineWithPolice();
    const { revision } = targets.store.getState();
    await platform.clock.advanceTime(3 * HOUR_MS);
    expect(targets.store.getState().revision).toBe(revision + 1);
  });

  test('changes the revision when the clock jumps past its expiry', async () => {
    const app = await startOfflineWithPolice();
    const counts = recordNearbyCounts(app);

    app.platform.clock.setTime(app.platform.clock.now() + 2 * HOUR_MS);
    await app.platform.clock.advanceTime(5000);

    expect(counts).toEqual(new Set([0]));
  });
});

describe('a new report', () => {
  test('is on the map while it is queued, also after a restart', async () => {
    const { platform, contributions } = await startSignedIn();
    platform.network.setConnected(false);
    await contributions.submitReport(buildReport());

    const { targets } = await startServices(platform.restartApp());

    expect(
      targets.findInBounds(getBoundsAround(TEST_POSITION, 100))
    ).toMatchObject([
      { isQueued: true, status: 'pending', countryCode: 'NL', limitKmh: 50 },
    ]);
  });

  test.each(['fixed', 'police'])(
    'of type %s shows once at every revision while it is sent',
    async type => {
      const app = await startAcceptingReports();
      const counts = recordNearbyCounts(app);

      await app.contributions.submitReport(buildReport({ type }));
      await flushPromises();

      expect(counts).toEqual(new Set([1]));
    }
  );

  test('outlasts a tile response that predates it', async () => {
    const app = await startAcceptingReports();
    const releaseResponse = delayNextResponse(
      app.platform.server,
      'GET /cameras'
    );
    app.platform.server.addCamera(movePoint(TEST_POSITION, 0, 2000));
    await flushPromises();
    const counts = recordNearbyCounts(app);

    await app.contributions.submitReport(buildReport());
    await app.platform.clock.advanceTime(10_000);
    releaseResponse();
    await flushPromises();

    expect(counts).toEqual(new Set([1]));
  });

  test('outlasts a reload from an instance that has not seen it yet', async () => {
    const app = await startSignedIn();
    const camera = buildCamera({ status: 'pending' });
    app.platform.server.stubRoute('POST /cameras', {
      status: 201,
      body: { camera },
    });

    await app.contributions.submitReport(buildReport({ id: camera.id }));
    await flushPromises();

    expect(listNearbyIds(app)).toEqual([camera.id]);
  });

  test('follows its tile once that has been reloaded', async () => {
    const { platform, targets, id } = await startWithSentReport();
    platform.server.addCamera({ id, status: 'active' });
    await flushPromises();
    expect(targets.findTarget(id).status).toBe('active');
  });
});

test('a queued delete takes the report off the map', async () => {
  const app = await startWithSentReport();
  app.platform.network.setConnected(false);
  await app.contributions.deleteReport(app.id);
  expect(listNearbyIds(app)).toEqual([]);
});

test('a deleted report does not reappear before its tile is reloaded', async () => {
  const app = await startWithSentReport();
  app.platform.server.stubRoute(`DELETE /cameras/${app.id}`, () => {
    app.platform.server.removeTarget(app.id);
    return { status: 204 };
  });
  const releaseResponse = delayNextResponse(
    app.platform.server,
    'GET /cameras'
  );
  const counts = recordNearbyCounts(app);

  await app.contributions.deleteReport(app.id);
  releaseResponse();
  await flushPromises();

  expect(counts).toEqual(new Set([0]));
});

test('a queued move to another tile shows only at the new position', async () => {
  const { platform, contributions, targets, id } = await startWithSentReport();
  const position = movePoint(TEST_POSITION, 0, 30_000);
  platform.network.setConnected(false);

  await contributions.editReport(id, position);

  expect(targets.findInRadius(TEST_POSITION, 50_000)).toMatchObject([position]);
});

test('a queued both_directions problem makes the camera two-way', async () => {
  const platform = createTestPlatform();
  const { id } = platform.server.addCamera({ directionDeg: 90 });
  const { contributions, targets } = await startSignedIn(platform);
  platform.network.setConnected(false);

  await contributions.reportProblem(id, { kind: 'both_directions' });

  expect(targets.findTarget(id).directionDeg).toBeNull();
});

test('a view of the world has every saved camera after a restart', async () => {
  const platform = createTestPlatform();
  const { id } = platform.server.addCamera();
  await startAtTestPosition(platform);

  const { targets } = await startServices(
    platform.restartApp({ isConnected: false })
  );

  expect(
    targets.findInBounds({ south: -85, west: -180, north: 85, east: 180 })
  ).toMatchObject([{ id }]);
});

test('a revalidation that finds no change keeps the revision', async () => {
  const { platform, targets } = await startAtTestPosition();
  const { revision } = targets.store.getState();
  await platform.clock.advanceTime(HOUR_MS);
  expect(targets.store.getState().revision).toBe(revision);
});
