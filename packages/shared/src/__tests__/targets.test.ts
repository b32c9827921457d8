import { describe, expect, it } from 'vitest';
import { getCameraLimit, matchesDirection } from '../targets';

describe('matchesDirection', () => {
  it.each([
    [null, 123, true],
    [0, 60, true],
    [0, 300, true],
    [0, 61, false],
    [350, 50, true],
    [0, 180, false],
  ])(
    'for direction %s and heading %i is %s',
    (directionDeg, headingDeg, expected) => {
      expect(matchesDirection(directionDeg, headingDeg)).toBe(expected);
    }
  );
});

describe('getCameraLimit', () => {
  it.each([
    ['Ohio', { lat: 40, lng: -83 }, { value: 55, unit: 'mph' }],
    ['Gibraltar', { lat: 36.14, lng: -5.35 }, { value: 90, unit: 'kmh' }],
  ])(
    'returns a stored 90 km/h as it is signed in %s',
    (_, position, expected) => {
      expect(getCameraLimit({ ...position, limitKmh: 90 })).toEqual(expected);
    }
  );

  it('returns null for a camera with no limit', () => {
    expect(getCameraLimit({ lat: 40, lng: -83, limitKmh: null })).toBeNull();
  });
});
