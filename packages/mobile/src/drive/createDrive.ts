// The drive loop: feeds fixes to the engine and passes each step to the store,
// voice, notifications and widgets. It runs with no screen mounted.

import type { Fix, Platform } from '../platform/types';
import type { Services } from '../services/types';
import { hasValidCoordinates } from './engine/motion';
import { createAnnouncer } from './loop/announcer';
import { createBackgroundPresence } from './loop/backgroundPresence';
import { createConfirmationPrompt } from './loop/confirmationPrompt';
import { onDriveModeChange } from './loop/context';
import { listenForDriveCommands } from './loop/driveCommands';
import { createDriveMode } from './loop/driveMode';
import { createDriveStore, createReadoutWriter } from './loop/driveStore';
import { createEngineRunner } from './loop/engineRunner';
import { announceInterruptions } from './loop/interruptionNotice';
import { createLegalNotice } from './loop/legalNotice';
import { isLocationAvailable, startLocationWatch } from './loop/locationWatch';
import { createParkedReminder } from './loop/parkedReminder';
import { createRerouting } from './loop/rerouting';
import { createVoiceQueue } from './loop/voiceQueue';
import type { Drive, UserPosition } from './types';

export function createDrive(platform: Platform, services: Services): Drive {
  const initialSettings = services.settings.store.getState();
  const store = createDriveStore(initialSettings.alertDistanceM);
  const context = { platform, services, store };

  const engine = createEngineRunner(context);
  const readoutWriter = createReadoutWriter(context);
  const voiceQueue = createVoiceQueue(platform.speech, platform.clock);
  const announcer = createAnnouncer(context, voiceQueue);
  const backgroundPresence = createBackgroundPresence(context);
  const confirmationPrompt = createConfirmationPrompt(context);
  const legalNotice = createLegalNotice(context);
  const parkedReminder = createParkedReminder(context);
  const rerouting = createRerouting(context);
  const driveMode = createDriveMode(context);
  let isStepScheduled = false;

  /** A fix that is too inaccurate for the engine can still centre the map. */
  function getFallbackPosition(fix: Fix | null): UserPosition | null {
    if (!isLocationAvailable(services.permissions.store.getState()))
      return null;
    return fix && hasValidCoordinates(fix)
      ? { lat: fix.lat, lng: fix.lng, headingDeg: null }
      : store.getState().position;
  }

  function runStep(fix: Fix | null): void {
    const step = engine.runStep(fix);
    const position = step.position ?? getFallbackPosition(fix);
    announcer.handleStep(step);
    confirmationPrompt.handleStep(step);
    readoutWriter.writeReadout(step.readout, position);
    backgroundPresence.publishStatus();
    parkedReminder.handleStep(step);
    rerouting.handleStep(step);
    if (fix && position) services.targets.setUserPosition(position);
  }

  /** Deferred, because a step itself changes the stores that call this. */
  function scheduleStep(): void {
    if (isStepScheduled) return;
    isStepScheduled = true;
    void Promise.resolve().then(() => {
      isStepScheduled = false;
      runStep(null);
    });
  }

  services.permissions.store.subscribe(scheduleStep);
  services.routes.store.subscribe(scheduleStep);
  services.settings.store.subscribe(scheduleStep);
  services.targets.store.subscribe(scheduleStep);
  onDriveModeChange(context, scheduleStep);
  announceInterruptions(context, voiceQueue);
  startLocationWatch(context, {
    onFix: runStep,
    onTick: () => runStep(null),
    onStop() {
      engine.resetTracking();
      scheduleStep();
    },
  });
  if (initialSettings.driveMode) driveMode.resumeDrive();
  listenForDriveCommands(context, driveMode);

  return {
    store,
    startDrive: driveMode.startDrive,
    stopDrive: driveMode.stopDrive,
    answerConfirmationPrompt: confirmationPrompt.answerPrompt,
    answerLegalNotice: legalNotice.answerNotice,
    dismissInterruption: () => store.setState({ interruption: null }),
    playVoiceTest: announcer.playVoiceTest,
  };
}
