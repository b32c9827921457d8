// The user's settings, their allowed values and their defaults.

import {
  REPORT_TYPES,
  type ReportType,
  type SpeedUnit,
  type SupportedCountryCode,
} from '@highbeam/shared';

export const ALERT_DISTANCES_M = [200, 400, 800] as const;
export const MAX_TOLERANCE_KMH = 10;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  units: SpeedUnit;
  alertDistanceM: number;
  voice: boolean;
  categories: ReportType[];
  toleranceKmh: number;
  /** Written by the drive loop only. */
  driveMode: boolean;
  /** Extends the alert distance to at least 15 seconds of travel. */
  earlierAtSpeed: boolean;
  theme: (typeof THEME_PREFERENCES)[number];
  /** Where the map centres when there is no location. */
  manualCountryCode: SupportedCountryCode | null;
  /** Countries in which camera and police alerts are silent. */
  mutedCountryCodes: SupportedCountryCode[];
  /** Countries whose legal notice the user has answered. */
  acknowledgedCountryCodes: SupportedCountryCode[];
  hasCompletedOnboarding: boolean;
  hasSeenBatteryWarning: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'kmh',
  alertDistanceM: 400,
  voice: true,
  categories: [...REPORT_TYPES],
  toleranceKmh: 3,
  driveMode: false,
  earlierAtSpeed: false,
  theme: 'system',
  manualCountryCode: null,
  mutedCountryCodes: [],
  acknowledgedCountryCodes: [],
  hasCompletedOnboarding: false,
  hasSeenBatteryWarning: false,
};
