import {
  addPositionNoise,
  buildCameraTarget,
  buildFixes,
  buildHairpins,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const straightRoute = buildLine([0, -1005], [0, 8000]);
const rightTurn = buildLine([0, -1005], [0, 0], [1000, 0]);

function followRoute(route, targets) {
  return runScenario(targets, buildFixes(route, { speedKmh: 36 }), { route });
}

function driveBesideRoute(eastM, targets, readings = {}) {
  const fixes = buildFixes(buildLine([eastM, -600], [eastM, 0]), {
    speedKmh: 36,
    readings,
  });
  return runScenario(targets, fixes, { route: straightRoute });
}

describe('alerts on a route', () => {
  const cameraPastTurn = buildCameraTarget(getPoint(0, 150));

  it('is silent for a camera 150 m past the route’s turn', () => {
    expect(followRoute(rightTurn, [cameraPastTurn]).alerts).toEqual([]);
  });

  it('alerts for that camera when the driver misses the turn', () => {
    const fixes = driveNorth(-1005, { speedKmh: 36, durationS: 120 });
    const { alerts } = runScenario([cameraPastTurn], fixes, {
      route: rightTurn,
    });
    expect(alerts).toMatchObject([{ distanceM: 125 }]);
  });

  it('measures by road to a camera around a corner', () => {
    const camera = buildCameraTarget(getPoint(300, 0), { directionDeg: 90 });
    expect(followRoute(rightTurn, [camera]).alerts).toMatchObject([
      { t: 91_000, distanceM: 395 },
    ]);
  });

  it('compares the direction with the route’s bearing at the camera', () => {
    const camera = buildCameraTarget(getPoint(100, 0), { directionDeg: 0 });
    expect(followRoute(rightTurn, [camera]).alerts).toEqual([]);
  });

  it.each([
    [25, 1],
    [55, 1],
    [65, 0],
  ])('for a pin %i m from the line raises %i alerts', (eastM, alertCount) => {
    const camera = buildCameraTarget(getPoint(eastM, -300));
    expect(followRoute(rightTurn, [camera]).alerts).toHaveLength(alertCount);
  });

  it.each([
    [15, 5, 0],
    [25, 5, 1],
    [25, 28, 0],
  ])(
    '%i m off the line with accuracy %i m raises %i alerts for another road',
    (eastM, accuracyM, alertCount) => {
      const camera = buildCameraTarget(getPoint(100, 0));
      expect(
        driveBesideRoute(eastM, [camera], { accuracyM }).alerts
      ).toHaveLength(alertCount);
    }
  );

  it('announces a camera on a higher hairpin at 400 m by road', () => {
    const camera = buildCameraTarget(getPoint(155, 160), { directionDeg: 90 });
    const { alerts } = followRoute(buildHairpins(6, 40), [camera]);
    expect(alerts).toMatchObject([{ t: 112_000, distanceM: 395 }]);
  });

  it('announces a one-way camera only on the pass that it checks', () => {
    const outAndBack = buildLine([0, -505], [0, 1000], [0, -500]);
    const camera = buildCameraTarget(getPoint(0, 0), { directionDeg: 180 });
    expect(followRoute(outAndBack, [camera]).listAlertTimesS('camera')).toEqual(
      [211]
    );
  });
});

describe('route progress', () => {
  it.each([
    [45, false],
    [55, true],
  ])('%i m off the line has isOffRoute %s', (eastM, isOffRoute) => {
    expect(
      driveBesideRoute(eastM, []).readouts.at(-1).routeProgress
    ).toMatchObject({ isOffRoute });
  });

  it('is off the route when driving against it', () => {
    const fixes = buildFixes(buildLine([0, 500], [0, 0]), { speedKmh: 36 });
    const { readouts } = runScenario([], fixes, { route: straightRoute });
    expect(readouts.at(-1).routeProgress.isOffRoute).toBe(true);
  });

  it.each([
    ['hairpins 12 m apart', buildHairpins(8, 12)],
    [
      'a road driven out and back',
      buildLine([0, 0], [0, 800], [0, 0], [300, 0]),
    ],
    [
      'a road driven twice',
      buildLine([0, 0], [0, 500], [150, 500], [150, 100], [0, 100], [0, 900]),
    ],
    ['a round trip', buildLine([0, 0], [0, 400], [400, 400], [400, 0], [0, 0])],
  ])('does not jump on %s', (_, route) => {
    const fixes = addPositionNoise(buildFixes(route, { speedKmh: 36 }), 5, 1);
    const { steps } = runScenario([], fixes.slice(0, -6), { route });
    const errorsM = steps.map(({ t, readout }) =>
      Math.abs(readout.routeProgress.travelledM - t / 100)
    );
    expect(Math.max(...errorsM)).toBeLessThan(25);
  });

  it('does not jump to a later hairpin for one outlier', () => {
    const route = buildHairpins(6, 30);
    const fixes = buildFixes(route, { speedKmh: 36, durationS: 20 });
    fixes[10] = { ...fixes[10], ...getPoint(100, 60) };
    const { getReadoutAt } = runScenario([], fixes, { route });
    expect(getReadoutAt(10).routeProgress.travelledM).toBe(90);
    expect(getReadoutAt(11).routeProgress.travelledM).toBe(110);
  });

  it('rejoins the route after a shortcut', () => {
    const route = buildLine(
      [0, 0],
      [0, 200],
      [500, 200],
      [500, 500],
      [0, 500],
      [0, 1500]
    );
    const fixes = driveNorth(0, { speedKmh: 36, durationS: 61 });
    const { routeProgress } = runScenario([], fixes, { route }).getReadoutAt(
      60
    );
    expect(routeProgress).toMatchObject({ isOffRoute: false, remainingM: 900 });
  });

  it('arrives within 30 m of the end', () => {
    const { steps } = followRoute(buildLine([0, 0], [0, 505]), []);
    expect(steps.find(step => step.hasArrived).t).toBe(48_000);
  });

  it('uses the cone again after arrival', () => {
    const camera = buildCameraTarget(getPoint(0, 800));
    const fixes = driveNorth(0, { speedKmh: 36, durationS: 60 });
    const result = runScenario([camera], fixes, {
      route: buildLine([0, 0], [0, 505]),
    });
    expect(result.listAlertTimesS('camera')).toEqual([48]);
  });
});

describe('tunnel', () => {
  const camera = buildCameraTarget(getPoint(0, 1000));
  const fixes = driveNorth(
    -1005,
    { speedKmh: 72, durationS: 11 },
    { speedKmh: 72, durationS: 240, isTunnel: true },
    { speedKmh: 72, durationS: 2 }
  );
  const result = runScenario([camera], fixes, { route: straightRoute });

  it('announces a camera inside it, with no speed warning', () => {
    expect(result.alerts).toMatchObject([
      { kind: 'camera', t: 81_000, distanceM: 385 },
    ]);
  });

  it('marks the readout as an estimate with no speed', () => {
    expect(result.getReadoutAt(90)).toMatchObject({
      isEstimated: true,
      speedKmh: null,
      status: 'amber',
    });
  });

  it('is never green', () => {
    expect(result.getReadoutAt(30).status).toBe('noGps');
  });

  it('stops estimating after three minutes', () => {
    expect(result.getReadoutAt(190).isEstimated).toBe(true);
    expect(result.getReadoutAt(191).isEstimated).toBe(false);
  });

  it('matches the route again at the exit', () => {
    expect(result.getReadoutAt(251).routeProgress).toMatchObject({
      isOffRoute: false,
      travelledM: 5020,
    });
  });

  it('keeps the last speed through an imprecise fix that reports a speed of 0', () => {
    const degradedFixes = fixes.map(fix =>
      fix.t === 10_000 ? { ...fix, speedMps: 0, accuracyM: 65 } : fix
    );
    const { alerts } = runScenario([camera], degradedFixes, {
      route: straightRoute,
    });
    expect(alerts).toEqual(result.alerts);
  });

  it('estimates nothing without a route', () => {
    expect(runScenario([camera], fixes).alerts).toEqual([]);
  });

  it('estimates from positions when the device reports no speed', () => {
    const positionFixes = fixes.map(fix => ({
      ...fix,
      speedMps: null,
      headingDeg: null,
    }));
    const { alerts } = runScenario([camera], positionFixes, {
      route: straightRoute,
    });
    expect(alerts).toEqual(result.alerts);
  });
});
