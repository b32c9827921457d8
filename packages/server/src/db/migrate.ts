// Applies pending migrations. Instances that start together take turns.

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { resolveSourcePath } from '../config/paths';
import { DatabaseConnectionError } from './errors';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // Not from the pool: a migration may run longer than the statement timeout.
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'highbeam-migrate',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the running query, which reports it.
  client.on('error', () => {});
  await client.connect().catch(cause => {
    throw new DatabaseConnectionError('Cannot connect to DATABASE_URL', {
      cause,
    });
  });
  try {
    // A session-level lock: closing the connection releases it.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), {
      migrationsFolder: resolveSourcePath('db/migrations'),
    });
  } finally {
    await client.end();
  }
}
