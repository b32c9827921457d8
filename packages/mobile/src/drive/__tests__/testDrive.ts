// Runs the drive loop on the real services and the test platform, with no screen.

import type { Camera, LatLng } from '@highbeam/shared';
import { flushPromises } from '../../../test/testClock';
import {
  createTestPlatform,
  type TestPlatformOptions,
} from '../../../test/testPlatform';
import { encodePolyline } from '../../helpers/polylines';
import { buildRouteGeometry } from '../../helpers/routeGeometry';
import type { Fix } from '../../platform/types';
import { driveNorth } from '../engine/__tests__/scenario';
import { createRuntime } from '../runtime';

export const CAMERA_SPEECH = 'Speed camera in 400 metres, limit 50';

export function buildRouteResponse(line: LatLng[]) {
  const distanceM = buildRouteGeometry(line).lengthM;
  const encodedLine = encodePolyline(line);
  return {
    status: 200,
    body: { polyline: encodedLine, distanceM, durationS: distanceM / 10 },
  };
}

export async function launchApp(platform = createTestPlatform()) {
  const { services, drive } = await createRuntime(platform);
  await flushPromises();

  /** Delivers one fix a second. */
  async function playFixes(fixes: Fix[]): Promise<void> {
    for (const fix of fixes) {
      await platform.clock.advanceTime(1000);
      platform.location.emitFix({ ...fix, t: platform.clock.now() });
    }
    await flushPromises();
  }

  return {
    platform,
    services,
    drive,
    getState: drive.store.getState,
    playFixes,
    /** Drives north along the meridian of the test origin, by default at 10 m/s. */
    driveBetween(startM: number, endM: number, speedKmh = 36) {
      const durationS = Math.floor(((endM - startM) * 3.6) / speedKmh) + 1;
      return playFixes(driveNorth(startM, { speedKmh, durationS }));
    },
    async activateRoute(line: LatLng[]): Promise<void> {
      platform.server.stubRoute('GET /route', buildRouteResponse(line));
      const destination = { ...line.at(-1), label: 'Station' };
      const { route } = await services.routes.planRoute(line[0], destination);
      services.routes.setActiveRoute(route);
      await flushPromises();
    },
  };
}

/** Launches the app with one camera at the test origin, and starts drive mode. */
export async function launchDrive(
  camera: Partial<Camera> = {},
  options: TestPlatformOptions = {}
) {
  const platform = createTestPlatform(options);
  const { id: cameraId } = platform.server.addCamera(camera);
  const app = await launchApp(platform);
  await app.drive.startDrive();
  await flushPromises();
  return { ...app, cameraId };
}

/** Makes calls of `owner[method]` wait until the returned function is called. */
export function deferCalls(owner, method: string): () => Promise<void> {
  const originalMethod = owner[method];
  let resolveGate: () => void;
  const gate = new Promise<void>(resolve => (resolveGate = resolve));
  owner[method] = (...args) => gate.then(() => originalMethod(...args));
  return () => {
    resolveGate();
    return flushPromises();
  };
}

export function throwDeviceError(): never {
  throw new Error('The native module failed.');
}
