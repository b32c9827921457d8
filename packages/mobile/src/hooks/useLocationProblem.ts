// Explains what keeps the app from knowing the position, and how to fix it.

import { useRuntime } from '../context/RuntimeContext';
import { findLocationBlocker } from '../drive/locationBlocker';
import type { LocationBlocker } from '../drive/types';
import type { SystemSettingsPage } from '../platform/types';
import { useGrantPermission } from './useGrantPermission';
import { usePermissionStatus } from './useStores';

interface BlockerExplanation {
  title: string;
  message: string;
  settingsPage: SystemSettingsPage;
}

export const BLOCKER_EXPLANATIONS: Record<LocationBlocker, BlockerExplanation> =
  {
    locationDenied: {
      title: 'Location is needed',
      message: 'Alerts stay off until you allow Highbeam to use your location.',
      settingsPage: 'app',
    },
    locationServicesOff: {
      title: 'Location services are off',
      message:
        'Alerts stay off until you turn on location in your phone’s settings.',
      settingsPage: 'locationServices',
    },
    approximateLocation: {
      title: 'Precise location is needed',
      message:
        'An approximate location can’t tell which road you are on. Turn on precise location for Highbeam.',
      settingsPage: 'app',
    },
  };

/** Returns null while location works. */
export function useLocationProblem() {
  const { permissions } = useRuntime().services;
  const grantPermission = useGrantPermission();
  const blocker = findLocationBlocker(usePermissionStatus());
  if (!blocker) return null;

  const { title, message, settingsPage } = BLOCKER_EXPLANATIONS[blocker];
  const fixAction =
    blocker === 'locationDenied'
      ? { label: 'Allow location', onPress: () => grantPermission('location') }
      : {
          label: 'Open settings',
          onPress: () => permissions.openSettings(settingsPage),
        };
  return { title, message, fixAction };
}
