import { roundCoordinate, type LatLng } from '@highbeam/shared';

/** Returns "lat,lng" with at most six decimals, for use in a URL. */
export function formatPosition({ lat, lng }: LatLng): string {
  return `${roundCoordinate(lat)},${roundCoordinate(lng)}`;
}
