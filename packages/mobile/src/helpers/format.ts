// Display text for report types, speeds, limits, distances and durations.

import {
  convertFromKmh,
  type Place,
  type ReportType,
  type SignedLimit,
  type SpeedUnit,
} from '@highbeam/shared';

export const UNKNOWN_VALUE_TEXT = '—';

export const REPORT_TYPE_LABELS: Record<ReportType, string> = {
  fixed: 'Speed camera',
  mobile: 'Mobile camera',
  redlight: 'Red light camera',
  average: 'Average speed camera',
  radar: 'Radar',
  police: 'Police',
  traffic: 'Traffic',
  crash: 'Crash',
  hazard: 'Hazard',
};

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = {
  kmh: 'km/h',
  mph: 'mph',
};

export type DistanceUnit = 'metres' | 'yards' | 'feet';

export const METRES_PER_DISTANCE_UNIT: Record<DistanceUnit, number> = {
  metres: 1,
  yards: 0.9144,
  feet: 0.3048,
};

const DISTANCE_UNIT_SYMBOLS: Record<DistanceUnit, string> = {
  metres: 'm',
  yards: 'yd',
  feet: 'ft',
};
const METRES_PER_MILE = 1609.344;
const MAX_SHORT_DISTANCE_M = 995;

export function getDistanceUnit(
  units: SpeedUnit,
  countryCode: string | null
): DistanceUnit {
  if (units === 'kmh') return 'metres';
  return countryCode === 'US' ? 'feet' : 'yards';
}

export function formatSpeed(speedKmh: number | null, units: SpeedUnit): string {
  return speedKmh === null
    ? UNKNOWN_VALUE_TEXT
    : String(Math.round(convertFromKmh(speedKmh, units)));
}

export function formatLimit({ value, unit }: SignedLimit): string {
  return `${value} ${SPEED_UNIT_LABELS[unit]}`;
}

/** Rounds short distances to 10 units and gives long ones in km or miles. */
export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  if (distanceM < MAX_SHORT_DISTANCE_M) {
    const rounded =
      Math.round(distanceM / METRES_PER_DISTANCE_UNIT[unit] / 10) * 10;
    return `${rounded} ${DISTANCE_UNIT_SYMBOLS[unit]}`;
  }
  const isMetric = unit === 'metres';
  const value = distanceM / (isMetric ? 1000 : METRES_PER_MILE);
  return `${value.toFixed(value < 100 ? 1 : 0)} ${isMetric ? 'km' : 'mi'}`;
}

export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function formatDirection(directionDeg: number | null): string {
  if (directionDeg === null) return 'Both directions';
  const sectorDeg = 360 / COMPASS_POINTS.length;
  const pointIndex =
    Math.round(directionDeg / sectorDeg) % COMPASS_POINTS.length;
  return `Going ${COMPASS_POINTS[pointIndex]} (${directionDeg}°)`;
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatPlaceLocation(place: Place): string {
  return [place.locality, place.country].filter(Boolean).join(', ');
}
