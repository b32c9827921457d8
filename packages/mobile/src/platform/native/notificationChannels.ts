// Android's notification channels. None has a sound: the voice queue plays the chime.

import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { LocalNotification } from '../types';

type ChannelId = LocalNotification['channel'] | 'drive';

const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  alerts: {
    name: 'Camera and hazard alerts',
    importance: AndroidImportance.HIGH,
  },
  prompts: {
    name: 'Questions and reminders',
    importance: AndroidImportance.HIGH,
  },
  // Below DEFAULT importance, Android hides a notification from the lock screen.
  drive: {
    name: 'Drive mode status',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  },
};

/** Creates the channel if needed and returns the options that all notifications share. */
export async function prepareAndroidOptions(
  channelId: ChannelId,
  actions: LocalNotification['actions'] = []
): Promise<NotificationAndroid> {
  await notifee.createChannel({
    id: channelId,
    badge: false,
    ...CHANNELS[channelId],
  });
  return {
    channelId,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PUBLIC,
    // The ID `default` opens the app.
    pressAction: { id: 'default' },
    actions: actions.map(({ id, title }) => ({ title, pressAction: { id } })),
  };
}
