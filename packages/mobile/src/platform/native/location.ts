// Location fixes, about once a second.

import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import type { LocationProvider } from '../types';
import { normalizeFix } from './normalizeFix';

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  interval: 1000,
  // A fix must satisfy both the interval and the distance filter, so any filter
  // would freeze the displayed speed when the car stops.
  distanceFilter: 0,
  maximumAge: 0,
};

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    // Only the permissions adapter shows system prompts.
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // The library uses Android's own provider where Play services are missing.
    locationProvider: 'playServices',
  });

  return {
    watchPosition(onFix, onError) {
      const watchId = Geolocation.watchPosition(
        position => {
          const fix = normalizeFix(position);
          if (fix) onFix(fix);
        },
        error =>
          onError(
            error.code === error.PERMISSION_DENIED
              ? 'permissionDenied'
              : 'unavailable'
          ),
        WATCH_OPTIONS
      );

      // The library reuses watch IDs, so a second call would clear a later watch.
      let isWatching = true;
      return () => {
        if (isWatching) Geolocation.clearWatch(watchId);
        isWatching = false;
      };
    },
  };
}
