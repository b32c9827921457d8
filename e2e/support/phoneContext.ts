// Creates the browser context of one phone, from a spec's options.

import type { LatLng } from '@highbeam/shared';
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
} from '@playwright/test';
import {
  GRANTED_PERMISSIONS,
  INITIAL_DEVICE_STATE,
  type DeviceState,
} from '../../dev/preview/phone/phoneState';
import {
  getSavedPhoneKey,
  type SavedPhone,
} from '../../dev/preview/phone/savedPhone';
import type { Settings } from '../../packages/mobile/src/config/settings';
import type { PermissionStatus } from '../../packages/mobile/src/platform/types';
import { START } from './positions';
import { TEST_REGION_ID, type AppServer } from './servers';

type DeviceOptions = Partial<
  Pick<
    DeviceState,
    'os' | 'regionSpeedUnit' | 'network' | 'installedUrlSchemes' | 'hasBaseMap'
  >
>;
type DisplayOptions = Pick<
  BrowserContextOptions,
  'colorScheme' | 'viewport' | 'deviceScaleFactor' | 'hasTouch'
>;

export interface PhoneOptions extends DeviceOptions, DisplayOptions {
  /** By default onboarding is done, the battery warning seen and every permission granted. */
  isFreshInstall?: boolean;
  permissions?: Partial<PermissionStatus>;
  settings?: Partial<Settings>;
  position?: LatLng;
  /** Signed in before the first screen, which needs the network. */
  user?: { email: string; password: string };
  /** Starts drive mode without going through a screen. */
  isDriveModeOn?: boolean;
  server?: AppServer;
}

/** Runs in the browser, before each page's own scripts. */
function storeOnFirstLoad({ key, value }: { key: string; value: string }) {
  if (location.protocol !== 'http:' || localStorage.getItem('hasLoaded'))
    return;
  localStorage.setItem('hasLoaded', 'true');
  localStorage.setItem(key, value);
}

export async function createPhoneContext(
  browser: Browser,
  origin: string,
  {
    isFreshInstall = false,
    permissions,
    settings,
    position = START,
    user,
    colorScheme = 'light',
    viewport = { width: 390, height: 844 },
    deviceScaleFactor,
    hasTouch,
    ...deviceOptions
  }: Omit<PhoneOptions, 'server' | 'isDriveModeOn'>
): Promise<BrowserContext> {
  const defaultPermissions = isFreshInstall
    ? INITIAL_DEVICE_STATE.permissions
    : GRANTED_PERMISSIONS;
  const savedPhone: SavedPhone = {
    device: {
      isSoundOn: false,
      hasBaseMap: false,
      isMapAnimated: false,
      permissions: { ...defaultPermissions, ...permissions },
      ...deviceOptions,
    },
    player: { position },
    launch: {
      credentials: user && { email: user.email, password: user.password },
      settings: {
        hasCompletedOnboarding: !isFreshInstall,
        hasSeenBatteryWarning: !isFreshInstall,
        ...settings,
      },
    },
  };
  const context = await browser.newContext({
    baseURL: origin,
    colorScheme,
    viewport,
    deviceScaleFactor,
    hasTouch,
  });
  await context.addInitScript(storeOnFirstLoad, {
    key: getSavedPhoneKey(TEST_REGION_ID),
    value: JSON.stringify(savedPhone),
  });
  return context;
}
