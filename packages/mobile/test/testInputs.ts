// Device inputs that a test controls: location, permissions, lifecycle and links.

import type {
  Fix,
  Lifecycle,
  Links,
  LocationErrorCode,
  LocationProvider,
  PermissionKind,
  PermissionResult,
  Permissions,
  PermissionStatus,
  SystemSettingsPage,
} from '../src/platform/types';
import { createEmitter } from '../src/services/emitter';

export interface TestLocation extends LocationProvider {
  emitFix(fix: Fix): void;
  emitError(code: LocationErrorCode): void;
  getWatchCount(): number;
}

export function createTestLocation(): TestLocation {
  const fixes = createEmitter<Fix>();
  const errors = createEmitter<LocationErrorCode>();
  return {
    watchPosition(onFix, onError) {
      if (fixes.getListenerCount() > 0) {
        throw new Error('watchPosition was called while a watch is active.');
      }
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      return () =>
        subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    },
    emitFix: fixes.emit,
    emitError: errors.emit,
    getWatchCount: fixes.getListenerCount,
  };
}

export interface TestPermissions extends Permissions {
  status: PermissionStatus;
  /** The user's answer to each system prompt; the default is `granted`. */
  promptAnswers: Partial<Record<PermissionKind, PermissionResult>>;
  requestedKinds: PermissionKind[];
  openedPages: SystemSettingsPage[];
  /** Changes the status silently, as the system settings do. */
  setStatus(changes: Partial<PermissionStatus>): void;
}

export function createTestPermissions(
  initialStatus: Partial<PermissionStatus> = {}
): TestPermissions {
  const permissions: TestPermissions = {
    status: {
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      isLocationPrecise: true,
      areLocationServicesEnabled: true,
      ...initialStatus,
    },
    promptAnswers: {},
    requestedKinds: [],
    openedPages: [],
    setStatus(changes) {
      permissions.status = { ...permissions.status, ...changes };
    },
    getStatus: async () => ({ ...permissions.status }),
    async requestPermission(kind) {
      permissions.requestedKinds.push(kind);
      if (permissions.status[kind] === 'denied') {
        const answer = permissions.promptAnswers[kind] ?? 'granted';
        permissions.setStatus({ [kind]: answer });
      }
      return permissions.getStatus();
    },
    async openSettings(page) {
      permissions.openedPages.push(page);
    },
  };
  return permissions;
}

export interface TestLifecycle extends Lifecycle {
  isKeptAwake: boolean;
  setForeground(isForeground: boolean): void;
}

export function createTestLifecycle(
  isInitiallyForeground = true
): TestLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = isInitiallyForeground;
  const lifecycle: TestLifecycle = {
    isKeptAwake: false,
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setKeepAwake(isEnabled) {
      lifecycle.isKeptAwake = isEnabled;
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      changes.emit(isForeground);
    },
  };
  return lifecycle;
}

export interface TestLinks extends Links {
  /** URL schemes, without the colon, that an installed app opens. */
  installedSchemes: Set<string>;
  openedUrls: string[];
  emitUrl(url: string): void;
}

export function createTestLinks(initialUrl: string | null = null): TestLinks {
  const urls = createEmitter<string>();
  const links: TestLinks = {
    installedSchemes: new Set(['https']),
    openedUrls: [],
    emitUrl: urls.emit,
    getInitialUrl: async () => initialUrl,
    onUrl: urls.subscribe,
    canOpenUrl: async url => links.installedSchemes.has(url.split(':')[0]),
    async openUrl(url) {
      if (!(await links.canOpenUrl(url))) {
        throw new Error(`No installed app opens the URL ${url}.`);
      }
      links.openedUrls.push(url);
    },
  };
  return links;
}
