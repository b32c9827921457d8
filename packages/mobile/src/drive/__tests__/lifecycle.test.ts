import { MINUTE_MS } from '@highbeam/shared';
import { flushPromises } from '../../../test/testClock';
import {
  createTestPlatform,
  NO_ACTIVE_RESOURCES,
} from '../../../test/testPlatform';
import { buildLine } from '../engine/__tests__/scenario';
import {
  CAMERA_SPEECH,
  deferCalls,
  launchApp,
  launchDrive,
  throwDeviceError,
} from './testDrive';

describe('location watch', () => {
  it('tracks the position in the foreground with drive mode off', async () => {
    const { getState, driveBetween } = await launchApp();
    await driveBetween(0, 10);
    expect(getState()).toMatchObject({
      countryCode: 'NL',
      isAreaLoaded: true,
      readout: { speedKmh: 36 },
    });
  });

  it('shows no stale speed on returning to the foreground', async () => {
    const { platform, getState, driveBetween } = await launchApp();
    await driveBetween(0, 10);
    platform.lifecycle.setForeground(false);
    await platform.clock.advanceTime(MINUTE_MS);
    platform.lifecycle.setForeground(true);
    expect(getState().readout).toMatchObject({
      status: 'noGps',
      speedKmh: null,
    });
  });

  it('reports a lost signal after five seconds', async () => {
    const { platform, getState, driveBetween } = await launchApp();
    await driveBetween(0, 10);
    await platform.clock.advanceTime(5000);
    expect(getState().readout).toMatchObject({
      status: 'noGps',
      speedKmh: null,
    });
  });

  it('is retried after it fails to start', async () => {
    const platform = createTestPlatform();
    const { watchPosition } = platform.location;
    platform.location.watchPosition = throwDeviceError;
    await launchApp(platform);
    platform.location.watchPosition = watchPosition;
    await platform.clock.advanceTime(1000);
    expect(platform.location.getWatchCount()).toBe(1);
  });
});

describe('starting and stopping', () => {
  it('leaves nothing running in the background after ten toggles', async () => {
    const { platform, drive, driveBetween } = await launchDrive();
    for (let index = 0; index < 10; index++) {
      await drive.startDrive();
      await driveBetween(-450 + index * 10, -450 + index * 10);
      await drive.stopDrive();
    }
    platform.lifecycle.setForeground(false);
    await flushPromises();
    expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
  });

  it('stays off when stopped while the permission dialog is open', async () => {
    const platform = createTestPlatform({
      permissions: { location: 'denied' },
    });
    const { drive, getState } = await launchApp(platform);
    const answerDialog = deferCalls(platform.permissions, 'requestPermission');
    void drive.startDrive();
    await drive.stopDrive();
    await answerDialog();
    expect(getState().isActive).toBe(false);
  });

  it('ends up on after start, stop and start without waiting', async () => {
    const { platform, drive, getState } = await launchApp();
    await Promise.all([
      drive.startDrive(),
      drive.stopDrive(),
      drive.startDrive(),
    ]);
    await flushPromises();
    expect(getState().isActive).toBe(true);
    expect(platform.backgroundTask.isRunning).toBe(true);
  });

  it('stops a background task that finishes starting after the stop', async () => {
    const { platform, drive } = await launchApp();
    const finishStart = deferCalls(platform.backgroundTask, 'startTask');
    await drive.startDrive();
    await flushPromises();
    await drive.stopDrive();
    await finishStart();
    expect(platform.backgroundTask.statuses).toHaveLength(1);
    expect(platform.backgroundTask.isRunning).toBe(false);
  });

  it('retries a refused background task when the app comes on screen', async () => {
    const { platform, drive } = await launchApp(
      createTestPlatform({ isForeground: false })
    );
    const { startTask } = platform.backgroundTask;
    platform.backgroundTask.startTask = throwDeviceError;
    await drive.startDrive();
    await flushPromises();
    platform.backgroundTask.startTask = startTask;
    platform.lifecycle.setForeground(true);
    await flushPromises();
    expect(platform.backgroundTask.isRunning).toBe(true);
  });

  it('keeps the screen awake only in drive mode and in the foreground', async () => {
    const {
      platform: { lifecycle },
      drive,
    } = await launchDrive();
    lifecycle.setForeground(false);
    expect(lifecycle.isKeptAwake).toBe(false);
    lifecycle.setForeground(true);
    expect(lifecycle.isKeptAwake).toBe(true);
    await drive.stopDrive();
    expect(lifecycle.isKeptAwake).toBe(false);
  });

  it('stops from the ongoing notification', async () => {
    const { platform, getState } = await launchDrive();
    platform.notifications.emitAction({
      notificationId: 'drive',
      actionId: 'stopDrive',
    });
    expect(getState().isActive).toBe(false);
  });
});

describe('links', () => {
  it.each([
    ['highbeam://drive/start', true],
    [' Highbeam://Drive/Start/?source=car', true],
    ['highbeam://drive/started', false],
    ['highbeam://invite/K7M2PQ9X', false],
  ])(
    'a cold start with "%s" sets isActive to %s',
    async (initialUrl, isActive) => {
      const { getState } = await launchApp(createTestPlatform({ initialUrl }));
      expect(getState().isActive).toBe(isActive);
    }
  );

  it('start and stop a running app', async () => {
    const { platform, getState } = await launchApp();
    platform.links.emitUrl('highbeam://drive/start');
    await flushPromises();
    expect(getState().isActive).toBe(true);
    platform.links.emitUrl('highbeam://drive/stop');
    expect(getState().isActive).toBe(false);
  });

  it('stop a drive that a cold start would resume', async () => {
    const { platform } = await launchDrive();
    const next = await launchApp(
      platform.restartApp({ initialUrl: 'highbeam://drive/stop' })
    );
    expect(next.getState().isActive).toBe(false);
    expect(next.platform.backgroundTask.isRunning).toBe(false);
  });

  it('announce a start that is blocked', async () => {
    const { platform, getState } = await launchApp(
      createTestPlatform({
        initialUrl: 'highbeam://drive/start',
        permissions: { location: 'blocked' },
      })
    );
    expect(getState().interruption).toBe('locationDenied');
    expect(platform.speech.spokenTexts).toEqual(['Drive mode is off']);
  });
});

describe('restart', () => {
  it('resumes the drive and its route, and repeats no alert', async () => {
    const first = await launchDrive();
    await first.activateRoute(buildLine([0, -500], [0, 3000]));
    await first.driveBetween(-415, -385);
    await first.platform.clock.advanceTime(MINUTE_MS);
    const { platform, getState, driveBetween } = await launchApp(
      first.platform.restartApp()
    );
    await driveBetween(-300, -280);
    expect(first.platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
    expect(platform.speech.spokenTexts).toEqual([]);
    expect(platform.backgroundTask.isRunning).toBe(true);
    expect(getState()).toMatchObject({
      isActive: true,
      readout: { status: 'amber', routeProgress: { remainingCameraCount: 1 } },
    });
  });

  it('stays off after the driver stopped', async () => {
    const { platform, drive } = await launchDrive();
    await drive.stopDrive();
    await flushPromises();
    expect((await launchApp(platform.restartApp())).getState().isActive).toBe(
      false
    );
  });

  it('stays off, with the reason, when location was revoked meanwhile', async () => {
    const { platform } = await launchDrive();
    const { services, getState } = await launchApp(
      platform.restartApp({ permissions: { location: 'blocked' } })
    );
    expect(getState()).toMatchObject({
      isActive: false,
      interruption: 'locationDenied',
    });
    expect(services.settings.store.getState().driveMode).toBe(false);
  });

  it('resumes only once the app is on screen', async () => {
    const first = await launchDrive();
    const { platform, getState } = await launchApp(
      first.platform.restartApp({ isForeground: false })
    );
    expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
    expect(platform.widget.snapshots).toEqual([null]);
    platform.lifecycle.setForeground(true);
    expect(getState().isActive).toBe(true);
  });
});
