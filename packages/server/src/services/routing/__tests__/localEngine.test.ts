import { rm } from 'node:fs/promises';
import path from 'node:path';
import { movePoint } from '@highbeam/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {
  createGridTown,
  createScratchDirectory,
} from '../../../../test/regionFixtures';
import { getRoutingSkipReason } from '../../../../test/routingSupport';
import { createLogger } from '../../../logger';
import { buildRoutingTiles } from '../../region/routingTiles';
import {
  activateTileDirectory,
  removeInactiveTileDirectories,
} from '../regionDirectory';
import { createRoutingEngine, MAX_CONCURRENT_ROUTES } from '../routingEngine';

const OLD_CORNER = { lat: 52.1, lng: 5.1 };
const NEW_CORNER = { lat: 48.1, lng: 11.1 };
const UNAVAILABLE = { code: 'unavailable' };
const TIMEOUT_MS = 30_000;

const skipReason = await getRoutingSkipReason();
const directory = await createScratchDirectory();
const sharedRegionDir = path.join(directory, 'shared');

const buildRequest = corner => ({
  from: corner,
  to: movePoint(corner, 90, 1000),
});
const OLD_REQUEST = buildRequest(OLD_CORNER);

async function installTiles(regionDir, corner) {
  const filePath = await createGridTown('Gridton', corner).writeExtract(
    path.join(directory, 'grid.osm.pbf')
  );
  await activateTileDirectory(await buildRoutingTiles(filePath, regionDir));
  await removeInactiveTileDirectories(regionDir);
}

function startEngine(regionDir = sharedRegionDir, queueTimeoutMs = TIMEOUT_MS) {
  const pids = [];
  const logger = createLogger('info', {
    write: line => pids.push(JSON.parse(line).routingPid),
  });
  const engine = createRoutingEngine({ regionDir, valhallaUrl: null }, logger, {
    timeoutMs: TIMEOUT_MS,
    queueTimeoutMs,
  });
  onTestFinished(() => engine.close());
  return { engine, pids };
}

beforeAll(async () => {
  if (!skipReason) await installTiles(sharedRegionDir, OLD_CORNER);
});
beforeEach(context => context.skip(skipReason !== null, skipReason));
afterAll(() => rm(directory, { recursive: true }));

test('fails the pending request after a crash, then recovers', async () => {
  const { engine, pids } = startEngine();
  process.kill(pids[0], 'SIGKILL');

  await expect(engine.findRoute(OLD_REQUEST)).rejects.toMatchObject(
    UNAVAILABLE
  );
  expect(await engine.findRoute(OLD_REQUEST)).not.toBeNull();
});

test('times out on a frozen process, then recovers', async () => {
  const { engine, pids } = startEngine();
  process.kill(pids[0], 'SIGSTOP');

  vi.useFakeTimers();
  const frozenRoute = engine.findRoute(OLD_REQUEST);
  // The routing timeout starts once the request has left the queue.
  await vi.advanceTimersByTimeAsync(0);
  vi.advanceTimersByTime(TIMEOUT_MS);
  vi.useRealTimers();

  await expect(frozenRoute).rejects.toMatchObject(UNAVAILABLE);
  expect(await engine.findRoute(OLD_REQUEST)).not.toBeNull();
});

test('answers a burst that exceeds the concurrency limit', async () => {
  const { engine } = startEngine();
  const routes = Array.from({ length: 3 * MAX_CONCURRENT_ROUTES }, () =>
    engine.findRoute(OLD_REQUEST)
  );

  expect(await Promise.all(routes)).not.toContain(null);
});

test('refuses a request past the queue timeout and finishes the others', async () => {
  const { engine, pids } = startEngine(sharedRegionDir, 50);
  process.kill(pids[0], 'SIGSTOP');
  const queuedRoutes = Array.from({ length: MAX_CONCURRENT_ROUTES }, () =>
    engine.findRoute(OLD_REQUEST)
  );

  await expect(engine.findRoute(OLD_REQUEST)).rejects.toMatchObject(
    UNAVAILABLE
  );
  process.kill(pids[0], 'SIGCONT');
  expect(await Promise.all(queuedRoutes)).not.toContain(null);
});

test('is unavailable, not without a route, before the first import', async () => {
  const { engine } = startEngine(path.join(directory, 'missing'));
  await expect(engine.findRoute(OLD_REQUEST)).rejects.toMatchObject(
    UNAVAILABLE
  );
});

test('answers a request in flight during an import from the new tiles', async () => {
  const regionDir = path.join(directory, 'replaced');
  await installTiles(regionDir, OLD_CORNER);
  const { engine, pids } = startEngine(regionDir);
  process.kill(pids[0], 'SIGSTOP');
  const pendingRoute = engine.findRoute(buildRequest(NEW_CORNER));

  await installTiles(regionDir, NEW_CORNER);
  process.kill(pids[0], 'SIGCONT');

  expect(await pendingRoute).not.toBeNull();
  expect(await engine.findRoute(OLD_REQUEST)).toBeNull();
});

test('ends its process when it is closed', async () => {
  const { engine, pids } = startEngine();
  await engine.close();
  expect(() => process.kill(pids[0], 0)).toThrow('ESRCH');
});
