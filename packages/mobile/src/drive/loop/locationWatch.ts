// The app's only location watch and the clock tick that goes with it. Both run
// in the foreground or in drive mode, and only while location is available.

import type { Fix, PermissionStatus, Unsubscribe } from '../../platform/types';
import { onDriveModeChange, type DriveContext } from './context';
import { attemptCall } from './platformCalls';

const TICK_INTERVAL_MS = 1000;
/** Location can be switched off with no error, so a long gap is investigated. */
const TICKS_PER_PERMISSION_CHECK = 10;

interface WatchHandlers {
  onFix(fix: Fix): void;
  /** Called for each second without a fix. */
  onTick(): void;
  onStop(): void;
}

export function isLocationAvailable(status: PermissionStatus): boolean {
  return status.areLocationServicesEnabled && status.location === 'granted';
}

export function startLocationWatch(
  context: DriveContext,
  handlers: WatchHandlers
): void {
  const { platform, services, store } = context;
  let cancelWatch: Unsubscribe | null = null;
  let cancelTicks: Unsubscribe | null = null;
  let tickCountSinceFix = 0;

  function refreshPermissions(): void {
    void attemptCall(() => services.permissions.refreshStatus());
  }

  function handleFix(fix: Fix): void {
    tickCountSinceFix = 0;
    handlers.onFix(fix);
  }

  /** A watch that fails to start is attempted again on each tick. */
  function ensureWatch(): void {
    void attemptCall(() => {
      cancelWatch ??= platform.location.watchPosition(
        handleFix,
        refreshPermissions
      );
    });
  }

  function handleTick(): void {
    if (!cancelWatch) ensureWatch();
    tickCountSinceFix++;
    if (tickCountSinceFix > 1) handlers.onTick();
    if (tickCountSinceFix % TICKS_PER_PERMISSION_CHECK === 0) {
      refreshPermissions();
    }
  }

  function synchronizeWatch(): void {
    const shouldWatch =
      isLocationAvailable(services.permissions.store.getState()) &&
      (store.getState().isActive || platform.lifecycle.isForeground());
    if (shouldWatch && !cancelTicks) {
      cancelTicks = platform.clock.setInterval(handleTick, TICK_INTERVAL_MS);
      ensureWatch();
    } else if (!shouldWatch && cancelTicks) {
      cancelTicks();
      if (cancelWatch) void attemptCall(cancelWatch);
      cancelTicks = null;
      cancelWatch = null;
      handlers.onStop();
    }
  }

  services.permissions.store.subscribe(synchronizeWatch);
  platform.lifecycle.onForegroundChange(synchronizeWatch);
  onDriveModeChange(context, synchronizeWatch);
  synchronizeWatch();
}
