import { DAY_MS, isCameraType } from '@highbeam/shared';
import { composeSpeechText } from '../speechText';
import { buildCameraTarget, buildEventTarget, getPoint } from './scenario';

const dutchCamera = buildCameraTarget(getPoint(0, 0));
const cameraWithoutLimit = { ...dutchCamera, limitKmh: null };
const britishCamera = buildCameraTarget(
  { lat: 52.67, lng: -0.73 },
  { countryCode: 'GB', limitKmh: 50 }
);
const americanCamera = buildCameraTarget(
  { lat: 40, lng: -83 },
  { countryCode: 'US', limitKmh: 90 }
);

function composeText(
  target,
  { distanceM = 398, units = 'kmh', nowMs = 0 } = {}
) {
  return composeSpeechText(
    { kind: target.kind, target, distanceM },
    units,
    nowMs
  );
}

describe('composeSpeechText', () => {
  it.each([
    ['fixed', 'Speed camera'],
    ['mobile', 'Mobile speed camera'],
    ['redlight', 'Red light camera'],
    ['average', 'Average speed camera'],
    ['radar', 'Radar'],
    ['police', 'Police reported'],
    ['traffic', 'Traffic reported'],
    ['crash', 'Crash reported'],
    ['hazard', 'Hazard reported'],
  ])('opens a %s alert with "%s"', (type, opening) => {
    const target = isCameraType(type)
      ? cameraWithoutLimit
      : buildEventTarget(getPoint(0, 0));
    expect(composeText({ ...target, type })).toBe(`${opening} in 400 metres`);
  });

  it.each([
    [400, 400],
    [351, 400],
    [350, 350],
    [140, 150],
    [101, 150],
    [99, 100],
    [41, 50],
    [40, 40],
    [0, 10],
  ])('rounds %i m up to %i', (distanceM, expectedM) => {
    expect(composeText(cameraWithoutLimit, { distanceM })).toBe(
      `Speed camera in ${expectedM} metres`
    );
  });

  it('calls a mobile camera possible once it is unconfirmed for 24 hours', () => {
    const mobile = { ...cameraWithoutLimit, type: 'mobile' };
    expect(composeText(mobile, { nowMs: DAY_MS - 1 })).toMatch(
      /^Mobile speed camera/
    );
    expect(composeText(mobile, { nowMs: DAY_MS })).toMatch(
      /^Possible mobile speed camera/
    );
  });

  it.each([
    ['mph', 'Speed camera in 450 yards, limit 30', britishCamera],
    ['mph', 'Speed camera in 1350 feet, limit 55', americanCamera],
    [
      'kmh',
      'Speed camera in 400 metres, limit 30 miles per hour',
      britishCamera,
    ],
    [
      'mph',
      'Speed camera in 450 yards, limit 50 kilometres per hour',
      dutchCamera,
    ],
  ])('with units %s says "%s"', (units, expectedText, camera) => {
    expect(composeText(camera, { units })).toBe(expectedText);
  });
});
