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
  const { store, restartApp } = usePhone().phone;
  const isLocked = usePhoneState(state => state.screen === 'locked');
  const isSoundOn = usePhoneState(state => state.isSoundOn);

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
        onClick={onToggleDark}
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
