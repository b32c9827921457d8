import { describe, expect, it } from 'vitest';
import { parseScenario } from '../parseScenario';
import { replayDrive } from '../replayDrive';

const fix = { t: 0, lat: 39.997, lng: -83, speedMps: 14, headingDeg: 0 };
const camera = { id: 'a', type: 'fixed', lat: 40, lng: -83, limitKmh: 90 };
const event = { id: 'b', type: 'police', lat: 40, lng: -83 };

function replayScenario(scenario) {
  return replayDrive(
    parseScenario(JSON.stringify({ fixes: [fix], ...scenario }))
  );
}

describe('scenario', () => {
  it('needs only fixes', () => {
    expect(replayScenario({})).toEqual([]);
  });

  it('takes a camera’s country from its position', () => {
    expect(
      replayScenario({ cameras: [camera], settings: { units: 'mph' } })
    ).toMatchObject([{ speech: 'Speed camera in 1100 feet, limit 55' }]);
  });

  it('alerts only for the listed categories', () => {
    const settings = { categories: ['police'] };
    expect(
      replayScenario({ cameras: [camera], events: [event], settings })
    ).toMatchObject([{ kind: 'event', id: 'b' }]);
  });

  it('expires an event by the fixes’ clock', () => {
    const events = [{ ...event, expiresAtMs: 5000 }];
    expect(replayScenario({ events, fixes: [{ ...fix, t: 5000 }] })).toEqual(
      []
    );
  });

  it('ticks each second through a gap, however long', () => {
    const alerts = replayScenario({
      cameras: [camera],
      route: [
        [39.99, -83],
        [40.1, -83],
      ],
      fixes: [
        { ...fix, lat: 39.99 },
        { ...fix, lat: 40.05, t: 1e15 },
      ],
    });
    expect(alerts).toMatchObject([{ t: 51_000, distanceM: 398 }]);
  });

  it.each([
    ['fixes: Invalid input', { fixes: undefined }],
    ['cameras[0].type: Invalid option', { cameras: [event] }],
    ['route[0]', { route: [[52]] }],
    [
      'settings.alertDistanceM: Too big',
      { settings: { alertDistanceM: 5000 } },
    ],
    ['settings: Unrecognized key: "tolerance"', { settings: { tolerance: 5 } }],
    ['duplicate camera or event id "a"', { cameras: [camera, camera] }],
  ])('is rejected with %s', (message, scenario) => {
    expect(() => replayScenario(scenario)).toThrow(message);
  });
});
