import { normalizeBearing } from '@highbeam/shared';

/** Converts a heading to a report's direction: a whole number from 0 to 359. */
export function roundDirection(headingDeg: number): number {
  return normalizeBearing(Math.round(headingDeg));
}
