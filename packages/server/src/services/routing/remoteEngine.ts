// Routes through the operator's own Valhalla HTTP service, at VALHALLA_URL.

import { urlToHttpOptions } from 'node:url';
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

/** Moves a user and password into a header, as fetch rejects them in a URL. */
function parseServiceUrl(valhallaUrl: string) {
  const url = new URL(valhallaUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  const { auth } = urlToHttpOptions(url);
  if (auth) {
    headers.set(
      'Authorization',
      `Basic ${Buffer.from(auth).toString('base64')}`
    );
  }
  const routePath = url.pathname.replace(/\/?$/, '/route');
  return { routeUrl: url.origin + routePath + url.search, headers };
}

export function createRemoteEngine(
  valhallaUrl: string,
  timeoutMs: number
): RoutingEngine {
  const { routeUrl, headers } = parseServiceUrl(valhallaUrl);
  return {
    async findRoute(request) {
      const response = await fetch(routeUrl, {
        method: 'POST',
        headers,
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
