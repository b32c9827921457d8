// `npm run region:import`: loads an .osm.pbf extract for search and routing.

import path from 'node:path';
import { SingleBar } from 'cli-progress';
import { readSettings, SettingsError } from '../config/settings';
import { findPostgresError, isDatabaseUnavailable } from '../db/errors';
import { migrateDatabase } from '../db/migrate';
import { RegionImportError } from '../services/region/errors';
import {
  importRegion,
  type ImportPhase,
  type ImportProgress,
  type ImportResult,
} from '../services/region/importRegion';

const IF_CHANGED_FLAG = '--if-changed';
const USAGE = `Usage: npm run region:import -- FILE.osm.pbf [${IF_CHANGED_FLAG}]
To import several extracts, join them first with "osmium merge".`;

const PHASE_LABELS: Record<ImportPhase, string> = {
  read: 'Reading the extract',
  places: 'Loading places',
  index: 'Indexing places',
  tiles: 'Building routing tiles',
};

function createProgressDisplay() {
  const bar = new SingleBar({
    format: '[{bar}] {percentage}% {label}, {duration_formatted}',
    // The default turns line wrapping off, and Ctrl-C would leave it so.
    linewrap: null,
    noTTYOutput: !process.stderr.isTTY,
    notTTYSchedule: 30_000,
  });
  let currentPhase: ImportPhase | null = null;
  return {
    showProgress({ phase, fraction }: ImportProgress) {
      if (phase !== currentPhase) {
        currentPhase = phase;
        bar.stop();
        bar.start(1, 0, { label: PHASE_LABELS[phase] });
      }
      bar.update(fraction);
    },
    close: () => bar.stop(),
  };
}

function describeResult(result: ImportResult, regionDir: string | null) {
  if (result.isSkipped) return 'This file is already imported.';
  const summary = `Places imported: ${result.placeCount.toLocaleString('en')}.`;
  const skipReason = regionDir
    ? result.routingUnavailableReason
    : 'REGION_DIR is not set.';
  return skipReason
    ? `${summary} No routing tiles were built: ${skipReason}`
    : `${summary} The routing tiles are in ${regionDir}.`;
}

/** Returns null for an unexpected error, whose stack trace is worth showing. */
function describeFailure(error: unknown): string | null {
  if (error instanceof SettingsError) return error.message;
  if (error instanceof RegionImportError) {
    return `${error.message}\nThe current region is unchanged.`;
  }
  const postgresError = findPostgresError(error);
  if (postgresError) return `PostgreSQL failed: ${postgresError.message}`;
  return isDatabaseUnavailable(error)
    ? 'Cannot reach the database that DATABASE_URL names.'
    : null;
}

const args = process.argv.slice(2);
const fileArgs = args.filter(arg => arg !== IF_CHANGED_FLAG);
if (fileArgs.length !== 1 || fileArgs[0].startsWith('-')) {
  console.error(USAGE);
  process.exit(1);
}

try {
  const { databaseUrl, regionDir } = readSettings(process.env);
  await migrateDatabase(databaseUrl);
  const display = createProgressDisplay();
  const result = await importRegion({
    // npm runs scripts in the repository's root; INIT_CWD is where it was called.
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileArgs[0]),
    databaseUrl,
    regionDir,
    skipIfUnchanged: args.includes(IF_CHANGED_FLAG),
    onProgress: display.showProgress,
  }).finally(display.close);
  console.log(describeResult(result, regionDir));
} catch (error) {
  console.error(describeFailure(error) ?? error);
  process.exitCode = 1;
}
