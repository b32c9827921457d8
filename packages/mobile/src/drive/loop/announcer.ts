// Delivers the engine's alerts as sound and as a notification.

import {
  formatDistance,
  formatLimit,
  getDistanceUnit,
  REPORT_TYPE_LABELS,
} from '../../helpers/format';
import { refreshAlert } from '../engine/refreshAlert';
import { composeSpeechText } from '../engine/speechText';
import { getTargetCountryCode, getTargetLimit } from '../engine/targetRules';
import type { Alert, EngineStep } from '../engine/types';
import { onDriveModeChange, type DriveContext } from './context';
import { cancelNotification, showNotification } from './platformCalls';
import type { VoiceQueue } from './voiceQueue';

const NOTIFICATION_ID = 'alert';

export function createAnnouncer(context: DriveContext, voiceQueue: VoiceQueue) {
  const { platform, services, store } = context;
  const getSettings = services.settings.store.getState;
  let latestStep: EngineStep | null = null;
  let notifiedAlert: Alert | null = null;

  function getCurrentAlert(alert: Alert): Alert | null {
    const nowMs = platform.clock.now();
    return (
      latestStep &&
      refreshAlert(alert, latestStep, { settings: getSettings(), nowMs })
    );
  }

  function enqueueAlert(alert: Alert): void {
    const isSpeedAlert = alert.kind === 'speeding' || alert.kind === 'section';
    voiceQueue.enqueueMessage({
      chime: isSpeedAlert ? 'speeding' : 'alert',
      isObsolete: () => getCurrentAlert(alert) === null,
      composeText() {
        const { voice, units } = getSettings();
        const currentAlert = voice ? getCurrentAlert(alert) : null;
        return (
          currentAlert &&
          composeSpeechText(currentAlert, units, platform.clock.now())
        );
      },
    });
  }

  function showAlertNotification(alert: Alert): void {
    const { target, distanceM } = alert;
    const countryCode = getTargetCountryCode(target);
    const distanceUnit = getDistanceUnit(getSettings().units, countryCode);
    const limit = getTargetLimit(target);
    const limitText = limit ? `, limit ${formatLimit(limit)}` : '';
    notifiedAlert = alert;
    showNotification(context, {
      id: NOTIFICATION_ID,
      channel: 'alerts',
      title: REPORT_TYPE_LABELS[target.type],
      body: `In ${formatDistance(distanceM, distanceUnit)}${limitText}`,
    });
  }

  function cancelAlertNotification(): void {
    if (notifiedAlert) cancelNotification(context, NOTIFICATION_ID);
    notifiedAlert = null;
  }

  function handleStep(step: EngineStep): void {
    latestStep = step;
    step.alerts.forEach(enqueueAlert);
    const nearestAlert = step.alerts.find(
      ({ kind }) => kind === 'camera' || kind === 'event'
    );
    if (nearestAlert) {
      showAlertNotification(nearestAlert);
    } else if (notifiedAlert && !getCurrentAlert(notifiedAlert)) {
      cancelAlertNotification();
    }
  }

  function playVoiceTest(): void {
    if (!voiceQueue.isIdle()) return;
    const { units } = getSettings();
    const distanceUnit = getDistanceUnit(units, store.getState().countryCode);
    voiceQueue.enqueueMessage({
      chime: 'alert',
      composeText: () => `Speed camera in 400 ${distanceUnit}, limit 50`,
    });
  }

  onDriveModeChange(context, isActive => {
    if (isActive) return;
    voiceQueue.clearMessages();
    cancelAlertNotification();
  });

  return { handleStep, playVoiceTest };
}
