// What drive mode holds outside the app's screens: the background task with its
// ongoing notification, the widgets and the screen's wake lock.

import { shallow } from 'zustand/vanilla/shallow';
import type { OngoingStatus, WidgetSnapshot } from '../../platform/types';
import { onDriveModeChange, type DriveContext } from './context';
import { attemptCall } from './platformCalls';
import { buildOngoingStatus, buildWidgetSnapshot } from './statusText';

export function createBackgroundPresence(context: DriveContext) {
  const { platform, services, store } = context;
  const { backgroundTask, clock, lifecycle, widget } = platform;
  const getSettings = services.settings.store.getState;
  /** Null while the task is not running. */
  let shownStatus: OngoingStatus | null = null;
  /** Starts and stops run in sequence, so that a slow start cannot outlive a stop. */
  let taskOperations = Promise.resolve();

  function getSnapshot(): WidgetSnapshot {
    return buildWidgetSnapshot(store.getState(), getSettings(), clock.now());
  }

  async function startTask(): Promise<void> {
    if (shownStatus || !store.getState().isActive) return;
    const status = buildOngoingStatus(getSnapshot());
    if (await attemptCall(() => backgroundTask.startTask(status))) {
      shownStatus = status;
      return;
    }
    services.toasts.showToast({
      message: 'Keep Highbeam on screen: alerts may stop in the background.',
      tone: 'error',
    });
  }

  async function stopTask(): Promise<void> {
    shownStatus = null;
    await attemptCall(() => backgroundTask.stopTask());
  }

  function releaseResources(): void {
    taskOperations = taskOperations.then(stopTask);
    void attemptCall(() => widget.publishSnapshot(null));
  }

  /** Also runs on each return to the foreground, which retries a refused start. */
  function acquireResources(): void {
    taskOperations = taskOperations.then(startTask);
  }

  function updateKeepAwake(): void {
    const isEnabled = store.getState().isActive && lifecycle.isForeground();
    void attemptCall(() => lifecycle.setKeepAwake(isEnabled));
  }

  function publishStatus(): void {
    if (!store.getState().isActive) return;
    const snapshot = getSnapshot();
    void attemptCall(() => widget.publishSnapshot(snapshot));
    const status = buildOngoingStatus(snapshot);
    if (!shownStatus || shallow(shownStatus, status)) return;
    shownStatus = status;
    void attemptCall(() => backgroundTask.updateStatus(status));
  }

  onDriveModeChange(context, isActive => {
    updateKeepAwake();
    if (isActive) acquireResources();
    else releaseResources();
  });
  lifecycle.onForegroundChange(isForeground => {
    updateKeepAwake();
    if (isForeground) acquireResources();
  });
  // A process that was killed in drive mode leaves its Live Activity behind.
  if (getSettings().driveMode) releaseResources();

  return { publishStatus };
}
