// Traces one side street from a road, along the street grid, until it joins
// another road or has no clearance to continue.

import type { Random } from '../random';
import {
  measureAngle,
  measureDistance,
  translatePoint,
  VERTEX_SPACING_M,
  type Point,
} from './plane';
import { findDistrictStyle } from './plan/districts';
import type { PointIndex } from './pointIndex';
import { alignWithGrid } from './streetGrid';
import { traceCurve } from './curves';
import type { DistrictStyle } from './types';

export interface NetworkVertex {
  point: Point;
  angle: number;
  /** True on the railway and the motorway, which streets keep clear of. */
  isBarrier: boolean;
}

export interface TracedStreet {
  points: Point[];
  isDeadEnd: boolean;
}

const STEP_M = 3 * VERTEX_SPACING_M;
const MAX_TURN_PER_STEP = 0.12;
const JUNCTION_REACH_M = 34;
const BARRIER_CLEARANCE_M = 36;
const MIN_STREET_LENGTH_M = 45;
const MIN_DEAD_END_STEPS = 7;
/** A street ends where it converges on another to this share of their spacing. */
const MIN_SPACING_SHARE = 0.55;
/** Lines whose directions have a larger absolute cosine count as parallel. */
const PARALLEL_COSINE = 0.8;
const MAX_JUNCTION_DEVIATION = 0.15;

function isParallel(vertex: NetworkVertex, angle: number): boolean {
  return Math.abs(Math.cos(vertex.angle - angle)) > PARALLEL_COSINE;
}

/** Finds the road vertex that lies straight ahead within reach. */
function findJunction(
  network: PointIndex<NetworkVertex>,
  point: Point,
  angle: number
) {
  const getDeviation = (vertex: NetworkVertex) =>
    Math.acos(Math.cos(measureAngle(point, vertex.point) - angle));
  return network
    .findInRadius(point, JUNCTION_REACH_M)
    .filter(
      vertex =>
        vertex.point !== point && getDeviation(vertex) < MAX_JUNCTION_DEVIATION
    )
    .sort((first, second) => getDeviation(first) - getDeviation(second))
    .at(0);
}

/** Doubles the spacing along one axis, which varies by area, so that blocks are oblong. */
function getSpacingFactor([x, y]: Point, angle: number): number {
  return 1 + Math.cos(angle - x / 700 - y / 900) ** 2;
}

function hasClearance(
  network: PointIndex<NetworkVertex>,
  point: Point,
  angle: number,
  spacingM: number
): boolean {
  // Only what lies ahead counts, so a street can continue another across a road.
  const isConflicting = (vertex: NetworkVertex) =>
    isParallel(vertex, angle) &&
    Math.cos(measureAngle(point, vertex.point) - angle) > 0;
  return (
    findDistrictStyle(point) !== null &&
    !network
      .findInRadius(point, BARRIER_CLEARANCE_M)
      .some(vertex => vertex.isBarrier) &&
    !network
      .findInRadius(point, spacingM * getSpacingFactor(point, angle))
      .some(isConflicting)
  );
}

/** Returns null when no street fits from `start` along `startAngle`. */
export function traceStreet(
  network: PointIndex<NetworkVertex>,
  start: Point,
  startAngle: number,
  style: DistrictStyle,
  random: Random
): TracedStreet | null {
  const probe = translatePoint(start, startAngle, JUNCTION_REACH_M);
  if (!hasClearance(network, probe, startAngle, style.streetSpacingM))
    return null;

  const maxStepCount = random.nextFloat(...style.streetLengthM) / STEP_M;
  const controlPoints = [start];
  let lastJunctionIndex = 0;
  let point = start;
  let angle = startAngle;
  while (controlPoints.length < maxStepCount) {
    const junction = findJunction(network, point, angle);
    if (junction?.isBarrier) break;
    point = junction?.point ?? translatePoint(point, angle, STEP_M);
    if (
      !junction &&
      !hasClearance(
        network,
        point,
        angle,
        MIN_SPACING_SHARE * style.streetSpacingM
      )
    )
      break;
    controlPoints.push(point);
    if (junction) {
      lastJunctionIndex = controlPoints.length - 1;
      if (
        isParallel(junction, angle) ||
        random.nextFloat() > style.crossingProbability
      )
        break;
    }
    const turn = alignWithGrid(point, angle, style.maxBendAngle) - angle;
    angle += Math.max(-MAX_TURN_PER_STEP, Math.min(MAX_TURN_PER_STEP, turn));
  }

  const isDeadEnd =
    controlPoints.length - lastJunctionIndex > MIN_DEAD_END_STEPS;
  const keptPoints = isDeadEnd
    ? controlPoints
    : controlPoints.slice(0, lastJunctionIndex + 1);
  if (
    measureDistance(start, keptPoints[keptPoints.length - 1]) <
    MIN_STREET_LENGTH_M
  )
    return null;
  return { points: traceCurve(keptPoints), isDeadEnd };
}
