// Moves a phone's car and its clock. Drives run in simulated time.

import type { LatLng } from '@highbeam/shared';
import type { Page } from '@playwright/test';
import type { DriveStretch } from '../../dev/region/types';

const DEFAULT_SPEED_KMH = 45;

interface DriveOptions {
  speedKmh?: number;
  /** Stops at this fraction of the drive; `continueDrive` goes on from there. */
  untilProgress?: number;
}

interface PathOptions extends DriveOptions {
  tunnels?: DriveStretch[];
}

export function createCarControls(page: Page) {
  function continueDrive({ speedKmh, untilProgress = 1 }: DriveOptions = {}) {
    return page.evaluate(
      async ({ speedKmh, untilProgress }) => {
        const { player, fastForwardUntil } = window.phone!;
        if (speedKmh) player.setSpeed(speedKmh);
        player.play();
        await fastForwardUntil(
          () => player.store.getState().progress >= untilProgress
        );
        player.pause();
      },
      { speedKmh, untilProgress }
    );
  }

  async function driveAlong(
    points: LatLng[],
    { speedKmh = DEFAULT_SPEED_KMH, tunnels, untilProgress }: PathOptions = {}
  ) {
    const drive = { name: 'Test drive', points, speedKmh, tunnels };
    await page.evaluate(drive => window.phone!.player.loadDrive(drive), drive);
    await continueDrive({ untilProgress });
  }

  const getCarPosition = () =>
    page.evaluate(() => window.phone!.player.store.getState().position);

  return {
    driveAlong,
    continueDrive,
    getCarPosition,

    /** Drives in a straight line from where the car is. */
    async driveTo(destination: LatLng, options?: PathOptions) {
      await driveAlong([await getCarPosition(), destination], options);
    },

    /** Plans a route from the car and makes it active, without going through a screen. */
    startRoute: (destination: LatLng) =>
      page.evaluate(
        ({ lat, lng }) =>
          window.phone!.startRoute({ lat, lng, label: 'Test destination' }),
        destination
      ),

    /** Drives the route that the app has started, with no signal in its tunnels. */
    async driveRoute(options?: DriveOptions) {
      await page.evaluate(() => window.phone!.loadActiveRoute());
      await continueDrive({ speedKmh: DEFAULT_SPEED_KMH, ...options });
    },

    placeCar: (position: LatLng) =>
      page.evaluate(
        position => window.phone!.player.placeCar(position),
        position
      ),
    setAccuracy: (accuracyM: number) =>
      page.evaluate(
        value => window.phone!.player.setAccuracy(value),
        accuracyM
      ),
    setSignalLost: (isLost: boolean) =>
      page.evaluate(value => window.phone!.player.setSignalLost(value), isLost),

    /** While frozen, time passes only in drives, `runClock` and `skipTime`. */
    setClockFrozen: (isFrozen: boolean) =>
      page.evaluate(
        value => window.phone!.platform.clock.setFrozen(value),
        isFrozen
      ),

    /** Simulates every timer and parked fix of the next `durationMs`. */
    runClock: (durationMs: number) =>
      page.evaluate(async durationMs => {
        const { platform, fastForwardUntil } = window.phone!;
        let hasElapsed = false;
        platform.clock.setTimeout(() => (hasElapsed = true), durationMs);
        await fastForwardUntil(() => hasElapsed);
      }, durationMs),

    /** Jumps this phone's clock ahead; each overdue timer fires once. */
    skipTime: (durationMs: number) =>
      page.evaluate(async durationMs => {
        const { clock, network } = window.phone!.platform;
        // The jump would time out any request in flight.
        await network.waitForIdle();
        clock.skipTime(durationMs);
        await network.waitForIdle();
      }, durationMs),
  };
}
