// Feeds the widgets and the Live Activity at the rate that each system allows.

import type { OperatingSystem, Widget, WidgetSnapshot } from '../types';
import type { Spec } from './specs/NativeHighbeamDevice';

/** The JSON that WidgetSnapshot.kt and WidgetSnapshot.swift decode. */
interface StoredSnapshot extends WidgetSnapshot {
  /** The widgets hide the values from this time on. */
  staleAtMs: number;
}

const MIN_SAVE_INTERVAL_MS: Record<OperatingSystem, number> = {
  android: 2000,
  ios: 5000,
};
const HEARTBEAT_INTERVAL_MS = 10_000;
const STALE_AFTER_MS = 20_000;
/** WidgetKit allows a widget 40 to 70 reloads a day. */
const MIN_IOS_RELOAD_INTERVAL_MS = 5 * 60_000;

function hasAlertChanged(
  previous: WidgetSnapshot,
  next: WidgetSnapshot
): boolean {
  return (
    previous.status !== next.status ||
    previous.headline !== next.headline ||
    previous.limitText !== next.limitText
  );
}

function hasReadoutChanged(
  previous: WidgetSnapshot,
  next: WidgetSnapshot
): boolean {
  return (
    previous.speedText !== next.speedText ||
    previous.unitText !== next.unitText ||
    previous.distanceText !== next.distanceText
  );
}

/** The absolute value keeps updates going after the clock is set back. */
function getElapsedMs(previous: WidgetSnapshot, next: WidgetSnapshot): number {
  return Math.abs(next.updatedAtMs - previous.updatedAtMs);
}

export function createWidget(
  os: OperatingSystem,
  nativeModule: Pick<
    Spec,
    'saveWidgetSnapshot' | 'clearWidgetSnapshot' | 'reloadWidgets'
  >
): Widget {
  let lastSaved: WidgetSnapshot | null = null;
  let lastReloaded: WidgetSnapshot | null = null;

  function shouldSave(snapshot: WidgetSnapshot): boolean {
    if (!lastSaved || hasAlertChanged(lastSaved, snapshot)) return true;
    const intervalMs = hasReadoutChanged(lastSaved, snapshot)
      ? MIN_SAVE_INTERVAL_MS[os]
      : HEARTBEAT_INTERVAL_MS;
    return getElapsedMs(lastSaved, snapshot) >= intervalMs;
  }

  function shouldReload(snapshot: WidgetSnapshot): boolean {
    if (os === 'android' || !lastReloaded) return true;
    return (
      snapshot.distanceText !== null &&
      getElapsedMs(lastReloaded, snapshot) >= MIN_IOS_RELOAD_INTERVAL_MS
    );
  }

  function saveSnapshot(snapshot: WidgetSnapshot): void {
    const stored: StoredSnapshot = {
      ...snapshot,
      staleAtMs: snapshot.updatedAtMs + STALE_AFTER_MS,
    };
    nativeModule.saveWidgetSnapshot(JSON.stringify(stored));
    lastSaved = snapshot;
    if (!shouldReload(snapshot)) return;
    nativeModule.reloadWidgets();
    lastReloaded = snapshot;
  }

  function clearSnapshot(): void {
    nativeModule.clearWidgetSnapshot();
    nativeModule.reloadWidgets();
    lastSaved = null;
    lastReloaded = null;
  }

  return {
    publishSnapshot(snapshot) {
      if (!snapshot) clearSnapshot();
      else if (shouldSave(snapshot)) saveSnapshot(snapshot);
    },
  };
}
