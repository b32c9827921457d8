// Shapes each neighbourhood park to the street block around it.

import { polygonCentroid } from 'd3-polygon';
import { simplifyLine, translatePoint, type Point } from './plane';
import { BLOCK_PARKS } from './plan/places';
import { createPointIndex, type PointIndex } from './pointIndex';
import type { Area, Line } from './types';

const RAY_COUNT = 120;
const MAX_RADIUS_M = 130;
const VERGE_M = 8;

type RoadIndex = PointIndex<{ point: Point }>;

/** Casts rays from `center` and returns where each one reaches a road's verge. */
function castRays(roadIndex: RoadIndex, center: Point): Point[] {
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
  const roadIndex: RoadIndex = createPointIndex();
  roadIndex.addItems(
    roads.flatMap(road => road.points.map(point => ({ point })))
  );
  return BLOCK_PARKS.map(({ point, tags }) => {
    // The planned point may lie at the block's edge, so the rays are cast twice.
    const blockCenter = polygonCentroid(castRays(roadIndex, point));
    return {
      outline: simplifyLine(castRays(roadIndex, blockCenter), 1.5),
      tags,
    };
  });
}
