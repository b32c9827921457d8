// Wraps a backend so that a seeded share of its requests fail, each in one of several ways.

import {
  buildErrorResponse,
  dropRequest,
  ignoreRequest,
  PORTAL_PAGE,
} from '../../packages/mobile/test/serverStubs';
import type {
  Backend,
  RequestHandler,
} from '../../packages/mobile/test/testNetwork';
import { createRandom } from '../random';

interface Fault {
  name: string;
  /** Whether the server processes the request before the phone sees the failure. */
  reachesServer: boolean;
  respond: RequestHandler;
}

export const FAULTS: Fault[] = [
  { name: 'lost request', reachesServer: false, respond: dropRequest },
  { name: 'lost response', reachesServer: true, respond: dropRequest },
  { name: 'timeout', reachesServer: true, respond: ignoreRequest },
  {
    name: '500 after commit',
    reachesServer: true,
    respond: () => buildErrorResponse('internal'),
  },
  {
    name: '503',
    reachesServer: false,
    respond: () => buildErrorResponse('unavailable'),
  },
  {
    name: 'throttled',
    reachesServer: false,
    respond: () => buildErrorResponse('throttled'),
  },
  ...[200, 401, 403].map(status => ({
    name: `portal page with status ${status}`,
    reachesServer: false,
    respond: () => ({ status, body: PORTAL_PAGE }),
  })),
];

export interface FaultInjector extends Backend {
  /** The name of each fault that hit a queued write, in order. */
  writeFaultNames: string[];
}

/** `faultRate` is the share of requests that fail, from 0 to 1. Sign-in never fails. */
export function createFaultInjector(
  backend: Backend,
  seed: number,
  faultRate: number
): FaultInjector {
  // Reads run in parallel, so their order must not affect the faults of writes.
  const readRandom = createRandom(seed + 1);
  const writeRandom = createRandom(seed + 2);

  const injector: FaultInjector = {
    writeFaultNames: [],
    acceptSocket: backend.acceptSocket,
    async handleRequest(request) {
      const isQueuedWrite =
        request.method !== 'GET' && !request.path.startsWith('/auth/');
      const random = isQueuedWrite ? writeRandom : readRandom;
      if (request.path === '/auth/login' || random.nextFloat() >= faultRate) {
        return backend.handleRequest(request);
      }
      const fault = random.pickItem(FAULTS);
      if (isQueuedWrite) injector.writeFaultNames.push(fault.name);
      if (fault.reachesServer) await backend.handleRequest(request);
      return fault.respond(request);
    },
  };
  return injector;
}
