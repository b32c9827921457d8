import { buildErrorResponse } from '../../../test/serverStubs';
import { listRequests } from '../../../test/testServices';
import {
  buildFixes,
  buildLine,
  driveNorth,
  getPoint,
} from '../engine/__tests__/scenario';
import {
  buildRouteResponse,
  CAMERA_SPEECH,
  deferCalls,
  launchDrive,
} from './testDrive';

// The planned route turns right at 1,000 m north; the new one turns at 3,000 m.
const plannedLine = buildLine([0, -500], [0, 1000], [2000, 1000]);
const newLine = buildLine([0, 1050], [0, 3000], [2000, 3000], [2000, 1000]);

async function launchOnRoute() {
  const app = await launchDrive();
  await app.activateRoute(plannedLine);
  app.platform.server.stubRoute('GET /route', buildRouteResponse(newLine));
  return {
    ...app,
    getRoute: () => app.services.routes.store.getState().activeRoute,
    countReroutes: () => listRequests(app.platform, 'GET /route').length - 1,
  };
}

describe('following a route', () => {
  it('reports progress and the cameras to come', async () => {
    const { getState, driveBetween } = await launchOnRoute();
    await driveBetween(-20, -10);
    expect(getState().readout.routeProgress).toMatchObject({
      remainingS: 301,
      remainingCameraCount: 1,
    });
    await driveBetween(0, 10);
    expect(getState().readout.routeProgress).toMatchObject({
      remainingS: 299,
      remainingCameraCount: 0,
    });
  });

  it('counts a camera that is reported after planning', async () => {
    const { platform, getState, driveBetween } = await launchOnRoute();
    await driveBetween(100, 110);
    platform.server.addCamera(getPoint(1500, 1000));
    await driveBetween(120, 250);
    expect(getState().readout.routeProgress.remainingCameraCount).toBe(1);
  });

  it('ends the route on arrival, and leaves drive mode on', async () => {
    const { services, getRoute, getState, playFixes } = await launchOnRoute();
    await playFixes(
      buildFixes(buildLine([1900, 1000], [2000, 1000]), { speedKmh: 36 })
    );
    expect(getRoute()).toBeNull();
    expect(services.toasts.store.getState().toast.message).toBe(
      'You have arrived at Station'
    );
    expect(getState().isActive).toBe(true);
  });

  it('arrives when the car turns into a car park beside the destination', async () => {
    const { getRoute, playFixes } = await launchOnRoute();
    const line = buildLine([1900, 1000], [1950, 1000], [1950, 1070]);
    await playFixes(
      buildFixes(line, { speedKmh: 36 }, { speedKmh: 0, durationS: 4 })
    );
    expect(getRoute()).toBeNull();
  });

  it('clears the route when the driver stops drive mode', async () => {
    const { drive, getRoute } = await launchOnRoute();
    await drive.stopDrive();
    expect(getRoute()).toBeNull();
  });

  it('speaks a camera inside a tunnel', async () => {
    const { platform, driveBetween } = await launchOnRoute();
    await driveBetween(-495, -485);
    await platform.clock.advanceTime(10_000);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });
});

describe('rerouting', () => {
  it('plans one new route after a missed turn', async () => {
    const { countReroutes, getState, driveBetween } = await launchOnRoute();
    await driveBetween(950, 1400);
    expect(countReroutes()).toBe(1);
    expect(getState().readout.routeProgress.isOffRoute).toBe(false);
  });

  it('repeats no alert on the new route', async () => {
    const { platform, driveBetween } = await launchOnRoute();
    await driveBetween(900, 910);
    platform.server.addCamera(getPoint(0, 1400));
    await driveBetween(920, 1400);
    expect(platform.speech.spokenTexts).toEqual([CAMERA_SPEECH]);
  });

  it('does not reroute a car parked off the route', async () => {
    const { countReroutes, playFixes } = await launchOnRoute();
    await playFixes(driveNorth(1200, { speedKmh: 0, durationS: 30 }));
    expect(countReroutes()).toBe(0);
  });

  it.each([
    ['requests fail', buildErrorResponse('no_route')],
    ['each new route also misses the car', buildRouteResponse(plannedLine)],
  ])('backs off while %s', async (_, response) => {
    const { platform, countReroutes, driveBetween } = await launchOnRoute();
    platform.server.stubRoute('GET /route', response);
    await driveBetween(950, 2050);
    // Requests are due 3, 9, 21, 45 and 93 s after leaving the route.
    expect(countReroutes()).toBe(5);
  });

  it('keeps the old route offline, and reroutes soon after reconnecting', async () => {
    const { platform, getState, driveBetween } = await launchOnRoute();
    platform.network.setConnected(false);
    await driveBetween(950, 2050);
    expect(getState().readout.routeProgress.isOffRoute).toBe(true);
    platform.network.setConnected(true);
    await driveBetween(2060, 2100);
    expect(getState().readout.routeProgress.isOffRoute).toBe(false);
  });

  it('discards a route that arrives after the driver has stopped', async () => {
    const { platform, drive, countReroutes, getRoute, driveBetween } =
      await launchOnRoute();
    const sendResponse = deferCalls(platform.server, 'handleRequest');
    await driveBetween(950, 1120);
    await drive.stopDrive();
    await sendResponse();
    expect(countReroutes()).toBe(1);
    expect(getRoute()).toBeNull();
  });
});
