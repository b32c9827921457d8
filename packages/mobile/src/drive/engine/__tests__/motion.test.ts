import {
  buildCameraTarget,
  buildFixes,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const camera = buildCameraTarget(getPoint(0, 0));

function runApproach(speedKmh, readings) {
  return runScenario(
    [camera],
    driveNorth(-350, { speedKmh, durationS: 12, readings })
  );
}

describe('heading', () => {
  it('is held when a stopped device snaps to north', () => {
    const northbound = { ...camera, directionDeg: 0 };
    const fixes = buildFixes(
      buildLine([0, -100], [0, -300]),
      { speedKmh: 36, durationS: 10 },
      { speedKmh: 0, durationS: 30, readings: { headingDeg: 0 } }
    );
    expect(runScenario([northbound], fixes).alerts).toEqual([]);
  });

  it('is held while a stopped position drifts backwards', () => {
    const fixes = buildFixes(
      buildLine([0, -100], [0, -200], [0, -160]),
      { speedKmh: 36, durationS: 10 },
      { speedKmh: 10, readings: { speedMps: 0.2 } }
    );
    expect(runScenario([camera], fixes).alerts).toEqual([]);
  });

  it.each([
    [
      '10 m with no readings',
      { speedMps: null, headingDeg: null, accuracyM: null },
      1,
    ],
    ['10 m with negative readings', { speedMps: -1, headingDeg: -1 }, 1],
    ['10 m at under 2 m/s', { speedMps: 1.9, headingDeg: 180 }, 1],
    ['the accuracy, if greater', { headingDeg: null, accuracyM: 40 }, 4],
    ['50 m at a reported speed of 0', { speedMps: 0, headingDeg: 0 }, 5],
    [
      'twice the accuracy at a reported speed of 0',
      { speedMps: 0, accuracyM: 40 },
      7,
    ],
  ])('comes from movement of %s', (_, readings, expectedTimeS) => {
    expect(runApproach(43.2, readings).listAlertTimesS('camera')).toEqual([
      expectedTimeS,
    ]);
  });

  it('does not come from a position jump', () => {
    const readings = { speedMps: null, headingDeg: null, accuracyM: 5 };
    const fixes = [
      { t: 0, ...getPoint(0, -5000), ...readings },
      { t: 1000, ...getPoint(0, -200), ...readings },
    ];
    expect(
      runScenario([camera], fixes).steps[1].position.headingDeg
    ).toBeNull();
  });
});

describe('accuracy', () => {
  it.each([30, null])('of %s shows the speed and warns', accuracyM => {
    expect(runApproach(70, { accuracyM }).readouts[0]).toMatchObject({
      speedKmh: 70,
      status: 'red',
    });
  });

  it.each([31, 100])(
    'of %i m hides the speed and gives only the proximity alert',
    accuracyM => {
      const { alerts, readouts } = runApproach(70, { accuracyM });
      expect(readouts[0]).toMatchObject({ speedKmh: null, status: 'amber' });
      expect(alerts).toMatchObject([{ kind: 'camera' }]);
    }
  );

  it.each([{ accuracyM: 101 }, { lat: NaN }, { lng: 200 }])(
    'ignores a fix with %o',
    readings => {
      const { alerts, readouts } = runApproach(70, readings);
      expect(alerts).toEqual([]);
      expect(readouts.at(-1).status).toBe('noGps');
    }
  );

  it('shows no speed when the device reports a negative one', () => {
    expect(
      runApproach(70, { speedMps: -1 }).readouts.at(-1).speedKmh
    ).toBeNull();
  });
});

describe('signal loss', () => {
  const { getReadoutAt } = runScenario(
    [],
    driveNorth(
      0,
      { speedKmh: 12, durationS: 1 },
      { speedKmh: 12, durationS: 9, isTunnel: true },
      { speedKmh: 20, durationS: 1 }
    )
  );

  it('keeps the last speed for under five seconds', () => {
    expect(getReadoutAt(4)).toMatchObject({ status: 'green', speedKmh: 12 });
  });

  it('shows no GPS and no speed after five seconds', () => {
    expect(getReadoutAt(5)).toMatchObject({
      status: 'noGps',
      speedKmh: null,
      isEstimated: false,
    });
  });

  it('recovers with the next fix', () => {
    expect(getReadoutAt(10)).toMatchObject({ status: 'green', speedKmh: 20 });
  });
});
