// Chooses the routing engine from the settings, bounds its queue and turns
// each of its failures into a 503.

import { ROUTE_UNAVAILABLE_MESSAGE } from '@highbeam/shared';
import { Semaphore, withTimeout } from 'async-mutex';
import type { Settings } from '../../config/settings';
import { ServiceError } from '../../errors';
import type { Logger } from '../../logger';
import { createLocalEngine } from './localEngine';
import { createRemoteEngine } from './remoteEngine';
import type { RoutingEngine } from './types';

type RoutingSettings = Pick<Settings, 'regionDir' | 'valhallaUrl'>;

export const MAX_CONCURRENT_ROUTES = 32;
// Together, these are shorter than the app's 15 s request timeout.
const DEFAULT_QUEUE_TIMEOUT_MS = 3000;
const DEFAULT_TIMEOUT_MS = 8000;

const UNCONFIGURED_ENGINE: RoutingEngine = {
  async findRoute() {
    throw new Error('Neither REGION_DIR nor VALHALLA_URL is set');
  },
  async close() {},
};

function selectEngine(
  { regionDir, valhallaUrl }: RoutingSettings,
  timeoutMs: number,
  logger: Logger
): RoutingEngine {
  if (valhallaUrl) return createRemoteEngine(valhallaUrl, timeoutMs);
  if (regionDir) return createLocalEngine(regionDir, timeoutMs, logger);
  return UNCONFIGURED_ENGINE;
}

export function createRoutingEngine(
  settings: RoutingSettings,
  logger: Logger,
  {
    timeoutMs = DEFAULT_TIMEOUT_MS,
    queueTimeoutMs = DEFAULT_QUEUE_TIMEOUT_MS,
  } = {}
): RoutingEngine {
  const engine = selectEngine(settings, timeoutMs, logger);
  const semaphore = withTimeout(
    new Semaphore(MAX_CONCURRENT_ROUTES),
    queueTimeoutMs,
    new Error(`Route was queued for more than ${queueTimeoutMs} ms`)
  );

  return {
    async findRoute(request) {
      try {
        return await semaphore.runExclusive(() => engine.findRoute(request));
      } catch (cause) {
        throw new ServiceError('unavailable', ROUTE_UNAVAILABLE_MESSAGE, {
          cause,
        });
      }
    },
    close: () => engine.close(),
  };
}
