// Shapes each neighbourhood park to the street block around it.

import { polygonCentroid } from 'd3-polygon';
import { simplifyLine, translatePoint, type Point } from './plane';
import { BLOCK_PARKS } from './plan/places';
import { indexLinePoints, type PointIndex } from './pointIndex';
import type { Area, Line } from './types';

const RAY_COUNT = 160;
const MAX_RADIUS_M = 150;
const VERGE_M = 8;
const OUTLINE_TOLERANCE_M = 2;

/** Casts rays from `center` and returns where each one reaches a road's verge. */
function castRays(
  roadIndex: PointIndex<{ point: Point }>,
  center: Point
): Point[] {
  return Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
    const angle = (2 * Math.PI * rayIndex) / RAY_COUNT;
    const isClear = (radiusM: number) =>
      roadIndex.findInRadius(translatePoint(center, angle, radiusM), VERGE_M)
        .length === 0;
    let radiusM = VERGE_M;
    while (radiusM < MAX_RADIUS_M && isClear(radiusM)) radiusM += 1;
    return translatePoint(center, angle, radiusM);
  });
}

export function shapeBlockParks(roads: Line[]): Area[] {
  const roadIndex = indexLinePoints(roads);
  return BLOCK_PARKS.map(({ point, tags }) => {
    // The planned point may lie at the block's edge, so the rays are cast twice.
    const blockCenter = polygonCentroid(castRays(roadIndex, point));
    return {
      outline: simplifyLine(
        castRays(roadIndex, blockCenter),
        OUTLINE_TOLERANCE_M
      ),
      tags,
    };
  });
}
