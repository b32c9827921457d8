// What the phone's operating system draws over the app.

import { usePhoneState } from '../controls/PhoneContext';
import { PermissionControls } from '../controls/PermissionControls';
import { THEME_VARIABLES } from '../controls/themeVariables';
import { LockScreen } from './LockScreen';
import { OtherApp } from './OtherApp';
import { PermissionPrompt } from './PermissionPrompt';
import '../controls/controls.css';
import './system.css';

export function SystemUi() {
  const screen = usePhoneState(state => state.screen);
  const permissionPrompt = usePhoneState(state => state.permissionPrompt);
  const handoffUrl = usePhoneState(
    state => state.activity.findLast(({ kind }) => kind === 'handoff')?.text
  );

  return (
    <div className="themed" style={THEME_VARIABLES}>
      {screen === 'app' && permissionPrompt && (
        <PermissionPrompt kind={permissionPrompt} />
      )}
      {screen === 'locked' && <LockScreen />}
      {screen === 'settings' && (
        <OtherApp title="System settings">
          <PermissionControls />
        </OtherApp>
      )}
      {screen === 'otherApp' && (
        <OtherApp title="Another app">
          <p>Highbeam opened this link, and is now in the background.</p>
          <code>{handoffUrl}</code>
        </OtherApp>
      )}
    </div>
  );
}
