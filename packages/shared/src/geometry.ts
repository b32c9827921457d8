// Spherical geometry on WGS 84 coordinates. Angles are degrees, lengths metres.

export interface LatLng {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the 180th meridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Maps any angle to the range [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Rounds any angle to a whole number from 0 to 359. */
export function roundBearing(degrees: number): number {
  return normalizeBearing(Math.round(degrees));
}

/** Maps any longitude to the range [-180, 180]. */
export function normalizeLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : normalizeBearing(lng + 180) - 180;
}

/** Returns the smaller angle between two bearings, in the range [0, 180]. */
export function getAngleDifferenceDeg(first: number, second: number): number {
  const difference = normalizeBearing(first - second);
  return difference > 180 ? 360 - difference : difference;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    sinHalfLat * sinHalfLat + cosineProduct * sinHalfLng * sinHalfLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, clockwise from north. */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLng) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng);
  return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the point `distanceM` from `origin` along `bearingDeg`. */
export function movePoint(
  origin: LatLng,
  bearingDeg: number,
  distanceM: number
): LatLng {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) +
    Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const deltaLng = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat
  );
  return {
    lat: Math.asin(sinLat) / RADIANS_PER_DEGREE,
    lng: normalizeLongitude(origin.lng + deltaLng / RADIANS_PER_DEGREE),
  };
}

/**
 * Finds the point of a segment that is nearest to `point`, on a plane tangent
 * at `point`. `fraction` is 0 at `start` and 1 at `end`.
 */
export function projectOntoSegment(
  point: LatLng,
  start: LatLng,
  end: LatLng
): { fraction: number; distanceM: number } {
  const lngScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const pointX = normalizeLongitude(point.lng - start.lng) * lngScale;
  const pointY = point.lat - start.lat;
  const endX = normalizeLongitude(end.lng - start.lng) * lngScale;
  const endY = end.lat - start.lat;
  const dotProduct = pointX * endX + pointY * endY;
  const fraction =
    dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (endX * endX + endY * endY));
  const distanceDeg = Math.hypot(
    pointX - fraction * endX,
    pointY - fraction * endY
  );
  return { fraction, distanceM: distanceDeg * METRES_PER_DEGREE };
}

/** Returns a box that contains the circle of `radiusM` around `center`. */
export function getBoundsAround(center: LatLng, radiusM: number): Bounds {
  const deltaLat = radiusM / METRES_PER_DEGREE;
  const south = Math.max(-90, center.lat - deltaLat);
  const north = Math.min(90, center.lat + deltaLat);
  const polewardLat = Math.max(Math.abs(south), Math.abs(north));
  const deltaLng = deltaLat / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  if (deltaLng >= 180) return { south, west: -180, north, east: 180 };
  return {
    south,
    west: normalizeLongitude(center.lng - deltaLng),
    north,
    east: normalizeLongitude(center.lng + deltaLng),
  };
}

/** Returns one box, or two when `bounds` crosses the 180th meridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function roundCoordinate(degrees: number, decimalCount = 6): number {
  return Number(degrees.toFixed(decimalCount));
}

export function roundPosition(
  { lat, lng }: LatLng,
  decimalCount?: number
): LatLng {
  return {
    lat: roundCoordinate(lat, decimalCount),
    lng: roundCoordinate(lng, decimalCount),
  };
}

/** Returns "lat,lng" with at most six decimals, for use in a URL. */
export function formatPosition({ lat, lng }: LatLng): string {
  return `${roundCoordinate(lat)},${roundCoordinate(lng)}`;
}
