import { describe, expect, it } from 'vitest';
import { getSignedLimit, getStoredLimitKmh } from '../speedLimits';

describe('stored limits', () => {
  it.each([
    [30, 50],
    [55, 90],
    [70, 115],
  ])('stores %i mph as %i km/h', (value, expectedKmh) => {
    expect(getStoredLimitKmh({ value, unit: 'mph' })).toBe(expectedKmh);
  });

  it.each([
    [85, 'mph'],
    [160, 'kmh'],
  ])('recovers every sign up to %i %s', (maxValue, unit) => {
    for (let value = 5; value <= maxValue; value += 5) {
      expect(getSignedLimit(getStoredLimitKmh({ value, unit }), unit)).toEqual({
        value,
        unit,
      });
    }
  });
});
