// Converts a position from the geolocation library to a `Fix`.

import type { Fix } from '../types';

interface DevicePosition {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    heading: number | null;
    speed: number | null;
  };
}

/** iOS and the patched Android module report an unknown value as negative. */
function getKnownValue(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Returns null for a negative accuracy, iOS's marker for invalid coordinates. */
export function normalizeFix({
  timestamp,
  coords,
}: DevicePosition): Fix | null {
  if (coords.accuracy < 0) return null;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    speedMps: getKnownValue(coords.speed),
    headingDeg: getKnownValue(coords.heading),
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  };
}
