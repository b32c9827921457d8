// The phone's status bar and home indicator, drawn over the iframe.

import { useStore } from 'zustand';
import { ClockTime } from '../controls/ClockTime';
import { Icon } from '../controls/Icon';
import { usePhone, usePhoneState } from '../controls/PhoneContext';

export function SystemBars({ colorScheme }: { colorScheme: 'light' | 'dark' }) {
  const { settings } = usePhone().runtime.services;
  const appTheme = useStore(settings.store, state => state.theme);
  const screen = usePhoneState(state => state.screen);
  const isOffline = usePhoneState(state => state.network === 'offline');

  function getScreenColorScheme() {
    if (screen === 'locked') return 'dark';
    return screen === 'app' && appTheme !== 'system' ? appTheme : colorScheme;
  }

  return (
    <div
      className="system-bars"
      style={{ colorScheme: getScreenColorScheme() }}
      aria-hidden
    >
      <div className="status-bar">
        <span>
          <ClockTime format="H:mm" />
        </span>
        <span className="camera-cutout" />
        <span>
          {isOffline ? (
            <Icon name="airplane" />
          ) : (
            <>
              <Icon name="signal" />
              <Icon name="wifi" />
            </>
          )}
          <Icon name="battery" />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
