// Checks that every patch matches its package's version and has been applied.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './commands';

function checkPatch(rootDirectory: string, fileName: string): string[] {
  // patch-package names a patch `[@scope+]name+version.patch`.
  const nameParts = path.basename(fileName, '.patch').split('+');
  const patchVersion = nameParts.pop();
  const packageJsonPath = path.join(
    rootDirectory,
    'node_modules',
    ...nameParts,
    'package.json'
  );
  const { version } = JSON.parse(readFileSync(packageJsonPath, 'utf8')) as {
    version: string;
  };
  if (version !== patchVersion)
    return [`${fileName} does not match the installed version ${version}`];

  try {
    runCommand(
      'git',
      ['apply', '--reverse', '--check', `patches/${fileName}`],
      rootDirectory
    );
    return [];
  } catch (error) {
    return [`${fileName} is not applied: ${error}`];
  }
}

export function checkPatches(rootDirectory: string): string[] {
  return readdirSync(path.join(rootDirectory, 'patches'))
    .filter(fileName => fileName.endsWith('.patch'))
    .flatMap(fileName => checkPatch(rootDirectory, fileName));
}
