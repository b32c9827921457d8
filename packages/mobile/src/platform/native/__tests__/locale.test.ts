import { getRegionSpeedUnit, getVoiceLanguageTag } from '../locale';

describe('getRegionSpeedUnit', () => {
  it.each([
    ['US', 'mph'],
    ['GB', 'mph'],
    ['CA', 'kmh'],
    ['419', 'kmh'],
    ['', 'kmh'],
  ])('maps region "%s" to %s', (regionCode, expectedUnit) => {
    expect(getRegionSpeedUnit(regionCode)).toBe(expectedUnit);
  });
});

describe('getVoiceLanguageTag', () => {
  it('keeps a regional English voice', () => {
    expect(getVoiceLanguageTag('en-GB')).toBe('en-GB');
  });

  it('selects an English voice on a phone set to another language', () => {
    expect(getVoiceLanguageTag('pl-PL')).toBe('en-US');
  });
});
