// The limit that speed warnings use now. Renders nothing when there is none.

import { useDriveState } from '../../hooks/useStores';
import { LimitSign } from '../common/LimitSign';

export function ActiveLimitSign({ size }: { size: number }) {
  const limit = useDriveState(state => state.readout.activeLimit);
  const countryCode = useDriveState(state => state.countryCode);
  return (
    limit && <LimitSign limit={limit} countryCode={countryCode} size={size} />
  );
}
