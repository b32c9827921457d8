import { useDialog } from '../context/DialogContext';
import { useRuntime } from '../context/RuntimeContext';
import { findLocationBlocker } from '../drive/locationBlocker';
import type { Destination } from '../services/types';

/** Returns a function that offers the installed navigators and opens the chosen one. */
export function useHandoff() {
  const {
    drive,
    services: { handoff, permissions, toasts },
  } = useRuntime();
  const showDialog = useDialog();

  function canAlertInBackground(): boolean {
    const status = permissions.store.getState();
    return (
      status.backgroundLocation === 'granted' && !findLocationBlocker(status)
    );
  }

  function getAlertAdvice(): string {
    if (!canAlertInBackground()) {
      return 'To hear alerts behind another app, allow Highbeam to use your precise location all the time.';
    }
    return drive.store.getState().isActive
      ? 'Highbeam keeps alerting you in the background.'
      : 'Drive mode starts too, so you hear alerts behind the other app.';
  }

  return async function openInNavigator(destination: Destination) {
    const navigators = await handoff.listInstalledNavigators();
    if (navigators.length === 0) {
      toasts.showToast({
        message: 'No navigation app is installed.',
        tone: 'error',
      });
      return;
    }
    const navigatorId = await showDialog({
      title: 'Open in navigator',
      message: getAlertAdvice(),
      actions: navigators.map(({ id, name }) => ({
        id,
        label: name,
        variant: 'secondary',
      })),
    });
    if (navigatorId === null) return;
    // The drive's background task can start only while the app is on screen.
    if (canAlertInBackground()) await drive.startDrive();
    try {
      await handoff.openNavigator(navigatorId, destination);
    } catch {
      toasts.showToast({
        message: 'That app could not be opened.',
        tone: 'error',
      });
    }
  };
}
