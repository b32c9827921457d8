// What the app needs from a device. Entry points supply the implementations.

import type { LatLng, SpeedUnit } from '@highbeam/shared';
import type { AxiosAdapter } from 'axios';
import type { MapComponent } from './mapTypes';

/** Ends a subscription or cancels a timer. Calling it twice is harmless. */
export type Unsubscribe = () => void;

/** One location reading. Values that the device does not know are null. */
export interface Fix extends LatLng {
  /** Timestamp of the reading in milliseconds. */
  t: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** Timers keep firing with the screen locked while `BackgroundTask` runs. */
export interface Clock {
  now(): number;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export type LocationErrorCode = 'permissionDenied' | 'unavailable';

export interface LocationProvider {
  /** Delivers about one fix a second. At most one watch may exist at a time. */
  watchPosition(
    onFix: (fix: Fix) => void,
    onError: (code: LocationErrorCode) => void
  ): Unsubscribe;
}

/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';
export type PermissionKind =
  'location' | 'backgroundLocation' | 'notifications';
export type SystemSettingsPage = 'app' | 'locationServices' | 'notifications';

export interface PermissionStatus extends Record<
  PermissionKind,
  PermissionResult
> {
  /** False when only the approximate location was granted. */
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
}

export interface Permissions {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt and resolves with the resulting status. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(page: SystemSettingsPage): Promise<void>;
}

export type ChimeKind = 'alert' | 'speeding';

export interface Speech {
  /** Takes audio focus and ducks other audio until `releaseAudio`. */
  acquireAudio(): Promise<void>;
  releaseAudio(): Promise<void>;
  /** Resolves when the chime ends. It also wakes a Bluetooth audio link. */
  playChime(kind: ChimeKind): Promise<void>;
  /** Settles when the utterance ends, is stopped or fails; may never settle. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export type NotificationActionId = 'stopDrive' | 'voteUp' | 'voteDown';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: 'alerts' | 'prompts';
  title: string;
  body: string;
  actions?: { id: NotificationActionId; title: string }[];
}

export interface NotificationAction {
  notificationId: string;
  actionId: NotificationActionId;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also receives `stopDrive` from the ongoing notification. */
  onAction(listener: (action: NotificationAction) => void): Unsubscribe;
}

/** Text of Android's ongoing drive notification. */
export interface OngoingStatus {
  title: string;
  body: string;
}

/** Keeps the process, its timers and location alive off screen. */
export interface BackgroundTask {
  startTask(status: OngoingStatus): Promise<void>;
  updateStatus(status: OngoingStatus): Promise<void>;
  stopTask(): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Rejects when the disk is full. */
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the connection attempt fails. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /** Absolute base URL of the Highbeam server, without a trailing slash. */
  serverUrl: string;
  /** Transport under the axios client; axios chooses one when undefined. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export type DriveStatus = 'green' | 'amber' | 'red' | 'noGps';

/** Display-ready values for the widgets and the Live Activity. */
export interface WidgetSnapshot {
  status: DriveStatus;
  /** Whole speed in the driver's unit, or a dash when unknown. */
  speedText: string;
  unitText: string;
  /** The next target's label, or a sentence such as "No cameras nearby". */
  headline: string;
  distanceText: string | null;
  limitText: string | null;
  updatedAtMs: number;
}

export interface Widget {
  /** Called about once a second, and with null when drive mode ends. The adapter throttles. */
  publishSnapshot(snapshot: WidgetSnapshot | null): void;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
}

export type OperatingSystem = 'ios' | 'android';

export interface Device {
  os: OperatingSystem;
  appVersion: string;
  /** The road speed unit of the phone's region setting. */
  regionSpeedUnit: SpeedUnit;
  createUuid(): string;
}

export interface PushMessage {
  tile: string;
  kind: 'cameras' | 'events';
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface Platform {
  backgroundTask: BackgroundTask;
  clock: Clock;
  connectivity: Connectivity;
  device: Device;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationProvider;
  MapView: MapComponent;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  push?: PushService;
  sharing: Sharing;
  speech: Speech;
  storage: KeyValueStorage;
  widget: Widget;
}
