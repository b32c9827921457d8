// GET /search and GET /route.

import { routeQuerySchema, searchQuerySchema } from '@highbeam/shared';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { ServiceError } from '../errors';
import type { RoutingEngine } from '../services/routing/types';
import { searchPlaces } from '../services/search/searchPlaces';
import { parseInput } from './parseInput';
import { throttleByAddress } from './throttle';

export function createPlacesRouter(
  context: ServerContext,
  routingEngine: RoutingEngine
): Router {
  const router = Router();

  router.get(
    '/search',
    throttleByAddress(context, 'search'),
    async (request, response) => {
      const { q, near = null } = parseInput(searchQuerySchema, request.query);
      response.json({ places: await searchPlaces(context.database, q, near) });
    }
  );

  router.get(
    '/route',
    throttleByAddress(context, 'route'),
    async (request, response) => {
      const { from, to, heading } = parseInput(routeQuerySchema, request.query);
      const route = await routingEngine.findRoute({
        from,
        to,
        headingDeg: heading,
      });
      if (!route) throw new ServiceError('no_route', 'No route by road found');
      response.json(route);
    }
  );

  return router;
}
