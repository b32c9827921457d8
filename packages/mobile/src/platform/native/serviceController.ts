// Orders and throttles the calls to Android's foreground service.

import { createSerialRunner } from '../../helpers/serialRunner';
import type {
  BackgroundTask,
  Clock,
  OngoingStatus,
  Unsubscribe,
} from '../types';

const REFRESH_INTERVAL_MS = 2000;

export interface ForegroundService {
  startService(status: OngoingStatus): Promise<void>;
  /** Restarts a stopped service, so it must never follow `stopService`. */
  displayStatus(status: OngoingStatus): Promise<void>;
  stopService(): Promise<void>;
}

export function createServiceController(
  service: ForegroundService,
  clock: Clock
): BackgroundTask {
  const runSerially = createSerialRunner();
  let displayedStatus: OngoingStatus;
  let latestStatus: OngoingStatus;
  let cancelRefresh: Unsubscribe | null = null;

  function refreshStatus(): void {
    const status = latestStatus;
    if (
      status.title === displayedStatus.title &&
      status.body === displayedStatus.body
    )
      return;
    displayedStatus = status;
    runSerially(() => service.displayStatus(status)).catch(error =>
      console.warn('Failed to update the ongoing notification', error)
    );
  }

  async function stopTask(): Promise<void> {
    if (!cancelRefresh) return;
    cancelRefresh();
    cancelRefresh = null;
    await runSerially(() => service.stopService());
  }

  return {
    async startTask(status) {
      latestStatus = status;
      if (cancelRefresh) return;
      displayedStatus = status;
      cancelRefresh = clock.setInterval(refreshStatus, REFRESH_INTERVAL_MS);
      try {
        await runSerially(() => service.startService(status));
      } catch (error) {
        await stopTask();
        throw error;
      }
    },
    async updateStatus(status) {
      latestStatus = status;
    },
    stopTask,
  };
}
