// Logs one line per request: method, route pattern, status and duration. The
// URL, headers, body and client address can locate a driver and are left out.

import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import type { Logger } from '../logger';

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
      // The error handler logs the cause of a 5xx.
      err: () => undefined,
    },
  });
}
