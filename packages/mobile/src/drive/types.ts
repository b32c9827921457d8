// What the drive loop exposes to React.

import type {
  LatLng,
  SignedLimit,
  SupportedCountryCode,
  Target,
  VoteValue,
} from '@highbeam/shared';
import type { DriveStatus } from '../platform/types';
import type { ReadonlyStore } from '../services/types';

export interface UserPosition extends LatLng {
  headingDeg: number | null;
}

export interface TargetAhead {
  target: Target;
  /** By road on a route, otherwise in a straight line. */
  distanceM: number;
  limit: SignedLimit | null;
  /** False while the target is ahead but beyond the alert distance. */
  isInRange: boolean;
}

export interface SectionReadout {
  averageKmh: number | null;
  remainingM: number;
  limit: SignedLimit | null;
  isOverLimit: boolean;
}

export interface RouteProgress {
  travelledM: number;
  remainingM: number;
  remainingS: number;
  /** Cameras still to come that check the route's direction. */
  remainingCameraCount: number;
  isOffRoute: boolean;
}

export interface DriveReadout {
  status: DriveStatus;
  /** Null when unknown, stale, estimated or less accurate than 30 m. */
  speedKmh: number | null;
  /** Until the car has a heading, nothing is known to be ahead. */
  hasHeading: boolean;
  /**
   * The camera whose limit is exceeded, else the nearest target that applies,
   * else the nearest camera ahead.
   */
  targetAhead: TargetAhead | null;
  /** The lowest limit among the cameras that apply and the current section. */
  activeLimit: SignedLimit | null;
  /** The alert distance in force, including any extension for speed. */
  alertDistanceM: number;
  /** Cameras within 2 km in any direction, whether or not they apply. */
  nearbyCameraCount: number;
  /** True while the position is dead-reckoned along the route. */
  isEstimated: boolean;
  section: SectionReadout | null;
  routeProgress: RouteProgress | null;
}

/** A condition under which alerts cannot work. */
export type LocationBlocker =
  'locationDenied' | 'locationServicesOff' | 'approximateLocation';

/** Why drive mode stopped without the user stopping it. */
export type DriveInterruption = LocationBlocker | 'leftScreen';

export interface DriveState {
  isActive: boolean;
  /** Also tracked with drive mode off, while the app is in the foreground. */
  position: UserPosition | null;
  /** Sovereign state at `position`. */
  countryCode: string | null;
  /** Also computed with drive mode off, but then nothing is announced. */
  readout: DriveReadout;
  isAreaLoaded: boolean;
  /** The "Still there?" question about a target that was just passed. */
  confirmationPrompt: { target: Target; expiresAtMs: number } | null;
  /** A restricted country whose legal notice the driver has yet to answer. */
  legalNoticeCountryCode: SupportedCountryCode | null;
  interruption: DriveInterruption | null;
}

export interface Drive {
  store: ReadonlyStore<DriveState>;
  /** Requests location if possible. Resolves with null once drive mode is on. */
  startDrive(): Promise<LocationBlocker | null>;
  /** Also clears the active route. */
  stopDrive(): Promise<void>;
  /** Casts the vote, or only dismisses the prompt when `value` is null. */
  answerConfirmationPrompt(value: VoteValue | null): void;
  answerLegalNotice(shouldMute: boolean): void;
  dismissInterruption(): void;
  /** Speaks a sample alert through the voice queue. */
  playVoiceTest(): void;
}
