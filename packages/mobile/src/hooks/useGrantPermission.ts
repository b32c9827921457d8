import { useRuntime } from '../context/RuntimeContext';
import type { PermissionKind } from '../platform/types';

/** Prompts for a permission, or opens the system settings when it is blocked. */
export function useGrantPermission(): (kind: PermissionKind) => Promise<void> {
  const { permissions } = useRuntime().services;
  return async function grantPermission(kind) {
    if (permissions.store.getState()[kind] === 'denied') {
      await permissions.requestPermission(kind);
    } else {
      await permissions.openSettings(
        kind === 'notifications' ? 'notifications' : 'app'
      );
    }
  };
}
