// Starts drive mode, explaining what blocks it and, once, the battery cost.

import { useDialog } from '../context/DialogContext';
import { useRuntime } from '../context/RuntimeContext';
import type { LocationBlocker } from '../drive/types';
import { BLOCKER_EXPLANATIONS } from './useLocationProblem';

/** The returned function resolves with whether drive mode is on. */
export function useStartDrive(): () => Promise<boolean> {
  const {
    drive,
    services: { permissions, settings },
  } = useRuntime();
  const showDialog = useDialog();

  async function explainBlocker(blocker: LocationBlocker) {
    const { settingsPage, ...text } = BLOCKER_EXPLANATIONS[blocker];
    const actionId = await showDialog({
      ...text,
      actions: [{ id: 'settings', label: 'Open settings' }],
      dismissLabel: 'Not now',
    });
    if (actionId) await permissions.openSettings(settingsPage);
  }

  async function showBatteryWarning() {
    settings.updateSettings({ hasSeenBatteryWarning: true });
    await showDialog({
      title: 'Drive mode uses more battery',
      message:
        'It follows your location every second, even with the screen locked. Charge your phone on long trips, and stop drive mode when you park.',
      actions: [],
      dismissLabel: 'Got it',
    });
  }

  return async function startDrive() {
    const blocker = await drive.startDrive();
    if (blocker) {
      await explainBlocker(blocker);
      return false;
    }
    if (!settings.store.getState().hasSeenBatteryWarning)
      void showBatteryWarning();
    return true;
  };
}
