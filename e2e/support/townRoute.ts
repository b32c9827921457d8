// The server's route from START to one place, for putting cameras along it.
// The app's route geometry is not imported: Playwright loads it as CommonJS, with
// no named exports.

import { getBearingDeg, getDistanceM, movePoint } from '@highbeam/shared';
import polyline from '@mapbox/polyline';
import type { Api } from './api';
import { START } from './positions';

/** About 1.2 km south of START, along one road. */
export const DESTINATION_NAME = 'Southbank Market';

export async function fetchDestination(api: Api) {
  const query = new URLSearchParams({ q: DESTINATION_NAME });
  return (await api.sendRequest(`GET /search?${query}`)).places[0];
}

export async function fetchTownRoute(api: Api) {
  const { lat, lng } = await fetchDestination(api);
  const route = await api.sendRequest(
    `GET /route?from=${START.lat},${START.lng}&to=${lat},${lng}`
  );
  const points = polyline
    .decode(route.polyline)
    .map(([lat, lng]) => ({ lat, lng }));

  /** Returns the point `offsetM` along the route and `rightM` to its right. */
  function getPointAt(offsetM: number, rightM = 0) {
    let remainingM = offsetM;
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const lengthM = getDistanceM(start, points[index]);
      if (remainingM < lengthM) {
        const bearingDeg = getBearingDeg(start, points[index]);
        const linePoint = movePoint(start, bearingDeg, remainingM);
        return movePoint(linePoint, bearingDeg + 90, rightM);
      }
      remainingM -= lengthM;
    }
    throw new Error(`offsetM ${offsetM} exceeds the route's length`);
  }

  return { getPointAt };
}
