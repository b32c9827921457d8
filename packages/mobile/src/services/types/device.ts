// Services for local state and the device.

import type { LatLng } from '@highbeam/shared';
import type { Settings } from '../../config/settings';
import type {
  PermissionKind,
  PermissionStatus,
  SystemSettingsPage,
} from '../../platform/types';
import type { ReadonlyStore } from './store';

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  updateSettings(changes: Partial<Settings>): void;
}

/** The status also refreshes whenever the app returns to the foreground. */
export interface PermissionService {
  store: ReadonlyStore<PermissionStatus>;
  refreshStatus(): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(page: SystemSettingsPage): Promise<void>;
}

export interface ConnectionService {
  /** `isOnline` is false with no network, or when the server is unreachable. */
  store: ReadonlyStore<{ isOnline: boolean }>;
}

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

/** Holds one toast at a time; the view that shows it also dismisses it. */
export interface ToastService {
  store: ReadonlyStore<{ toast: Toast | null }>;
  showToast(toast: Toast): void;
  dismissToast(): void;
}

/** The position is the target's, so the entry outlives its tile. */
export interface AlertLogEntry extends LatLng {
  targetId: string;
  firedAtMs: number;
  /** True once the car has been 100 m beyond the alert distance. */
  hasLeftRange: boolean;
}

export interface AlertLogService {
  getEntries(): readonly AlertLogEntry[];
  saveEntries(entries: readonly AlertLogEntry[]): void;
}

export interface ExternalNavigator {
  id: string;
  name: string;
}

export interface HandoffService {
  listInstalledNavigators(): Promise<ExternalNavigator[]>;
  openNavigator(
    navigatorId: string,
    destination: LatLng & { label: string }
  ): Promise<void>;
}
