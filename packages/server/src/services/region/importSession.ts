// The database connection of one import, which excludes other imports and owns
// the staging schema.

import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { createDatabase } from '../../db/client';
import { RegionImportError } from './errors';

export type ImportSession = NodePgDatabase;

export const STAGING_SCHEMA_NAME = 'region_staging';

async function startSession(session: ImportSession): Promise<void> {
  const { rows } = await session.execute<{ isLocked: boolean }>(
    sql`select pg_try_advisory_lock(hashtext(${STAGING_SCHEMA_NAME})) as "isLocked"`
  );
  if (!rows[0].isLocked) {
    throw new RegionImportError('Another import is running on this database.');
  }
  // An import that was killed leaves its staging schema behind.
  await session.execute(`
    drop schema if exists ${STAGING_SCHEMA_NAME} cascade;
    create schema ${STAGING_SCHEMA_NAME};
    set work_mem = '128MB';
    set maintenance_work_mem = '256MB'`);
}

export async function runImportSession<Result>(
  databaseUrl: string,
  callback: (session: ImportSession) => Promise<Result>
): Promise<Result> {
  const pool = createDatabase({
    databaseUrl,
    databasePoolSize: 1,
    databaseTimeoutMs: 0,
  }).$client;
  const client = await pool.connect();
  const session = drizzle(client);
  try {
    await startSession(session);
    return await callback(session).finally(() =>
      session.execute(`drop schema ${STAGING_SCHEMA_NAME} cascade;
        select pg_advisory_unlock_all()`)
    );
  } finally {
    client.release();
    await pool.end();
  }
}
