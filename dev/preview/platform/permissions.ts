// Permissions, requested through the stand-in system prompt.

import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../../packages/mobile/src/platform/types';
import type { PhoneStore } from '../phone/phoneState';

function canPrompt(status: PermissionStatus, kind: PermissionKind): boolean {
  if (kind === 'backgroundLocation' && status.location !== 'granted') {
    return false;
  }
  return status[kind] === 'denied';
}

export function createPermissions(store: PhoneStore): Permissions {
  function waitForAnswer(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = store.subscribe(({ permissionPrompt }) => {
        if (permissionPrompt !== null) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getStatus: async () => store.getState().permissions,
    async requestPermission(kind) {
      if (canPrompt(store.getState().permissions, kind)) {
        store.setState({ permissionPrompt: kind });
        await waitForAnswer();
      }
      return store.getState().permissions;
    },
    openSettings: async () => store.setState({ screen: 'settings' }),
  };
}
