// Turns every failure into a `{code, message}` response.

import type { ErrorBody } from '@highbeam/shared';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isDatabaseUnavailable } from '../db/errors';
import { ServiceError } from '../errors';
import type { Logger } from '../logger';

const UNAVAILABLE_RETRY_AFTER_S = 5;

function convertToServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  // The router throws this for a malformed percent-escape in a path parameter.
  if (error instanceof URIError) {
    return new ServiceError('invalid', 'The request path is not a valid URL');
  }
  if (isDatabaseUnavailable(error)) {
    return new ServiceError(
      'unavailable',
      'Highbeam is unavailable right now. Try again in a moment.',
      { retryAfterS: UNAVAILABLE_RETRY_AFTER_S }
    );
  }
  return new ServiceError('internal', 'Something went wrong. Try again.');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ServiceError('not_found', 'Not found');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { code, message, status, extras } = convertToServiceError(error);
    if (status >= 500) {
      logger.error(
        { err: error, method: request.method, route: request.route?.path },
        'Request failed'
      );
    }
    // Express's default handler would print the unredacted error.
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (extras.retryAfterS !== undefined) {
      response.set('Retry-After', String(Math.ceil(extras.retryAfterS) || 1));
    }
    const { field, camera } = extras;
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .json({ code, message, field, camera } satisfies ErrorBody);
  };
}
