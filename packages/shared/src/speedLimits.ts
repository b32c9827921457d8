// Speed units, and conversion between stored limits and the values on signs.

export const SPEED_UNITS = ['kmh', 'mph'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const KMH_PER_MPH = 1.609344;
export const KMH_PER_MPS = 3.6;
export const MIN_LIMIT_KMH = 5;
export const MAX_LIMIT_KMH = 160;
export const LIMIT_STEP = 5;

/** A limit as its road sign states it. */
export interface SignedLimit {
  value: number;
  unit: SpeedUnit;
}

function roundToStep(speed: number): number {
  return Math.round(speed / LIMIT_STEP) * LIMIT_STEP;
}

export function convertFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return unit === 'mph' ? speedKmh / KMH_PER_MPH : speedKmh;
}

export function convertToKmh(speed: number, unit: SpeedUnit): number {
  return unit === 'mph' ? speed * KMH_PER_MPH : speed;
}

/** Returns the multiple of 5 km/h under which a signed limit is stored. */
export function getStoredLimitKmh({ value, unit }: SignedLimit): number {
  return roundToStep(convertToKmh(value, unit));
}

/** Inverts `getStoredLimitKmh`. The round trip is exact from 5 to 85 mph. */
export function getSignedLimit(limitKmh: number, unit: SpeedUnit): SignedLimit {
  return { value: roundToStep(convertFromKmh(limitKmh, unit)), unit };
}
