// The words of an alert, composed at the moment that they are spoken.

import {
  DAY_MS,
  type ReportType,
  type SpeedUnit,
  type Target,
} from '@highbeam/shared';
import {
  getDistanceUnit,
  METRES_PER_DISTANCE_UNIT,
} from '../../helpers/format';
import { getTargetCountryCode, getTargetLimit } from './targetRules';
import type { Alert } from './types';

const MOBILE_CAMERA_CONFIRMATION_LIFETIME_MS = DAY_MS;

const OPENINGS: Record<ReportType, string> = {
  fixed: 'Speed camera',
  mobile: 'Mobile speed camera',
  redlight: 'Red light camera',
  average: 'Average speed camera',
  radar: 'Radar',
  police: 'Police reported',
  traffic: 'Traffic reported',
  crash: 'Crash reported',
  hazard: 'Hazard reported',
};

const SPOKEN_SPEED_UNITS: Record<SpeedUnit, string> = {
  kmh: 'kilometres per hour',
  mph: 'miles per hour',
};

function getOpening(target: Target, nowMs: number): string {
  const isUnconfirmedMobileCamera =
    target.type === 'mobile' &&
    nowMs - target.lastConfirmedAtMs >= MOBILE_CAMERA_CONFIRMATION_LIFETIME_MS;
  return isUnconfirmedMobileCamera
    ? 'Possible mobile speed camera'
    : OPENINGS[target.type];
}

/** Rounds up to a multiple of 50 units, or of 10 units below 100. */
function getDistanceClause(alert: Alert, units: SpeedUnit): string {
  const unit = getDistanceUnit(units, getTargetCountryCode(alert.target));
  const distance = Math.max(
    1,
    alert.distanceM / METRES_PER_DISTANCE_UNIT[unit]
  );
  const step = distance < 100 ? 10 : 50;
  return ` in ${Math.ceil(distance / step) * step} ${unit}`;
}

function getLimitClause(target: Target, units: SpeedUnit): string {
  const limit = getTargetLimit(target);
  if (!limit) return '';
  return limit.unit === units
    ? `, limit ${limit.value}`
    : `, limit ${limit.value} ${SPOKEN_SPEED_UNITS[limit.unit]}`;
}

export function composeSpeechText(
  alert: Alert,
  units: SpeedUnit,
  nowMs: number
): string {
  const limitClause = getLimitClause(alert.target, units);
  if (alert.kind === 'speeding') return `Slow down${limitClause}`;
  if (alert.kind === 'section') return `Average speed too high${limitClause}`;
  const opening = getOpening(alert.target, nowMs);
  return `${opening}${getDistanceClause(alert, units)}${limitClause}`;
}
