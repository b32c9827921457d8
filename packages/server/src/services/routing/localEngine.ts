// Routes on the tiles in REGION_DIR, in a child process that is replaced after
// a crash, a timeout or a new import.

import type { EncodedRoute } from '@highbeam/shared';
import type { Logger } from '../../logger';
import { findActiveTileDirectory } from './regionDirectory';
import { startRoutingWorker, type RoutingWorker } from './routingWorker';
import type { RouteRequest, RoutingEngine } from './types';

export function createLocalEngine(
  regionDir: string,
  timeoutMs: number,
  logger: Logger
): RoutingEngine {
  let currentWorker: RoutingWorker | null = null;
  let isClosed = false;

  /** Returns null while `regionDir` holds no tiles. */
  function ensureWorker(): RoutingWorker | null {
    const tileDirectory = findActiveTileDirectory(regionDir);
    if (tileDirectory === null) return null;
    if (
      !currentWorker?.isRunning() ||
      currentWorker.tileDirectory !== tileDirectory
    ) {
      void currentWorker?.close();
      currentWorker = startRoutingWorker(tileDirectory, timeoutMs, logger);
    }
    return currentWorker;
  }

  async function findRoute(
    request: RouteRequest
  ): Promise<EncodedRoute | null> {
    if (isClosed) throw new Error('Routing engine is closed');
    const worker = ensureWorker();
    if (!worker) {
      throw new Error(
        `REGION_DIR (${regionDir}) holds no routing tiles; run "npm run region:import"`
      );
    }
    const [outcome] = await Promise.allSettled([worker.findRoute(request)]);
    // An import deletes the old tiles, which invalidates a search in progress.
    if (findActiveTileDirectory(regionDir) !== worker.tileDirectory) {
      return findRoute(request);
    }
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  // Starting now keeps the process start out of the first request.
  ensureWorker();
  return {
    findRoute,
    async close() {
      isClosed = true;
      await currentWorker?.close();
    },
  };
}
