// The system's permission prompt.

import type {
  PermissionKind,
  PermissionStatus,
} from '../../../packages/mobile/src/platform/types';
import { usePhone, usePhoneState } from '../controls/PhoneContext';
import { SystemDialog } from './SystemDialog';

const QUESTIONS: Record<PermissionKind, string> = {
  location: 'Allow Highbeam to use your location while you use the app?',
  backgroundLocation: 'Allow Highbeam to always use your location?',
  notifications: 'Allow Highbeam to send you notifications?',
};

export function PermissionPrompt({ kind }: { kind: PermissionKind }) {
  const { store } = usePhone().phone;
  // iOS asks only once; Android lets an app ask again.
  const refusedResult = usePhoneState(state =>
    state.os === 'ios' ? 'blocked' : 'denied'
  );

  function answerPrompt(changes: Partial<PermissionStatus>) {
    store.setState(state => ({
      permissions: { ...state.permissions, ...changes },
      permissionPrompt: null,
    }));
  }

  function grantPermission(isLocationPrecise: boolean) {
    answerPrompt({
      [kind]: 'granted',
      ...(kind === 'location' && { isLocationPrecise }),
    });
  }

  return (
    <SystemDialog label="System prompt" className="permission-prompt">
      <h2>{QUESTIONS[kind]}</h2>
      <button onClick={() => grantPermission(true)}>Allow</button>
      {kind === 'location' && (
        <button onClick={() => grantPermission(false)}>Approximate only</button>
      )}
      <button onClick={() => answerPrompt({ [kind]: refusedResult })}>
        Don't allow
      </button>
    </SystemDialog>
  );
}
