// The PostgreSQL connection pool and the Drizzle instance on top of it.

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Settings } from '../config/settings';
import { DatabaseConnectionError, isDatabaseUnavailable } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

type DatabaseSettings = Pick<
  Settings,
  'databaseUrl' | 'databasePoolSize' | 'databaseTimeoutMs'
>;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
// Lets PostgreSQL cancel a slow statement before the client abandons it.
const CLIENT_TIMEOUT_MARGIN_MS = 250;
const IDLE_TRANSACTION_TIMEOUT_FACTOR = 5;

/** A `timeoutMs` of 0 disables every timeout, for long operator jobs. */
export function createDatabase(
  settings: DatabaseSettings,
  { timeoutMs = settings.databaseTimeoutMs } = {}
): Database {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    application_name: 'highbeam',
    max: settings.databasePoolSize,
    keepAlive: true,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    query_timeout: timeoutMs === 0 ? 0 : timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    // Releases the locks of an instance that froze inside a transaction.
    idle_in_transaction_session_timeout:
      timeoutMs * IDLE_TRANSACTION_TIMEOUT_FACTOR,
  });
  // An `error` event with no listener ends the process. Nothing else is needed:
  // the pool discards the connection, and any query on it rejects.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const database = drizzle(pool, DRIZZLE_OPTIONS);
  database.transaction = createTransactionRunner(pool);
  return database;
}

/**
 * Given a pool, Drizzle leaks the connection when BEGIN fails, and returns it to
 * the pool inside an open transaction when ROLLBACK times out. This runner owns
 * the checkout instead, and destroys a connection whose state is unknown.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (callback, config) => {
    const client = await pool.connect().catch(cause => {
      throw new DatabaseConnectionError('No database connection', { cause });
    });
    let shouldDestroy = false;
    try {
      const connection: NodePgDatabase = drizzle(client, DRIZZLE_OPTIONS);
      return await connection.transaction(callback, config);
    } catch (error) {
      shouldDestroy = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(shouldDestroy);
    }
  };
}
