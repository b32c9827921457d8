// Brings a queued alert up to date with the latest engine step.

import { getDistanceM } from '@highbeam/shared';
import { isTargetEnabled } from './targetRules';
import { isInFront } from './targetsAhead';
import type { Alert, EngineInput, EngineStep } from './types';

/** Returns null once the target is behind or the speed is no longer too high. */
export function refreshAlert(
  alert: Alert,
  { applicableTargets, position, readout, state }: EngineStep,
  context: Pick<EngineInput, 'settings' | 'nowMs'>
): Alert | null {
  const { kind, target } = alert;
  if (!isTargetEnabled(target, context)) return null;
  if (kind === 'section') return readout.section?.isOverLimit ? alert : null;

  const current = applicableTargets.find(
    candidate => candidate.target.id === target.id
  );
  if (kind === 'speeding') {
    const isOverLimit =
      readout.speedKmh !== null && state.speedWarning?.wasOverLimit;
    return current && isOverLimit ? alert : null;
  }
  if (current) {
    return { kind, target: current.target, distanceM: current.distanceM };
  }
  // On a bend a target leaves the cone without being behind, and the repeat
  // rule would give it no second alert.
  return position && isInFront(position, target)
    ? { kind, target, distanceM: Math.round(getDistanceM(position, target)) }
    : null;
}
