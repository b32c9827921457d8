// The repeat rule: a target alerts again only after five minutes, and only once
// the car has been well out of its range. `entries` keeps its identity until
// its contents change, which tells the caller when to store it.

import {
  getDistanceM,
  MINUTE_MS,
  type LatLng,
  type Target,
} from '@highbeam/shared';
import type { AlertLogEntry } from '../../services/types';
import type { AlertLog } from './types';

export const REPEAT_INTERVAL_MS = 5 * MINUTE_MS;
const RANGE_HYSTERESIS_M = 100;
const EVENT_CLUSTER_RADIUS_M = 150;

function isEntryActive(entry: AlertLogEntry, nowMs: number): boolean {
  return !entry.hasLeftRange || nowMs - entry.firedAtMs < REPEAT_INTERVAL_MS;
}

/** Marks the entries whose range the car has left. */
export function updateAlertLog(
  log: AlertLog,
  position: LatLng,
  alertDistanceM: number,
  nowMs: number
): AlertLog {
  // An alert distance that shrinks with the speed must not count as leaving.
  const peakAlertDistanceM = log.entries.some(entry => !entry.hasLeftRange)
    ? Math.max(log.peakAlertDistanceM, alertDistanceM)
    : alertDistanceM;
  const entries = log.entries.map(entry => {
    const hasLeftRange =
      entry.hasLeftRange ||
      getDistanceM(position, entry) >= peakAlertDistanceM + RANGE_HYSTERESIS_M;
    // A time in the future means that the phone's clock was set back.
    const firedAtMs = Math.min(entry.firedAtMs, nowMs);
    return hasLeftRange === entry.hasLeftRange && firedAtMs === entry.firedAtMs
      ? entry
      : { ...entry, hasLeftRange, firedAtMs };
  });
  const hasChanged = entries.some(
    (entry, index) => entry !== log.entries[index]
  );
  return { entries: hasChanged ? entries : log.entries, peakAlertDistanceM };
}

/** Sets the entry for a target and removes the entries that have expired. */
export function recordAlert(
  log: AlertLog,
  { id, lat, lng }: LatLng & { id: string },
  nowMs: number
): AlertLog {
  return {
    ...log,
    entries: [
      ...log.entries.filter(
        entry => entry.targetId !== id && isEntryActive(entry, nowMs)
      ),
      { targetId: id, lat, lng, firedAtMs: nowMs, hasLeftRange: false },
    ],
  };
}

export function wasRecentlyAnnounced(
  log: AlertLog,
  targetId: string,
  nowMs: number
): boolean {
  return log.entries.some(
    entry => entry.targetId === targetId && isEntryActive(entry, nowMs)
  );
}

/** True when `target`, or an event of its type close to it, was just announced. */
export function isAlertSuppressed(
  log: AlertLog,
  target: Target,
  nearbyTargets: readonly Target[],
  nowMs: number
): boolean {
  if (wasRecentlyAnnounced(log, target.id, nowMs)) return true;
  return (
    target.kind === 'event' &&
    nearbyTargets.some(
      other =>
        other.type === target.type &&
        getDistanceM(target, other) <= EVENT_CLUSTER_RADIUS_M &&
        wasRecentlyAnnounced(log, other.id, nowMs)
    )
  );
}
