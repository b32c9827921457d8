import { KMH_PER_MPH } from '@highbeam/shared';
import {
  buildCameraTarget,
  buildEventTarget,
  buildFixes,
  driveNorth,
  getPoint,
  runScenario,
} from './scenario';

const camera = buildCameraTarget(getPoint(0, 0));

function listWarningTimesS(...legs) {
  return runScenario([camera], driveNorth(-390, ...legs)).listAlertTimesS(
    'speeding'
  );
}

describe('speed warning', () => {
  it.each([
    [55, 'red', 1],
    [53.5, 'red', 1],
    [53.4, 'amber', 0],
    [52, 'amber', 0],
  ])(
    'at %d km/h with limit 50 and tolerance 3 is %s',
    (speedKmh, status, warningCount) => {
      const result = runScenario(
        [camera],
        driveNorth(-300, { speedKmh, durationS: 1 })
      );
      expect(result.readouts[0].status).toBe(status);
      expect(result.listAlertTimesS('speeding')).toHaveLength(warningCount);
    }
  );

  it('follows the camera alert', () => {
    const fixes = driveNorth(-300, { speedKmh: 60, durationS: 1 });
    expect(runScenario([camera], fixes).speechTexts).toEqual([
      'Speed camera in 300 metres, limit 50',
      'Slow down, limit 50',
    ]);
  });

  it('repeats every 10 seconds until the camera is passed', () => {
    expect(listWarningTimesS({ speedKmh: 55, durationS: 60 })).toEqual([
      0, 10, 20,
    ]);
  });

  it('is re-armed by coming down to the limit', () => {
    const timesS = listWarningTimesS(
      { speedKmh: 55, durationS: 1 },
      { speedKmh: 48, durationS: 5 },
      { speedKmh: 56, durationS: 3 }
    );
    expect(timesS).toEqual([0, 6]);
  });

  it('is not re-armed inside the tolerance', () => {
    const timesS = listWarningTimesS(
      { speedKmh: 55, durationS: 1 },
      { speedKmh: 52, durationS: 5 },
      { speedKmh: 56, durationS: 6 }
    );
    expect(timesS).toEqual([0, 10]);
  });

  it('is silent when the car speeds up after the camera', () => {
    expect(
      listWarningTimesS(
        { speedKmh: 48, durationS: 30 },
        { speedKmh: 70, durationS: 20 }
      )
    ).toEqual([]);
  });

  it('is silent for a red-light camera with no limit', () => {
    const redLight = { ...camera, type: 'redlight', limitKmh: null };
    const fixes = driveNorth(-500, { speedKmh: 60, durationS: 40 });
    expect(runScenario([redLight], fixes).speechTexts).toEqual([
      'Red light camera in 400 metres',
    ]);
  });

  it('uses the lowest limit among the cameras that apply', () => {
    const lower = buildCameraTarget(getPoint(0, 80), {
      id: 'lower',
      limitKmh: 30,
    });
    const { alerts, readouts } = runScenario(
      [camera, lower],
      driveNorth(-300, { speedKmh: 45, durationS: 1 })
    );
    expect(readouts[0].activeLimit.value).toBe(30);
    expect(alerts.at(-1)).toMatchObject({ kind: 'speeding', id: 'lower' });
  });

  it('shows the camera, not a nearer event, while over its limit', () => {
    const hazard = buildEventTarget(getPoint(0, -200));
    const fixes = driveNorth(-300, { speedKmh: 70, durationS: 1 });
    const { readouts } = runScenario([camera, hazard], fixes);
    expect(readouts[0].targetAhead.target).toBe(camera);
  });

  it('sounds at once for the next camera', () => {
    const next = buildCameraTarget(getPoint(0, 460), { id: 'next' });
    const fixes = driveNorth(-30, { speedKmh: 72, durationS: 8 });
    expect(
      runScenario([camera, next], fixes).listAlertTimesS('speeding')
    ).toEqual([0, 5]);
  });

  it('warns by the signed 55 mph, not by the stored 90 km/h', () => {
    const ohio = { lat: 40, lng: -83 };
    const target = buildCameraTarget(ohio, { countryCode: 'US', limitKmh: 90 });
    const fixes = buildFixes(
      [getPoint(0, -390, ohio), ohio],
      { speedKmh: 91, durationS: 1 },
      { speedKmh: 92, durationS: 1 },
      { speedKmh: 55 * KMH_PER_MPH, durationS: 1 },
      { speedKmh: 92, durationS: 1 }
    );
    expect(runScenario([target], fixes).listAlertTimesS('speeding')).toEqual([
      1, 3,
    ]);
  });

  it('is silent at exactly 55 mph with no tolerance', () => {
    const ohio = { lat: 40, lng: -83 };
    const target = buildCameraTarget(ohio, { countryCode: 'US', limitKmh: 90 });
    const fixes = buildFixes([getPoint(0, -390, ohio), ohio], {
      speedKmh: 55 * KMH_PER_MPH,
      durationS: 1,
    });
    const { readouts } = runScenario([target], fixes, {
      settings: { toleranceKmh: 0 },
    });
    expect(readouts[0].status).toBe('amber');
  });
});
