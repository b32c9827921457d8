// `npm run check:native [-- --skip-bundles]`: checks the native projects without either SDK.

import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { checkAutolinking, loadAutolinkingConfig } from './autolinking';
import { checkDevEntryBundle, checkReleaseBundle } from './bundles';
import { checkModuleImplementations, runCodegen } from './codegen';
import { checkIdentifiers } from './identifiers';
import { checkAndroidManifest, checkInfoPlist } from './manifests';
import { checkPatches } from './patches';
import { loadProjectFiles, REPOSITORY_ROOT } from './projectFiles';
import {
  checkAndroidResources,
  checkManifestClasses,
  checkPackagePaths,
} from './references';
import { checkSourceSyntax, checkXmlSyntax } from './syntax';
import { checkXcodeProject } from './xcodeProject';

/** Returns one message per problem. */
type Check = () => string[] | Promise<string[]>;

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/nativeChecks');

const { values: options } = parseArgs({
  options: { 'skip-bundles': { type: 'boolean' } },
});
const files = loadProjectFiles();

const projectChecks: Record<string, Check> = {
  Patches: () => checkPatches(REPOSITORY_ROOT),
  'Kotlin and Swift syntax': () => checkSourceSyntax(files),
  'XML syntax': () => checkXmlSyntax(files),
  'Xcode project': () => checkXcodeProject(files),
  'Info.plist': () => checkInfoPlist(files),
  'Android manifest entries': () => checkAndroidManifest(files),
  'Android manifest classes': () => checkManifestClasses(files),
  'Android resources': () => checkAndroidResources(files),
  'Hoisted package paths': () => checkPackagePaths(files),
  'Shared identifiers': () => checkIdentifiers(files),
  Autolinking: () => checkAutolinking(files, loadAutolinkingConfig()),
  Codegen: () =>
    checkModuleImplementations(
      files,
      runCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'))
    ),
};

const bundleChecks: Record<string, Check> = {
  'Android release bundle': () =>
    checkReleaseBundle('android', path.join(OUTPUT_DIRECTORY, 'android')),
  'iOS release bundle': () =>
    checkReleaseBundle('ios', path.join(OUTPUT_DIRECTORY, 'ios')),
  'Phone dev entry bundle': () =>
    checkDevEntryBundle(path.join(OUTPUT_DIRECTORY, 'dev')),
};

async function collectProblems(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [String(error)];
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const checks = options['skip-bundles']
  ? projectChecks
  : { ...projectChecks, ...bundleChecks };
for (const [name, check] of Object.entries(checks)) {
  const problems = await collectProblems(check);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
