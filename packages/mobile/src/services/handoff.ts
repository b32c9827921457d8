// Hands a destination to another navigation app.

import { formatPosition } from '@highbeam/shared';
import { createClientError } from './apiError';
import type { Device, Platform } from '../platform/types';
import type { ExternalNavigator, HandoffService } from './types';

interface NavigatorApp extends ExternalNavigator {
  /** The app is installed if the system can open this URL. */
  probeUrl: string;
  /** `position` is "lat,lng" and `label` is already URL-encoded. */
  buildUrl(position: string, label: string): string;
}

const WAZE: NavigatorApp = {
  id: 'waze',
  name: 'Waze',
  probeUrl: 'waze://',
  buildUrl: position => `waze://?ll=${position}&navigate=yes`,
};

/** Info.plist or AndroidManifest.xml must declare the scheme of each `probeUrl`. */
const NAVIGATOR_APPS: Record<Device['os'], NavigatorApp[]> = {
  ios: [
    {
      id: 'appleMaps',
      name: 'Apple Maps',
      probeUrl: 'maps://',
      buildUrl: position =>
        `https://maps.apple.com/?daddr=${position}&dirflg=d`,
    },
    {
      id: 'googleMaps',
      name: 'Google Maps',
      probeUrl: 'comgooglemaps://',
      buildUrl: position =>
        `comgooglemaps://?daddr=${position}&directionsmode=driving`,
    },
    WAZE,
  ],
  android: [
    {
      id: 'googleMaps',
      name: 'Google Maps',
      probeUrl: 'google.navigation:q=0,0',
      buildUrl: position => `google.navigation:q=${position}&mode=d`,
    },
    WAZE,
    {
      id: 'geo',
      name: 'Another map app',
      probeUrl: 'geo:0,0',
      buildUrl: (position, label) => `geo:${position}?q=${position}(${label})`,
    },
  ],
};

/** A geo: URL delimits its label with parentheses, so the label can hold none. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label.replace(/[()]/g, ''));
}

export function createHandoffService({
  device,
  links,
}: Pick<Platform, 'device' | 'links'>): HandoffService {
  const apps = NAVIGATOR_APPS[device.os];
  return {
    async listInstalledNavigators() {
      const canOpenByIndex = await Promise.all(
        apps.map(app => links.canOpenUrl(app.probeUrl).catch(() => false))
      );
      return apps
        .filter((_app, index) => canOpenByIndex[index])
        .map(({ id, name }) => ({ id, name }));
    },
    async openNavigator(navigatorId, destination) {
      const app = apps.find(({ id }) => id === navigatorId);
      if (!app)
        throw new Error(
          `Unknown navigatorId "${navigatorId}" on ${device.os}.`
        );
      try {
        await links.openUrl(
          app.buildUrl(
            formatPosition(destination),
            encodeLabel(destination.label)
          )
        );
      } catch {
        throw createClientError('navigator_unavailable');
      }
    },
  };
}
