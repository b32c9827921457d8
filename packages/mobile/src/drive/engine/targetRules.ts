// Properties of a target that do not depend on the car's position.

import {
  convertToKmh,
  findCountryCode,
  getCameraLimit,
  type LatLng,
  type SignedLimit,
  type Target,
} from '@highbeam/shared';
import type { Settings } from '../../config/settings';
import { memoizeByTarget } from './memoizeByTarget';
import type { EngineInput } from './types';

export const getTargetLimit = memoizeByTarget(target =>
  target.kind === 'camera' ? getCameraLimit(target) : null
);

export const getTargetCountryCode = memoizeByTarget(target =>
  target.kind === 'camera' ? target.countryCode : findCountryCode(target)
);

export function getLimitKmh({ value, unit }: SignedLimit): number {
  return convertToKmh(value, unit);
}

function isTargetMuted(target: Target, settings: Settings): boolean {
  return (
    (target.kind === 'camera' || target.type === 'police') &&
    settings.mutedCountryCodes.some(
      countryCode => countryCode === getTargetCountryCode(target)
    )
  );
}

/** False for a target that is hidden, expired, switched off or muted. */
export function isTargetEnabled(
  target: Target,
  { settings, nowMs }: Pick<EngineInput, 'settings' | 'nowMs'>
): boolean {
  const isLive =
    target.kind === 'camera'
      ? target.status !== 'hidden'
      : target.expiresAtMs > nowMs;
  return (
    isLive &&
    settings.categories.includes(target.type) &&
    !isTargetMuted(target, settings)
  );
}

export function findEnabledTargets(
  center: LatLng,
  radiusM: number,
  input: EngineInput
): Target[] {
  return input.targets
    .findInRadius(center, radiusM)
    .filter(target => isTargetEnabled(target, input));
}
