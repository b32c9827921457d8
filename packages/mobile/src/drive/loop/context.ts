// What every part of the drive loop is handed.

import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/types';
import type { Services } from '../../services/types';
import type { DriveState } from '../types';

export interface DriveContext {
  platform: Platform;
  services: Services;
  store: StoreApi<DriveState>;
}

/** Calls `listener` whenever drive mode turns on or off. */
export function onDriveModeChange(
  { store }: DriveContext,
  listener: (isActive: boolean) => void
): void {
  store.subscribe((state, previous) => {
    if (state.isActive !== previous.isActive) listener(state.isActive);
  });
}
