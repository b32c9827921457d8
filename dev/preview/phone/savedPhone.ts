// The record in localStorage that carries the phone across a restart of the app.

import type { Settings } from '../../../packages/mobile/src/config/settings';
import type { PlayerState } from '../../simulation/drivePlayer';
import type { ClockState } from '../platform/clock';
import type { DeviceState } from './phoneState';

/** Applies to one start of the app, before its first screen. */
export interface LaunchOptions {
  url?: string;
  settings?: Partial<Settings>;
  credentials?: { email: string; password: string };
}

export interface SavedPhone {
  device?: Partial<DeviceState>;
  player?: Partial<PlayerState>;
  clock?: ClockState;
  launch?: LaunchOptions;
}

/** Every key of a region's phone starts with this prefix. */
export function getStoragePrefix(regionId: string): string {
  return `highbeam:${regionId}:`;
}

export function getSavedPhoneKey(regionId: string): string {
  return `${getStoragePrefix(regionId)}phone`;
}

export function loadSavedPhone(regionId: string): SavedPhone {
  return JSON.parse(localStorage.getItem(getSavedPhoneKey(regionId)) ?? '{}');
}

export function savePhone(regionId: string, phone: SavedPhone): void {
  localStorage.setItem(getSavedPhoneKey(regionId), JSON.stringify(phone));
}

/** Removes the phone's record and everything that the app stored. */
export function erasePhone(regionId: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(getStoragePrefix(regionId)))
      localStorage.removeItem(key);
  }
}
