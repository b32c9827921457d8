// Inputs and outputs of the alert engine.

import type { LatLng, Target } from '@highbeam/shared';
import type { Settings } from '../../config/settings';
import type { Fix } from '../../platform/types';
import type { AlertLogEntry } from '../../services/types';
import type { DriveReadout, TargetAhead, UserPosition } from '../types';
import type { EngineRoute } from './engineRoute';
import type { Motion } from './motion';
import type { RouteTracking } from './routeTracking';
import type { Section } from './section';
import type { WarningState } from './speedWarning';

export interface TargetSource {
  findInRadius(center: LatLng, radiusM: number): Target[];
}

export interface EngineInput {
  /** The phone's clock, which may jump and may disagree with `fix.t`. */
  nowMs: number;
  /** Null for a clock tick, which is due each second that has no fix. */
  fix: Fix | null;
  /** With `driveMode` off the engine computes the readout but raises no alert. */
  settings: Settings;
  targets: TargetSource;
  route: EngineRoute | null;
  /** Targets that count as nearby but never as ahead. */
  ignoredTargetIds?: readonly string[];
}

export interface AlertLog {
  entries: readonly AlertLogEntry[];
  /** The largest alert distance since an entry that is still in range fired. */
  peakAlertDistanceM: number;
}

export interface EngineState {
  /** `nowMs` of the previous step. */
  clockMs: number | null;
  /** Monotonic time since the first step, with clock jumps removed. */
  elapsedMs: number;
  motion: Motion | null;
  /** Consecutive fixes whose timestamps precede that of the last accepted fix. */
  outOfOrderFixCount: number;
  routeTracking: RouteTracking | null;
  /** Targets that were passed and are still close to the car. */
  recentlyPassedTargets: readonly Target[];
  section: Section | null;
  alertLog: AlertLog;
  speedWarning: WarningState | null;
  sectionWarning: WarningState | null;
}

export interface Alert {
  kind: 'camera' | 'event' | 'speeding' | 'section';
  /** For a section, the entry camera, whose limit is exceeded. */
  target: Target;
  /** For a section, the distance to the exit camera. */
  distanceM: number;
}

export interface EngineStep {
  state: EngineState;
  /** In the order in which they should be announced. */
  alerts: Alert[];
  readout: DriveReadout;
  /** The last accepted position, or the dead-reckoned one. */
  position: UserPosition | null;
  /** The targets that apply, nearest first. */
  applicableTargets: TargetAhead[];
  /** Targets that the car passed, in a direction they concern, in this step. */
  passedTargets: Target[];
  hasArrived: boolean;
}
