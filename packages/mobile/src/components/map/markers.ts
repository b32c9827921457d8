// Builds the markers for reports, the user and a destination.

import type { LatLng, ReportType, Target } from '@highbeam/shared';
import type { UserPosition } from '../../drive/types';
import { REPORT_TYPE_LABELS } from '../../helpers/format';
import type { MapMarker } from '../../platform/mapTypes';

export const MARKER_Z_INDEX = {
  userDot: 0,
  direction: 1,
  pin: 2,
  destination: 3,
  userArrow: 4,
};
const PENDING_OPACITY = 0.55;

export interface PinSource extends LatLng {
  id: string;
  type: ReportType;
  directionDeg: number | null;
}

/** Returns the pin and, for a one-way report, its direction arrow. */
export function createPinMarkers(
  { id, type, lat, lng, directionDeg }: PinSource,
  opacity = 1,
  accessibilityLabel?: string
): MapMarker[] {
  const pin: MapMarker = {
    id,
    lat,
    lng,
    image: type,
    opacity,
    zIndex: MARKER_Z_INDEX.pin,
    accessibilityLabel,
  };
  if (directionDeg === null) return [pin];
  return [
    pin,
    {
      id: `${id}:direction`,
      lat,
      lng,
      image: 'direction',
      opacity,
      zIndex: MARKER_Z_INDEX.direction,
      rotationDeg: directionDeg,
    },
  ];
}

export function createTargetMarkers(target: Target): MapMarker[] {
  const label = REPORT_TYPE_LABELS[target.type];
  if (target.isQueued)
    return createPinMarkers(
      target,
      PENDING_OPACITY,
      `${label}, waiting to send`
    );
  if (target.kind === 'camera' && target.status === 'pending')
    return createPinMarkers(target, PENDING_OPACITY, `${label}, pending`);
  return createPinMarkers(target, 1, label);
}

export const USER_MARKER_ID = 'user';

export function createUserMarker({
  lat,
  lng,
  headingDeg,
}: UserPosition): MapMarker {
  return {
    id: USER_MARKER_ID,
    lat,
    lng,
    image: headingDeg === null ? 'user_dot' : 'user_arrow',
    opacity: 1,
    // A parked user's dot lies under the pins, so a report made there stays visible.
    zIndex:
      headingDeg === null ? MARKER_Z_INDEX.userDot : MARKER_Z_INDEX.userArrow,
    rotationDeg: headingDeg ?? 0,
  };
}

export function createDestinationMarker({ lat, lng }: LatLng): MapMarker {
  return {
    id: 'destination',
    lat,
    lng,
    image: 'destination',
    opacity: 1,
    zIndex: MARKER_Z_INDEX.destination,
  };
}
