// Builds the Express app from the dependencies that it is handed.

import express, { type Express, type RequestHandler } from 'express';
import type { ServerContext } from './context';
import { createCommunityRouter } from './routes/community';
import { createCountriesRouter } from './routes/countries';
import { createErrorHandler, rejectUnknownRoute } from './routes/errorHandler';
import { createHealthRouter } from './routes/health';
import { parseJsonBody } from './routes/jsonBody';
import { createPlacesRouter } from './routes/places';
import { createRequestLogger } from './routes/requestLogger';
import { setSecurityHeaders } from './routes/securityHeaders';
import { createTilesRouter } from './routes/tiles';
import type { RoutingEngine } from './services/routing/types';

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(
  context: ServerContext,
  routingEngine: RoutingEngine
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.settings.trustProxy);
  app.use(setSecurityHeaders);

  // Tile reads are most of the traffic, so they skip the middleware below and
  // are logged only when they fail.
  app.use(createTilesRouter(context.tiles));

  app.use(disableCaching);
  app.use(createHealthRouter(context.database));
  app.use(createRequestLogger(context.logger));
  app.use(parseJsonBody);
  app.use(createCountriesRouter());
  app.use(createPlacesRouter(context, routingEngine));
  app.use(createCommunityRouter(context));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
