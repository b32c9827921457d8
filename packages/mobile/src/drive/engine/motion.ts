// Derives the car's heading, speed and timing from successive fixes.

import {
  getBearingDeg,
  getDistanceM,
  KMH_PER_MPS,
  normalizeBearing,
} from '@highbeam/shared';
import type { Fix } from '../../platform/types';
import type { UserPosition } from '../types';

const MAX_USABLE_ACCURACY_M = 100;
const MAX_PRECISE_ACCURACY_M = 30;
const MIN_DEVICE_HEADING_SPEED_MPS = 2;
const MAX_STATIONARY_SPEED_MPS = 0.5;
const MOVING_HEADING_BASELINE_M = 10;
const STATIONARY_HEADING_BASELINE_M = 50;
const MAX_PLAUSIBLE_SPEED_MPS = 150;
const NOMINAL_FIX_INTERVAL_MS = 1000;
const MAX_DELIVERY_JITTER_MS = 5000;
const MIN_SUSPENSION_DISTANCE_M = 200;
const MAX_RELIABLE_SPEED_AGE_MS = 60_000;

export interface Motion {
  /** The last accepted fix. */
  fix: Fix;
  position: UserPosition;
  /** The fix from which movement is measured to derive a heading. */
  headingAnchor: Fix;
  /** Time since the previous fix; null for a first fix or a position jump. */
  intervalMs: number | null;
  /** The reported speed, or else the speed between two fixes. */
  estimatedSpeedMps: number;
  /** Time since the last fix with a reliable speed; Infinity before the first. */
  reliableSpeedAgeMs: number;
  receivedAt: ReceiptTime;
}

interface ReceiptTime {
  clockMs: number;
  elapsedMs: number;
}

/** Unknown accuracy counts as good. */
export function getAccuracyM(fix: Fix): number {
  return fix.accuracyM ?? 0;
}

export function hasValidCoordinates({ lat, lng }: Fix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

export function isFixUsable(fix: Fix): boolean {
  return (
    Number.isFinite(fix.t) &&
    hasValidCoordinates(fix) &&
    getAccuracyM(fix) <= MAX_USABLE_ACCURACY_M
  );
}

export function isFixPrecise(fix: Fix): boolean {
  return getAccuracyM(fix) <= MAX_PRECISE_ACCURACY_M;
}

/** Returns whole km/h, or null when the speed is unknown or imprecise. */
export function getSpeedKmh(fix: Fix): number | null {
  return fix.speedMps !== null && isFixPrecise(fix)
    ? Math.round(fix.speedMps * KMH_PER_MPS)
    : null;
}

function normalizeReading(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

/** Replaces negative and non-finite readings, which mean unknown, with null. */
export function normalizeFix(fix: Fix): Fix {
  return {
    t: fix.t,
    lat: fix.lat,
    lng: fix.lng,
    speedMps: normalizeReading(fix.speedMps),
    headingDeg: normalizeReading(fix.headingDeg),
    accuracyM: normalizeReading(fix.accuracyM),
  };
}

/**
 * Returns the time between two receipts. The phone's clock outruns the engine's
 * after both a clock jump and a suspension, but only a suspension moves the car.
 */
function getReceiptIntervalMs(
  from: ReceiptTime,
  to: ReceiptTime,
  movedM: number
): number {
  return Math.max(
    to.elapsedMs - from.elapsedMs,
    movedM >= MIN_SUSPENSION_DISTANCE_M ? to.clockMs - from.clockMs : 0,
    NOMINAL_FIX_INTERVAL_MS
  );
}

/** Uses the fixes' timestamps, unless their receipts show that they jumped. */
function getFixIntervalMs(
  from: Fix,
  to: Fix,
  receiptIntervalMs: number
): number {
  const intervalMs = to.t - from.t;
  const hasTimestampJumped =
    intervalMs <= 0 || intervalMs > receiptIntervalMs + MAX_DELIVERY_JITTER_MS;
  return hasTimestampJumped ? receiptIntervalMs : intervalMs;
}

function getDeviceHeadingDeg({ speedMps, headingDeg }: Fix): number | null {
  const isFastEnough = (speedMps ?? 0) >= MIN_DEVICE_HEADING_SPEED_MPS;
  return isFastEnough && headingDeg !== null
    ? normalizeBearing(headingDeg)
    : null;
}

function getMovementHeadingDeg(anchor: Fix, fix: Fix): number | null {
  const accuracyM = Math.max(getAccuracyM(anchor), getAccuracyM(fix));
  // Android reports an unknown speed as 0, so enough movement overrides it.
  const isStationary =
    fix.speedMps !== null && fix.speedMps < MAX_STATIONARY_SPEED_MPS;
  const baselineM = isStationary
    ? Math.max(STATIONARY_HEADING_BASELINE_M, 2 * accuracyM)
    : Math.max(MOVING_HEADING_BASELINE_M, accuracyM);
  return getDistanceM(anchor, fix) >= baselineM
    ? getBearingDeg(anchor, fix)
    : null;
}

/** An imprecise fix, as from a cell tower, reports 0 or no speed for a moving car. */
function hasReliableSpeed(fix: Fix): boolean {
  return isFixPrecise(fix) || (fix.speedMps ?? 0) >= MAX_STATIONARY_SPEED_MPS;
}

function createMotion(fix: Fix, receivedAt: ReceiptTime): Motion {
  const { lat, lng } = fix;
  return {
    fix,
    position: { lat, lng, headingDeg: getDeviceHeadingDeg(fix) },
    headingAnchor: fix,
    intervalMs: null,
    estimatedSpeedMps: fix.speedMps ?? 0,
    reliableSpeedAgeMs: hasReliableSpeed(fix) ? 0 : Infinity,
    receivedAt,
  };
}

/** `fix` must be normalized and usable. */
export function advanceMotion(
  previous: Motion | null,
  fix: Fix,
  receivedAt: ReceiptTime
): Motion {
  if (!previous) return createMotion(fix, receivedAt);

  const movedM = getDistanceM(previous.fix, fix);
  const receiptIntervalMs = getReceiptIntervalMs(
    previous.receivedAt,
    receivedAt,
    movedM
  );
  const intervalMs = getFixIntervalMs(previous.fix, fix, receiptIntervalMs);
  const intervalS = intervalMs / 1000;
  const maxMovedM =
    MAX_PLAUSIBLE_SPEED_MPS * Math.max(intervalS, 1) +
    getAccuracyM(previous.fix) +
    getAccuracyM(fix);
  if (movedM > maxMovedM) return createMotion(fix, receivedAt);

  const headingDeg =
    getDeviceHeadingDeg(fix) ??
    getMovementHeadingDeg(previous.headingAnchor, fix);
  const reliableSpeedAgeMs = hasReliableSpeed(fix)
    ? 0
    : previous.reliableSpeedAgeMs + intervalMs;
  const shouldKeepSpeed =
    !hasReliableSpeed(fix) && reliableSpeedAgeMs <= MAX_RELIABLE_SPEED_AGE_MS;
  return {
    fix,
    position: {
      lat: fix.lat,
      lng: fix.lng,
      headingDeg: headingDeg ?? previous.position.headingDeg,
    },
    headingAnchor: headingDeg === null ? previous.headingAnchor : fix,
    intervalMs,
    estimatedSpeedMps: shouldKeepSpeed
      ? previous.estimatedSpeedMps
      : (fix.speedMps ?? movedM / intervalS),
    reliableSpeedAgeMs,
    receivedAt,
  };
}
