// A disposable PostgreSQL cluster in a private temporary directory. It listens
// only on a Unix socket in that directory.

import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { queryRows } from '../database';
import { runPostgresProgram } from '../postgresPrograms';

// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65_534, gid: 65_534 };
// Only names the socket file. Explicit, so that PGPORT has no effect.
const PORT = 5432;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

function sendSignal(pids: number[], signal: NodeJS.Signals): void {
  for (const pid of pids) {
    try {
      process.kill(pid, signal);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
}

export async function startCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'highbeam-chaos-'));
  const dataDirectory = path.join(directory, 'data');
  const owner = process.getuid?.() === 0 ? NOBODY : null;
  if (owner) await chown(directory, owner.uid, owner.gid);

  const runProgram = (name: string, ...args: string[]) =>
    runPostgresProgram(name, ['--pgdata', dataDirectory, ...args], {
      cwd: directory,
      ...owner,
    });
  const getUrl = (user: string, database: string) =>
    `postgres:///${database}?host=${directory}&port=${PORT}&user=${user}`;
  const superuserUrl = getUrl('postgres', 'postgres');
  const serverOptions = `-h '' -k '${directory}' -p ${PORT}`;
  const start = () =>
    runProgram('pg_ctl', '--log=postgres.log', '-o', serverOptions, 'start');
  const stop = (mode: 'fast' | 'immediate') =>
    runProgram('pg_ctl', `--mode=${mode}`, 'stop');

  async function remove(): Promise<void> {
    // pg_ctl fails when the server is not running.
    await stop('immediate').catch(() => {});
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await runProgram('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8');
    await start();
    await queryRows(superuserUrl, 'create role highbeam login');
  } catch (error) {
    await remove();
    throw error;
  }

  return {
    start,
    stop,
    remove,
    /** Returns the URL of a new database whose owner is not a superuser. */
    async createDatabase(name: string): Promise<string> {
      await queryRows(superuserUrl, `create database ${name} owner highbeam`);
      return getUrl('highbeam', name);
    },
    /** Suspends every process, so connections stay open but get no response. */
    async suspend(durationMs: number): Promise<void> {
      const pidFilePath = path.join(dataDirectory, 'postmaster.pid');
      const postmasterPid = parseInt(await readFile(pidFilePath, 'utf8'));
      const backends = await queryRows<{ pid: number }>(
        superuserUrl,
        'select pid from pg_stat_activity where pid <> pg_backend_pid()'
      );
      const pids = [postmasterPid, ...backends.map(({ pid }) => pid)];
      sendSignal(pids, 'SIGSTOP');
      await sleep(durationMs);
      sendSignal(pids, 'SIGCONT');
    },
  };
}
