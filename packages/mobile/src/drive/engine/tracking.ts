// The first half of an engine step: applies the clock, the route and the fix.

import { advanceMotion, isFixUsable, normalizeFix } from './motion';
import type { Movement } from './passDetection';
import { getMeasuredPose, hasFreshFix } from './pose';
import { advanceRouteTracking, createRouteTracking } from './routeTracking';
import { detachSectionFromRoute } from './section';
import type { EngineInput, EngineState } from './types';

/** Steps are a second apart, so a longer interval is a clock jump or a suspension. */
const MAX_STEP_INTERVAL_MS = 5000;
/** More consecutive out-of-order fixes than this mean that their clock was set back. */
const MAX_OUT_OF_ORDER_FIX_COUNT = 2;

export function applyClock(state: EngineState, nowMs: number): EngineState {
  const intervalMs = Math.max(0, nowMs - (state.clockMs ?? nowMs));
  return {
    ...state,
    clockMs: nowMs,
    elapsedMs: state.elapsedMs + Math.min(intervalMs, MAX_STEP_INTERVAL_MS),
  };
}

/** Restarts route tracking when the route was set, replaced or cleared. */
export function applyRoute(
  state: EngineState,
  route: EngineInput['route']
): EngineState {
  if (route?.geometry === state.routeTracking?.geometry) return state;
  const routeTracking = route && createRouteTracking(route.geometry);
  return {
    ...state,
    routeTracking:
      routeTracking && state.motion && hasFreshFix(state)
        ? advanceRouteTracking(routeTracking, state.motion)
        : routeTracking,
    section: state.section && detachSectionFromRoute(state.section),
  };
}

/** `movement` is null unless the fix was accepted and continues the track. */
export function applyFix(
  state: EngineState,
  input: EngineInput
): { state: EngineState; movement: Movement | null } {
  const fix = input.fix && normalizeFix(input.fix);
  const previousMotion = state.motion;
  if (!fix || !isFixUsable(fix) || fix.t === previousMotion?.fix.t) {
    return { state, movement: null };
  }
  const isOutOfOrder = previousMotion !== null && fix.t < previousMotion.fix.t;
  if (isOutOfOrder && state.outOfOrderFixCount < MAX_OUT_OF_ORDER_FIX_COUNT) {
    const outOfOrderFixCount = state.outOfOrderFixCount + 1;
    return { state: { ...state, outOfOrderFixCount }, movement: null };
  }

  const motion = advanceMotion(previousMotion, fix, {
    clockMs: input.nowMs,
    elapsedMs: state.elapsedMs,
  });
  const routeTracking =
    state.routeTracking && advanceRouteTracking(state.routeTracking, motion);
  const movement =
    previousMotion && motion.intervalMs !== null
      ? {
          from: getMeasuredPose(previousMotion, state.routeTracking),
          to: getMeasuredPose(motion, routeTracking),
          intervalMs: motion.intervalMs,
        }
      : null;
  return {
    state: {
      ...state,
      motion,
      routeTracking,
      outOfOrderFixCount: 0,
      // After a position jump the distance driven is unknown.
      section: movement ? state.section : null,
    },
    movement,
  };
}
