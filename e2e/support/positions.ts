// Positions for specs, relative to where a test's car is parked by default.

import { movePoint, type LatLng } from '@highbeam/shared';

/** The centre of the practice town. */
export const START: LatLng = { lat: -43.7, lng: 171.575 };

/** Returns the point `northM` north and `eastM` east of START. Both may be negative. */
export function getPoint(northM: number, eastM = 0): LatLng {
  return movePoint(movePoint(START, 0, northM), 90, eastM);
}
