import { useDialog } from '../context/DialogContext';
import { useRuntime } from '../context/RuntimeContext';
import { useOnDriveStart } from './useOnDriveStart';

/** Shows the battery warning on the first drive, whether a button or a link starts it. */
export function useBatteryWarning(): void {
  const { settings } = useRuntime().services;
  const showDialog = useDialog();
  useOnDriveStart(() => {
    if (settings.store.getState().hasSeenBatteryWarning) return;
    settings.updateSettings({ hasSeenBatteryWarning: true });
    void showDialog({
      title: 'Drive mode uses more battery',
      message:
        'It follows your location every second, even with the screen locked. Charge your phone on long trips, and stop drive mode when you park.',
      actions: [],
      dismissLabel: 'Got it',
    });
  });
}
