// A complete in-memory `Platform`. It imports neither Jest nor React Native, so
// Vitest and the benchmarks use it too.

import type { MapComponent } from '../src/platform/mapTypes';
import type {
  Device,
  PermissionStatus,
  Platform,
  PushService,
} from '../src/platform/types';
import { randomUUID } from 'node:crypto';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createTestClock, type TestClock } from './testClock';
import {
  createTestLifecycle,
  createTestLinks,
  createTestLocation,
  createTestPermissions,
  type TestLifecycle,
  type TestLinks,
  type TestLocation,
  type TestPermissions,
} from './testInputs';
import {
  createTestNetwork,
  type Backend,
  type TestNetwork,
} from './testNetwork';
import {
  createTestBackgroundTask,
  createTestNotifications,
  createTestSharing,
  createTestSpeech,
  createTestWidget,
  type TestBackgroundTask,
  type TestNotifications,
  type TestSharing,
  type TestSpeech,
  type TestWidget,
} from './testOutputs';
import { createTestStorage, type TestStorage } from './testStorage';

/** By default the app is in the foreground, online and has every permission. */
export interface TestPlatformOptions {
  /** Receives the traffic in place of `server`, such as a real server's proxy. */
  backend?: Backend;
  device?: Partial<Device>;
  initialUrl?: string | null;
  isConnected?: boolean;
  isForeground?: boolean;
  MapView?: MapComponent;
  nowMs?: number;
  permissions?: Partial<PermissionStatus>;
  push?: PushService;
  /** Pass one server to several platforms to simulate several phones. */
  server?: FakeServer;
  storedRows?: Record<string, string>;
}

export interface ResourceCounts {
  watchCount: number;
  timerCount: number;
  socketCount: number;
  backgroundTaskCount: number;
}

export interface TestPlatform extends Platform {
  backgroundTask: TestBackgroundTask;
  clock: TestClock;
  lifecycle: TestLifecycle;
  links: TestLinks;
  location: TestLocation;
  network: TestNetwork;
  notifications: TestNotifications;
  permissions: TestPermissions;
  server: FakeServer;
  sharing: TestSharing;
  speech: TestSpeech;
  storage: TestStorage;
  widget: TestWidget;
  countActiveResources(): ResourceCounts;
  /**
   * Kills the app and returns the platform of its next launch, with the same
   * storage, time, permissions, connectivity and server.
   */
  restartApp(options?: TestPlatformOptions): TestPlatform;
}

export const NO_ACTIVE_RESOURCES: ResourceCounts = {
  watchCount: 0,
  timerCount: 0,
  socketCount: 0,
  backgroundTaskCount: 0,
};

export function createTestPlatform(
  options: TestPlatformOptions = {}
): TestPlatform {
  const server = options.server ?? createFakeServer();
  const backgroundTask = createTestBackgroundTask();
  const clock = createTestClock(options.nowMs);
  const location = createTestLocation();
  const network = createTestNetwork(
    options.backend ?? server,
    options.isConnected
  );
  const permissions = createTestPermissions(options.permissions);
  const storage = createTestStorage(options.storedRows);

  return {
    backgroundTask,
    clock,
    connectivity: network,
    device: {
      os: 'android',
      appVersion: '1.0.0',
      regionSpeedUnit: 'kmh',
      createUuid: () => randomUUID(),
      ...options.device,
    },
    lifecycle: createTestLifecycle(options.isForeground),
    links: createTestLinks(options.initialUrl),
    location,
    MapView: options.MapView ?? (() => null),
    network,
    notifications: createTestNotifications(),
    permissions,
    push: options.push,
    server,
    sharing: createTestSharing(),
    speech: createTestSpeech(clock),
    storage,
    widget: createTestWidget(),
    countActiveResources: () => ({
      watchCount: location.getWatchCount(),
      timerCount: clock.getTimerCount(),
      socketCount: network.getOpenSocketCount(),
      backgroundTaskCount: backgroundTask.isRunning ? 1 : 0,
    }),
    restartApp(nextOptions) {
      network.shutDown();
      return createTestPlatform({
        ...options,
        initialUrl: null,
        isConnected: network.isConnected(),
        isForeground: true,
        nowMs: clock.now(),
        permissions: permissions.status,
        server,
        storedRows: Object.fromEntries(storage.rows),
        ...nextOptions,
      });
    },
  };
}
