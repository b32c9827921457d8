// Compares the database with the acknowledged writes, and with a restored backup.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { queryRows } from '../database';
import { runPostgresProgram } from '../postgresPrograms';
import type { WorkloadResults } from './workload';

async function querySortedValues(databaseUrl: string, statement: string) {
  const rows = await queryRows<{ value: string }>(databaseUrl, statement);
  return rows.map(({ value }) => value).sort();
}

/** Tells whether each acknowledged write, and nothing else, is counted once. */
export async function hasExactWrites(
  databaseUrl: string,
  { reports, votes }: WorkloadResults
): Promise<boolean> {
  const reportIds = await querySortedValues(
    databaseUrl,
    'select id as value from cameras union all select id from events'
  );
  const voteKeys = await querySortedValues(
    databaseUrl,
    `select concat_ws(' ', user_id, target_id, value) as value from votes`
  );
  const [totals] = await queryRows(
    databaseUrl,
    `select (select sum(report_count)::int from users) as reports,
            sum(up_votes)::int as up, sum(down_votes)::int as down
     from cameras`
  );
  return isDeepStrictEqual(
    { reportIds, voteKeys, ...totals },
    {
      reportIds: reports.map(({ id }) => id).sort(),
      voteKeys: votes
        .map(({ userId, targetId, value }) => `${userId} ${targetId} ${value}`)
        .sort(),
      reports: reports.length,
      up: votes.filter(({ value }) => value === 1).length,
      down: votes.filter(({ value }) => value === -1).length,
    }
  );
}

/** Returns every table's rows, and the names of the indexes and constraints. */
async function readContents(databaseUrl: string) {
  const tableNames = await querySortedValues(
    databaseUrl,
    'select relid::regclass as value from pg_stat_user_tables'
  );
  const statements = [
    ...tableNames.map(name => `select entry::text as value from ${name} entry`),
    'select indexrelname as value from pg_stat_user_indexes',
    'select conname as value from pg_constraint',
  ];
  return Promise.all(
    statements.map(statement => querySortedValues(databaseUrl, statement))
  );
}

/** Runs the commands of docs/server.md; `restoreUrl` is an empty database. */
export async function isBackupComplete(
  databaseUrl: string,
  restoreUrl: string
): Promise<boolean> {
  const directory = await mkdtemp(path.join(tmpdir(), 'highbeam-backup-'));
  const dumpPath = path.join(directory, 'highbeam.dump');
  try {
    await runPostgresProgram('pg_dump', [
      '--format=custom',
      `--file=${dumpPath}`,
      `--dbname=${databaseUrl}`,
    ]);
    await runPostgresProgram('pg_restore', [
      '--no-owner',
      '--no-privileges',
      '--single-transaction',
      `--dbname=${restoreUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
  return isDeepStrictEqual(
    await readContents(restoreUrl),
    await readContents(databaseUrl)
  );
}
