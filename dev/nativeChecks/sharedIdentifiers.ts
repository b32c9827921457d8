// The identifiers that TypeScript, Kotlin, Swift and the manifests each spell out.

import {
  ADAPTER_DIRECTORY,
  INFO_PLIST_PATH,
  IOS_MODULE_PATH,
  KOTLIN_DIRECTORY,
  KOTLIN_MODULE_PATH,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
  XCODE_PROJECT_PATH,
} from './projectFiles';

/** Each pattern is applied to the captures of the one before it, starting with the file's text. */
export type IdentifierSource = [filePath: string, ...patterns: RegExp[]];

const SPEC_PATH = `${ADAPTER_DIRECTORY}/specs/NativeHighbeamDevice.ts`;
const TYPES_PATH = 'src/platform/types.ts';
const COMMANDS_PATH = 'src/drive/loop/driveCommands.ts';
const HANDOFF_PATH = 'src/services/handoff.ts';
const SWIFT_SNAPSHOT_PATH = 'ios/Shared/WidgetSnapshot.swift';
const KOTLIN_SNAPSHOT_PATH = `${KOTLIN_DIRECTORY}/widget/WidgetSnapshot.kt`;
const WIDGET_VIEWS_PATH = `${KOTLIN_DIRECTORY}/widget/WidgetViews.kt`;

const DRIVE_LINK = /(\w+:\/\/drive\/\w+)/g;
const APP_GROUP = /\b(group\.[\w.]+)/g;
const PLIST_STRING = /<string>(.*?)</g;
const PROBE_SCHEME = /probeUrl: '([a-z.]+):/g;

export const SHARED_IDENTIFIERS: Record<string, IdentifierSource[]> = {
  'root component name': [
    ['app.json', /"name": "(\w+)"/g],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName.*"(\w+)"/g],
    ['ios/Highbeam/AppDelegate.swift', /withModuleName: "(\w+)"/g],
  ],
  'application ID': [
    ['android/app/build.gradle', /(?:applicationId|namespace) = "(.+)"/g],
    [`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`, /targetPackage="(.+?)"/g],
    [
      XCODE_PROJECT_PATH,
      /PRODUCT_BUNDLE_IDENTIFIER = "?(.+?)(?:\.widget)?"?;/g,
    ],
  ],
  'app version': [
    ['package.json', /"version": "(.+)"/g],
    ['ios/Config/Base.xcconfig', /MARKETING_VERSION = (.+)/g],
  ],
  'iOS deployment target': [
    ['ios/Config/Base.xcconfig', /DEPLOYMENT_TARGET = (.+)/g],
    ['ios/Podfile', /deployment_target = '(.+)'/g],
  ],
  'native module name': [
    [SPEC_PATH, /getEnforcing<Spec>\('(\w+)'/g],
    ['package.json', /"modulesProvider": \{\s*"(\w+)"/g],
    [IOS_MODULE_PATH, /moduleName\s*\{\s*return @"(\w+)"/g],
  ],
  'iOS module class': [
    ['package.json', /"modulesProvider": \{\s*"\w+": "(\w+)"/g],
    [IOS_MODULE_PATH, /@implementation (\w+)/g],
  ],
  'codegen Java package': [
    ['package.json', /"javaPackageName": "(.+)"/g],
    [KOTLIN_MODULE_PATH, /import (.+)\.Native\w+Spec/g],
  ],
  'device info fields': [
    [SPEC_PATH, /type DeviceInfo = \{(.*?)\}/gs, /(\w+): string/g],
    [KOTLIN_MODULE_PATH, /putString\("(\w+)"/g],
    ['ios/Highbeam/Device/DeviceInfo.swift', /"(\w+)": /g],
  ],
  // The widgets read `staleAtMs` in place of `updatedAtMs`.
  'widget snapshot fields': [
    [
      TYPES_PATH,
      /interface WidgetSnapshot \{(.*?)\}/gs,
      /^ {2}(?!updatedAtMs)(\w+):/gm,
    ],
    [KOTLIN_SNAPSHOT_PATH, /fields\.get\w*String\("(\w+)"/g],
    [SWIFT_SNAPSHOT_PATH, /let (?!staleAtMs)(\w+):/g],
  ],
  'widget stale time field': [
    [
      `${ADAPTER_DIRECTORY}/widget.ts`,
      /interface StoredSnapshot.*?(\w+): number/gs,
    ],
    [KOTLIN_SNAPSHOT_PATH, /getLong\("(\w+)"/g],
    [SWIFT_SNAPSHOT_PATH, /let (\w+): Double/g],
  ],
  'drive statuses': [
    [TYPES_PATH, /type DriveStatus =(.*?);/gs, /'(\w+)'/g],
    [WIDGET_VIEWS_PATH, /"(\w+)" ->/g],
    [SWIFT_SNAPSHOT_PATH, /case (\w+)/g],
  ],
  'app group': [
    ['ios/Shared/SnapshotStore.swift', APP_GROUP],
    ['ios/Highbeam/Highbeam.entitlements', APP_GROUP],
    ['ios/HighbeamWidget/HighbeamWidget.entitlements', APP_GROUP],
  ],
  'link scheme': [
    [COMMANDS_PATH, /(\w+):\/\/drive/g],
    [MANIFEST_PATH, /BROWSABLE.*?android:scheme="(.+?)"/gs],
    [INFO_PLIST_PATH, /CFBundleURLSchemes(.*?)<\/array>/gs, PLIST_STRING],
  ],
  'drive links': [
    [COMMANDS_PATH, DRIVE_LINK],
    ['src/config/automationGuides.ts', DRIVE_LINK],
    [`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`, DRIVE_LINK],
    [INFO_PLIST_PATH, DRIVE_LINK],
    ['ios/Shared/DriveLink.swift', DRIVE_LINK],
  ],
  'widget start link': [
    [COMMANDS_PATH, /START_URL = '(.+)'/g],
    [WIDGET_VIEWS_PATH, DRIVE_LINK],
  ],
  'iOS navigator schemes': [
    [HANDOFF_PATH, /(const WAZE.*?\};|ios: \[.*?\],)/gs, PROBE_SCHEME],
    [
      INFO_PLIST_PATH,
      /LSApplicationQueriesSchemes(.*?)<\/array>/gs,
      PLIST_STRING,
    ],
  ],
  'Android navigator schemes': [
    [HANDOFF_PATH, /(const WAZE.*?\};|android: \[.*?\],)/gs, PROBE_SCHEME],
    [MANIFEST_PATH, /<queries>(.*)<\/queries>/gs, /android:scheme="(.+?)"/g],
  ],
  'chime names': [
    [`${ADAPTER_DIRECTORY}/speech.ts`, /'(chime_\w+)'/g],
    [`${KOTLIN_DIRECTORY}/device/AlertAudio.kt`, /"(chime_\w+)"/g],
    [XCODE_PROJECT_PATH, /(\w+)\.wav in Resources/g],
  ],
  'accuracy purpose key': [
    [`${ADAPTER_DIRECTORY}/iosPermissions.ts`, /PURPOSE_KEY = '(\w+)'/g],
    [INFO_PLIST_PATH, /TemporaryUsageDescriptionDictionary.*?<key>(\w+)/gs],
  ],
  'server URL key': [
    [
      'ios/Highbeam/Device/DeviceInfo.swift',
      /"serverUrl": readBundleString\("(\w+)"/g,
    ],
    [INFO_PLIST_PATH, /<key>(\w+)<\/key>\s*<string>\$\(HIGHBEAM_SERVER_URL/g],
  ],
  'Maps API key name': [
    ['ios/Highbeam/AppDelegate.swift', /provideAPIKey.*"(\w+)"/g],
    [INFO_PLIST_PATH, /<key>(\w+)<\/key>\s*<string>\$\(HIGHBEAM_MAPS_API_KEY/g],
  ],
};
