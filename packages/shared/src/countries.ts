// The covered countries, and the country and speed unit at a coordinate.

import { iso1A2Code, roadSpeedUnit } from '@rapideditor/country-coder';
import type { LatLng } from './geometry';
import type { SpeedUnit } from './speedLimits';

export const COUNTRY_NAMES = {
  AD: 'Andorra',
  AR: 'Argentina',
  AT: 'Austria',
  AU: 'Australia',
  BE: 'Belgium',
  BG: 'Bulgaria',
  BR: 'Brazil',
  CA: 'Canada',
  CL: 'Chile',
  CO: 'Colombia',
  CZ: 'Czechia',
  DE: 'Germany',
  DK: 'Denmark',
  EE: 'Estonia',
  ES: 'Spain',
  FI: 'Finland',
  FR: 'France',
  GB: 'United Kingdom',
  GR: 'Greece',
  HR: 'Croatia',
  HU: 'Hungary',
  IE: 'Ireland',
  IS: 'Iceland',
  IT: 'Italy',
  LT: 'Lithuania',
  LU: 'Luxembourg',
  LV: 'Latvia',
  MT: 'Malta',
  MX: 'Mexico',
  NL: 'Netherlands',
  NO: 'Norway',
  NZ: 'New Zealand',
  PL: 'Poland',
  PT: 'Portugal',
  RO: 'Romania',
  RS: 'Serbia',
  SE: 'Sweden',
  SI: 'Slovenia',
  SK: 'Slovakia',
  UA: 'Ukraine',
  US: 'United States',
  ZA: 'South Africa',
} as const;

export type SupportedCountryCode = keyof typeof COUNTRY_NAMES;

/** Covered countries that restrict, or are reported to restrict, camera warnings. */
export const RESTRICTED_COUNTRY_CODES: readonly SupportedCountryCode[] = [
  'DE',
  'FR',
  'IE',
  'SK',
];

export function isSupportedCountry(
  code: string | null
): code is SupportedCountryCode {
  return code !== null && Object.hasOwn(COUNTRY_NAMES, code);
}

/** Returns the sovereign state at `point` (GB for Gibraltar), or null at sea. */
export function findCountryCode(point: LatLng): string | null {
  return iso1A2Code([point.lng, point.lat]);
}

/** Returns the unit on road signs at `point`. A territory keeps its own unit. */
export function findSpeedUnit(point: LatLng): SpeedUnit {
  return roadSpeedUnit([point.lng, point.lat]) === 'mph' ? 'mph' : 'kmh';
}
