// The entry point of the child process that runs Valhalla on local tiles.
// Its one argument is the tile directory.

import type { EncodedRoute } from '@highbeam/shared';
import type { RouteRequest } from './types';
import { createValhallaConfig } from './valhallaConfig';
import { loadValhalla } from './valhallaPackage';
import {
  buildValhallaRequest,
  parseValhallaResponse,
} from './valhallaProtocol';

export interface RequestMessage {
  id: number;
  request: RouteRequest;
}

export type ResponseMessage =
  | { id: number; route: EncodedRoute | null }
  | { id: number; errorMessage: string };

// Too far, unconnected regions, no road nearby, unreachable location, no path.
const NO_ROUTE_ERROR_CODES: unknown[] = [154, 170, 171, 441, 442];

const [tileDirectory] = process.argv.slice(2);

const actorPromise = loadValhalla().then(
  ({ Actor }) => new Actor(createValhallaConfig(tileDirectory))
);
// A load failure is reported in the response to each request.
actorPromise.catch(() => {});

async function handleRequest({
  id,
  request,
}: RequestMessage): Promise<ResponseMessage> {
  try {
    const actor = await actorPromise;
    const response = await actor.route(buildValhallaRequest(request));
    return { id, route: parseValhallaResponse(response) };
  } catch (error) {
    const { code, message } = error as Error & { code?: unknown };
    return NO_ROUTE_ERROR_CODES.includes(code)
      ? { id, route: null }
      : { id, errorMessage: message };
  }
}

process.on('message', async (message: RequestMessage) => {
  const response = await handleRequest(message);
  if (process.connected) process.send?.(response);
});

// A signal to the process group must not fail the requests that the server is
// draining. This process ends when it is killed or its IPC channel closes.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
