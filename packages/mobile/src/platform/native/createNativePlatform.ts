// Assembles the platform from the native adapters.

import { Platform as ReactNativePlatform } from 'react-native';
import type { Platform } from '../types';
import { openWebSocket } from '../webSocket';
import { createBackgroundTask } from './backgroundTask';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createLifecycle } from './lifecycle';
import { createLinks } from './links';
import { getRegionSpeedUnit, getVoiceLanguageTag } from './locale';
import { createLocationProvider } from './location';
import { GoogleMap } from './map/GoogleMap';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createSharing } from './sharing';
import { HighbeamDevice } from './specs/NativeHighbeamDevice';
import { createSpeech } from './speech';
import { createStorage } from './storage';
import { createWidget } from './widget';

/** Call once, at module scope: it registers the handlers for headless tasks. */
export function createNativePlatform(): Platform {
  const os = ReactNativePlatform.OS === 'ios' ? 'ios' : 'android';
  const { serverUrl, appVersion, regionCode, languageTag } =
    HighbeamDevice.getDeviceInfo();
  const clock = createClock(os);

  return {
    backgroundTask: createBackgroundTask(os, clock),
    clock,
    connectivity: createConnectivity(),
    device: {
      os,
      appVersion,
      // Lazy because loading the country borders would dominate start-up time,
      // and only a launch without stored settings reads it.
      get regionSpeedUnit() {
        return getRegionSpeedUnit(regionCode);
      },
      createUuid: () => HighbeamDevice.createUuid(),
    },
    lifecycle: createLifecycle(HighbeamDevice),
    links: createLinks(HighbeamDevice),
    location: createLocationProvider(),
    MapView: GoogleMap,
    network: {
      serverUrl: serverUrl.trim().replace(/\/+$/, ''),
      openSocket: openWebSocket,
    },
    notifications: createNotifications(os),
    permissions: createPermissions(os, HighbeamDevice),
    sharing: createSharing(),
    speech: createSpeech(os, HighbeamDevice, getVoiceLanguageTag(languageTag)),
    storage: createStorage(),
    widget: createWidget(os, HighbeamDevice),
  };
}
