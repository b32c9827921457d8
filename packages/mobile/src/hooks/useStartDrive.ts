// Starts drive mode, or explains what blocks it.

import { useDialog } from '../context/DialogContext';
import { useRuntime } from '../context/RuntimeContext';
import type { LocationBlocker } from '../drive/types';
import { BLOCKER_EXPLANATIONS } from './useLocationProblem';

/** The returned function resolves with whether drive mode is on. */
export function useStartDrive(): () => Promise<boolean> {
  const {
    drive,
    services: { permissions },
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

  return async function startDrive() {
    const blocker = await drive.startDrive();
    if (blocker) await explainBlocker(blocker);
    return blocker === null;
  };
}
