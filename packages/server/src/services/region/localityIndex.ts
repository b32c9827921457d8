// Finds the locality of a position: the nearest one in the same country, with
// distance measured in multiples of each locality's radius.

import {
  findCountryCode,
  getBoundsAround,
  getDistanceM,
  splitAtAntimeridian,
  type LatLng,
} from '@highbeam/shared';
import Flatbush from 'flatbush';
import type { Locality } from './scanExtract';

export type FindLocality = (
  position: LatLng,
  countryCode: string | null
) => Locality | null;

const MAX_RELATIVE_DISTANCE = 8;

export function createLocalityFinder(localities: Locality[]): FindLocality {
  if (localities.length === 0) return () => null;
  const entries = localities.flatMap(locality => {
    const countryCode = findCountryCode(locality);
    const maxDistanceM = locality.radiusM * MAX_RELATIVE_DISTANCE;
    return splitAtAntimeridian(getBoundsAround(locality, maxDistanceM)).map(
      bounds => ({ locality, countryCode, bounds })
    );
  });
  const index = new Flatbush(entries.length);
  for (const { bounds } of entries) {
    index.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  index.finish();

  return (position, countryCode) => {
    const { lat, lng } = position;
    let nearest: Locality | null = null;
    let minRelativeDistance = MAX_RELATIVE_DISTANCE;
    for (const entryIndex of index.search(lng, lat, lng, lat)) {
      const entry = entries[entryIndex];
      if (entry.countryCode !== countryCode) continue;
      const relativeDistance =
        getDistanceM(position, entry.locality) / entry.locality.radiusM;
      if (relativeDistance < minRelativeDistance) {
        nearest = entry.locality;
        minRelativeDistance = relativeDistance;
      }
    }
    return nearest;
  };
}
