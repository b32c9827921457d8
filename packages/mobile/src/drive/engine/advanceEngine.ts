// The alert engine: a pure function from a state and an input to the next
// state, the alerts that are due and the readout.

import type { Target } from '@highbeam/shared';
import type { AlertLogEntry } from '../../services/types';
import { assessSituation } from './assessment';
import { isFixPrecise } from './motion';
import { detectPasses, type Movement } from './passDetection';
import { getCurrentPose } from './pose';
import { raiseProximityAlerts, raiseSpeedAlerts } from './raiseAlerts';
import { buildReadout, NEARBY_RADIUS_M } from './readout';
import { advanceSection, measureSection } from './section';
import { findEnabledTargets, isTargetEnabled } from './targetRules';
import { applyClock, applyFix, applyRoute } from './tracking';
import type { EngineInput, EngineState, EngineStep } from './types';

export function createEngineState(
  alertLogEntries: readonly AlertLogEntry[] = []
): EngineState {
  return {
    clockMs: null,
    elapsedMs: 0,
    motion: null,
    outOfOrderFixCount: 0,
    routeTracking: null,
    recentlyPassedTargets: [],
    section: null,
    alertLog: { entries: alertLogEntries, peakAlertDistanceM: 0 },
    speedWarning: null,
    sectionWarning: null,
  };
}

/** Ends the section when its cameras were switched off or muted. */
function applySettings(state: EngineState, input: EngineInput): EngineState {
  return state.section && !isTargetEnabled(state.section.entryCamera, input)
    ? { ...state, section: null }
    : state;
}

function applyMovement(
  state: EngineState,
  movement: Movement | null,
  nearbyTargets: Target[],
  input: EngineInput
): { state: EngineState; passedTargets: Target[] } {
  if (!movement || !state.motion) return { state, passedTargets: [] };
  const { passedTargets, recentlyPassedTargets } = detectPasses(
    state.recentlyPassedTargets,
    movement,
    nearbyTargets,
    input.route
  );
  let section = advanceSection(state, movement, passedTargets, input);
  if (section && isFixPrecise(state.motion.fix)) {
    section = measureSection(section, movement.to);
  }
  return { state: { ...state, recentlyPassedTargets, section }, passedTargets };
}

export function advanceEngine(
  previous: EngineState,
  input: EngineInput
): EngineStep {
  let prepared = applyClock(previous, input.nowMs);
  prepared = applyRoute(prepared, input.route);
  prepared = applySettings(prepared, input);

  const { state: located, movement } = applyFix(prepared, input);
  const pose = getCurrentPose(located);
  const nearbyTargets = pose
    ? findEnabledTargets(pose.position, NEARBY_RADIUS_M, input)
    : [];
  const moved = applyMovement(located, movement, nearbyTargets, input);

  const assessment = assessSituation(moved.state, pose, nearbyTargets, input);
  const proximity = raiseProximityAlerts(moved.state, assessment, input);
  // Only a new measurement can raise or repeat a speed warning.
  const hasNewFix = located.motion !== previous.motion;
  const { state, alerts: speedAlerts } =
    hasNewFix && input.settings.driveMode
      ? raiseSpeedAlerts(proximity.state, assessment)
      : { state: proximity.state, alerts: [] };

  return {
    state,
    alerts: proximity.alerts.concat(speedAlerts),
    readout: buildReadout(state, assessment, input.route),
    position: pose?.position ?? state.motion?.position ?? null,
    applicableTargets: assessment.applicableTargets,
    passedTargets: moved.passedTargets,
    hasArrived: state.routeTracking?.hasArrived ?? false,
  };
}
