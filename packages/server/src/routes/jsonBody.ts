// Parses JSON request bodies and turns each parser failure into a 4xx.

import express, { type RequestHandler } from 'express';
import { isUtf8 } from 'node:buffer';
import { ServiceError } from '../errors';

const MAX_BODY_KB = 16;

const parseJson = express.json({
  limit: MAX_BODY_KB * 1024,
  // The parser would replace invalid bytes with U+FFFD, and so alter the text.
  verify(_request, _response, body, charset) {
    if (charset !== 'utf-8' || !isUtf8(body)) {
      throw new Error('The request body is not UTF-8');
    }
  },
});

function createBodyError(parserErrorType: string | undefined): ServiceError {
  switch (parserErrorType) {
    case 'entity.too.large':
      return new ServiceError(
        'too_large',
        `The request is larger than ${MAX_BODY_KB} KB`
      );
    case 'entity.parse.failed':
      return new ServiceError('invalid', 'The request body is not valid JSON');
    case 'charset.unsupported':
    case 'entity.verify.failed':
      return new ServiceError('invalid', 'The request body must be UTF-8');
    default:
      return new ServiceError(
        'invalid',
        'The request body does not match its Content-Encoding or Content-Length'
      );
  }
}

export const parseJsonBody: RequestHandler = (request, response, next) => {
  parseJson(request, response, error =>
    next(error && createBodyError(error.type))
  );
};
