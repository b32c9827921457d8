// Maps each system's permission results to a `PermissionStatus`.

import type {
  PermissionKind,
  PermissionResult,
  PermissionStatus,
} from '../types';

export type SystemResult = PermissionResult | 'limited' | 'unavailable';
export type PermissionGrants = Omit<
  PermissionStatus,
  'areLocationServicesEnabled'
>;

/** One operating system's permission checks and prompts. */
export interface PermissionBackend {
  checkGrants(): Promise<PermissionGrants>;
  showPrompt(kind: PermissionKind): Promise<void>;
}

interface IosResults extends Record<PermissionKind, SystemResult> {
  isAccuracyReduced: boolean;
}

interface AndroidResults {
  fineLocation: SystemResult;
  coarseLocation: SystemResult;
  backgroundLocation: SystemResult;
  notifications: SystemResult;
}

const IOS_RESULTS: Record<SystemResult, PermissionResult> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function mapIosResults(results: IosResults): PermissionGrants {
  return {
    location: IOS_RESULTS[results.location],
    backgroundLocation: IOS_RESULTS[results.backgroundLocation],
    notifications: IOS_RESULTS[results.notifications],
    isLocationPrecise: !results.isAccuracyReduced,
  };
}

/**
 * Android reports `blocked` only as the result of a request, never of a check,
 * so `blockedKinds` holds the kinds whose last request was blocked.
 */
export function mapAndroidResults(
  results: AndroidResults,
  blockedKinds: ReadonlySet<PermissionKind>
): PermissionGrants {
  function getResult(
    kind: PermissionKind,
    isGranted: boolean
  ): PermissionResult {
    if (isGranted) return 'granted';
    return blockedKinds.has(kind) ? 'blocked' : 'denied';
  }

  const hasFineLocation = results.fineLocation === 'granted';
  const hasLocation = hasFineLocation || results.coarseLocation === 'granted';
  // Before Android 10 the location permission includes background access.
  const hasBackgroundLocation =
    results.backgroundLocation === 'granted' ||
    results.backgroundLocation === 'unavailable';

  return {
    location: getResult('location', hasLocation),
    backgroundLocation: getResult(
      'backgroundLocation',
      hasLocation && hasBackgroundLocation
    ),
    notifications: getResult(
      'notifications',
      results.notifications === 'granted'
    ),
    isLocationPrecise: hasFineLocation || !hasLocation,
  };
}
