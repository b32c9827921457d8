// Evaluates the car's situation: what applies, and whether it is too fast.

import { KMH_PER_MPS, type Target } from '@highbeam/shared';
import type { Settings } from '../../config/settings';
import type { TargetAhead } from '../types';
import { getAccuracyM, getSpeedKmh, isFixPrecise, type Motion } from './motion';
import { hasFreshFix, type Pose } from './pose';
import { getMinAverageKmh, type Section } from './section';
import { checkSpeed, type SpeedCheck } from './speedWarning';
import { getLimitKmh, getTargetLimit } from './targetRules';
import { listTargetsAhead } from './targetsAhead';
import type { EngineInput, EngineState } from './types';

const MIN_LEAD_TIME_S = 15;
/** Bounds the alert distance that an erroneous speed can produce. */
const MAX_LEAD_SPEED_MPS = 300 / KMH_PER_MPS;

export interface Assessment {
  pose: Pose | null;
  nearbyTargets: Target[];
  /** The nearby targets that are not ignored. */
  candidateTargets: Target[];
  alertDistanceM: number;
  /** Nearest first. */
  applicableTargets: TargetAhead[];
  /** The applicable camera with the lowest limit; the nearest one on a tie. */
  limitingCamera: TargetAhead | null;
  speedKmh: number | null;
  speedCheck: SpeedCheck | null;
  sectionCheck: SpeedCheck | null;
}

function getAlertDistanceM(settings: Settings, motion: Motion | null): number {
  if (!settings.earlierAtSpeed || !motion) return settings.alertDistanceM;
  const speedMps = Math.min(motion.estimatedSpeedMps, MAX_LEAD_SPEED_MPS);
  return Math.max(
    settings.alertDistanceM,
    Math.ceil(speedMps * MIN_LEAD_TIME_S)
  );
}

function findLimitingCamera(targets: TargetAhead[]): TargetAhead | null {
  let limitingCamera: TargetAhead | null = null;
  let lowestLimitKmh = Infinity;
  for (const candidate of targets) {
    const limitKmh = candidate.limit ? getLimitKmh(candidate.limit) : Infinity;
    if (limitKmh < lowestLimitKmh) {
      limitingCamera = candidate;
      lowestLimitKmh = limitKmh;
    }
  }
  return limitingCamera;
}

function checkCameraSpeed(
  { target, distanceM, limit }: TargetAhead,
  speedKmh: number | null,
  { toleranceKmh }: Settings
): SpeedCheck | null {
  const alert = { kind: 'speeding', target, distanceM } as const;
  return checkSpeed(alert, speedKmh, limit, toleranceKmh);
}

function checkSectionAverage(
  section: Section | null,
  accuracyM: number,
  { toleranceKmh }: Settings
): SpeedCheck | null {
  if (!section || section.divergenceM > 0) return null;
  const { entryCamera: target, remainingM: distanceM } = section;
  const averageKmh = getMinAverageKmh(section, accuracyM);
  const alert = { kind: 'section', target, distanceM } as const;
  return checkSpeed(alert, averageKmh, getTargetLimit(target), toleranceKmh);
}

export function assessSituation(
  state: EngineState,
  pose: Pose | null,
  nearbyTargets: Target[],
  { settings, route, ignoredTargetIds }: EngineInput
): Assessment {
  const alertDistanceM = getAlertDistanceM(settings, state.motion);
  const candidateTargets = nearbyTargets.filter(
    ({ id }) => !ignoredTargetIds?.includes(id)
  );
  const targetsInRange = pose
    ? listTargetsAhead(pose, candidateTargets, route, alertDistanceM)
    : [];
  const applicableTargets = targetsInRange.map(({ target, distanceM }) => ({
    target,
    distanceM,
    limit: getTargetLimit(target),
    isInRange: true,
  }));
  const limitingCamera = findLimitingCamera(applicableTargets);
  const freshFix = hasFreshFix(state) ? state.motion?.fix : null;
  const speedKmh = freshFix ? getSpeedKmh(freshFix) : null;
  return {
    pose,
    nearbyTargets,
    candidateTargets,
    alertDistanceM,
    applicableTargets,
    limitingCamera,
    speedKmh,
    speedCheck:
      limitingCamera && checkCameraSpeed(limitingCamera, speedKmh, settings),
    sectionCheck:
      freshFix && isFixPrecise(freshFix)
        ? checkSectionAverage(state.section, getAccuracyM(freshFix), settings)
        : null,
  };
}
