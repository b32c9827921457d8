// Local notifications and their action buttons.

import notifee, {
  EventType,
  type Event,
  type IOSNotificationCategory,
  type NotificationIOS,
} from '@notifee/react-native';
import { createSerialRunner } from '../../helpers/serialRunner';
import type {
  LocalNotification,
  NotificationAction,
  NotificationActionId,
  Notifications,
  OperatingSystem,
} from '../types';
import { prepareAndroidOptions } from './notificationChannels';

export function createNotifications(os: OperatingSystem): Notifications {
  const listeners = new Set<(action: NotificationAction) => void>();
  const iosCategories = new Map<string, IOSNotificationCategory>();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const { notification, pressAction } = detail;
    if (type !== EventType.ACTION_PRESS || !notification?.id || !pressAction)
      return;
    for (const listener of listeners) {
      listener({
        notificationId: notification.id,
        actionId: pressAction.id as NotificationActionId,
      });
    }
  }

  /** iOS takes a notification's buttons from a category registered beforehand. */
  async function prepareIosOptions({
    id,
    actions,
  }: LocalNotification): Promise<NotificationIOS> {
    // A Focus holds back notifications that are not time-sensitive.
    const options: NotificationIOS = { interruptionLevel: 'timeSensitive' };
    if (!actions) return options;
    iosCategories.set(id, { id, actions });
    await notifee.setNotificationCategories([...iosCategories.values()]);
    return { ...options, categoryId: id };
  }

  async function displayNotification(
    notification: LocalNotification
  ): Promise<void> {
    const { id, title, body, channel, actions } = notification;
    const systemOptions =
      os === 'android'
        ? { android: await prepareAndroidOptions(channel, actions) }
        : { ios: await prepareIosOptions(notification) };
    await notifee.displayNotification({ id, title, body, ...systemOptions });
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // Displaying takes several native calls, which a cancellation must not overtake.
  const runSerially = createSerialRunner();

  return {
    showNotification: notification =>
      runSerially(() => displayNotification(notification)),
    cancelNotification: id =>
      runSerially(() => notifee.cancelDisplayedNotification(id)),
    onAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
