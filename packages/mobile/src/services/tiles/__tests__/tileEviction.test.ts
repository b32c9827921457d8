import { getBoundsAround, getTileId, movePoint } from '@highbeam/shared';
import {
  buildReport,
  buildRoute,
  TEST_POSITION,
} from '../../../../test/fixtures';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import {
  listNearbyIds,
  startAtTestPosition,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';
import { MAX_CACHED_CHARACTERS, MAX_CACHED_TILE_COUNT } from '../tileEviction';

const getViewCenter = index => ({ lat: 40, lng: -120 + 2 * index });

async function viewArea({ targets }, center, radiusM = 55_000) {
  targets.setViewport(getBoundsAround(center, radiusM));
  await flushPromises();
}

/** Views about 1,800 tiles. */
async function overfillCache(app) {
  for (let index = 0; index < 60; index++)
    await viewArea(app, getViewCenter(index));
}

function countTileRows({ storage }) {
  return [...storage.rows.keys()].filter(key => key.startsWith('cameras:'))
    .length;
}

test('the cache holds a bounded number of tiles', async () => {
  const app = await startServices();
  await overfillCache(app);
  expect(countTileRows(app.platform)).toBe(MAX_CACHED_TILE_COUNT);
});

test('the cache holds a bounded number of characters', async () => {
  const app = await startServices();
  for (let index = 0; index < 12; index++) {
    app.platform.server.addEvent({
      ...getViewCenter(index),
      note: 'x'.repeat(600_000),
    });
    await viewArea(app, getViewCenter(index), 10);
  }
  expect(app.platform.storage.getUsedCharacters()).toBeLessThan(
    MAX_CACHED_CHARACTERS
  );
});

test('the least recently viewed tiles are evicted first', async () => {
  const app = await startServices();
  await overfillCache(app);
  expect(app.targets.isAreaLoaded(getViewCenter(0))).toBe(false);
  expect(app.targets.isAreaLoaded(getViewCenter(55))).toBe(true);
});

test('an evicted tile is downloaded again when it is viewed', async () => {
  const app = await startServices();
  const event = app.platform.server.addEvent(getViewCenter(0));
  await overfillCache(app);

  await viewArea(app, getViewCenter(0));

  expect(app.targets.findEvent(event.id)).toEqual(event);
});

describe('tiles that are never evicted', () => {
  const countWritesOfTile = ({ storage }, position) =>
    storage.writes.filter(({ key }) => key === `cameras:${getTileId(position)}`)
      .length;

  test('the area around the user', async () => {
    const app = await startAtTestPosition();
    await overfillCache(app);
    expect(app.targets.isAreaLoaded(TEST_POSITION)).toBe(true);
    expect(countWritesOfTile(app.platform, TEST_POSITION)).toBe(1);
  });

  test('the active route, also after a restart', async () => {
    const destination = movePoint(TEST_POSITION, 90, 400_000);
    const { platform, routes } = await startServices();
    routes.setActiveRoute(buildRoute([TEST_POSITION, destination]));
    await flushPromises();

    const app = await startServices(platform.restartApp());
    await overfillCache(app);

    expect(app.targets.isAreaLoaded(destination)).toBe(true);
    expect(countWritesOfTile(app.platform, destination)).toBe(0);
  });
});

describe('on a full disk', () => {
  function fillDisk({ storage }) {
    storage.capacityCharacters = storage.getUsedCharacters();
  }

  async function queueReportOnFullDisk() {
    const app = await startSignedIn();
    app.platform.network.setConnected(false);
    fillDisk(app.platform);
    await app.contributions.submitReport(buildReport());
    return startServices(app.platform.restartApp());
  }

  test('tiles make room for the queue', async () => {
    const { contributions } = await queueReportOnFullDisk();
    expect(contributions.store.getState().queuedWriteCount).toBe(1);
  });

  test('the tiles nearest to the user are the last to go', async () => {
    const { targets } = await queueReportOnFullDisk();
    expect(targets.isAreaLoaded(TEST_POSITION)).toBe(true);
  });

  test('a tile that cannot be saved still serves alerts', async () => {
    const app = await startAtTestPosition();
    app.platform.storage.capacityCharacters = 0;

    const camera = app.platform.server.addCamera();
    await flushPromises();

    expect(listNearbyIds(app)).toEqual([camera.id]);
  });

  test('viewed tiles do not displace the area around the user', async () => {
    const app = await startAtTestPosition();
    const areaKeys = [...app.platform.storage.rows.keys()];
    fillDisk(app.platform);

    await viewArea(app, getViewCenter(0));

    expect([...app.platform.storage.rows.keys()]).toEqual(areaKeys);
  });

  test('tiles are saved once there is room again', async () => {
    const platform = createTestPlatform();
    const camera = platform.server.addCamera();
    platform.storage.capacityCharacters = 0;
    await startAtTestPosition(platform);

    platform.storage.capacityCharacters = Infinity;
    await platform.clock.advanceTime(31 * 60_000);

    const app = await startServices(
      platform.restartApp({ isConnected: false })
    );
    expect(listNearbyIds(app)).toEqual([camera.id]);
  });
});
