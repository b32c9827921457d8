// Subscriptions to the services and the drive. Each re-renders for its value only.

import type { User } from '@highbeam/shared';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../config/settings';
import { useRuntime } from '../context/RuntimeContext';
import type { DriveState } from '../drive/types';
import { getDistanceUnit, type DistanceUnit } from '../helpers/format';
import type { PermissionStatus } from '../platform/types';
import type { ContributionState, Route } from '../services/types';

export function useSetting<Key extends keyof Settings>(
  key: Key
): Settings[Key] {
  return useStore(useRuntime().services.settings.store, state => state[key]);
}

/** Pauses in the background, where a drive would otherwise render on every fix. */
export function useDriveState<Value>(
  selectValue: (state: DriveState) => Value
): Value {
  const { drive, platform } = useRuntime();
  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfForeground() {
        if (platform.lifecycle.isForeground()) onChange();
      }
      const unsubscribeFromStore = drive.store.subscribe(notifyIfForeground);
      const unsubscribeFromLifecycle =
        platform.lifecycle.onForegroundChange(notifyIfForeground);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromLifecycle();
      };
    },
    [drive, platform]
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(drive.store.getState())
  );
}

export function useContributions<Value>(
  selectValue: (state: ContributionState) => Value
): Value {
  return useStore(useRuntime().services.contributions.store, selectValue);
}

export function useUser(): User | null {
  return useStore(useRuntime().services.session.store, state => state.user);
}

export function usePermissionStatus(): PermissionStatus {
  return useStore(useRuntime().services.permissions.store);
}

export function useIsOnline(): boolean {
  return useStore(
    useRuntime().services.connection.store,
    state => state.isOnline
  );
}

export function useActiveRoute(): Route | null {
  return useStore(
    useRuntime().services.routes.store,
    state => state.activeRoute
  );
}

export function useDistanceUnit(): DistanceUnit {
  const countryCode = useDriveState(state => state.countryCode);
  return getDistanceUnit(useSetting('units'), countryCode);
}

export function useIsOwnReport(targetId: string): boolean {
  return useContributions(state =>
    state.reports.some(report => report.id === targetId)
  );
}

/** Tells whether camera and police alerts are muted where the user is. */
export function useIsCountryMuted(): boolean {
  const countryCode = useDriveState(state => state.countryCode);
  return useSetting('mutedCountryCodes').some(code => code === countryCode);
}
