import {
  buildCameraTarget,
  buildEventTarget,
  buildFixes,
  buildLine,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const camera = buildCameraTarget(getPoint(0, 0), { limitKmh: null });

describe('repeat rule', () => {
  it('does not repeat within five minutes, even after leaving the range', () => {
    const line = buildLine([0, -450], [0, 700], [0, -100]);
    const { alerts } = runScenario(
      [camera],
      buildFixes(line, { speedKmh: 50 })
    );
    expect(alerts).toHaveLength(1);
  });

  it('repeats after five minutes and after leaving the range', () => {
    const line = buildLine([0, -450], [0, 520], [0, -100]);
    const { alerts } = runScenario(
      [camera],
      buildFixes(line, { speedKmh: 10 })
    );
    expect(alerts).toHaveLength(2);
  });

  it('does not repeat when the car turned less than 100 m beyond the range', () => {
    const line = buildLine([0, -450], [0, 480], [0, -100]);
    const { alerts } = runScenario(
      [camera],
      buildFixes(line, { speedKmh: 10 })
    );
    expect(alerts).toHaveLength(1);
  });

  it('gives one alert in a ten-minute jam', () => {
    const fixes = driveNorth(
      -450,
      { speedKmh: 36, durationS: 10 },
      { speedKmh: 2, durationS: 600 }
    );
    expect(runScenario([camera], fixes).alerts).toHaveLength(1);
  });

  it('gives one alert when a jam shrinks an extended alert distance', () => {
    const fixes = driveNorth(
      -700,
      { speedKmh: 144, durationS: 4 },
      { speedKmh: 2, durationS: 600 }
    );
    const { alerts } = runScenario([camera], fixes, {
      settings: { earlierAtSpeed: true },
    });
    expect(alerts).toMatchObject([{ distanceM: 580 }]);
  });

  it('removes expired entries from the alert log', () => {
    const cameras = [1, 2, 3].map(index =>
      buildCameraTarget(getPoint(0, index * 9000), { id: `camera-${index}` })
    );
    const { steps } = runScenario(cameras, driveNorth(0, { speedKmh: 100 }));
    expect(steps.at(-1).state.alertLog.entries).toMatchObject([
      { targetId: 'camera-3' },
    ]);
  });
});

describe('clustered events', () => {
  const fixes = driveNorth(-500, { speedKmh: 50, durationS: 70 });
  const buildHazard = northM =>
    buildEventTarget(getPoint(0, northM), { id: `hazard-${northM}` });

  it('announces three hazards within 80 m once', () => {
    const { alerts } = runScenario([0, 40, 80].map(buildHazard), fixes);
    expect(alerts).toMatchObject([{ id: 'hazard-0' }]);
  });

  it('measures the 150 m from the announced event, not from a suppressed one', () => {
    const { alerts } = runScenario([0, 100, 200].map(buildHazard), fixes);
    expect(alerts).toMatchObject([{ id: 'hazard-0' }, { id: 'hazard-200' }]);
  });

  it('announces a close event of another type', () => {
    const crash = buildEventTarget(getPoint(0, 40), { type: 'crash' });
    expect(runScenario([buildHazard(0), crash], fixes).alerts).toHaveLength(2);
  });

  it('announces each of two close cameras', () => {
    const secondCamera = buildCameraTarget(getPoint(0, 60), { id: 'second' });
    expect(runScenario([camera, secondCamera], fixes).alerts).toHaveLength(2);
  });
});
