// Notifications, shown on the lock screen and in the activity log.

import type {
  NotificationAction,
  Notifications,
} from '../../../packages/mobile/src/platform/types';
import { createEmitter } from '../../../packages/mobile/src/services/emitter';
import type { LogActivity, PhoneStore } from '../phone/phoneState';

export interface SimulatedNotifications extends Notifications {
  pressAction(action: NotificationAction): void;
}

export function createNotifications(
  store: PhoneStore,
  logActivity: LogActivity
): SimulatedNotifications {
  const actionEmitter = createEmitter<NotificationAction>();
  const listOtherNotifications = (excludedId: string) =>
    store.getState().notifications.filter(({ id }) => id !== excludedId);

  return {
    async showNotification(notification) {
      store.setState({
        notifications: [
          notification,
          ...listOtherNotifications(notification.id),
        ],
      });
      logActivity('notification', notification.title, notification.body);
    },
    cancelNotification: async id =>
      store.setState({ notifications: listOtherNotifications(id) }),
    onAction: actionEmitter.subscribe,
    pressAction: actionEmitter.emit,
  };
}
