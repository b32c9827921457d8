// One notification on the lock screen, with its actions.

import type { LocalNotification } from '../../../packages/mobile/src/platform/types';
import { usePhone } from '../controls/PhoneContext';

interface NotificationCardProps extends Omit<LocalNotification, 'channel'> {
  label: string;
}

export function NotificationCard({
  label,
  id: notificationId,
  title,
  body,
  actions = [],
}: NotificationCardProps) {
  const { pressAction } = usePhone().phone.platform.notifications;
  return (
    <article className="lock-card" aria-label={label}>
      <h2>{title}</h2>
      <p>{body}</p>
      <div className="notification-actions">
        {actions.map(action => (
          <button
            key={action.id}
            onClick={() => pressAction({ notificationId, actionId: action.id })}
          >
            {action.title}
          </button>
        ))}
      </div>
    </article>
  );
}
