// Calls into the device whose failure must not stop the alerts.

import type { LocalNotification } from '../../platform/types';
import type { DriveContext } from './context';

/** Never rejects. Resolves with false when `call` throws or rejects. */
export async function attemptCall(call: () => unknown): Promise<boolean> {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
}

/** Does nothing without the notification permission. */
export function showNotification(
  { platform, services }: DriveContext,
  notification: LocalNotification
): void {
  if (services.permissions.store.getState().notifications !== 'granted') return;
  void attemptCall(() => platform.notifications.showNotification(notification));
}

export function cancelNotification(
  { platform }: DriveContext,
  notificationId: string
): void {
  void attemptCall(() =>
    platform.notifications.cancelNotification(notificationId)
  );
}
