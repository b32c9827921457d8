// The interface between /route and whichever Valhalla computes the routes.

import type { EncodedRoute, LatLng } from '@highbeam/shared';

export interface RouteRequest {
  from: LatLng;
  to: LatLng;
  /** The direction of travel at `from`. The route starts in this direction. */
  headingDeg?: number;
}

export interface RoutingEngine {
  /** Resolves to null when no route exists. Rejects when the engine fails. */
  findRoute(request: RouteRequest): Promise<EncodedRoute | null>;
  close(): Promise<void>;
}
