// A route's line with a spatial index of its segments. An offset is a distance
// along the line from its first point.

import {
  getBearingDeg,
  getDistanceM,
  METRES_PER_DEGREE,
  normalizeLongitude,
  projectOntoSegment,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLng,
} from '@highbeam/shared';
import Flatbush from 'flatbush';

export interface RouteGeometry {
  /** At least two points, with consecutive duplicates removed. */
  points: readonly LatLng[];
  /** The offset of each point. */
  offsetsM: readonly number[];
  lengthM: number;
  /** Longitudes in the index continue past ±180°, so that no box wraps. */
  segmentIndex: Flatbush;
}

/** The point of one segment that is nearest to a query point. */
export interface RouteProjection {
  offsetM: number;
  /** Distance from the query point to the segment. */
  distanceM: number;
  bearingDeg: number;
}

function buildSegmentIndex(points: readonly LatLng[]): Flatbush {
  const segmentIndex = new Flatbush(points.length - 1);
  let startLng = points[0].lng;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const endLng = startLng + normalizeLongitude(end.lng - start.lng);
    segmentIndex.add(
      Math.min(startLng, endLng),
      Math.min(start.lat, end.lat),
      Math.max(startLng, endLng),
      Math.max(start.lat, end.lat)
    );
    startLng = endLng;
  }
  segmentIndex.finish();
  return segmentIndex;
}

export function buildRouteGeometry(line: readonly LatLng[]): RouteGeometry {
  if (line.length === 0) throw new RangeError('line must not be empty');
  const points = [line[0]];
  const offsetsM = [0];
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    const segmentLengthM = getDistanceM(line[index - 1], line[index]);
    if (segmentLengthM === 0) continue;
    lengthM += segmentLengthM;
    points.push(line[index]);
    offsetsM.push(lengthM);
  }
  // A route to the current position consists of one zero-length segment.
  if (points.length === 1) {
    points.push(line[0]);
    offsetsM.push(0);
  }
  return { points, offsetsM, lengthM, segmentIndex: buildSegmentIndex(points) };
}

/** Projects `point` onto every segment within `radiusM`, in driving order. */
export function projectOntoRoute(
  { points, offsetsM, segmentIndex }: RouteGeometry,
  point: LatLng,
  radiusM: number
): RouteProjection[] {
  const centerLng = (segmentIndex.minX + segmentIndex.maxX) / 2;
  const lng = centerLng + normalizeLongitude(point.lng - centerLng);
  const deltaLat = radiusM / METRES_PER_DEGREE;
  const deltaLng = deltaLat / Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startIndexes = segmentIndex.search(
    lng - deltaLng,
    point.lat - deltaLat,
    lng + deltaLng,
    point.lat + deltaLat
  );
  if (startIndexes.length === 0) return [];

  const projections: RouteProjection[] = [];
  for (const index of startIndexes.sort((first, second) => first - second)) {
    const start = points[index];
    const end = points[index + 1];
    const { fraction, distanceM } = projectOntoSegment(point, start, end);
    if (distanceM > radiusM) continue;
    const segmentLengthM = offsetsM[index + 1] - offsetsM[index];
    projections.push({
      offsetM: offsetsM[index] + fraction * segmentLengthM,
      distanceM,
      bearingDeg: getBearingDeg(start, end),
    });
  }
  return projections;
}

/** Binary search for the last segment that starts at or before `offsetM`. */
function findSegmentStartIndex(
  offsetsM: readonly number[],
  offsetM: number
): number {
  let low = 0;
  let high = offsetsM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (offsetsM[middle] <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the point at `offsetM`, which is clamped to the route's ends. */
export function getRoutePoint(
  { points, offsetsM, lengthM }: RouteGeometry,
  offsetM: number
): LatLng & { bearingDeg: number } {
  const clampedOffsetM = Math.min(Math.max(offsetM, 0), lengthM);
  const index = findSegmentStartIndex(offsetsM, clampedOffsetM);
  const start = points[index];
  const end = points[index + 1];
  const segmentLengthM = offsetsM[index + 1] - offsetsM[index];
  const fraction =
    lengthM === 0 ? 0 : (clampedOffsetM - offsetsM[index]) / segmentLengthM;
  const deltaLng = normalizeLongitude(end.lng - start.lng);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: normalizeLongitude(start.lng + fraction * deltaLng),
    bearingDeg: getBearingDeg(start, end),
  };
}

/** Returns a box that contains every point within `marginM` of the route. */
export function getRouteBounds(
  { segmentIndex: { minX, minY, maxX, maxY } }: RouteGeometry,
  marginM: number
): Bounds {
  const deltaLat = marginM / METRES_PER_DEGREE;
  const polewardLat = Math.max(Math.abs(minY), Math.abs(maxY)) + deltaLat;
  const deltaLng = deltaLat / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return {
    south: minY - deltaLat,
    west: normalizeLongitude(minX - deltaLng),
    north: maxY + deltaLat,
    east: normalizeLongitude(maxX + deltaLng),
  };
}
