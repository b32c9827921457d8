// Builds the content of the widgets and of the ongoing notification.

import type { Settings } from '../../config/settings';
import {
  formatDistance,
  formatLimit,
  formatSpeed,
  getDistanceUnit,
  SPEED_UNIT_LABELS,
} from '../../helpers/format';
import type { OngoingStatus, WidgetSnapshot } from '../../platform/types';
import { getReadoutHeadline } from '../readoutText';
import type { DriveState } from '../types';

/** Names the unit only where it is not the driver's. */
function getLimitText({ readout }: DriveState, { units }: Settings) {
  const limit = readout.activeLimit ?? readout.targetAhead?.limit;
  if (!limit) return null;
  return limit.unit === units ? String(limit.value) : formatLimit(limit);
}

export function buildWidgetSnapshot(
  state: DriveState,
  settings: Settings,
  nowMs: number
): WidgetSnapshot {
  const { readout, countryCode, isAreaLoaded } = state;
  const { units, mutedCountryCodes } = settings;
  const isMuted = mutedCountryCodes.some(code => code === countryCode);
  // Green promises a clear road; `noGps` is the widgets' neutral colour.
  const isUnknown = readout.status === 'green' && (!isAreaLoaded || isMuted);
  return {
    status: isUnknown ? 'noGps' : readout.status,
    speedText: formatSpeed(readout.speedKmh, units),
    unitText: SPEED_UNIT_LABELS[units],
    headline: getReadoutHeadline(readout, isAreaLoaded, isMuted),
    distanceText:
      readout.targetAhead &&
      formatDistance(
        readout.targetAhead.distanceM,
        getDistanceUnit(units, countryCode)
      ),
    limitText: getLimitText(state, settings),
    updatedAtMs: nowMs,
  };
}

export function buildOngoingStatus(snapshot: WidgetSnapshot): OngoingStatus {
  const { speedText, unitText, headline, distanceText, limitText } = snapshot;
  const distanceClause = distanceText ? ` in ${distanceText}` : '';
  const limitClause = limitText ? `, limit ${limitText}` : '';
  return {
    title: `Drive mode · ${speedText} ${unitText}`,
    body: `${headline}${distanceClause}${limitClause}`,
  };
}
