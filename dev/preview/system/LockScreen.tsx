// The lock screen: the widget, Android's ongoing notification and the others.

import { ClockTime } from '../controls/ClockTime';
import { Icon } from '../controls/Icon';
import { usePhone, usePhoneState } from '../controls/PhoneContext';
import { NotificationCard } from './NotificationCard';
import { SystemDialog } from './SystemDialog';
import { WidgetCard } from './WidgetCard';

export function LockScreen() {
  const { store } = usePhone().phone;
  const { os, widget, ongoingStatus, notifications } = usePhoneState(
    state => state
  );

  return (
    <SystemDialog label="Lock screen" className="system-screen lock-screen">
      <header>
        <ClockTime format="dddd D MMMM" />
        <h1>
          <ClockTime format="H:mm" />
        </h1>
      </header>
      <WidgetCard snapshot={widget} />
      {os === 'android' && ongoingStatus && (
        <NotificationCard
          label="Ongoing notification"
          id="ongoing"
          actions={[{ id: 'stopDrive', title: 'Stop' }]}
          {...ongoingStatus}
        />
      )}
      {notifications.map(notification => (
        <NotificationCard
          key={notification.id}
          label="Notification"
          {...notification}
        />
      ))}
      <button
        className="unlock-button"
        onClick={() => store.setState({ screen: 'app' })}
      >
        <Icon name="unlock" />
        Unlock
      </button>
    </SystemDialog>
  );
}
