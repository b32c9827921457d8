import { useEffect, useEffectEvent } from 'react';
import { useActiveRoute, useDriveState } from './useStores';

/** Calls `onStart` when drive mode starts, and when its destination changes. */
export function useOnDriveStart(onStart: () => void): void {
  const isDriving = useDriveState(state => state.isActive);
  const destination = useActiveRoute()?.destination;
  const handleStart = useEffectEvent(onStart);
  useEffect(() => {
    if (isDriving) handleStart();
  }, [destination, isDriving]);
}
