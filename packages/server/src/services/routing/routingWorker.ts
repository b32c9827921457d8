// The server's handle on one routing child process.

import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { pathToFileURL } from 'node:url';
import type { EncodedRoute } from '@highbeam/shared';
import { resolveModulePath } from '../../config/paths';
import type { Logger } from '../../logger';
import type { RequestMessage, ResponseMessage } from './routingProcess';
import type { RouteRequest, RoutingEngine } from './types';

export interface RoutingWorker extends RoutingEngine {
  tileDirectory: string;
  isRunning(): boolean;
}

interface PendingRequest {
  resolve(route: EncodedRoute | null): void;
  reject(error: Error): void;
}

function forkRoutingProcess(tileDirectory: string) {
  const entryPath = resolveModulePath('services/routing/routingProcess');
  const { resolve } = createRequire(import.meta.url);
  // Half of the cores stay free for tile reads.
  const threadCount = Math.max(1, Math.floor(availableParallelism() / 2));
  return fork(entryPath, [tileDirectory], {
    execArgv: entryPath.endsWith('.ts')
      ? ['--import', pathToFileURL(resolve('tsx')).href]
      : [],
    env: { ...process.env, UV_THREADPOOL_SIZE: String(threadCount) },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** The process is killed when a request takes longer than `timeoutMs`. */
export function startRoutingWorker(
  tileDirectory: string,
  timeoutMs: number,
  logger: Logger
): RoutingWorker {
  const child = forkRoutingProcess(tileDirectory);
  const closed = new Promise(resolve => child.once('close', resolve));
  const pendingRequests = new Map<number, PendingRequest>();
  let nextId = 0;
  let isRunning = true;
  logger.info({ routingPid: child.pid }, 'Routing process started');

  function stopProcess(reason: Error): void {
    isRunning = false;
    child.kill('SIGKILL');
    for (const pending of pendingRequests.values()) pending.reject(reason);
  }

  function findRoute(request: RouteRequest): Promise<EncodedRoute | null> {
    const id = nextId++;
    // A native search cannot be cancelled, so a timeout ends the process.
    const timer = setTimeout(() => {
      stopProcess(new Error(`Routing timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    return new Promise<EncodedRoute | null>((resolve, reject) => {
      pendingRequests.set(id, { resolve, reject });
      child.send({ id, request } satisfies RequestMessage);
    }).finally(() => {
      clearTimeout(timer);
      pendingRequests.delete(id);
    });
  }

  child.on('message', (message: ResponseMessage) => {
    const pending = pendingRequests.get(message.id);
    if ('route' in message) pending?.resolve(message.route);
    else pending?.reject(new Error(message.errorMessage));
  });
  child.on('error', stopProcess);
  child.on('exit', (exitCode, signal) => {
    stopProcess(new Error(`Routing process exited with ${signal ?? exitCode}`));
  });

  return {
    tileDirectory,
    findRoute,
    isRunning: () => isRunning,
    async close() {
      stopProcess(new Error('Routing process was closed'));
      await closed;
    },
  };
}
