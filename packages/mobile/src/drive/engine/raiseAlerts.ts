// Turns an assessment into the alerts that are due, and records them.

import { isAlertSuppressed, recordAlert, updateAlertLog } from './alertLog';
import type { Assessment } from './assessment';
import { advanceWarning } from './speedWarning';
import type { Alert, EngineInput, EngineState } from './types';

interface AlertResult {
  state: EngineState;
  alerts: Alert[];
}

export function raiseProximityAlerts(
  state: EngineState,
  { applicableTargets, nearbyTargets, alertDistanceM }: Assessment,
  { nowMs, settings }: EngineInput
): AlertResult {
  if (!state.motion) return { state, alerts: [] };
  // An estimated position is no evidence that the car left a target's range.
  const { position } = state.motion;
  let alertLog = updateAlertLog(
    state.alertLog,
    position,
    alertDistanceM,
    nowMs
  );
  const alerts: Alert[] = [];
  if (settings.driveMode) {
    for (const { target, distanceM } of applicableTargets) {
      if (isAlertSuppressed(alertLog, target, nearbyTargets, nowMs)) continue;
      alertLog = recordAlert(alertLog, target, nowMs);
      alerts.push({ kind: target.kind, target, distanceM });
    }
  }
  return { state: { ...state, alertLog }, alerts };
}

export function raiseSpeedAlerts(
  state: EngineState,
  { speedCheck, sectionCheck }: Assessment
): AlertResult {
  const { speedWarning, sectionWarning, elapsedMs } = state;
  const speed = advanceWarning(speedWarning, speedCheck, elapsedMs);
  const section = advanceWarning(sectionWarning, sectionCheck, elapsedMs);
  return {
    state: {
      ...state,
      speedWarning: speed.state,
      sectionWarning: section.state,
    },
    alerts: [speed.alert, section.alert].filter(alert => alert !== null),
  };
}
