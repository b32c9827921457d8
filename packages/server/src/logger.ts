// Structured JSON logs. Errors are reduced to an allowlist of fields, because
// database errors quote row values, such as coordinates and token hashes.

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './config/settings';
import { isDatabaseUnavailable } from './db/errors';

export type { Logger };

// SQLSTATE codes whose messages name schema objects only: unsupported feature,
// missing privilege, and a missing or duplicate table, column or function.
const SCHEMA_SQLSTATE = /^(0A000|42501|42P01|42P07|42703|42883)$/;
const QUERY_STRING_OR_COORDINATE = /\?\S+|(?<![\d.])-?\d{1,3}\.\d+(?!\.?\d)/g;
const MAX_QUERY_LENGTH = 500;

function describeError(error: Error): object {
  // Its message lists the bound parameters; the SQL text has placeholders only.
  if (error instanceof DrizzleQueryError) {
    return { query: error.query.slice(0, MAX_QUERY_LENGTH) };
  }
  if (error instanceof pg.DatabaseError) {
    const { routine, table, column, constraint } = error;
    const isMessageSafe =
      isDatabaseUnavailable(error) || SCHEMA_SQLSTATE.test(error.code ?? '');
    const message = isMessageSafe ? error.message : undefined;
    return { message, routine, table, column, constraint };
  }
  return {
    message: error.message.replace(QUERY_STRING_OR_COORDINATE, '[redacted]'),
  };
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    ...describeError(error),
    // `stack` starts with the unredacted message, so only its frames are kept.
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** `destination` defaults to standard output. */
export function createLogger(
  level: Settings['logLevel'],
  destination?: DestinationStream
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
