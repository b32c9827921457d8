// Access to the optional @valhallajs/valhallajs package and its command line.

import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

/** Rejects, with a message that names the remedy, where it cannot load. */
export async function loadValhalla() {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new Error(
      `Valhalla cannot load (${reason}). It runs on Apple Silicon, and on Linux with libbsd0 installed; elsewhere, set VALHALLA_URL.`,
      { cause: error }
    );
  }
}

/** Returns null where Valhalla loads. */
export function findValhallaLoadFailure(): Promise<string | null> {
  return loadValhalla().then(
    () => null,
    (error: Error) => error.message
  );
}

/** Asks the package's `valhalla` command where its executables are. */
export async function findValhallaBinaryDirectory(): Promise<string> {
  const packageDirectory = path.dirname(
    createRequire(import.meta.url).resolve('@valhallajs/valhallajs')
  );
  const manifest: { bin: { valhalla: string } } = JSON.parse(
    await readFile(path.join(packageDirectory, 'package.json'), 'utf8')
  );
  const { stdout } = await promisify(execFile)(process.execPath, [
    path.join(packageDirectory, manifest.bin.valhalla),
    'print_bin_path',
  ]);
  return stdout.trim();
}
