// The orientation of the street grid at each point. It follows the nearby main
// roads, river and railway, so that blocks line up with them as in a real town.

import { getTangentAngle, RIGHT_ANGLE, type Point } from './plane';
import { RAILWAY, RIVER } from './plan/landscape';
import { MAIN_ROADS } from './plan/mainRoads';

const GUIDE_VERTEX_STRIDE = 12;
const GUIDE_SMOOTHING_M = 70;
/** A bend reaches its full angle this far from the nearest guide. */
const BEND_RAMP_M = 180;

// A grid is unchanged by a quarter turn, so orientations are averaged as unit
// vectors at four times their angle.
const GUIDES = [...MAIN_ROADS, RIVER, RAILWAY].flatMap(({ points }) =>
  points.flatMap(([x, y], index) => {
    if (index % GUIDE_VERTEX_STRIDE !== 0) return [];
    const angle = 4 * getTangentAngle(points, index);
    return { x, y, cos: Math.cos(angle), sin: Math.sin(angle) };
  })
);

/** Returns the grid direction at `point` that is nearest to `currentAngle`. */
export function alignWithGrid(
  [x, y]: Point,
  currentAngle: number,
  maxBendAngle: number
): number {
  let cosSum = 0;
  let sinSum = 0;
  let minSquaredDistance = Infinity;
  for (const guide of GUIDES) {
    const squaredDistance = (guide.x - x) ** 2 + (guide.y - y) ** 2;
    const falloff = squaredDistance + GUIDE_SMOOTHING_M ** 2;
    const weight = 1 / (falloff * falloff * falloff);
    cosSum += weight * guide.cos;
    sinSum += weight * guide.sin;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
  }
  const bendShare = Math.min(1, Math.sqrt(minSquaredDistance) / BEND_RAMP_M);
  const bendWave =
    (Math.sin(x / 130 + y / 310) + Math.sin(y / 150 - x / 270)) / 2;
  const gridAngle =
    Math.atan2(sinSum, cosSum) / 4 + maxBendAngle * bendShare * bendWave;
  return (
    gridAngle +
    Math.round((currentAngle - gridAngle) / RIGHT_ANGLE) * RIGHT_ANGLE
  );
}
