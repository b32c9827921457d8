// Checks that autolinking finds both projects and every dependency with native code.

import { existsSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './commands';
import {
  getFileText,
  REPOSITORY_ROOT,
  type ProjectFiles,
} from './projectFiles';

type PlatformEntries = Partial<Record<string, object | null>>;

interface AutolinkingConfig {
  project: PlatformEntries;
  dependencies: Partial<Record<string, { platforms: PlatformEntries }>>;
}

export function loadAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runReactNativeCli(['config']));
}

function listNativePackages(files: ProjectFiles): string[] {
  const { dependencies } = JSON.parse(getFileText(files, 'package.json'));
  return Object.keys(dependencies).filter(packageName =>
    existsSync(
      path.join(REPOSITORY_ROOT, 'node_modules', packageName, 'android/src')
    )
  );
}

export function checkAutolinking(
  files: ProjectFiles,
  config: AutolinkingConfig
): string[] {
  return ['android', 'ios'].flatMap(platform => {
    if (!config.project[platform])
      return [`Autolinking found no ${platform} project`];
    return listNativePackages(files)
      .filter(
        packageName => !config.dependencies[packageName]?.platforms[platform]
      )
      .map(packageName => `${packageName} is not linked on ${platform}`);
  });
}
