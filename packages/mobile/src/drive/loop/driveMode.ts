// Turns drive mode on and off: for the user, after a restart, and when a
// permission that it needs is lost.

import type { Unsubscribe } from '../../platform/types';
import { findLocationBlocker } from '../locationBlocker';
import type { DriveInterruption, LocationBlocker } from '../types';
import type { DriveContext } from './context';
import { attemptCall } from './platformCalls';

/** A link or a permission dialog can start a drive just before the app is on screen. */
const FOREGROUND_TIMEOUT_MS = 3000;

export function createDriveMode({ platform, services, store }: DriveContext) {
  const { lifecycle } = platform;
  const { permissions, settings } = services;
  /** Lets a start that waits for a permission notice a stop in the meantime. */
  let stopCount = 0;
  let permissionCheck: Promise<unknown> | null = null;
  let cancelForegroundTimeout: Unsubscribe | null = null;
  let isResumePending = false;

  function setActive(isActive: boolean): void {
    isResumePending = false;
    cancelForegroundTimeout?.();
    store.setState({ isActive, interruption: null });
    if (settings.store.getState().driveMode !== isActive) {
      settings.updateSettings({ driveMode: isActive });
    }
  }

  function interruptDrive(interruption: DriveInterruption): void {
    setActive(false);
    store.setState({ interruption });
  }

  function enforcePermissions(): void {
    if (!store.getState().isActive) return;
    const status = permissions.store.getState();
    const blocker = findLocationBlocker(status);
    if (blocker) {
      interruptDrive(blocker);
    } else if (
      !lifecycle.isForeground() &&
      status.backgroundLocation !== 'granted'
    ) {
      interruptDrive('leftScreen');
    }
  }

  async function requestLocationIfNeeded(): Promise<void> {
    const status = await permissions.refreshStatus();
    const isRequestable =
      status.areLocationServicesEnabled && status.location !== 'blocked';
    if (findLocationBlocker(status) && isRequestable) {
      await permissions.requestPermission('location');
    }
  }

  async function startDrive(): Promise<LocationBlocker | null> {
    if (store.getState().isActive) return null;
    const initialStopCount = stopCount;
    // Concurrent starts share one system dialog.
    permissionCheck ??= attemptCall(requestLocationIfNeeded);
    await permissionCheck;
    permissionCheck = null;

    const blocker = findLocationBlocker(permissions.store.getState());
    if (blocker || stopCount !== initialStopCount) return blocker;
    setActive(true);
    if (!lifecycle.isForeground()) {
      cancelForegroundTimeout = platform.clock.setTimeout(
        enforcePermissions,
        FOREGROUND_TIMEOUT_MS
      );
    }
    return null;
  }

  async function stopDrive(): Promise<void> {
    stopCount++;
    setActive(false);
    if (services.routes.store.getState().activeRoute) {
      services.routes.setActiveRoute(null);
    }
  }

  /** Continues the drive during which the previous process was killed. */
  function resumeDrive(): void {
    const blocker = findLocationBlocker(permissions.store.getState());
    if (!lifecycle.isForeground()) {
      // Android can start the process with no screen, where it refuses the task.
      setActive(false);
      isResumePending = true;
    } else if (blocker) {
      interruptDrive(blocker);
    } else {
      setActive(true);
    }
  }

  permissions.store.subscribe(enforcePermissions);
  lifecycle.onForegroundChange(isForeground => {
    if (!isForeground) enforcePermissions();
    else if (isResumePending) resumeDrive();
  });

  return { startDrive, stopDrive, resumeDrive, interruptDrive };
}

export type DriveMode = ReturnType<typeof createDriveMode>;
