// Offers Stop after 30 minutes without movement. Drive mode never ends itself.

import { getDistanceM, MINUTE_MS, type LatLng } from '@highbeam/shared';
import type { EngineStep } from '../engine/types';
import { onDriveModeChange, type DriveContext } from './context';
import { cancelNotification, showNotification } from './platformCalls';

const NOTIFICATION_ID = 'parked';
const PARKED_DURATION_MS = 30 * MINUTE_MS;
/** Twice the worst usable accuracy, so that indoor position drift is not movement. */
const PARKED_RADIUS_M = 200;

export function createParkedReminder(context: DriveContext) {
  let anchor: { position: LatLng | null; elapsedMs: number } | null = null;
  let isShown = false;

  function resetReminder(): void {
    if (isShown) cancelNotification(context, NOTIFICATION_ID);
    isShown = false;
    anchor = null;
  }

  function hasLeftAnchor(position: LatLng): boolean {
    return (
      !anchor?.position ||
      getDistanceM(anchor.position, position) > PARKED_RADIUS_M
    );
  }

  function handleStep({ position, state: { elapsedMs } }: EngineStep): void {
    if (!context.store.getState().isActive) return;
    if (position && hasLeftAnchor(position)) resetReminder();
    anchor ??= { position, elapsedMs };
    if (isShown || elapsedMs - anchor.elapsedMs < PARKED_DURATION_MS) return;
    isShown = true;
    showNotification(context, {
      id: NOTIFICATION_ID,
      channel: 'prompts',
      title: 'Finished driving?',
      body: 'You haven’t moved for 30 minutes. Stop drive mode to save battery.',
      actions: [{ id: 'stopDrive', title: 'Stop' }],
    });
  }

  onDriveModeChange(context, resetReminder);

  return { handleStep };
}
