// Routes through the operator's own Valhalla HTTP service, at VALHALLA_URL.

import { z } from 'zod';
import type { RoutingEngine } from './types';
import {
  buildValhallaRequest,
  parseValhallaResponse,
} from './valhallaProtocol';

// In the OSRM format the service sends these codes, not its numeric ones.
const noRouteBodySchema = z.object({
  code: z.enum(['NoRoute', 'NoSegment', 'DistanceExceeded']),
});

export function createRemoteEngine(
  valhallaUrl: string,
  timeoutMs: number
): RoutingEngine {
  const routeUrl = new URL(valhallaUrl);
  routeUrl.pathname = routeUrl.pathname.replace(/\/?$/, '/route');

  return {
    async findRoute(request) {
      const response = await fetch(routeUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(buildValhallaRequest(request)),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok) return parseValhallaResponse(await response.json());
      const errorBody = await response.json().catch(() => null);
      if (noRouteBodySchema.safeParse(errorBody).success) return null;
      throw new Error(`Valhalla responded with status ${response.status}`);
    },
    async close() {},
  };
}
