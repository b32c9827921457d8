// Planar geometry of the town: metres east and north of its market square, and
// angles in radians, counterclockwise from east.

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  roundCoordinate,
  type LatLng,
} from '@highbeam/shared';
import simplify from 'simplify-js';

export type Point = [x: number, y: number];

const ORIGIN: LatLng = { lat: -43.7, lng: 171.575 };
const METRES_PER_LNG_DEGREE =
  METRES_PER_DEGREE * Math.cos(ORIGIN.lat * RADIANS_PER_DEGREE);

/** Lines are sampled this densely, so that a vertex can stand for its segment. */
export const VERTEX_SPACING_M = 4;
export const RIGHT_ANGLE = Math.PI / 2;

export function convertToLatLng([x, y]: Point): LatLng {
  return {
    lat: roundCoordinate(ORIGIN.lat + y / METRES_PER_DEGREE),
    lng: roundCoordinate(ORIGIN.lng + x / METRES_PER_LNG_DEGREE),
  };
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function translatePoint(
  [x, y]: Point,
  angle: number,
  distanceM: number
): Point {
  return [x + Math.cos(angle) * distanceM, y + Math.sin(angle) * distanceM];
}

export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number
): Point {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function getTangentAngle(line: Point[], index: number): number {
  return measureAngle(
    line[index - 1] ?? line[index],
    line[index + 1] ?? line[index]
  );
}

export function findNearestIndex(points: Point[], target: Point): number {
  const distances = points.map(point => measureDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the parallel line `leftOffsetM` to the left; negative is right. */
export function offsetLine(line: Point[], leftOffsetM: number): Point[] {
  return line.map((point, index) =>
    translatePoint(
      point,
      getTangentAngle(line, index) + RIGHT_ANGLE,
      leftOffsetM
    )
  );
}

/** Returns the part of `line` between the vertices nearest to `from` and `to`. */
export function sliceLine(line: Point[], from: Point, to: Point): Point[] {
  return line.slice(
    findNearestIndex(line, from),
    findNearestIndex(line, to) + 1
  );
}

export function simplifyLine(line: Point[], toleranceM: number): Point[] {
  const vertices = line.map(([x, y]) => ({ x, y }));
  return simplify(vertices, toleranceM, true).map(({ x, y }) => [x, y]);
}
