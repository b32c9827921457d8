// The simulated phone's state. Stand-ins write it; the simulator and tests read it.

import type { SpeedUnit } from '@highbeam/shared';
import type { StoreApi } from 'zustand/vanilla';
import type {
  Device,
  LocalNotification,
  OngoingStatus,
  PermissionKind,
  PermissionStatus,
  WidgetSnapshot,
} from '../../../packages/mobile/src/platform/types';

export type NetworkMode =
  'online' | 'offline' | 'serverUnreachable' | 'socketsBlocked';

/** The app is in the foreground only on the `app` screen. */
export type PhoneScreen = 'app' | 'locked' | 'settings' | 'otherApp';

export type ActivityKind =
  'chime' | 'speech' | 'notification' | 'share' | 'clipboard' | 'handoff';

export interface ActivityEntry {
  id: number;
  kind: ActivityKind;
  text: string;
  /** The body of a notification. */
  detail?: string;
  timeMs: number;
}

export type LogActivity = (
  kind: ActivityKind,
  text: string,
  detail?: string
) => void;

/** The part of the state that outlives the app's process. */
export interface DeviceState {
  os: Device['os'];
  regionSpeedUnit: SpeedUnit;
  permissions: PermissionStatus;
  network: NetworkMode;
  installedUrlSchemes: string[];
  isSoundOn: boolean;
  /** Browser tests turn these two off, as software rendering is slow. */
  hasBaseMap: boolean;
  isMapAnimated: boolean;
  notifications: LocalNotification[];
  activity: ActivityEntry[];
}

export interface ProcessState {
  screen: PhoneScreen;
  permissionPrompt: PermissionKind | null;
  ongoingStatus: OngoingStatus | null;
  widget: WidgetSnapshot | null;
  /** The text that is being spoken. */
  utterance: string | null;
  hasAudioFocus: boolean;
  isKeptAwake: boolean;
  isWatchingLocation: boolean;
  openSocketCount: number;
}

export type PhoneState = DeviceState & ProcessState;
export type PhoneStore = StoreApi<PhoneState>;

export const GRANTED_PERMISSIONS: PermissionStatus = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  os: 'ios',
  regionSpeedUnit: 'kmh',
  permissions: {
    ...GRANTED_PERMISSIONS,
    location: 'denied',
    backgroundLocation: 'denied',
    notifications: 'denied',
  },
  network: 'online',
  installedUrlSchemes: [
    'comgooglemaps',
    'google.navigation',
    'maps',
    'waze',
    'geo',
    'https',
  ],
  isSoundOn: true,
  hasBaseMap: true,
  isMapAnimated: true,
  notifications: [],
  activity: [],
};

export const INITIAL_PROCESS_STATE: ProcessState = {
  screen: 'app',
  permissionPrompt: null,
  ongoingStatus: null,
  widget: null,
  utterance: null,
  hasAudioFocus: false,
  isKeptAwake: false,
  isWatchingLocation: false,
  openSocketCount: 0,
};
