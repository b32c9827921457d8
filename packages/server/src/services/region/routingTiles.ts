// Builds Valhalla's routing tiles from an .osm.pbf file.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { createTileDirectory } from '../routing/regionDirectory';
import { createValhallaConfig } from '../routing/valhallaConfig';
import { findValhallaBinaryDirectory } from '../routing/valhallaPackage';
import { RegionImportError } from './errors';

// The first builds the borders that give each road its driving side.
const BUILDER_NAMES = ['valhalla_build_admins', 'valhalla_build_tiles'];
const MAX_OUTPUT_LENGTH = 1000;

async function runBuilder(binaryPath: string, args: string[]): Promise<void> {
  const child = spawn(binaryPath, args, { stdio: ['ignore', 'pipe', 'pipe'] });
  let lastOutput = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      lastOutput = (lastOutput + text).slice(-MAX_OUTPUT_LENGTH);
    });
  }
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new RegionImportError(
      `${path.basename(binaryPath)} exited with ${signal ?? exitCode}. Its last output:\n${lastOutput}`
    );
  }
}

/** Returns a new tile directory in `regionDir`, which is not yet active. */
export async function buildRoutingTiles(
  filePath: string,
  regionDir: string,
  onProgress?: (fraction: number) => void
): Promise<string> {
  const binaryDirectory = await findValhallaBinaryDirectory();
  const tileDirectory = await createTileDirectory(regionDir);
  const { mjolnir } = createValhallaConfig(tileDirectory);
  const config = { mjolnir, logging: { type: 'std_out', color: false } };
  // The builders choose their parser by the file's extension.
  const linkPath = path.join(tileDirectory, 'extract.osm.pbf');
  await symlink(path.resolve(filePath), linkPath);

  for (const [index, name] of BUILDER_NAMES.entries()) {
    onProgress?.(index / BUILDER_NAMES.length);
    await runBuilder(path.join(binaryDirectory, name), [
      '--inline-config',
      JSON.stringify(config),
      linkPath,
    ]);
  }
  onProgress?.(1);
  await rm(linkPath);
  await rm(mjolnir.admin);
  return tileDirectory;
}
