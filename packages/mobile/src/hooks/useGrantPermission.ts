import { useRuntime } from '../context/RuntimeContext';
import type { PermissionKind } from '../platform/types';

/** Prompts for a permission, or opens the system settings when it is blocked. */
export function useGrantPermission(): (kind: PermissionKind) => Promise<void> {
  const { permissions, toasts } = useRuntime().services;
  return async function grantPermission(kind) {
    const openSettings = () =>
      permissions.openSettings(
        kind === 'notifications' ? 'notifications' : 'app'
      );
    if (permissions.store.getState()[kind] !== 'denied') return openSettings();

    // Android reveals a block only to a request, which then shows no prompt.
    const status = await permissions.requestPermission(kind);
    if (status[kind] === 'blocked') {
      toasts.showToast({
        message: 'You can allow this in your phone’s settings.',
        action: { label: 'Open', onPress: openSettings },
      });
    }
  };
}
