// Start and stop commands from outside the app's screens: links and notifications.

import type { DriveContext } from './context';
import type { DriveMode } from './driveMode';
import { attemptCall } from './platformCalls';

const START_URL = 'highbeam://drive/start';
const STOP_URL = 'highbeam://drive/stop';

/** Users type these links into automation apps, so case and suffixes may vary. */
function normalizeUrl(url: string): string {
  return url
    .trim()
    .toLowerCase()
    .replace(/\/?([?#].*)?$/, '');
}

export function listenForDriveCommands(
  { platform }: DriveContext,
  driveMode: DriveMode
): void {
  async function handleUrl(url: string | null): Promise<void> {
    const command = url && normalizeUrl(url);
    if (command === STOP_URL) await driveMode.stopDrive();
    if (command === START_URL) {
      const blocker = await driveMode.startDrive();
      // The driver assumes that an automatic start worked, so a failure is announced.
      if (blocker) driveMode.interruptDrive(blocker);
    }
  }

  platform.links.onUrl(url => void handleUrl(url));
  void attemptCall(() => platform.links.getInitialUrl().then(handleUrl));
  platform.notifications.onAction(({ actionId }) => {
    if (actionId === 'stopDrive') void driveMode.stopDrive();
  });
}
