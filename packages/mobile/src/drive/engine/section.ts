// Tracks an average-speed section from its entry camera to its exit camera.

import { getDistanceM, KMH_PER_MPS, type Target } from '@highbeam/shared';
import type { Movement } from './passDetection';
import type { Pose } from './pose';
import { findEnabledTargets } from './targetRules';
import {
  getAngleOffHeadingDeg,
  getRoadDistanceM,
  listTargetsAhead,
} from './targetsAhead';
import type { EngineInput, EngineState } from './types';

const MAX_SECTION_LENGTH_M = 20_000;
const MAX_CHAINED_SECTION_LENGTH_M = 5000;
/** Average cameras closer together than this belong to one site. */
const MIN_SECTION_LENGTH_M = 150;
/** Distance is summed in chords this long, so that position noise adds little. */
const MIN_CHORD_LENGTH_M = 50;
/** Over a shorter time, position noise dominates the average. */
const MIN_AVERAGING_MS = 10_000;
/** Farther than this from the last fix, the time of passing the entry is unknown. */
const MAX_ENTRY_INTERPOLATION_M = 150;
// The car has turned away once it has driven this far at this angle to the exit.
const DIVERGENCE_ANGLE_DEG = 70;
const MAX_DIVERGENCE_M = 250;

export interface Section {
  entryCamera: Target;
  exitCamera: Target;
  durationMs: number;
  /** The end of the last complete chord, and the distance driven up to it. */
  checkpoint: { pose: Pose; distanceM: number };
  averageKmh: number | null;
  remainingM: number;
  /** Uninterrupted distance driven away from the exit camera. */
  divergenceM: number;
}

function getDrivenDistanceM(from: Pose, to: Pose): number {
  return from.routeOffsetM !== null && to.routeOffsetM !== null
    ? Math.abs(to.routeOffsetM - from.routeOffsetM)
    : getDistanceM(from.position, to.position);
}

function isSameSite(first: Target, second: Target): boolean {
  return getDistanceM(first, second) < MIN_SECTION_LENGTH_M;
}

function startSection(
  entryCamera: Target,
  maxLengthM: number,
  { from, to, intervalMs }: Movement,
  input: EngineInput
): Section | null {
  // Only the part of the movement that lies past the entry camera counts.
  const beforeEntryM = getDistanceM(from.position, entryCamera);
  const afterEntryM = getDistanceM(entryCamera, to.position);
  const fraction =
    beforeEntryM <= MAX_ENTRY_INTERPOLATION_M
      ? afterEntryM / Math.max(beforeEntryM + afterEntryM, 1)
      : 0;

  const rangeM = maxLengthM - afterEntryM;
  const candidates = findEnabledTargets(to.position, rangeM, input).filter(
    target => target.type === 'average' && !isSameSite(target, entryCamera)
  );
  const exits = listTargetsAhead(to, candidates, input.route, rangeM);
  if (exits.length === 0) return null;
  return {
    entryCamera,
    exitCamera: exits[0].target,
    durationMs: fraction * intervalMs,
    checkpoint: {
      pose: to,
      distanceM: fraction * getDrivenDistanceM(from, to),
    },
    averageKmh: null,
    remainingM: exits[0].distanceM,
    divergenceM: 0,
  };
}

/** Updates the distance left. Returns null once the car has turned away. */
function trackExitCamera(
  section: Section,
  { from, to, intervalMs }: Movement,
  { route }: EngineInput
): Section | null {
  const { exitCamera } = section;
  const roadDistanceM = getRoadDistanceM(to, exitCamera, route);
  const isDiverging =
    roadDistanceM === null &&
    getAngleOffHeadingDeg(to.position, exitCamera) > DIVERGENCE_ANGLE_DEG;
  const divergenceM = isDiverging
    ? section.divergenceM + getDrivenDistanceM(from, to)
    : 0;
  if (divergenceM > MAX_DIVERGENCE_M) return null;
  const remainingM = roadDistanceM ?? getDistanceM(to.position, exitCamera);
  return {
    ...section,
    durationMs: section.durationMs + intervalMs,
    remainingM: Math.round(remainingM),
    divergenceM,
  };
}

/** `previous` is the engine's state before `passedTargets` were passed. */
export function advanceSection(
  previous: EngineState,
  movement: Movement,
  passedTargets: readonly Target[],
  input: EngineInput
): Section | null {
  const { section, recentlyPassedTargets } = previous;
  const passedCamera = passedTargets.find(
    target =>
      target.type === 'average' &&
      !recentlyPassedTargets.some(
        other => other.type === 'average' && isSameSite(target, other)
      )
  );
  if (!passedCamera)
    return section && trackExitCamera(section, movement, input);
  const maxLengthM = section
    ? MAX_CHAINED_SECTION_LENGTH_M
    : MAX_SECTION_LENGTH_M;
  return startSection(passedCamera, maxLengthM, movement, input);
}

/** Recomputes the average. `pose` must come from a precise fix. */
export function measureSection(section: Section, pose: Pose): Section {
  const { checkpoint, durationMs } = section;
  const chordLengthM = getDrivenDistanceM(checkpoint.pose, pose);
  const distanceM = checkpoint.distanceM + chordLengthM;
  return {
    ...section,
    checkpoint:
      chordLengthM >= MIN_CHORD_LENGTH_M ? { pose, distanceM } : checkpoint,
    averageKmh:
      durationMs >= MIN_AVERAGING_MS
        ? Math.round((distanceM / (durationMs / 1000)) * KMH_PER_MPS)
        : null,
  };
}

/** Returns the average less what an error of `accuracyM` at each end can add to it. */
export function getMinAverageKmh(
  { averageKmh, durationMs }: Section,
  accuracyM: number
): number | null {
  if (averageKmh === null) return null;
  const errorMps = (2 * accuracyM) / (durationMs / 1000);
  return averageKmh - Math.floor(errorMps * KMH_PER_MPS);
}

/** Drops the checkpoint's offset, which is meaningless on another route. */
export function detachSectionFromRoute(section: Section): Section {
  const { pose, distanceM } = section.checkpoint;
  return {
    ...section,
    checkpoint: { pose: { ...pose, routeOffsetM: null }, distanceM },
  };
}
