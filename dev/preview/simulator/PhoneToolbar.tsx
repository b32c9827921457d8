// The buttons under the phone.

import { Icon, type IconName } from '../controls/Icon';
import { usePhone, usePhoneState } from '../controls/PhoneContext';

interface PhoneToolbarProps {
  isDark: boolean;
  onToggleDark: () => void;
  onRotate: () => void;
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onClick: () => void;
}

function ToolbarButton({ icon, label, onClick }: ToolbarButtonProps) {
  return (
    <button onClick={onClick}>
      <Icon name={icon} />
      {label}
    </button>
  );
}

export function PhoneToolbar({
  isDark,
  onToggleDark,
  onRotate,
}: PhoneToolbarProps) {
  const { phone, runtime } = usePhone();
  const { store, restartApp } = phone;
  const isLocked = usePhoneState(state => state.screen === 'locked');
  const isSoundOn = usePhoneState(state => state.isSoundOn);

  function toggleDark() {
    onToggleDark();
    // Not every browser passes the page's colour scheme on to an iframe.
    runtime.services.settings.updateSettings({
      theme: isDark ? 'light' : 'dark',
    });
  }

  return (
    <div className="phone-toolbar">
      <ToolbarButton
        icon={isLocked ? 'unlock' : 'lock'}
        label={isLocked ? 'Unlock' : 'Lock'}
        onClick={() => store.setState({ screen: isLocked ? 'app' : 'locked' })}
      />
      <ToolbarButton icon="rotate" label="Rotate" onClick={onRotate} />
      <ToolbarButton
        icon={isDark ? 'sun' : 'moon'}
        label={isDark ? 'Light' : 'Dark'}
        onClick={toggleDark}
      />
      <ToolbarButton
        icon={isSoundOn ? 'volumeOff' : 'volume'}
        label={isSoundOn ? 'Mute' : 'Unmute'}
        onClick={() => store.setState({ isSoundOn: !isSoundOn })}
      />
      <ToolbarButton
        icon="restart"
        label="Restart app"
        onClick={() => restartApp()}
      />
    </div>
  );
}
