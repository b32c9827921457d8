// When a warning about a speed or a section's average sounds and repeats.

import type { SignedLimit } from '@highbeam/shared';
import { getLimitKmh } from './targetRules';
import type { Alert } from './types';

const SPEED_REPEAT_INTERVAL_MS = 10_000;
/** An average falls slowly, however hard the driver brakes. */
const SECTION_REPEAT_INTERVAL_MS = 60_000;

/** The last warning. Null means that the next one sounds at once. */
export interface WarningState {
  cameraId: string;
  warnedAtElapsedMs: number;
  /** Whether the previous step was over the limit. */
  wasOverLimit: boolean;
}

/** A speed compared with a limit, and the alert that an excess would raise. */
export interface SpeedCheck {
  alert: Alert;
  /** Above the limit plus the tolerance. */
  isOverLimit: boolean;
  /** At or below the limit itself. */
  isWithinLimit: boolean;
}

export function checkSpeed(
  alert: Alert,
  speedKmh: number | null,
  limit: SignedLimit | null,
  toleranceKmh: number
): SpeedCheck | null {
  if (speedKmh === null || limit === null) return null;
  const limitKmh = getLimitKmh(limit);
  // `speedKmh` is rounded, so exactly 55 mph (88.5 km/h) reads as 89.
  const isWithinLimit = speedKmh <= Math.round(limitKmh);
  const isOverLimit = !isWithinLimit && speedKmh > limitKmh + toleranceKmh;
  return { alert, isOverLimit, isWithinLimit };
}

export function advanceWarning(
  state: WarningState | null,
  check: SpeedCheck | null,
  elapsedMs: number
): { state: WarningState | null; alert: Alert | null } {
  if (check?.isWithinLimit) return { state: null, alert: null };
  if (!check?.isOverLimit) {
    return { state: state && { ...state, wasOverLimit: false }, alert: null };
  }

  const { alert } = check;
  const cameraId = alert.target.id;
  const repeatIntervalMs =
    alert.kind === 'section'
      ? SECTION_REPEAT_INTERVAL_MS
      : SPEED_REPEAT_INTERVAL_MS;
  const isDue =
    state === null ||
    (!state.wasOverLimit && state.cameraId !== cameraId) ||
    elapsedMs - state.warnedAtElapsedMs >= repeatIntervalMs;
  const warnedAtElapsedMs = isDue ? elapsedMs : state.warnedAtElapsedMs;
  return {
    state: { cameraId, warnedAtElapsedMs, wasOverLimit: true },
    alert: isDue ? alert : null,
  };
}
