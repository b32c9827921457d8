// Conversions between the app's map types and those of react-native-maps.

import type { LatLng } from '@highbeam/shared';
import type {
  BoundingBox,
  Camera,
  LatLng as Coordinate,
} from 'react-native-maps';
import type { MapCamera, MapViewport } from '../../mapTypes';

export function convertToCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function convertToLatLng({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

/** The native map keeps its current value for each undefined field. */
export function convertToCameraUpdate({
  center,
  zoom,
  headingDeg,
}: Partial<MapCamera>): Partial<Camera> {
  return {
    center: center && convertToCoordinate(center),
    zoom,
    heading: headingDeg,
  };
}

export function convertToInitialCamera({
  center,
  zoom,
  headingDeg,
}: MapCamera): Camera {
  return {
    center: convertToCoordinate(center),
    zoom,
    heading: headingDeg,
    pitch: 0,
  };
}

export function convertToViewport(
  camera: Camera,
  { northEast, southWest }: BoundingBox
): MapViewport {
  return {
    center: convertToLatLng(camera.center),
    // `zoom` is optional in the library's type because Apple Maps has none.
    zoom: camera.zoom ?? 0,
    headingDeg: camera.heading,
    bounds: {
      north: northEast.latitude,
      east: northEast.longitude,
      south: southWest.latitude,
      west: southWest.longitude,
    },
  };
}
