// Matches fixes to a route, keeping progress continuous where the line comes
// close to itself, as on stacked hairpins or a road that is driven twice.

import { getAngleDifferenceDeg, getDistanceM } from '@highbeam/shared';
import {
  projectOntoRoute,
  type RouteGeometry,
  type RouteProjection,
} from '../../helpers/routeGeometry';
import type { UserPosition } from '../types';
import type { Motion } from './motion';

const MAX_DEVIATION_M = 50;
/** Beyond this angle to a segment, the car is driving against it. */
const MAX_HEADING_DIFFERENCE_DEG = 110;
const ARRIVAL_DISTANCE_M = 30;

// Progress may change by at most this speed, plus the margin, between matches.
const MAX_PROGRESS_SPEED_MPS = 70;
const PROGRESS_MARGIN_M = 30;

// A candidate's cost is its distance in metres plus these two penalties.
const HEADING_COST_PER_DEG = 0.1;
const DISCONTINUITY_COST_PER_MPS = 0.3;
const MAX_DISCONTINUITY_COST = 25;

export interface RouteTracking {
  geometry: RouteGeometry;
  /** Offset of the last match. It is kept while the car is off the route. */
  offsetM: number;
  /** Distance from the line; null while the car is off the route. */
  deviationM: number | null;
  /** Null before the first match and after a position jump. */
  lastMatch: { position: UserPosition; ageMs: number } | null;
  hasArrived: boolean;
}

export function createRouteTracking(geometry: RouteGeometry): RouteTracking {
  return {
    geometry,
    offsetM: 0,
    deviationM: null,
    lastMatch: null,
    hasArrived: false,
  };
}

function findBestMatch(
  { geometry, offsetM, lastMatch }: RouteTracking,
  position: UserPosition
): RouteProjection | null {
  const ageS = Math.max(1, (lastMatch?.ageMs ?? 0) / 1000);
  const movedM = lastMatch ? getDistanceM(lastMatch.position, position) : 0;
  const maxProgressM = lastMatch
    ? Math.max(MAX_PROGRESS_SPEED_MPS * ageS, movedM) + PROGRESS_MARGIN_M
    : Infinity;

  let bestMatch: RouteProjection | null = null;
  let lowestCost = Infinity;
  for (const match of projectOntoRoute(geometry, position, MAX_DEVIATION_M)) {
    const headingDifferenceDeg =
      position.headingDeg === null
        ? 0
        : getAngleDifferenceDeg(position.headingDeg, match.bearingDeg);
    if (headingDifferenceDeg > MAX_HEADING_DIFFERENCE_DEG) continue;
    const progressM = match.offsetM - offsetM;
    if (Math.abs(progressM) > maxProgressM) continue;

    const discontinuityMps = Math.abs(progressM - movedM) / ageS;
    const cost =
      match.distanceM +
      HEADING_COST_PER_DEG * headingDifferenceDeg +
      Math.min(
        DISCONTINUITY_COST_PER_MPS * discontinuityMps,
        MAX_DISCONTINUITY_COST
      );
    if (cost < lowestCost) {
      bestMatch = match;
      lowestCost = cost;
    }
  }
  return bestMatch;
}

export function advanceRouteTracking(
  previous: RouteTracking,
  { position, intervalMs }: Motion
): RouteTracking {
  if (previous.hasArrived) return previous;
  const { geometry, lastMatch } = previous;
  const unmatched: RouteTracking = {
    ...previous,
    deviationM: null,
    lastMatch:
      lastMatch && intervalMs !== null
        ? { position: lastMatch.position, ageMs: lastMatch.ageMs + intervalMs }
        : null,
  };
  const match = findBestMatch(unmatched, position);
  if (!match) return unmatched;
  return {
    geometry,
    offsetM: match.offsetM,
    deviationM: match.distanceM,
    lastMatch: { position, ageMs: 0 },
    hasArrived: geometry.lengthM - match.offsetM <= ARRIVAL_DISTANCE_M,
  };
}

/** Returns the car's offset while it follows a route, and null otherwise. */
export function getRouteOffsetM(tracking: RouteTracking | null): number | null {
  return tracking && tracking.deviationM !== null && !tracking.hasArrived
    ? tracking.offsetM
    : null;
}
