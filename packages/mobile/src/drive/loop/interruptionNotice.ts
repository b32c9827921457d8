// Tells a driver who is not looking at the screen that drive mode has stopped.

import type { DriveInterruption } from '../types';
import type { DriveContext } from './context';
import { cancelNotification, showNotification } from './platformCalls';
import type { VoiceQueue } from './voiceQueue';

const NOTIFICATION_ID = 'interruption';
const TITLE = 'Drive mode is off';

const EXPLANATIONS: Record<DriveInterruption, string> = {
  leftScreen:
    'Set location access to “Always” to get alerts while Highbeam is off screen.',
  locationDenied: 'Allow Highbeam to use your location to get alerts again.',
  locationServicesOff: 'Turn on location services to get alerts again.',
  approximateLocation: 'Turn on precise location to get alerts again.',
};

export function announceInterruptions(
  context: DriveContext,
  voiceQueue: VoiceQueue
): void {
  context.store.subscribe(({ interruption }, previous) => {
    if (interruption === previous.interruption) return;
    if (!interruption) {
      cancelNotification(context, NOTIFICATION_ID);
      return;
    }
    voiceQueue.enqueueMessage({ chime: 'alert', composeText: () => TITLE });
    showNotification(context, {
      id: NOTIFICATION_ID,
      channel: 'alerts',
      title: TITLE,
      body: EXPLANATIONS[interruption],
    });
  });
}
