// Starts the simulated phone and the app on it. A page load is one app process.

import { createStore } from 'zustand/vanilla';
import {
  createRuntime,
  type Runtime,
} from '../../../packages/mobile/src/drive/runtime';
import type {
  PermissionStatus,
  Platform,
} from '../../../packages/mobile/src/platform/types';
import type { Destination } from '../../../packages/mobile/src/services/types';
import type { PreviewRegion } from '../../server/devResources';
import {
  createDrivePlayer,
  type DrivePlayer,
} from '../../simulation/drivePlayer';
import { createRouteDrive } from '../../simulation/routeDrive';
import { createSimulatedClock } from '../platform/clock';
import {
  createBrowserPlatform,
  type BrowserPlatform,
} from '../platform/createBrowserPlatform';
import {
  INITIAL_DEVICE_STATE,
  INITIAL_PROCESS_STATE,
  type PhoneState,
  type PhoneStore,
} from './phoneState';
import {
  erasePhone,
  loadSavedPhone,
  savePhone,
  type LaunchOptions,
} from './savedPhone';

export interface SimulatedPhone {
  region: PreviewRegion;
  store: PhoneStore;
  player: DrivePlayer;
  platform: BrowserPlatform;
  runtime: Promise<Runtime>;
  setPermissions(changes: Partial<PermissionStatus>): Promise<void>;
  /** Makes a route from the car the app's active route. Rejects with `ApiError`. */
  startRoute(destination: Destination): Promise<void>;
  /** Loads the app's active route into the player. */
  loadActiveRoute(): Promise<void>;
  /** Runs timers as fast as the app and the server keep up, until `isDone`. */
  fastForwardUntil(isDone: () => boolean): Promise<void>;
  /** Kills the app and starts it again. */
  restartApp(launch?: LaunchOptions): void;
  /** Returns to a fresh install on a new phone. */
  resetPhone(): void;
}

declare global {
  interface Window {
    /** Set by the phone page, for the simulator and the browser tests. */
    phone?: SimulatedPhone;
  }
}

async function launchApp(
  platform: Platform,
  { settings, credentials }: LaunchOptions
): Promise<Runtime> {
  const runtime = await createRuntime(platform);
  if (settings) runtime.services.settings.updateSettings(settings);
  if (credentials) await runtime.services.session.signIn(credentials);
  return runtime;
}

export function startPhone(region: PreviewRegion): SimulatedPhone {
  const saved = loadSavedPhone(region.id);
  const store = createStore<PhoneState>(() => ({
    ...INITIAL_DEVICE_STATE,
    ...saved.device,
    ...INITIAL_PROCESS_STATE,
  }));
  const clock = createSimulatedClock(saved.clock);
  const player = createDrivePlayer(clock, {
    position: region.center,
    ...saved.player,
  });
  if (!saved.player && region.drives.length > 0) {
    player.loadDrive(region.drives[0]);
  }
  const platform = createBrowserPlatform({
    region,
    store,
    clock,
    player,
    initialUrl: saved.launch?.url ?? null,
  });
  const runtime = launchApp(platform, saved.launch ?? {});

  let nextLaunch: LaunchOptions | undefined;
  let shouldErase = false;
  window.addEventListener('pagehide', () => {
    if (shouldErase) return erasePhone(region.id);
    savePhone(region.id, {
      device: store.getState(),
      player: player.store.getState(),
      clock: clock.getState(),
      launch: nextLaunch,
    });
  });

  return {
    region,
    store,
    player,
    platform,
    runtime,
    async setPermissions(changes) {
      const { permissions, screen } = store.getState();
      store.setState({ permissions: { ...permissions, ...changes } });
      // On a device the app would now return from the system settings and refresh.
      if (screen === 'app') {
        await (await runtime).services.permissions.refreshStatus();
      }
    },
    async startRoute(destination) {
      const { routes } = (await runtime).services;
      const { position, headingDeg } = player.store.getState();
      const plan = await routes.planRoute(
        { ...position, headingDeg },
        destination
      );
      routes.setActiveRoute(plan.route);
    },
    async loadActiveRoute() {
      const { activeRoute } = (await runtime).services.routes.store.getState();
      if (!activeRoute) throw new Error('loadActiveRoute: no route is active');
      const { speedKmh } = player.store.getState();
      player.loadDrive(
        createRouteDrive(activeRoute, speedKmh, region.tunnelLines)
      );
    },
    async fastForwardUntil(isDone) {
      const wasFrozen = clock.getState().frozenAtMs !== null;
      clock.setFrozen(true);
      // Painting the frames in between would cost more than running the app.
      document.body.style.opacity = '0';
      await platform.network.waitForIdle();
      while (!isDone()) {
        clock.runNextTimer();
        await platform.network.waitForIdle();
      }
      document.body.style.opacity = '';
      clock.setFrozen(wasFrozen);
    },
    restartApp(launch) {
      nextLaunch = launch;
      location.reload();
    },
    resetPhone() {
      shouldErase = true;
      location.reload();
    },
  };
}
