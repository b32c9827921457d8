// Runs the production server as a child process on a loopback port.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../packages/server');
const MAX_LOG_LINE_COUNT = 10_000;

// Overrides whatever the developer's shell or .env sets; empty means unset.
const BASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  TRUST_PROXY: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  REGION_DIR: '',
  VALHALLA_URL: '',
  DATABASE_POOL_SIZE: '',
  // Longer than the default, so that a loaded machine causes no 503.
  DATABASE_TIMEOUT_MS: '30000',
};

export interface ServerProcessOptions {
  databaseUrl: string;
  env?: Record<string, string>;
  /** Runs the output of `buildServer` instead of the TypeScript source. */
  isBuilt?: boolean;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** The first MAX_LOG_LINE_COUNT lines of standard output. */
  logLines: string[];
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL and resolves after the exit. */
  kill(): Promise<number | null>;
}

/** Does what `npm run build` does. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'build.ts'], {
    cwd: SERVER_DIRECTORY,
  });
}

/** Runs Node.js and resolves when it logs a JSON line that has a `url`. */
export async function startListeningProcess(
  nodeArguments: string[],
  env: Record<string, string>
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killOnParentExit = () => child.kill('SIGKILL');
  process.once('exit', killOnParentExit);
  const exitCode = once(child, 'exit').then(([code]): number | null => {
    process.off('exit', killOnParentExit);
    return code;
  });

  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout)
      .on('line', line => {
        if (logLines.length < MAX_LOG_LINE_COUNT) logLines.push(line);
        if (line.includes('"url":')) resolve(JSON.parse(line).url);
      })
      .on('close', () => {
        const output = logLines.join('\n');
        reject(new Error(`The server exited before listening:\n${output}`));
      });
  });

  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  return {
    url,
    pid: child.pid!,
    logLines,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}

export function startServerProcess({
  databaseUrl,
  env,
  isBuilt = false,
}: ServerProcessOptions): Promise<ServerProcess> {
  return startListeningProcess(
    isBuilt
      ? [path.join(SERVER_DIRECTORY, 'dist/server.js')]
      : ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'src/server.ts')],
    { ...BASE_ENVIRONMENT, DATABASE_URL: databaseUrl, ...env }
  );
}
