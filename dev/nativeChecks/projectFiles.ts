// The app's files as an in-memory map, which the static checks read.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'packages/mobile');

export const ADAPTER_DIRECTORY = 'src/platform/native';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/highbeam';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_MODULE_PATH = `${KOTLIN_DIRECTORY}/device/HighbeamDeviceModule.kt`;
export const IOS_MODULE_PATH = 'ios/Highbeam/Device/HighbeamDeviceModule.mm';
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST_PATH = 'ios/Highbeam/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Highbeam.xcodeproj/project.pbxproj';

const SKIPPED_NAME_PATTERN =
  /^(\..*|__tests__|build|node_modules|Pods|vendor|xcuserdata)$/;

/** File contents by POSIX path, relative to packages/mobile. */
export type ProjectFiles = ReadonlyMap<string, string>;

function listFilePaths(directory: string): string[] {
  return readdirSync(path.join(MOBILE_DIRECTORY, directory), {
    withFileTypes: true,
  })
    .filter(entry => !SKIPPED_NAME_PATTERN.test(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      return entry.isDirectory() ? listFilePaths(entryPath) : [entryPath];
    });
}

export function loadProjectFiles(): ProjectFiles {
  return new Map(
    listFilePaths('.').map(filePath => [
      filePath,
      readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'utf8'),
    ])
  );
}

export function getFileText(files: ProjectFiles, filePath: string): string {
  const text = files.get(filePath);
  if (text === undefined) throw new Error(`${filePath} does not exist`);
  return text;
}

export function findFilePaths(files: ProjectFiles, pattern: RegExp): string[] {
  return [...files.keys()].filter(filePath => pattern.test(filePath));
}

/** Returns the first capture group of every match of a global `pattern`. */
export function extractMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
