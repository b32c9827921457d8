import { getGeohashBounds, getTileId, movePoint } from '@highbeam/shared';
import {
  buildCameraTarget,
  buildEventTarget,
  buildFixes,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const camera = buildCameraTarget(getPoint(0, 0));
const approach = driveNorth(-605, { speedKmh: 36, durationS: 80 });
const singleFix = driveNorth(0, { speedKmh: 36, durationS: 1 });

describe('proximity alert', () => {
  it('fires once, on the first fix inside the alert distance', () => {
    expect(runScenario([camera], approach).alerts).toEqual([
      {
        t: 21_000,
        kind: 'camera',
        id: 'camera',
        distanceM: 395,
        speech: 'Speed camera in 400 metres, limit 50',
      },
    ]);
  });

  it('still says 400 metres at 130 km/h', () => {
    const fixes = driveNorth(-800, { speedKmh: 130, durationS: 30 });
    const { alerts } = runScenario([{ ...camera, limitKmh: 130 }], fixes);
    expect(alerts).toMatchObject([
      { distanceM: 367, speech: 'Speed camera in 400 metres, limit 130' },
    ]);
  });

  it.each([200, 800])('follows an alert distance of %i m', alertDistanceM => {
    const fixes = driveNorth(-1005, { speedKmh: 36, durationS: 100 });
    const { alerts } = runScenario([camera], fixes, {
      settings: { alertDistanceM },
    });
    expect(alerts).toMatchObject([{ distanceM: alertDistanceM - 5 }]);
  });

  it.each([
    [44, 1],
    [316, 1],
    [46, 0],
    [314, 0],
    [180, 0],
  ])('at a bearing of %i° raises %i alerts', (bearingDeg, alertCount) => {
    const target = buildCameraTarget(movePoint(camera, bearingDeg, 300));
    expect(runScenario([target], singleFix).alerts).toHaveLength(alertCount);
  });

  it.each([
    [0, 1],
    [59, 1],
    [301, 1],
    [61, 0],
    [299, 0],
  ])('for a direction of %i° raises %i alerts', (directionDeg, alertCount) => {
    const target = buildCameraTarget(getPoint(0, 300), { directionDeg });
    expect(runScenario([target], singleFix).alerts).toHaveLength(alertCount);
  });

  it.each([
    ['oncoming traffic', { directionDeg: 180, limitKmh: 50 }, 90],
    ['the road under a bridge', { directionDeg: 90, limitKmh: 40 }, 120],
  ])(
    'stays silent and green for a camera that checks %s',
    (_, overrides, speedKmh) => {
      const fixes = driveNorth(-600, { speedKmh, durationS: 40 });
      const { alerts, readouts } = runScenario(
        [{ ...camera, ...overrides }],
        fixes
      );
      expect(alerts).toEqual([]);
      expect(new Set(readouts.map(({ status }) => status))).toEqual(
        new Set(['green'])
      );
    }
  );

  it('fires for a pending camera', () => {
    expect(
      runScenario([{ ...camera, status: 'pending' }], approach).alerts
    ).toHaveLength(1);
  });

  it('does not fire for a hidden camera', () => {
    expect(
      runScenario([{ ...camera, status: 'hidden' }], approach).alerts
    ).toEqual([]);
  });

  it('fires for a live event', () => {
    const event = buildEventTarget(getPoint(0, 0), { expiresAtMs: 22_000 });
    expect(runScenario([event], approach).listAlertTimesS('event')).toEqual([
      21,
    ]);
  });

  it('does not fire for an expired event', () => {
    const event = buildEventTarget(getPoint(0, 0), { expiresAtMs: 21_000 });
    expect(runScenario([event], approach).alerts).toEqual([]);
  });

  it('announces simultaneous targets nearest first', () => {
    const targets = [
      buildCameraTarget(getPoint(0, 300), { id: 'far' }),
      buildEventTarget(getPoint(0, 100), { id: 'near' }),
    ];
    expect(runScenario(targets, singleFix).alerts).toMatchObject([
      { id: 'near' },
      { id: 'far' },
    ]);
  });

  it('computes the readout but raises nothing with drive mode off', () => {
    const fixes = driveNorth(-300, { speedKmh: 70, durationS: 1 });
    const { alerts, readouts } = runScenario([camera], fixes, {
      settings: { driveMode: false },
    });
    expect(alerts).toEqual([]);
    expect(readouts[0].status).toBe('red');
  });

  const tile = getGeohashBounds(getTileId(camera));
  it.each([
    ['a tile edge', { lat: tile.north + 0.0001, lng: camera.lng }, 0],
    ['a tile corner', { lat: tile.north, lng: tile.east }, 225],
    ['the 180th meridian, eastbound', { lat: -16.8, lng: -179.9995 }, 90],
    ['the 180th meridian, westbound', { lat: -16.8, lng: 179.9995 }, 270],
    ['latitude 70°', { lat: 70, lng: 25 }, 90],
    ['a heading of 359°', getPoint(0, 0), 359],
  ])('fires at the right distance at %s', (_, position, headingDeg) => {
    const line = [movePoint(position, headingDeg + 180, 605), position];
    const target = buildCameraTarget(position, {
      directionDeg: (headingDeg + 5) % 360,
    });
    const { alerts } = runScenario(
      [target],
      buildFixes(line, { speedKmh: 36 })
    );
    expect(alerts).toMatchObject([{ distanceM: 395 }]);
  });
});

describe('silenced targets', () => {
  const speeding = driveNorth(-600, { speedKmh: 90, durationS: 30 });

  it('gives neither alert nor speed warning for a category that is off', () => {
    const { alerts } = runScenario([camera], speeding, {
      settings: { categories: ['mobile'] },
    });
    expect(alerts).toEqual([]);
  });

  it('mutes cameras and police in a muted country, but not hazards', () => {
    const targets = [
      camera,
      buildEventTarget(getPoint(0, 10), { id: 'police', type: 'police' }),
      buildEventTarget(getPoint(0, 20), { id: 'hazard' }),
    ];
    const { alerts } = runScenario(targets, speeding, {
      settings: { mutedCountryCodes: ['NL'] },
    });
    expect(alerts).toMatchObject([{ id: 'hazard' }]);
  });

  it('alerts outside the muted country', () => {
    const { alerts } = runScenario([camera], approach, {
      settings: { mutedCountryCodes: ['DE'] },
    });
    expect(alerts).toHaveLength(1);
  });
});

describe('earlier at speed', () => {
  const options = { settings: { earlierAtSpeed: true } };

  it('alerts 15 seconds before the camera at 144 km/h', () => {
    const fixes = driveNorth(-995, { speedKmh: 144, durationS: 30 });
    expect(runScenario([camera], fixes, options).alerts[0].distanceM).toBe(595);
  });

  it('never shortens the alert distance', () => {
    expect(runScenario([camera], approach, options).alerts[0].distanceM).toBe(
      395
    );
  });
});

describe('readout', () => {
  const { getReadoutAt } = runScenario([camera], approach);

  it('is green and names a camera that is ahead but out of range', () => {
    expect(getReadoutAt(0)).toMatchObject({
      status: 'green',
      speedKmh: 36,
      activeLimit: null,
      targetAhead: { distanceM: 605, isInRange: false },
    });
  });

  it('is amber, with the limit, while a camera applies', () => {
    expect(getReadoutAt(30)).toMatchObject({
      status: 'amber',
      activeLimit: { value: 50, unit: 'kmh' },
      targetAhead: { distanceM: 305, isInRange: true },
    });
  });

  it('counts a passed camera as nearby but not ahead', () => {
    expect(getReadoutAt(70)).toMatchObject({
      status: 'green',
      targetAhead: null,
      nearbyCameraCount: 1,
    });
  });
});
