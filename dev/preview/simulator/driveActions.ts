// The simulator's actions that operate both the car and the app.

import { DEFAULT_SETTINGS } from '../../../packages/mobile/src/config/settings';
import type { SimulatorDrive } from '../../region/types';
import type { RunningPhone } from '../controls/PhoneContext';
import { GRANTED_PERMISSIONS } from '../phone/phoneState';

const GOOD_ACCURACY_M = 5;

/** Plays the region's first drive with everything that could silence it undone. */
export async function playFirstAlert({
  phone,
  runtime,
}: RunningPhone): Promise<void> {
  const { player, region, store } = phone;
  const { drive, services } = runtime;

  await drive.stopDrive();
  services.settings.updateSettings({
    hasCompletedOnboarding: true,
    hasSeenBatteryWarning: true,
    voice: true,
    categories: DEFAULT_SETTINGS.categories,
    mutedCountryCodes: [],
  });
  store.setState({ screen: 'app', network: 'online', isSoundOn: true });
  player.setSignalLost(false);
  player.setAccuracy(GOOD_ACCURACY_M);
  player.loadDrive(region.drives[0]);
  await phone.setPermissions(GRANTED_PERMISSIONS);
  store.setState({ permissionPrompt: null });
  await drive.startDrive();
  player.play();

  // The alert log suppresses repeats, and the app reads it only when it starts.
  if (services.alertLog.getEntries().length > 0) {
    services.alertLog.saveEntries([]);
    phone.restartApp();
  }
}

/** Starts the app's route for a drive that needs one. Rejects with `ApiError`. */
export async function startDriveRoute(
  { phone, runtime }: RunningPhone,
  { destination }: SimulatorDrive
): Promise<void> {
  if (!destination) return;
  const { lat, lng, name } = destination;
  await phone.startRoute({ lat, lng, label: name });
  await runtime.drive.startDrive();
}
