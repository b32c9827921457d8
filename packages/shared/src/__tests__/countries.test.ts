import { describe, expect, it } from 'vitest';
import {
  COUNTRY_NAMES,
  findCountryCode,
  findSpeedUnit,
  isSupportedCountry,
} from '../countries';

describe('countries', () => {
  it('covers 42', () => {
    expect(Object.keys(COUNTRY_NAMES).filter(isSupportedCountry)).toHaveLength(
      42
    );
  });

  it.each(['CH', 'LI', 'TR', 'MK', 'CY', 'constructor', null])(
    'does not cover %s',
    code => {
      expect(isSupportedCountry(code)).toBe(false);
    }
  );

  it.each([
    ['Kehl', 'DE', 'kmh', 48.573, 7.815],
    ['Strasbourg', 'FR', 'kmh', 48.583, 7.745],
    ['Andorra la Vella', 'AD', 'kmh', 42.507, 1.521],
    ['Belfast', 'GB', 'mph', 54.597, -5.93],
    ['Dublin', 'IE', 'kmh', 53.35, -6.26],
    ['Gibraltar', 'GB', 'kmh', 36.14, -5.35],
    ['Jersey', 'GB', 'mph', 49.19, -2.11],
    ['Honolulu', 'US', 'mph', 21.31, -157.86],
    ['Anchorage', 'US', 'mph', 61.22, -149.9],
    ['San Juan', 'US', 'mph', 18.42, -66.06],
    ['Windsor, Ontario', 'CA', 'kmh', 42.3, -83.02],
    ['Réunion', 'FR', 'kmh', -20.88, 55.45],
    ['Tenerife', 'ES', 'kmh', 28.46, -16.25],
    ['the Atlantic', null, 'kmh', 30, -45],
  ])('places %s in %s, with signs in %s', (_, countryCode, unit, lat, lng) => {
    expect([
      findCountryCode({ lat, lng }),
      findSpeedUnit({ lat, lng }),
    ]).toEqual([countryCode, unit]);
  });
});
