// Converts between points and the encoded polyline of precision 5 that routes use.

import type { LatLng } from '@highbeam/shared';
import polyline from '@mapbox/polyline';

export function decodePolyline(encodedLine: string): LatLng[] {
  return polyline.decode(encodedLine).map(([lat, lng]) => ({ lat, lng }));
}

export function encodePolyline(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}
