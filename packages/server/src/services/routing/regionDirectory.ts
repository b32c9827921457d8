// The layout of REGION_DIR: one tile directory per import, and a symbolic link,
// `current`, to the one that servers route on.

import { randomUUID } from 'node:crypto';
import { existsSync, realpathSync } from 'node:fs';
import { mkdir, readdir, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

const ACTIVE_LINK_NAME = 'current';
const TILE_DIRECTORY_PATTERN = /^tiles-[0-9a-f-]{36}$/;

/**
 * Returns null when no import has completed. It is synchronous so that a route
 * never waits behind password hashing in libuv's thread pool.
 */
export function findActiveTileDirectory(regionDir: string): string | null {
  const linkPath = path.join(regionDir, ACTIVE_LINK_NAME);
  return existsSync(linkPath) ? realpathSync.native(linkPath) : null;
}

export async function createTileDirectory(regionDir: string): Promise<string> {
  const tileDirectory = path.resolve(regionDir, `tiles-${randomUUID()}`);
  await mkdir(tileDirectory, { recursive: true });
  return tileDirectory;
}

/** Points `current` at `tileDirectory` with one atomic rename. */
export async function activateTileDirectory(
  tileDirectory: string
): Promise<void> {
  const { dir: regionDir, base: name } = path.parse(tileDirectory);
  const temporaryLinkPath = path.join(tileDirectory, ACTIVE_LINK_NAME);
  // A relative target lets the operator move or copy REGION_DIR.
  await symlink(name, temporaryLinkPath);
  await rename(temporaryLinkPath, path.join(regionDir, ACTIVE_LINK_NAME));
}

/** Removes the tiles of replaced and failed imports, and no other file. */
export async function removeInactiveTileDirectories(
  regionDir: string
): Promise<void> {
  if (!existsSync(regionDir)) return;
  const activeName = path.basename(findActiveTileDirectory(regionDir) ?? '');
  for (const name of await readdir(regionDir)) {
    if (TILE_DIRECTORY_PATTERN.test(name) && name !== activeName) {
      await rm(path.join(regionDir, name), { recursive: true });
    }
  }
}
