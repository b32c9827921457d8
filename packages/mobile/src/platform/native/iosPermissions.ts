// iOS's location and notification authorization.

import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestNotifications,
} from 'react-native-permissions';
import { mapIosResults, type PermissionBackend } from './permissionStatus';

const { LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'DriveMode';

/** Requests location access or, once that is granted, full accuracy. */
async function requestLocation(): Promise<void> {
  if ((await check(LOCATION_WHEN_IN_USE)) === 'granted') {
    await requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY });
  } else {
    await request(LOCATION_WHEN_IN_USE);
  }
}

export function createIosPermissionBackend(): PermissionBackend {
  return {
    async checkGrants() {
      const [location, backgroundLocation, notifications] = await Promise.all([
        check(LOCATION_WHEN_IN_USE),
        check(LOCATION_ALWAYS),
        checkNotifications(),
      ]);
      return mapIosResults({
        location,
        backgroundLocation,
        notifications: notifications.status,
        // `checkLocationAccuracy` rejects unless location is granted.
        isAccuracyReduced:
          location === 'granted' &&
          (await checkLocationAccuracy()) === 'reduced',
      });
    },
    async showPrompt(kind) {
      if (kind === 'notifications') await requestNotifications(['alert']);
      else if (kind === 'backgroundLocation') await request(LOCATION_ALWAYS);
      else await requestLocation();
    },
  };
}
