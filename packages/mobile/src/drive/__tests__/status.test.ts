import { MINUTE_MS } from '@highbeam/shared';
import { buildLine, driveNorth } from '../engine/__tests__/scenario';
import { CAMERA_SPEECH, launchDrive } from './testDrive';

describe('with the phone locked', () => {
  async function approachCamera() {
    const app = await launchDrive();
    app.platform.lifecycle.setForeground(false);
    await app.driveBetween(-420, -300);
    return app;
  }

  it('speaks the alert', async () => {
    const { platform } = await approachCamera();
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('feeds the widget', async () => {
    const { platform } = await approachCamera();
    expect(platform.widget.snapshots.at(-1)).toEqual({
      status: 'amber',
      speedText: '36',
      unitText: 'km/h',
      headline: 'Speed camera',
      distanceText: '300 m',
      limitText: '50',
      updatedAtMs: platform.clock.now(),
    });
  });

  it('shows the speed and the next camera in the ongoing notification', async () => {
    const { platform } = await approachCamera();
    expect(platform.backgroundTask.statuses.at(-1)).toEqual({
      title: 'Drive mode · 36 km/h',
      body: 'Speed camera in 300 m, limit 50',
    });
  });

  it('blanks the widget when the signal is lost', async () => {
    const { platform } = await approachCamera();
    await platform.clock.advanceTime(5000);
    expect(platform.widget.snapshots.at(-1)).toMatchObject({
      headline: 'No GPS',
      speedText: '—',
      distanceText: null,
    });
  });

  it('clears the widget when drive mode ends', async () => {
    const { platform, drive } = await approachCamera();
    await drive.stopDrive();
    await platform.clock.advanceTime(2000);
    expect(platform.widget.snapshots.at(-1)).toBeNull();
  });
});

describe('widget headline', () => {
  it('counts the nearby cameras until the car has a heading', async () => {
    const { platform, playFixes } = await launchDrive();
    await playFixes(driveNorth(-300, { speedKmh: 0, durationS: 2 }));
    expect(platform.widget.snapshots.at(-1).headline).toBe('1 camera nearby');
  });

  it.each([
    ['No cameras nearby', 'green', 5000, true],
    ['No cameras ahead', 'green', 500, true],
    ['No saved data here', 'noGps', 5000, false],
  ])(
    'is "%s" with status %s',
    async (headline, status, northM, isConnected) => {
      const { platform, driveBetween } = await launchDrive({}, { isConnected });
      await driveBetween(northM, northM + 10);
      expect(platform.widget.snapshots.at(-1)).toMatchObject({
        headline,
        status,
      });
    }
  );
});

describe('store', () => {
  it('notifies no subscriber and updates no notification while nothing changes', async () => {
    const { platform, drive, activateRoute, playFixes, driveBetween } =
      await launchDrive();
    const stationaryFixes = driveNorth(-300, { speedKmh: 0, durationS: 3 });
    await activateRoute(buildLine([0, -500], [0, 3000]));
    await driveBetween(-350, -310);
    await playFixes(stationaryFixes);
    const listener = jest.fn();
    drive.store.subscribe(listener);
    const statusCount = platform.backgroundTask.statuses.length;
    await playFixes(stationaryFixes);
    expect(listener).not.toHaveBeenCalled();
    expect(platform.backgroundTask.statuses).toHaveLength(statusCount);
  });

  it('keeps the identity of the limit and the target while the distance changes', async () => {
    const { getState, driveBetween } = await launchDrive();
    await driveBetween(-350, -310);
    const previous = getState().readout;
    await driveBetween(-300, -300);
    const { activeLimit, targetAhead } = getState().readout;
    expect(targetAhead.distanceM).toBe(300);
    expect(targetAhead.target).toBe(previous.targetAhead.target);
    expect(activeLimit).toBe(previous.activeLimit);
  });
});

describe('parked reminder', () => {
  async function parkCar(durationMs: number) {
    const app = await launchDrive();
    await app.driveBetween(5000, 5010);
    await app.platform.clock.advanceTime(durationMs);
    return app;
  }

  it('offers Stop once, after 30 minutes, and leaves drive mode on', async () => {
    const { platform, getState } = await parkCar(29 * MINUTE_MS);
    expect(platform.notifications.history).toEqual([]);
    await platform.clock.advanceTime(2 * MINUTE_MS);
    expect(platform.notifications.history).toMatchObject([
      { id: 'parked', actions: [{ id: 'stopDrive' }] },
    ]);
    expect(getState().isActive).toBe(true);
  });

  it('is withdrawn when the car drives on', async () => {
    const { platform, driveBetween } = await parkCar(30 * MINUTE_MS);
    expect(platform.notifications.visibleById.has('parked')).toBe(true);
    await driveBetween(5020, 5250);
    expect(platform.notifications.visibleById.has('parked')).toBe(false);
  });
});
