// Replaces the region: its places in the database and its routing tiles on disk.
// Both are built beside the live data, which is untouched until both are ready.

import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { places, regionImports } from '../../db/schema';
import {
  activateTileDirectory,
  findActiveTileDirectory,
  removeInactiveTileDirectories,
} from '../routing/regionDirectory';
import { findValhallaLoadFailure } from '../routing/valhallaPackage';
import { createUnreadableFileError, RegionImportError } from './errors';
import { runImportSession, type ImportSession } from './importSession';
import { buildPlaceRecords } from './placeRecords';
import {
  buildStagedTables,
  publishStagedTables,
  stageRecords,
} from './placeTables';
import { buildRoutingTiles } from './routingTiles';
import { scanExtract, type LocatedFeature } from './scanExtract';
import { createDiskList } from './temporaryFiles';

export type ImportPhase = 'read' | 'places' | 'index' | 'tiles';

export interface ImportProgress {
  phase: ImportPhase;
  /** The completed part of the phase, from 0 to 1. */
  fraction: number;
}

export interface ImportOptions {
  filePath: string;
  /** The database must have been migrated. */
  databaseUrl: string;
  /** When null, no routing tiles are built. */
  regionDir: string | null;
  /** Does nothing when the database and `regionDir` already hold this file. */
  skipIfUnchanged?: boolean;
  onProgress?(progress: ImportProgress): void;
}

export interface ImportResult {
  isSkipped: boolean;
  placeCount: number;
  /** Set when tiles were requested but Valhalla cannot load on this machine. */
  routingUnavailableReason: string | null;
}

async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  } catch (error) {
    throw createUnreadableFileError(filePath, error);
  }
  return hash.digest('hex');
}

/** Tiles are built last, so this reports a wrong setting before the long phases. */
async function ensureWritableDirectory(regionDir: string): Promise<void> {
  try {
    await mkdir(regionDir, { recursive: true });
    await access(regionDir, constants.W_OK);
  } catch (cause) {
    throw new RegionImportError(
      `REGION_DIR is not a writable directory (${(cause as Error).message}).`,
      { cause }
    );
  }
}

async function isAlreadyImported(
  session: ImportSession,
  checksum: string,
  regionDir: string | null
): Promise<boolean> {
  const [lastImport] = await session.select().from(regionImports);
  if (lastImport?.checksum !== checksum) return false;
  if (regionDir === null) return true;
  const activeName = path.basename(findActiveTileDirectory(regionDir) ?? '');
  return lastImport.tileDirectoryName === activeName;
}

async function replaceRegion(
  session: ImportSession,
  checksum: string,
  { filePath, regionDir, onProgress }: ImportOptions
): Promise<void> {
  function startPhase(phase: ImportPhase) {
    const reportProgress = (fraction: number) =>
      onProgress?.({ phase, fraction });
    reportProgress(0);
    return reportProgress;
  }

  const buffer = createDiskList<LocatedFeature>();
  try {
    const { features, maxFeatureCount, localities } = await scanExtract(
      filePath,
      buffer,
      startPhase('read')
    );
    const reportLoadProgress = startPhase('places');
    await stageRecords(
      session,
      buildPlaceRecords(features, localities),
      recordCount => reportLoadProgress(recordCount / (maxFeatureCount || 1))
    );
    reportLoadProgress(1);
    await buildStagedTables(session, startPhase('index'));
    const tileDirectory =
      regionDir &&
      (await buildRoutingTiles(filePath, regionDir, startPhase('tiles')));

    await publishStagedTables(session, {
      checksum,
      tileDirectoryName: tileDirectory && path.basename(tileDirectory),
    });
    if (tileDirectory) await activateTileDirectory(tileDirectory);
  } finally {
    buffer.close();
    if (regionDir) await removeInactiveTileDirectories(regionDir);
  }
}

/** Throws RegionImportError when the extract or the tile build is at fault. */
export async function importRegion(
  options: ImportOptions
): Promise<ImportResult> {
  const checksum = await computeChecksum(options.filePath);
  const routingUnavailableReason =
    options.regionDir === null ? null : await findValhallaLoadFailure();
  const regionDir = routingUnavailableReason ? null : options.regionDir;
  if (regionDir) await ensureWritableDirectory(regionDir);

  return runImportSession(options.databaseUrl, async session => {
    const isSkipped =
      options.skipIfUnchanged === true &&
      (await isAlreadyImported(session, checksum, regionDir));
    if (!isSkipped) {
      await replaceRegion(session, checksum, { ...options, regionDir });
    }
    const placeCount = await session.$count(places);
    return { isSkipped, placeCount, routingUnavailableReason };
  });
}
