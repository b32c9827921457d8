// Permission status, prompts and the system settings pages.

import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { OperatingSystem, Permissions, PermissionStatus } from '../types';
import { createAndroidPermissionBackend } from './androidPermissions';
import { createIosPermissionBackend } from './iosPermissions';
import type { Spec } from './specs/NativeHighbeamDevice';

export function createPermissions(
  os: OperatingSystem,
  nativeModule: Spec
): Permissions {
  const backend =
    os === 'android'
      ? createAndroidPermissionBackend()
      : createIosPermissionBackend();

  async function getStatus(): Promise<PermissionStatus> {
    const [grants, areLocationServicesEnabled] = await Promise.all([
      backend.checkGrants(),
      nativeModule.areLocationServicesEnabled(),
    ]);
    return { ...grants, areLocationServicesEnabled };
  }

  return {
    getStatus,
    async requestPermission(kind) {
      await backend.showPrompt(kind);
      return getStatus();
    },
    openSettings(page) {
      // iOS has no public URL for its Location Services page.
      if (page === 'locationServices' && os === 'android') {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      return openSettings(
        page === 'notifications' ? 'notifications' : 'application'
      );
    },
  };
}
