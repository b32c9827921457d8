// Classifies the errors that pg and Drizzle throw.

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The pool could not provide a connection; `cause` holds the reason. */
export class DatabaseConnectionError extends Error {}

// SQLSTATE: connection failure, failed authentication, missing database,
// rolled-back transaction, exhausted resources, shutdown or statement timeout,
// I/O failure, read-only standby, idle transaction timeout, lock timeout.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|40|53|57|58|25006|25P03|55P03)/;

/** Returns the error that PostgreSQL sent, from anywhere in the cause chain. */
export function findPostgresError(error: unknown): pg.DatabaseError | null {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? findPostgresError(error.cause) : null;
}

/** Tells whether `error` is a fault of the database rather than of the query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  const postgresError = findPostgresError(error);
  if (postgresError) {
    return (
      postgresError.severity === 'FATAL' ||
      UNAVAILABLE_SQLSTATE.test(postgresError.code ?? '')
    );
  }
  // The query failed with no response from PostgreSQL: a socket error or timeout.
  return error instanceof DrizzleQueryError;
}
