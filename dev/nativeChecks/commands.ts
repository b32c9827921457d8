// Runs the command-line tools that the checks use.

import { spawnSync } from 'node:child_process';
import { MOBILE_DIRECTORY } from './projectFiles';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns standard output. Throws with both streams if the command fails. */
export function runCommand(
  command: string,
  args: string[],
  cwd: string
): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) throw error;
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with ${status}\n${stdout}${stderr}`
    );
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(
    'npx',
    ['--no', '--', 'react-native', ...args],
    MOBILE_DIRECTORY
  );
}
