// Android's runtime permissions.

import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionKind } from '../types';
import {
  mapAndroidResults,
  type PermissionBackend,
  type SystemResult,
} from './permissionStatus';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

async function requestPermission(kind: PermissionKind): Promise<SystemResult> {
  if (kind === 'notifications') return (await requestNotifications()).status;
  if (kind === 'backgroundLocation') return request(ACCESS_BACKGROUND_LOCATION);
  // Android 12 ignores a request for fine location that omits coarse location.
  const results = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION];
}

export function createAndroidPermissionBackend(): PermissionBackend {
  const blockedKinds = new Set<PermissionKind>();

  return {
    async checkGrants() {
      const [locationResults, notifications] = await Promise.all([
        checkMultiple([
          ACCESS_FINE_LOCATION,
          ACCESS_COARSE_LOCATION,
          ACCESS_BACKGROUND_LOCATION,
        ]),
        checkNotifications(),
      ]);
      return mapAndroidResults(
        {
          fineLocation: locationResults[ACCESS_FINE_LOCATION],
          coarseLocation: locationResults[ACCESS_COARSE_LOCATION],
          backgroundLocation: locationResults[ACCESS_BACKGROUND_LOCATION],
          notifications: notifications.status,
        },
        blockedKinds
      );
    },
    async showPrompt(kind) {
      if ((await requestPermission(kind)) === 'blocked') blockedKinds.add(kind);
      else blockedKinds.delete(kind);
    },
  };
}
