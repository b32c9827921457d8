// The state that React reads. Unchanged parts keep their identity, so that a
// component re-renders only for the part that it selects.

import { findCountryCode, getDistanceM, type LatLng } from '@highbeam/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DriveReadout, DriveState, UserPosition } from '../types';
import type { DriveContext } from './context';

const COUNTRY_LOOKUP_DISTANCE_M = 100;

export function createDriveStore(alertDistanceM: number): StoreApi<DriveState> {
  return createStore<DriveState>(() => ({
    isActive: false,
    position: null,
    countryCode: null,
    readout: {
      status: 'noGps',
      speedKmh: null,
      hasHeading: false,
      targetAhead: null,
      activeLimit: null,
      alertDistanceM,
      nearbyCameraCount: 0,
      isEstimated: false,
      section: null,
      routeProgress: null,
    },
    isAreaLoaded: false,
    confirmationPrompt: null,
    legalNoticeCountryCode: null,
    interruption: null,
  }));
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

function reuseReadout(
  previous: DriveReadout,
  next: DriveReadout
): DriveReadout {
  return reuseIfEqual(previous, {
    ...next,
    targetAhead: reuseIfEqual(previous.targetAhead, next.targetAhead),
    activeLimit: reuseIfEqual(previous.activeLimit, next.activeLimit),
    section: reuseIfEqual(previous.section, next.section),
    routeProgress: reuseIfEqual(previous.routeProgress, next.routeProgress),
  });
}

export function createReadoutWriter({ services, store }: DriveContext) {
  let lastLookup: { position: LatLng; countryCode: string | null } | null =
    null;

  function getCountryCode(position: LatLng): string | null {
    if (
      !lastLookup ||
      getDistanceM(lastLookup.position, position) >= COUNTRY_LOOKUP_DISTANCE_M
    ) {
      lastLookup = { position, countryCode: findCountryCode(position) };
    }
    return lastLookup.countryCode;
  }

  function writeReadout(
    readout: DriveReadout,
    position: UserPosition | null
  ): void {
    store.setState(previous =>
      reuseIfEqual(previous, {
        ...previous,
        position: reuseIfEqual(previous.position, position),
        countryCode: position && getCountryCode(position),
        readout: reuseReadout(previous.readout, readout),
        isAreaLoaded:
          position !== null && services.targets.isAreaLoaded(position),
      })
    );
  }

  return { writeReadout };
}
