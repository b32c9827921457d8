// Bundles an entry point as a release build does, and inspects what went in.

import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { OperatingSystem } from '../../packages/mobile/src/platform/types';
import { runCommand, runReactNativeCli } from './commands';
import { REPOSITORY_ROOT } from './projectFiles';

const HERMESC_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);
const UNSHIPPED_PATH_PATTERN =
  /^(dev|e2e|bench|packages\/server|packages\/\w+\/test|packages\/.*\/__tests__)\//;

interface BundleOptions {
  platform: OperatingSystem;
  /** Absolute, or relative to the repository root. */
  entryPath: string;
  metroConfigPath: string;
  outputDirectory: string;
}

function compileBytecode(bundlePath: string): void {
  const args = [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ];
  runCommand(HERMESC_PATH, args, REPOSITORY_ROOT);
}

function buildBundle({
  platform,
  entryPath,
  metroConfigPath,
  outputDirectory,
}: BundleOptions) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Hermes builds skip minification.
    '--minify=false',
    `--config=${path.resolve(REPOSITORY_ROOT, metroConfigPath)}`,
    `--entry-file=${path.resolve(REPOSITORY_ROOT, entryPath)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    path.relative(REPOSITORY_ROOT, source)
  );
  return { bundlePath, modulePaths };
}

export function findUnshippedModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    UNSHIPPED_PATH_PATTERN.test(modulePath)
  );
}

export function checkReleaseBundle(
  platform: OperatingSystem,
  outputDirectory: string
): string[] {
  const { bundlePath, modulePaths } = buildBundle({
    platform,
    entryPath: 'packages/mobile/index.js',
    metroConfigPath: 'packages/mobile/metro.config.js',
    outputDirectory,
  });
  compileBytecode(bundlePath);
  return findUnshippedModules(modulePaths).map(
    modulePath => `The ${platform} release bundle contains ${modulePath}`
  );
}

/** Doubles as the positive control for the detection of dev/ modules. */
export function checkDevEntryBundle(outputDirectory: string): string[] {
  const entryPath = 'dev/phone/index.tsx';
  const { modulePaths } = buildBundle({
    platform: 'android',
    entryPath,
    metroConfigPath: 'dev/phone/metro.config.cjs',
    outputDirectory,
  });
  return findUnshippedModules(modulePaths).includes(entryPath)
    ? []
    : [`findUnshippedModules did not detect ${entryPath} in its own bundle`];
}
