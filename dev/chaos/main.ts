// Runs two production instances under load, injects one fault after another, and
// checks after each that nothing was lost, duplicated or left stale.

import { formatPosition } from '@highbeam/shared';
import { drizzle } from 'drizzle-orm/node-postgres';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { reportTarget } from '../../bench/support/report';
import { migrateDatabase } from '../../packages/server/src/db/migrate';
import { importRegion } from '../../packages/server/src/services/region/importRegion';
import { insertUsers } from '../insertUsers';
import { loadRegion } from '../region/loadRegion';
import { buildServer, startServerProcess } from '../serverProcess';
import { PRACTICE_TOWN_PATH } from '../town/practiceTown';
import { waitUntil } from '../waitUntil';
import { startCluster } from './cluster';
import { FAULTS, type Deployment, type Fault } from './faults';
import { createHttpClient, NO_RESPONSE } from './httpClient';
import { startLiveMirror, type LiveMirror } from './liveMirror';
import { hasExactWrites, isBackupComplete } from './storageChecks';
import { startWorkload, type WorkloadResults } from './workload';

const INSTANCE_COUNT = 2;
const USERS_PER_FAULT = 3000;
const LOAD_BEFORE_FAULT_MS = 2000;
const LOAD_AFTER_FAULT_MS = 4000;
const RECOVERY_TIMEOUT_MS = 10_000;
// A statement and then its ROLLBACK can each reach the default database timeout.
const MAX_RESPONSE_MS = 8000;
// 409: a randomly placed camera can duplicate an earlier one.
const EXPECTED_STATUSES = [NO_RESPONSE, 200, 201, 409, 503];

const http = createHttpClient();
const results: WorkloadResults = { reports: [], votes: [], staleReadCount: 0 };
const cleanups: (() => Promise<unknown>)[] = [];

let cleanupRun: Promise<void> | undefined;

function runCleanups(): Promise<void> {
  cleanupRun ??= (async () => {
    for (const cleanup of cleanups.toReversed()) await cleanup();
  })();
  return cleanupRun;
}

async function startDeployment() {
  const cluster = await startCluster();
  cleanups.push(cluster.remove);
  const regionDir = await mkdtemp(path.join(tmpdir(), 'highbeam-region-'));
  cleanups.push(() => rm(regionDir, { recursive: true }));
  const databaseUrl = await cluster.createDatabase('highbeam');
  await migrateDatabase(databaseUrl);
  const { routingUnavailableReason } = await importRegion({
    filePath: PRACTICE_TOWN_PATH,
    databaseUrl,
    regionDir,
  });

  await buildServer();
  const servers: Deployment['servers'] = [];
  cleanups.push(() => Promise.all(servers.map(server => server.stop())));
  async function restartServer(index: number): Promise<void> {
    servers[index] = await startServerProcess({
      databaseUrl,
      isBuilt: true,
      env: {
        PORT: servers[index] ? new URL(servers[index].url).port : '0',
        REGION_DIR: regionDir,
        // Empty selects the production default.
        DATABASE_TIMEOUT_MS: '',
      },
    });
  }
  for (let index = 0; index < INSTANCE_COUNT; index++)
    await restartServer(index);
  const deployment = { cluster, databaseUrl, servers, restartServer };
  return { deployment, routingUnavailableReason };
}

async function getRoutePath(): Promise<string> {
  const [{ points }] = (await loadRegion(PRACTICE_TOWN_PATH)).drives;
  return `/route?from=${formatPosition(points[0])}&to=${formatPosition(points[points.length - 1])}`;
}

function reportResponses(): void {
  const samples = http.takeSamples();
  const statuses = [...new Set(samples.map(({ status }) => status))].sort();
  const statusCounts = statuses.map(status => {
    const count = samples.filter(sample => sample.status === status).length;
    return `${count} × ${status === NO_RESPONSE ? 'no connection' : status}`;
  });
  reportTarget(
    'no unexpected status',
    statusCounts.join(', '),
    statuses.every(status => EXPECTED_STATUSES.includes(status))
  );
  const slowestMs = Math.max(...samples.map(({ durationMs }) => durationMs));
  reportTarget(
    'no request hangs',
    `slowest ${Math.round(slowestMs)} ms`,
    slowestMs < MAX_RESPONSE_MS
  );
}

async function runFault(
  fault: Fault,
  deployment: Deployment,
  readPaths: string[],
  mirrors: LiveMirror[]
): Promise<void> {
  const { databaseUrl, servers } = deployment;
  const serverUrls = servers.map(({ url }) => url);
  const database = drizzle(databaseUrl);
  const users = await insertUsers(database, USERS_PER_FAULT);
  await database.$client.end();

  const stopLoad = startWorkload({
    http,
    serverUrls,
    users,
    readPaths,
    results,
  });
  try {
    await sleep(LOAD_BEFORE_FAULT_MS);
    await fault.inject(deployment);
    await sleep(LOAD_AFTER_FAULT_MS);
  } finally {
    await stopLoad();
  }

  const probeUrls = serverUrls.flatMap(url =>
    readPaths.map(readPath => url + readPath)
  );
  reportTarget(
    'both instances recover',
    readPaths.map(readPath => readPath.split('?')[0]).join(', '),
    await waitUntil(async () => {
      const probes = await Promise.all(
        probeUrls.map(url => http.sendRequest(url))
      );
      return probes.every(({ status }) => status === 200);
    }, RECOVERY_TIMEOUT_MS)
  );
  reportResponses();
  const { reports, votes, staleReadCount } = results;
  reportTarget(
    'no write is lost or duplicated',
    `${reports.length} reports and ${votes.length} votes so far`,
    await hasExactWrites(databaseUrl, results)
  );
  reportTarget(
    'no tile is stale',
    `${staleReadCount} stale reads`,
    staleReadCount === 0
  );
  const countMissedReports = () =>
    reports.filter(({ id }) => mirrors.some(({ ids }) => !ids.has(id))).length;
  const hasCaughtUp = await waitUntil(
    () => countMissedReports() === 0,
    RECOVERY_TIMEOUT_MS
  );
  reportTarget(
    'live subscribers catch up',
    `${countMissedReports()} reports missed`,
    hasCaughtUp
  );
}

// The cluster is a daemon, so an interrupted run must still reach the cleanups.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => runCleanups().finally(() => process.exit(1)));
}

try {
  const { deployment, routingUnavailableReason } = await startDeployment();
  const { cluster, databaseUrl, servers } = deployment;
  const readPaths = ['/health', '/search?q=high+street'];
  if (routingUnavailableReason) console.log(routingUnavailableReason);
  else readPaths.push(await getRoutePath());
  const mirrors = servers.map(({ url }) => startLiveMirror(http, url));
  cleanups.push(...mirrors.map(mirror => mirror.stop));

  for (const fault of FAULTS) {
    if (fault.needsRouting && routingUnavailableReason) continue;
    console.log(`\n${fault.name}`);
    await runFault(fault, deployment, readPaths, mirrors);
  }

  console.log('\nThe instances stop, and the database is backed up');
  const exitCodes = await Promise.all(servers.map(server => server.stop()));
  reportTarget(
    'both instances exit cleanly',
    `exit codes ${exitCodes.join(', ')}`,
    exitCodes.every(exitCode => exitCode === 0)
  );
  reportTarget(
    'the backup restores whole',
    'every row, index and constraint',
    await isBackupComplete(
      databaseUrl,
      await cluster.createDatabase('restored')
    )
  );
} finally {
  await runCleanups();
}
