import { HOUR_MS } from '@highbeam/shared';
import { buildReport } from '../../../test/fixtures';
import { buildErrorResponse, ignoreRequest } from '../../../test/serverStubs';
import { flushPromises } from '../../../test/testClock';
import { NO_ACTIVE_RESOURCES } from '../../../test/testPlatform';
import {
  listNearbyIds,
  startAtTestPosition,
  startSignedIn,
} from '../../../test/testServices';

const SITUATIONS = {
  'the socket is open': () => {},
  'the phone is offline': ({ platform }) =>
    platform.network.setConnected(false),
  'the socket is reconnecting': ({ platform }) =>
    platform.server.closeSockets(),
  'a report is held': ({ contributions }) =>
    contributions.submitReport(buildReport(), { holdMs: 5000 }),
  'a write awaits its retry': ({ platform, contributions }) => {
    platform.server.stubRoute('*', buildErrorResponse('unavailable'));
    return contributions.submitReport(buildReport());
  },
  'a tile is loading': ({ platform }) => {
    platform.server.stubRoute('*', ignoreRequest);
    platform.server.addCamera();
  },
};

test.each(Object.entries(SITUATIONS))(
  'nothing runs after leaving the screen while %s',
  async (_name, arrangeSituation) => {
    const app = await startSignedIn();
    const { platform } = app;
    await arrangeSituation(app);
    await flushPromises();
    platform.network.requests.length = 0;

    platform.lifecycle.setForeground(false);
    await flushPromises();

    expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
    platform.network.setConnected(true);
    await platform.clock.advanceTime(HOUR_MS);
    expect(platform.network.requests).toEqual([]);
  }
);

test('a launch in the background starts nothing', async () => {
  const firstLaunch = await startSignedIn();
  const { platform } = await startAtTestPosition(
    firstLaunch.platform.restartApp({ isForeground: false })
  );
  expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
  expect(platform.network.requests).toEqual([]);
});

describe('in the background with drive mode on', () => {
  async function startDrivingInBackground() {
    const app = await startAtTestPosition();
    app.settings.updateSettings({ driveMode: true });
    app.platform.lifecycle.setForeground(false);
    return app;
  }

  test('live updates go on', async () => {
    const app = await startDrivingInBackground();
    const event = app.platform.server.addEvent();
    await flushPromises();
    expect(listNearbyIds(app)).toEqual([event.id]);
  });

  test('ending drive mode stops everything', async () => {
    const { platform, settings } = await startDrivingInBackground();
    settings.updateSettings({ driveMode: false });
    expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
  });
});

test('returning to the screen catches up', async () => {
  const app = await startAtTestPosition();
  app.platform.lifecycle.setForeground(false);
  const camera = app.platform.server.addCamera();

  app.platform.lifecycle.setForeground(true);
  await flushPromises();

  expect(listNearbyIds(app)).toEqual([camera.id]);
});
