// The status of the system permissions.

import { createStore } from 'zustand/vanilla';
import type { PermissionStatus, Platform } from '../platform/types';
import { setIfChanged } from './storeUpdates';
import type { PermissionService } from './types';

export async function createPermissionService({
  lifecycle,
  permissions,
}: Pick<Platform, 'lifecycle' | 'permissions'>): Promise<PermissionService> {
  const initialStatus = await permissions.getStatus();
  const store = createStore(() => initialStatus);

  function publishStatus(status: PermissionStatus): PermissionStatus {
    setIfChanged(store, status);
    return status;
  }

  const refreshStatus = () => permissions.getStatus().then(publishStatus);

  lifecycle.onForegroundChange(isForeground => {
    if (isForeground) void refreshStatus();
  });

  return {
    store,
    refreshStatus,
    requestPermission: kind =>
      permissions.requestPermission(kind).then(publishStatus),
    openSettings: page => permissions.openSettings(page),
  };
}
