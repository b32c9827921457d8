// Checks the manifest entries whose absence builds cleanly but breaks a drive or leaks data.

import plist, { type PlistObject } from 'plist';
import {
  getFileText,
  INFO_PLIST_PATH,
  MANIFEST_PATH,
  type ProjectFiles,
} from './projectFiles';

const REQUIRED_MANIFEST_ENTRIES = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.POST_NOTIFICATIONS',
  'android.intent.action.TTS_SERVICE',
  'android:foregroundServiceType="location"',
  'tools:replace="android:foregroundServiceType"',
  'android:allowBackup="false"',
  'android:dataExtractionRules=',
  'android:usesCleartextTraffic="${usesCleartextTraffic}"',
];
const REQUIRED_INFO_KEYS = [
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSSupportsLiveActivities',
  'UIApplicationSceneManifest',
];
const REQUIRED_BACKGROUND_MODES = ['audio', 'location'];

export function checkAndroidManifest(files: ProjectFiles): string[] {
  const manifest = getFileText(files, MANIFEST_PATH);
  return REQUIRED_MANIFEST_ENTRIES.filter(
    entry => !manifest.includes(entry)
  ).map(entry => `${MANIFEST_PATH} lacks ${entry}`);
}

export function checkInfoPlist(files: ProjectFiles): string[] {
  const info = plist.parse(getFileText(files, INFO_PLIST_PATH)) as PlistObject;
  const backgroundModes = (info.UIBackgroundModes ?? []) as string[];
  const problems = [
    ...REQUIRED_INFO_KEYS.filter(key => !info[key]).map(
      key => `${INFO_PLIST_PATH} lacks ${key}`
    ),
    ...REQUIRED_BACKGROUND_MODES.filter(
      mode => !backgroundModes.includes(mode)
    ).map(mode => `${INFO_PLIST_PATH} lacks the background mode ${mode}`),
  ];
  if (info.NSAppTransportSecurity) {
    problems.push(
      `${INFO_PLIST_PATH} sets NSAppTransportSecurity, which would apply to release builds`
    );
  }
  return problems;
}
