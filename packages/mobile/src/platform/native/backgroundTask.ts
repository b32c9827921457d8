// Keeps drive mode running off screen.

import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
} from '@notifee/react-native';
import BackgroundTimer from 'react-native-background-timer';
import type {
  BackgroundTask,
  Clock,
  OngoingStatus,
  OperatingSystem,
} from '../types';
import { prepareAndroidOptions } from './notificationChannels';
import {
  createServiceController,
  type ForegroundService,
} from './serviceController';

// On iOS the location watch itself keeps the process running.
const iosBackgroundTask: BackgroundTask = {
  startTask: () => Promise.resolve(),
  updateStatus: () => Promise.resolve(),
  stopTask: () => Promise.resolve(),
};

async function displayStatus(status: OngoingStatus): Promise<void> {
  const options = await prepareAndroidOptions('drive', [
    { id: 'stopDrive', title: 'Stop' },
  ]);
  await notifee.displayNotification({
    id: 'driveStatus',
    ...status,
    android: {
      ...options,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

function createForegroundService(): ForegroundService {
  // The service's headless task lasts until this promise resolves.
  let headlessTask = Promise.resolve();
  let finishHeadlessTask: (() => void) | undefined;
  notifee.registerForegroundService(() => headlessTask);

  return {
    async startService(status) {
      headlessTask = new Promise(resolve => {
        finishHeadlessTask = resolve;
      });
      // `start` acquires the wake lock that keeps timers firing.
      BackgroundTimer.start();
      await displayStatus(status);
    },
    displayStatus,
    async stopService() {
      BackgroundTimer.stop();
      finishHeadlessTask?.();
      await notifee.stopForegroundService();
    },
  };
}

export function createBackgroundTask(
  os: OperatingSystem,
  clock: Clock
): BackgroundTask {
  return os === 'android'
    ? createServiceController(createForegroundService(), clock)
    : iosBackgroundTask;
}
