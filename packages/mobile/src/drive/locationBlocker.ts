// The permission states in which alerts cannot work.

import type { PermissionStatus } from '../platform/types';
import type { LocationBlocker } from './types';

export function findLocationBlocker(
  status: PermissionStatus
): LocationBlocker | null {
  // With location services off, iOS also reports the permission as blocked.
  if (!status.areLocationServicesEnabled) return 'locationServicesOff';
  if (status.location !== 'granted') return 'locationDenied';
  return status.isLocationPrecise ? null : 'approximateLocation';
}
