// Finds the locality of a position: the nearest one in the same country, with
// distance measured in multiples of each locality's radius.

import {
  findCountryCode,
  getBoundsAround,
  METRES_PER_DEGREE,
  normalizeLongitude,
  RADIANS_PER_DEGREE,
  splitAtAntimeridian,
  type LatLng,
} from '@highbeam/shared';
import Flatbush from 'flatbush';
import type { Locality } from './scanExtract';

export type FindLocality = (
  position: LatLng,
  countryCode: string | null
) => Locality | null;

const MAX_RELATIVE_DISTANCE = 6;

/** Returns one entry, or two for a locality that reaches the 180th meridian. */
function listEntries(locality: Locality) {
  const { lat, lng, radiusM } = locality;
  const countryCode = findCountryCode(locality);
  // Each scale converts degrees to multiples of `radiusM`.
  const latScale = METRES_PER_DEGREE / radiusM;
  const lngScale = latScale * Math.cos(lat * RADIANS_PER_DEGREE);
  return splitAtAntimeridian(
    getBoundsAround(locality, radiusM * MAX_RELATIVE_DISTANCE)
  ).map(bounds => ({
    locality,
    countryCode,
    lat,
    lng,
    latScale,
    lngScale,
    bounds,
  }));
}

export function createLocalityFinder(localities: Locality[]): FindLocality {
  if (localities.length === 0) return () => null;
  const entries = localities.flatMap(listEntries);
  const index = new Flatbush(entries.length);
  for (const { bounds } of entries) {
    index.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  index.finish();

  return ({ lat, lng }, countryCode) => {
    let nearest: Locality | null = null;
    let minSquaredDistance = MAX_RELATIVE_DISTANCE ** 2;
    for (const entryIndex of index.search(lng, lat, lng, lat)) {
      const entry = entries[entryIndex];
      const north = (lat - entry.lat) * entry.latScale;
      const east = normalizeLongitude(lng - entry.lng) * entry.lngScale;
      const squaredDistance = north * north + east * east;
      if (
        squaredDistance < minSquaredDistance &&
        entry.countryCode === countryCode
      ) {
        nearest = entry.locality;
        minSquaredDistance = squaredDistance;
      }
    }
    return nearest;
  };
}
