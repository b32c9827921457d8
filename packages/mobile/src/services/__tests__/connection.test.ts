import {
  buildErrorResponse,
  delayNextResponse,
  dropRequest,
} from '../../../test/serverStubs';
import { flushPromises } from '../../../test/testClock';
import { createTestPlatform } from '../../../test/testPlatform';
import { startAtTestPosition, startServices } from '../../../test/testServices';

const isOnline = ({ connection }) => connection.store.getState().isOnline;

test('losing the network is offline at once', async () => {
  const app = await startServices();
  app.platform.network.setConnected(false);
  expect(isOnline(app)).toBe(false);
});

test('regaining the network is online with no delay', async () => {
  const app = await startServices(createTestPlatform({ isConnected: false }));
  app.platform.network.setConnected(true);
  await flushPromises();
  expect(isOnline(app)).toBe(true);
});

test('a response delivered after the network has gone does not mean online', async () => {
  const platform = createTestPlatform();
  const releaseResponse = delayNextResponse(platform.server, 'GET /search');
  const app = await startServices(platform);
  const search = app.search.searchPlaces('station', null).catch(() => {});
  await flushPromises();

  platform.network.setConnected(false);
  releaseResponse();
  await search;

  expect(isOnline(app)).toBe(false);
});

describe('with a network but no server', () => {
  async function stopServer() {
    const app = await startAtTestPosition();
    const restoreServer = app.platform.server.stubRoute('*', dropRequest);
    app.platform.server.areSocketsBlocked = true;
    app.platform.server.closeSockets();
    await app.platform.clock.advanceTime(30_000);
    return { ...app, restoreServer };
  }

  test('the app is offline within 30 seconds', async () => {
    expect(isOnline(await stopServer())).toBe(false);
  });

  test('only /health is requested', async () => {
    const { platform } = await stopServer();
    platform.network.requests.length = 0;
    await platform.clock.advanceTime(120_000);
    expect(new Set(platform.network.requests.map(({ path }) => path))).toEqual(
      new Set(['/health'])
    );
  });

  test('the app is online within 15 seconds of the server returning', async () => {
    const app = await stopServer();
    await app.platform.clock.advanceTime(600_000);

    app.restoreServer();
    await app.platform.clock.advanceTime(15_000);

    expect(isOnline(app)).toBe(true);
  });
});

test('an error from the server does not mean offline', async () => {
  const app = await startServices();
  app.platform.server.stubRoute(
    'GET /search',
    buildErrorResponse('unavailable')
  );
  await app.search.searchPlaces('station', null).catch(() => {});
  expect(isOnline(app)).toBe(true);
});

test('a wrong "no network" from the system is corrected within a minute', async () => {
  const platform = createTestPlatform();
  platform.connectivity = { onConnectionChange: listener => listener(false) };
  const app = await startServices(platform);

  await platform.clock.advanceTime(60_000);

  expect(isOnline(app)).toBe(true);
});
