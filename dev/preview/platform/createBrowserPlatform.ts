// Assembles the stand-ins into the platform that the app is handed in a browser.

import type { Platform } from '../../../packages/mobile/src/platform/types';
import type { PreviewRegion } from '../../server/devResources';
import type { DrivePlayer } from '../../simulation/drivePlayer';
import { createLocalPush } from '../../simulation/localPush';
import { createMapView } from '../map/createMapView';
import type { LogActivity, PhoneStore } from '../phone/phoneState';
import { getStoragePrefix } from '../phone/savedPhone';
import { createBackgroundTask } from './backgroundTask';
import type { SimulatedClock } from './clock';
import { createConnectivity } from './connectivity';
import { createDevice } from './device';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createSharing } from './sharing';
import { createSpeech } from './speech';
import { createStorage } from './storage';

const MAX_ACTIVITY_ENTRY_COUNT = 500;

interface BrowserPlatformOptions {
  region: PreviewRegion;
  store: PhoneStore;
  clock: SimulatedClock;
  player: DrivePlayer;
  initialUrl: string | null;
}

export type BrowserPlatform = ReturnType<typeof createBrowserPlatform>;

export function createBrowserPlatform({
  region,
  store,
  clock,
  player,
  initialUrl,
}: BrowserPlatformOptions) {
  const logActivity: LogActivity = (kind, text, detail) => {
    const { activity } = store.getState();
    const id = (activity.at(-1)?.id ?? 0) + 1;
    const entry = { id, kind, text, detail, timeMs: clock.now() };
    store.setState({
      activity: [...activity, entry].slice(-MAX_ACTIVITY_ENTRY_COUNT),
    });
  };
  const { hasBaseMap, isMapAnimated } = store.getState();

  return {
    backgroundTask: createBackgroundTask(store),
    clock,
    connectivity: createConnectivity(store),
    device: createDevice(store.getState()),
    lifecycle: createLifecycle(store),
    links: createLinks(store, logActivity, initialUrl),
    location: createLocation(store, player),
    MapView: createMapView({
      hasBaseMap,
      isAnimated: isMapAnimated,
      hasOsmCredit: !region.isPracticeTown,
    }),
    network: createNetwork(store),
    notifications: createNotifications(store, logActivity),
    permissions: createPermissions(store),
    push: createLocalPush(),
    sharing: createSharing(logActivity),
    speech: createSpeech(store, logActivity, clock),
    storage: createStorage(`${getStoragePrefix(region.id)}app:`),
    widget: { publishSnapshot: widget => store.setState({ widget }) },
  } satisfies Platform;
}
