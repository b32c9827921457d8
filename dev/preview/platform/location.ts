// Passes the drive player's fixes to the app as far as the permissions allow.

import { roundPosition } from '@highbeam/shared';
import type {
  Fix,
  LocationErrorCode,
  LocationProvider,
} from '../../../packages/mobile/src/platform/types';
import type { PhoneState, PhoneStore } from '../phone/phoneState';

const APPROXIMATE_ACCURACY_M = 2000;

function getErrorCode({ permissions }: PhoneState): LocationErrorCode | null {
  if (!permissions.areLocationServicesEnabled) return 'unavailable';
  return permissions.location === 'granted' ? null : 'permissionDenied';
}

function canReceiveFixes(state: PhoneState): boolean {
  const canRunInBackground =
    state.ongoingStatus !== null &&
    state.permissions.backgroundLocation === 'granted';
  return (
    getErrorCode(state) === null &&
    (state.screen === 'app' || canRunInBackground)
  );
}

function approximateFix({ t, lat, lng }: Fix): Fix {
  return {
    t,
    ...roundPosition({ lat, lng }, 2),
    speedMps: null,
    headingDeg: null,
    accuracyM: APPROXIMATE_ACCURACY_M,
  };
}

export function createLocation(
  store: PhoneStore,
  player: LocationProvider
): LocationProvider {
  return {
    watchPosition(onFix, onError) {
      if (store.getState().isWatchingLocation) {
        throw new Error('watchPosition: another watch is already running');
      }
      store.setState({ isWatchingLocation: true });
      let isActive = true;

      function reportError() {
        const errorCode = getErrorCode(store.getState());
        if (isActive && errorCode) onError(errorCode);
      }

      const stopFixes = player.watchPosition(fix => {
        const state = store.getState();
        if (!canReceiveFixes(state)) return;
        onFix(state.permissions.isLocationPrecise ? fix : approximateFix(fix));
      }, onError);
      const stopErrors = store.subscribe((state, previousState) => {
        if (getErrorCode(state) !== getErrorCode(previousState)) reportError();
      });
      queueMicrotask(reportError);

      return () => {
        if (!isActive) return;
        isActive = false;
        stopFixes();
        stopErrors();
        store.setState({ isWatchingLocation: false });
      };
    },
  };
}
