import {
  formatSpeed,
  SPEED_UNIT_LABELS,
  UNKNOWN_VALUE_TEXT,
} from '../helpers/format';
import { useDriveState, useSetting } from './useStores';

/** Returns the current speed as display text, and as a screen reader's label. */
export function useSpeedText() {
  const units = useSetting('units');
  const speedText = useDriveState(state =>
    formatSpeed(state.readout.speedKmh, units)
  );
  const unitText = SPEED_UNIT_LABELS[units];
  const accessibilityLabel =
    speedText === UNKNOWN_VALUE_TEXT
      ? 'Speed unknown'
      : `Speed ${speedText} ${unitText}`;
  return { speedText, unitText, accessibilityLabel };
}
