// Simulated fixes on a real phone.

import type { LocationProvider } from '../../packages/mobile/src/platform/types';

export function createSimulatedLocation(
  player: LocationProvider,
  deviceLocation: LocationProvider
): LocationProvider {
  return {
    watchPosition(onFix, onError) {
      // iOS suspends a background app that has no real watch, so one runs with its fixes discarded.
      const stopDeviceWatch = deviceLocation.watchPosition(() => {}, onError);
      const stopPlayerWatch = player.watchPosition(onFix, onError);
      return () => {
        stopDeviceWatch();
        stopPlayerWatch();
      };
    },
  };
}
