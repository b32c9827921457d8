import {
  formatDirection,
  formatDistance,
  formatDuration,
  formatSpeed,
  getDistanceUnit,
} from '../format';

test.each([
  [396, 'metres', '400 m'],
  [994, 'metres', '990 m'],
  [996, 'metres', '1.0 km'],
  [123_400, 'metres', '123 km'],
  [400, 'yards', '440 yd'],
  [400, 'feet', '1310 ft'],
  [3219, 'yards', '2.0 mi'],
])('%i m in %s is "%s"', (distanceM, unit, expectedText) => {
  expect(formatDistance(distanceM, unit)).toBe(expectedText);
});

test.each([
  [5, '1 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('%i s is "%s"', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

test.each([
  [null, 'kmh', '—'],
  [0, 'kmh', '0'],
  [88.5, 'mph', '55'],
])('%s km/h in %s is "%s"', (speedKmh, units, expectedText) => {
  expect(formatSpeed(speedKmh, units)).toBe(expectedText);
});

test.each([
  [null, 'Both directions'],
  [359, 'Going north (359°)'],
  [225, 'Going south-west (225°)'],
])('direction %s is "%s"', (directionDeg, expectedText) => {
  expect(formatDirection(directionDeg)).toBe(expectedText);
});

test.each([
  ['kmh', 'US', 'metres'],
  ['mph', 'US', 'feet'],
  ['mph', 'GB', 'yards'],
])('%s in %s measures distance in %s', (units, countryCode, expectedUnit) => {
  expect(getDistanceUnit(units, countryCode)).toBe(expectedUnit);
});
