import {
  getBoundsAround,
  getTileId,
  LIVE_PING_INTERVAL_MS,
  MINUTE_MS,
  movePoint,
} from '@highbeam/shared';
import { TEST_POSITION } from '../../../../test/fixtures';
import { flushPromises } from '../../../../test/testClock';
import { createTestPlatform } from '../../../../test/testPlatform';
import {
  listNearbyIds,
  startAtTestPosition,
} from '../../../../test/testServices';
import { createEmitter } from '../../emitter';

/** Records the time of each connection attempt. */
function recordConnections({ clock, server }) {
  const timesMs = [];
  const { acceptSocket } = server;
  server.acceptSocket = handlers => {
    timesMs.push(clock.now());
    return acceptSocket(handlers);
  };
  return timesMs;
}

test('a report nearby arrives with no delay', async () => {
  const app = await startAtTestPosition();
  const event = app.platform.server.addEvent();
  await flushPromises();
  expect(listNearbyIds(app)).toEqual([event.id]);
});

test('a hidden camera disappears', async () => {
  const platform = createTestPlatform();
  const camera = platform.server.addCamera();
  const app = await startAtTestPosition(platform);

  platform.server.removeTarget(camera.id);
  await flushPromises();

  expect(listNearbyIds(app)).toEqual([]);
});

test('a live message reloads only its tile and kind', async () => {
  const { platform } = await startAtTestPosition();
  platform.network.requests.length = 0;

  platform.server.addEvent();
  await flushPromises();

  expect(platform.network.requests).toMatchObject([
    { path: '/events', query: { geohash: getTileId(TEST_POSITION) } },
  ]);
});

test('tiles on screen are live however far they are from the car', async () => {
  const { platform, targets } = await startAtTestPosition();
  const position = movePoint(TEST_POSITION, 180, 300_000);
  targets.setViewport(getBoundsAround(position, 1000));
  await flushPromises();

  const event = platform.server.addEvent(position);
  await flushPromises();

  expect(targets.findEvent(event.id)).toEqual(event);
});

test('a reconnect catches up on the changes that were missed', async () => {
  const app = await startAtTestPosition();
  app.platform.server.closeSockets();
  const camera = app.platform.server.addCamera();

  await app.platform.clock.advanceTime(1000);

  expect(listNearbyIds(app)).toEqual([camera.id]);
});

test('a socket that receives pings stays open', async () => {
  const { platform } = await startAtTestPosition();
  const connections = recordConnections(platform);

  for (let pingCount = 0; pingCount < 10; pingCount++) {
    await platform.clock.advanceTime(LIVE_PING_INTERVAL_MS);
    platform.server.broadcastMessage({ ping: true });
  }

  expect(connections).toEqual([]);
});

test('a socket that misses its ping is replaced', async () => {
  const { platform } = await startAtTestPosition();
  const connections = recordConnections(platform);

  await platform.clock.advanceTime(2 * LIVE_PING_INTERVAL_MS);

  expect(connections).toHaveLength(1);
  expect(platform.network.getOpenSocketCount()).toBe(1);
});

test('a socket that never opens is replaced', async () => {
  const platform = createTestPlatform();
  platform.server.acceptSocket = () => ({ send() {}, close() {} });
  const connections = recordConnections(platform);
  await startAtTestPosition(platform);

  await platform.clock.advanceTime(20_000);

  expect(connections).toHaveLength(2);
});

describe('where sockets are blocked', () => {
  async function startBlocked(options = {}) {
    const platform = createTestPlatform(options);
    platform.server.areSocketsBlocked = true;
    return startAtTestPosition(platform);
  }

  async function listReconnectTimes() {
    const { platform } = await startBlocked();
    const timesMs = recordConnections(platform);
    await platform.clock.advanceTime(5 * MINUTE_MS);
    return timesMs;
  }

  test('reconnects back off', async () => {
    const { length } = await listReconnectTimes();
    expect(length).toBeGreaterThan(6);
    expect(length).toBeLessThan(12);
  });

  test('two phones do not reconnect in step', async () => {
    expect(await listReconnectTimes()).not.toEqual(await listReconnectTimes());
  });

  test('polling finds an event within 30 seconds', async () => {
    const app = await startBlocked();
    const event = app.platform.server.addEvent();
    await app.platform.clock.advanceTime(30_000);
    expect(listNearbyIds(app)).toEqual([event.id]);
  });

  test('polling finds a camera within 5 minutes', async () => {
    const app = await startBlocked();
    const camera = app.platform.server.addCamera();
    await app.platform.clock.advanceTime(5 * MINUTE_MS);
    expect(listNearbyIds(app)).toEqual([camera.id]);
  });

  test('a push message reloads its tile', async () => {
    const messages = createEmitter();
    const app = await startBlocked({
      push: { register: async () => {}, onMessage: messages.subscribe },
    });
    const event = app.platform.server.addEvent();

    messages.emit({ kind: 'events', tile: getTileId(event) });
    await flushPromises();

    expect(listNearbyIds(app)).toEqual([event.id]);
  });
});

test('a message of an unknown kind is ignored', async () => {
  const { platform } = await startAtTestPosition();
  platform.server.broadcastMessage({ announcement: 'new' });
  await flushPromises();
  expect(platform.network.getOpenSocketCount()).toBe(1);
});
