// A target is a camera or an event, in the form that the map and alerts use.

import { findSpeedUnit } from './countries';
import { getAngleDifferenceDeg, type LatLng } from './geometry';
import type { CameraStatus, CameraType, EventType } from './reportTypes';
import { getSignedLimit, type SignedLimit } from './speedLimits';

const DIRECTION_TOLERANCE_DEG = 60;

interface TargetBase extends LatLng {
  id: string;
  /** Travel direction of the affected traffic; null means both directions. */
  directionDeg: number | null;
  /** True for the user's own report while it waits in the write queue. */
  isQueued?: boolean;
}

export interface CameraTarget extends TargetBase {
  kind: 'camera';
  type: CameraType;
  countryCode: string;
  limitKmh: number | null;
  status: CameraStatus;
  lastConfirmedAtMs: number;
}

export interface EventTarget extends TargetBase {
  kind: 'event';
  type: EventType;
  expiresAtMs: number;
}

export type Target = CameraTarget | EventTarget;

/** Tells whether a target with `directionDeg` concerns traffic on `headingDeg`. */
export function matchesDirection(
  directionDeg: number | null,
  headingDeg: number
): boolean {
  return (
    directionDeg === null ||
    getAngleDifferenceDeg(directionDeg, headingDeg) <= DIRECTION_TOLERANCE_DEG
  );
}

/** Tells whether `target` concerns all traffic of a report with `directionDeg`. */
export function coversDirection(
  target: { directionDeg: number | null },
  directionDeg: number | null
): boolean {
  if (directionDeg === null) return target.directionDeg === null;
  return matchesDirection(target.directionDeg, directionDeg);
}

/** Returns a camera's limit as it is signed at the camera's position. */
export function getCameraLimit(
  camera: LatLng & { limitKmh: number | null }
): SignedLimit | null {
  return camera.limitKmh === null
    ? null
    : getSignedLimit(camera.limitKmh, findSpeedUnit(camera));
}
