// The user's settings, persisted on change.

import { createStore } from 'zustand/vanilla';
import type { Settings } from '../config/settings';
import type { Device } from '../platform/types';
import type { PhoneStorage } from './storage/phoneStorage';
import { setIfChanged } from './storeUpdates';
import type { SettingsService } from './types';

export function createSettingsService(
  storage: PhoneStorage,
  device: Device
): SettingsService {
  const row = storage.getRow('settings');
  const stored = row.readValue();
  const store = createStore<Settings>(() => ({
    ...stored,
    units: stored.units ?? device.regionSpeedUnit,
  }));
  store.subscribe(() => void row.writeValue(store.getState()));

  return { store, updateSettings: changes => setIfChanged(store, changes) };
}
