// The readout as text, shared by the panel, the widgets and the notifications.

import { formatCount, REPORT_TYPE_LABELS } from '../helpers/format';
import type { DriveReadout } from './types';

/** `isMuted` tells whether camera alerts are muted in the current country. */
export function getReadoutHeadline(
  readout: DriveReadout,
  isAreaLoaded: boolean,
  isMuted = false
): string {
  if (readout.targetAhead) {
    return REPORT_TYPE_LABELS[readout.targetAhead.target.type];
  }
  if (readout.status === 'noGps') return 'No GPS';
  if (isMuted) return 'Camera alerts muted';
  if (readout.section) return 'Average speed check';
  if (!isAreaLoaded) return 'No saved data here';
  const { nearbyCameraCount, hasHeading } = readout;
  if (nearbyCameraCount === 0) return 'No cameras nearby';
  if (hasHeading) return 'No cameras ahead';
  return `${formatCount(nearbyCameraCount, 'camera')} nearby`;
}
