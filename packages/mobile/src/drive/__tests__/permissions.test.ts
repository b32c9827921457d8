import { flushPromises } from '../../../test/testClock';
import {
  createTestPlatform,
  NO_ACTIVE_RESOURCES,
} from '../../../test/testPlatform';
import { buildLine, driveNorth } from '../engine/__tests__/scenario';
import { launchApp, launchDrive } from './testDrive';

const BLOCKERS = [
  ['locationDenied', { location: 'blocked' }],
  [
    'locationServicesOff',
    { areLocationServicesEnabled: false, location: 'blocked' },
  ],
  ['approximateLocation', { isLocationPrecise: false }],
];

describe('location permission', () => {
  it('is requested once for two simultaneous starts', async () => {
    const platform = createTestPlatform({
      permissions: { location: 'denied' },
    });
    const { drive, getState } = await launchApp(platform);
    await Promise.all([drive.startDrive(), drive.startDrive()]);
    expect(platform.permissions.requestedKinds).toEqual(['location']);
    expect(getState().isActive).toBe(true);
  });

  it.each(BLOCKERS)(
    'keeps drive mode off with %s',
    async (blocker, permissions) => {
      const { drive, getState } = await launchApp(
        createTestPlatform({ permissions })
      );
      expect(await drive.startDrive()).toBe(blocker);
      expect(getState().isActive).toBe(false);
    }
  );

  it.each(BLOCKERS)(
    'stops a drive with %s, and tells the driver',
    async (interruption, permissions) => {
      const { platform, getState } = await launchDrive();
      platform.permissions.setStatus(permissions);
      platform.location.emitError('permissionDenied');
      await flushPromises();
      expect(getState()).toMatchObject({ isActive: false, interruption });
      expect(platform.speech.spokenTexts).toEqual(['Drive mode is off']);
      expect(platform.notifications.visibleById.has('interruption')).toBe(true);
    }
  );

  it('notices location services switched off with no error, in the background', async () => {
    const { platform, getState } = await launchDrive();
    platform.lifecycle.setForeground(false);
    platform.permissions.setStatus({ areLocationServicesEnabled: false });
    await platform.clock.advanceTime(10_000);
    expect(getState().interruption).toBe('locationServicesOff');
  });

  it('drives on through a transient location error', async () => {
    const { platform, getState } = await launchDrive();
    platform.location.emitError('unavailable');
    await flushPromises();
    expect(getState().isActive).toBe(true);
  });

  it('starts the watch once location services are switched on', async () => {
    const platform = createTestPlatform({
      permissions: { areLocationServicesEnabled: false },
    });
    const { services } = await launchApp(platform);
    expect(platform.location.getWatchCount()).toBe(0);
    platform.permissions.setStatus({ areLocationServicesEnabled: true });
    await services.permissions.refreshStatus();
    expect(platform.location.getWatchCount()).toBe(1);
  });

  it('centres the map on an approximate location, with no readout', async () => {
    const { getState, playFixes } = await launchApp(
      createTestPlatform({ permissions: { isLocationPrecise: false } })
    );
    await playFixes(
      driveNorth(0, {
        speedKmh: 36,
        durationS: 1,
        readings: { accuracyM: 3000 },
      })
    );
    expect(getState()).toMatchObject({
      position: { headingDeg: null },
      countryCode: 'NL',
      readout: { status: 'noGps' },
    });
  });

  it('forgets the position when location is revoked', async () => {
    const { platform, services, getState, driveBetween } = await launchApp();
    await driveBetween(0, 10);
    platform.permissions.setStatus({ location: 'blocked' });
    await services.permissions.refreshStatus();
    await flushPromises();
    expect(getState().position).toBeNull();
  });
});

describe('without the "always" permission', () => {
  const options = { permissions: { backgroundLocation: 'denied' } };

  it('stops everything on leaving the screen, with the reason', async () => {
    const { platform, getState } = await launchDrive({}, options);
    platform.lifecycle.setForeground(false);
    await flushPromises();
    expect(getState()).toMatchObject({
      isActive: false,
      interruption: 'leftScreen',
    });
    expect(platform.countActiveResources()).toEqual(NO_ACTIVE_RESOURCES);
  });

  it('keeps the route for the next start', async () => {
    const { platform, services, activateRoute } = await launchDrive(
      {},
      options
    );
    await activateRoute(buildLine([0, 0], [0, 3000]));
    platform.lifecycle.setForeground(false);
    expect(services.routes.store.getState().activeRoute).not.toBeNull();
  });

  it.each(['dismissInterruption', 'startDrive'])(
    'clears the notice on %s',
    async method => {
      const { platform, drive, getState } = await launchDrive({}, options);
      platform.lifecycle.setForeground(false);
      platform.lifecycle.setForeground(true);
      await drive[method]();
      expect(getState().interruption).toBeNull();
      expect(platform.notifications.visibleById.size).toBe(0);
    }
  );

  it.each([true, false])(
    'keeps a drive started off screen only if the app appears: %s',
    async isShown => {
      const { platform, getState } = await launchDrive(
        {},
        { ...options, isForeground: false }
      );
      if (isShown) platform.lifecycle.setForeground(true);
      await platform.clock.advanceTime(3000);
      expect(getState().isActive).toBe(isShown);
    }
  );
});
