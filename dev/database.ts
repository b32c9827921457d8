// Finds the developer's PostgreSQL server, and creates and drops the databases
// of the preview, tests and benchmarks.

import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { findPostgresError } from '../packages/server/src/db/errors';

const ENV_FILE_PATH = path.join(import.meta.dirname, '../.env');
// The defaults of Debian and Red Hat, of Arch, and of macOS and source builds.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const DEVELOPMENT_DATABASE_NAME = 'highbeam_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 15_000;
const URL_REMEDY =
  'set DATABASE_URL=postgres://USER:PASSWORD@HOST/highbeam_dev in .env';

const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Its message has two lines: the cause, then what to start, run or set. */
class DatabaseSetupError extends Error {
  constructor(cause: string, remedy: string) {
    super(`${cause}\n${remedy}, or ${URL_REMEDY}`);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns DATABASE_URL, or the address that psql would use. */
function findServerUrl(): URL {
  // Variables that are already set take precedence over the file.
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER } = process.env;
  if (DATABASE_URL?.trim()) {
    const url = URL.canParse(DATABASE_URL) ? new URL(DATABASE_URL) : null;
    if (url?.protocol.startsWith('postgres')) return url;
    throw new DatabaseSetupError(
      'DATABASE_URL is not a valid postgres:// URL.',
      'Unset it to use the local server'
    );
  }
  const port = PGPORT || '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(path.join(directory, `.s.PGSQL.${port}`))
  );
  // pg reads the remaining PG* variables, such as PGPASSWORD, itself.
  const parameters = new URLSearchParams({
    host: PGHOST || socketDirectory || 'localhost',
    port,
    user: PGUSER || userInfo().username,
  });
  return new URL(`postgres:///?${parameters}`);
}

function getDatabaseUrl(name: string): string {
  const url = findServerUrl();
  url.pathname = `/${name}`;
  return url.href;
}

function getDevelopmentDatabaseName(): string {
  const configuredName = decodeURI(findServerUrl().pathname.slice(1));
  return configuredName || DEVELOPMENT_DATABASE_NAME;
}

async function connectToDatabase(name: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(name),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    const cause = `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${message || code}.`;
    if (code === INVALID_AUTHORIZATION) {
      throw new DatabaseSetupError(
        cause,
        `Run "sudo -u postgres createuser --createdb ${client.user}"`
      );
    }
    throw new DatabaseSetupError(
      cause,
      /password/i.test(message)
        ? 'Set PGUSER and PGPASSWORD'
        : 'Start it ("sudo service postgresql start" or "brew services start postgresql")'
    );
  }
}

async function runMaintenance(
  callback: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  // Some servers let a role connect only to its own database.
  const client = await connectToDatabase(MAINTENANCE_DATABASE_NAME).catch(() =>
    connectToDatabase(getDevelopmentDatabaseName())
  );
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}

async function createDatabase(client: pg.Client, name: string): Promise<void> {
  try {
    // template0 allows UTF-8 on a cluster whose default encoding is SQL_ASCII.
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
    );
  } catch (error) {
    if (findPostgresError(error)?.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new DatabaseSetupError(
      `The PostgreSQL role "${client.user}" may not create the database ${name}.`,
      `Run "sudo -u postgres psql -c 'alter role ${client.user} createdb'"`
    );
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runMaintenance(async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name]
    );
    if (rowCount === 0) await createDatabase(client, name);
  });
  return getDatabaseUrl(name);
}

/** Ensures the database that DATABASE_URL names, by default highbeam_dev. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  return ensureDatabase(getDevelopmentDatabaseName());
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `drop database if exists ${pg.escapeIdentifier(name)}`;
  await runMaintenance(client =>
    client.query(`${statement} with (force)`).catch(error => {
      // FORCE needs a superuser to end an autovacuum worker; a plain DROP does not.
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
      return client.query(statement);
    })
  );
}

/** Creates an empty database with a unique name that includes `label`. */
export async function createTemporaryDatabase(
  label: string
): Promise<TemporaryDatabase> {
  const name = `highbeam_${label}_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Runs `callback` on a connection of its own, and closes the connection. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return callback(client).finally(() => client.end());
}

export async function queryRows<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string
): Promise<Row[]> {
  const { rows } = await runWithClient(databaseUrl, client =>
    client.query<Row>(statement)
  );
  return rows;
}
