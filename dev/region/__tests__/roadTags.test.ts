import { expect, test } from 'vitest';
import { getTravelDirection, parseLimitKmh } from '../roadTags';

test.each([
  ['50', 50],
  ['50 km/h', 50],
  ['30 mph', 50],
  [' 70MPH ', 115],
])('parses maxspeed "%s" as %i km/h', (maxspeed, expectedKmh) => {
  expect(parseLimitKmh(maxspeed)).toBe(expectedKmh);
});

test.each([undefined, 'none', 'signals', '50;70', '0', '300'])(
  'gives no limit for maxspeed %s',
  maxspeed => {
    expect(parseLimitKmh(maxspeed)).toBeNull();
  }
);

test.each([
  [{ highway: 'primary' }, 'both'],
  [{ oneway: 'yes' }, 'forward'],
  [{ oneway: '-1' }, 'backward'],
  [{ oneway: 'reversible' }, 'both'],
  [{ junction: 'roundabout' }, 'forward'],
  [{ highway: 'motorway' }, 'forward'],
  [{ highway: 'motorway', oneway: 'no' }, 'both'],
])('the travel direction of %j is %s', (tags, expectedDirection) => {
  expect(getTravelDirection(tags)).toBe(expectedDirection);
});
