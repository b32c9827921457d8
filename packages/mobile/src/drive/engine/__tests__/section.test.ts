import {
  addPositionNoise,
  buildCameraTarget,
  buildFixes,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

function buildAverageCamera(northM, overrides = {}) {
  return buildCameraTarget(getPoint(0, northM), {
    id: `average-${northM}`,
    type: 'average',
    limitKmh: 80,
    ...overrides,
  });
}

const entry = buildAverageCamera(0);
const cameras = [entry, buildAverageCamera(2000)];
// Passes the entry camera after 4.4 s and the exit camera after 84.4 s.
const fixesAt90 = driveNorth(-110, { speedKmh: 90, durationS: 110 });

describe('average-speed section', () => {
  it('shows an average of 90, in red, for 2 km in 80 s with limit 80', () => {
    expect(runScenario(cameras, fixesAt90).getReadoutAt(50)).toMatchObject({
      status: 'red',
      activeLimit: { value: 80 },
      section: { averageKmh: 90, remainingM: 860, isOverLimit: true },
    });
  });

  it('warns once the average is known, then every minute', () => {
    const { alerts } = runScenario(cameras, fixesAt90);
    expect(alerts.filter(({ kind }) => kind === 'section')).toMatchObject([
      { t: 15_000, id: entry.id, speech: 'Average speed too high, limit 80' },
      { t: 75_000 },
    ]);
  });

  it('does not warn within the tolerance', () => {
    const fixes = driveNorth(-110, { speedKmh: 83, durationS: 110 });
    expect(runScenario(cameras, fixes).listAlertTimesS('section')).toEqual([]);
  });

  it('does not warn at the limit because of position noise', () => {
    const fixes = driveNorth(-110, {
      speedKmh: 80,
      durationS: 40,
      readings: { accuracyM: 10 },
    });
    const warningTimesS = Array.from({ length: 30 }).flatMap((_, seed) =>
      runScenario(cameras, addPositionNoise(fixes, 5, seed)).listAlertTimesS(
        'section'
      )
    );
    expect(warningTimesS).toEqual([]);
  });

  it('uses the entry camera’s limit', () => {
    const targets = [
      buildAverageCamera(0, { limitKmh: 100 }),
      buildAverageCamera(2000),
    ];
    expect(runScenario(targets, fixesAt90).listAlertTimesS('section')).toEqual(
      []
    );
  });

  it('counts a stop as time, and its position noise as no distance', () => {
    const fixes = driveNorth(
      -100,
      { speedKmh: 90, durationS: 44 },
      { speedKmh: 0, durationS: 61 }
    );
    const { section } = runScenario(
      cameras,
      addPositionNoise(fixes, 3, 1)
    ).getReadoutAt(104);
    expect(section.averageKmh).toBe(36);
  });

  it('ends at the exit camera', () => {
    const { getReadoutAt } = runScenario(cameras, fixesAt90);
    expect(getReadoutAt(84).section).not.toBeNull();
    expect(getReadoutAt(85).section).toBeNull();
  });

  it.each([
    ['19 km ahead', true, buildAverageCamera(19_000)],
    ['21 km ahead', false, buildAverageCamera(21_000)],
    ['behind', false, buildAverageCamera(-2000)],
    [
      'for oncoming traffic',
      false,
      buildAverageCamera(2000, { directionDeg: 180 }),
    ],
    ['at the same site', false, buildAverageCamera(90)],
    ['of another type', false, buildAverageCamera(2000, { type: 'fixed' })],
  ])('with the other camera %s, starts: %s', (_, isStarted, other) => {
    const { section } = runScenario([entry, other], fixesAt90).getReadoutAt(5);
    expect(section !== null).toBe(isStarted);
  });

  it.each([
    [4900, true],
    [5100, false],
  ])(
    'with a third camera %i m past the exit, continues: %s',
    (gapM, isStarted) => {
      const targets = [...cameras, buildAverageCamera(2000 + gapM)];
      const { section } = runScenario(targets, fixesAt90).getReadoutAt(90);
      expect(section !== null).toBe(isStarted);
    }
  );

  it('does not take a second camera at the exit site for a new entry', () => {
    const targets = [
      ...cameras,
      buildAverageCamera(2070),
      buildAverageCamera(12_000),
    ];
    expect(
      runScenario(targets, fixesAt90).getReadoutAt(100).section
    ).toBeNull();
  });

  it('invents no average for a car that joins midway', () => {
    const fixes = buildFixes(buildLine([500, 800], [0, 800], [0, 2500]), {
      speedKmh: 90,
    });
    expect(
      runScenario(cameras, fixes).readouts.filter(({ section }) => section)
    ).toEqual([]);
  });

  it('ends when the car turns away', () => {
    const fixes = buildFixes(buildLine([0, -110], [0, 640], [1000, 640]), {
      speedKmh: 90,
    });
    const { getReadoutAt } = runScenario(cameras, fixes);
    expect(getReadoutAt(29).section).not.toBeNull();
    expect(getReadoutAt(42).section).toBeNull();
  });

  const legsWithTunnel = [
    { speedKmh: 72, durationS: 20 },
    { speedKmh: 36, durationS: 100, isTunnel: true },
    { speedKmh: 72, durationS: 11 },
  ];

  it('counts the real time spent in a tunnel', () => {
    const fixes = driveNorth(-100, ...legsWithTunnel);
    expect(
      runScenario(cameras, fixes).getReadoutAt(130).section.averageKmh
    ).toBe(43);
  });

  it('measures a bent tunnel along the route', () => {
    const route = buildLine([0, -100], [0, 800], [2000, 800]);
    const exit = buildAverageCamera(800, getPoint(1500, 800));
    const { section } = runScenario(
      [entry, exit],
      buildFixes(route, ...legsWithTunnel),
      { route }
    ).getReadoutAt(130);
    expect(section).toMatchObject({ averageKmh: 43, remainingM: 800 });
  });

  it('excludes the speed before an entry camera inside a tunnel', () => {
    const fixes = driveNorth(
      -2100,
      { speedKmh: 120, durationS: 3 },
      { speedKmh: 120, durationS: 60, isTunnel: true },
      { speedKmh: 80, durationS: 30, isTunnel: true },
      { speedKmh: 80, durationS: 11 }
    );
    expect(
      runScenario(cameras, fixes).getReadoutAt(103).section.averageKmh
    ).toBe(80);
  });

  it('ends when the exit camera was passed inside a tunnel', () => {
    const fixes = driveNorth(
      -100,
      { speedKmh: 90, durationS: 20 },
      { speedKmh: 90, durationS: 200, isTunnel: true },
      { speedKmh: 90, durationS: 1 }
    );
    expect(runScenario(cameras, fixes).getReadoutAt(220).section).toBeNull();
  });
});
