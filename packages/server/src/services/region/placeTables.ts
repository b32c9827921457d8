// Builds new place tables in the staging schema, then swaps them for the live
// ones in one short transaction.

import { setImmediate, setTimeout as delay } from 'node:timers/promises';
import { getTableName, sql } from 'drizzle-orm';
import { findPostgresError } from '../../db/errors';
import { places, placeWords, regionImports } from '../../db/schema';
import { STAGING_SCHEMA_NAME, type ImportSession } from './importSession';
import type { PlaceRecord } from './placeRecords';

/** Small enough for a batch to fit in the socket's buffer. */
const BATCH_SIZE = 300;
const LOCK_NOT_AVAILABLE = '55P03';
const SWAP_RETRY_DELAY_MS = 1000;
/** In the order in which a search locks them, which rules out a deadlock. */
const STAGED_TABLES = [placeWords, places];

const staging = sql.identifier(STAGING_SCHEMA_NAME);

function* splitIntoBatches<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function insertBatch(session: ImportSession, batch: PlaceRecord[]) {
  await session.execute(sql`
    insert into ${staging}.records
    select * from json_populate_recordset(
      null::${staging}.records, ${JSON.stringify(batch)})`);
}

/** `onProgress` receives the number of records that have been loaded. */
export async function stageRecords(
  session: ImportSession,
  records: Iterable<PlaceRecord>,
  onProgress?: (recordCount: number) => void
): Promise<void> {
  await session.execute(sql`
    create unlogged table ${staging}.records (
      id text, name text, locality text, "countryCode" text,
      lat float8, lng float8, importance smallint,
      spellings text[], lexemes tsvector,
      "duplicateKey" text collate "C", words text[] collate "C")`);
  let recordCount = 0;
  let pendingInsert = Promise.resolve();
  for (const batch of splitIntoBatches(records)) {
    await pendingInsert;
    pendingInsert = insertBatch(session, batch);
    // One turn of the event loop sends the batch, so that PostgreSQL stores it
    // while the next one is built.
    await Promise.race([pendingInsert, setImmediate()]);
    recordCount += batch.length;
    onProgress?.(recordCount);
  }
  await pendingInsert;
}

/** Creates, on the staged tables, the indexes that the live tables have. */
async function copyIndexes(session: ImportSession): Promise<void> {
  const { rows } = await session.execute<{ definition: string }>(sql`
    select indexdef as definition from pg_indexes
    where schemaname = 'public' and tablename in ${STAGED_TABLES.map(getTableName)}`);
  for (const { definition } of rows) {
    await session.execute(
      definition.replace(' ON public.', ` ON ${STAGING_SCHEMA_NAME}.`)
    );
  }
}

/** Removes duplicates from the staged records, then sorts and indexes them. */
export async function buildStagedTables(
  session: ImportSession,
  onProgress?: (fraction: number) => void
): Promise<void> {
  for (const table of STAGED_TABLES) {
    await session.execute(
      sql`create table ${staging}.${table} (like ${table} including all excluding indexes)`
    );
  }
  // A bitmap scan returns rows in storage order, so this order makes a scan
  // with a LIMIT return the most important ones. Neighbours share pages.
  await session.execute(sql`
    insert into ${staging}.${places}
      (id, name, locality, country_code, lat, lng, importance, spellings, lexemes)
    select id, name, locality, "countryCode", lat, lng, importance, spellings, lexemes
    from ${staging}.records
    where ctid in (
      select distinct on ("duplicateKey") ctid
      from ${staging}.records
      window duplicates as (partition by "duplicateKey")
      order by "duplicateKey", importance desc,
        abs(lat - avg(lat) over duplicates) + abs(lng - avg(lng) over duplicates))
    order by importance desc, floor(lat * 4), lng`);
  onProgress?.(0.3);
  await session.execute(sql`
    insert into ${staging}.${placeWords} (word, place_count)
    select word, count(*) from ${staging}.records, unnest(words) as word
    group by word order by word`);
  await session.execute(sql`drop table ${staging}.records`);
  onProgress?.(0.4);
  await copyIndexes(session);
  for (const table of STAGED_TABLES) {
    await session.execute(sql`vacuum analyze ${staging}.${table}`);
  }
  onProgress?.(1);
}

/** Waits for as long as another session, such as a backup, reads the tables. */
export async function publishStagedTables(
  session: ImportSession,
  regionImport: typeof regionImports.$inferSelect
): Promise<void> {
  try {
    await session.transaction(async transaction => {
      // Searches queue behind a waiting lock, so it must not wait for long.
      await transaction.execute(sql`set local lock_timeout = '250ms'`);
      for (const table of STAGED_TABLES) {
        await transaction.execute(sql`drop table ${table}`);
        await transaction.execute(
          sql`alter table ${staging}.${table} set schema public`
        );
      }
      await transaction.delete(regionImports);
      await transaction.insert(regionImports).values(regionImport);
    });
  } catch (error) {
    if (findPostgresError(error)?.code !== LOCK_NOT_AVAILABLE) throw error;
    await delay(SWAP_RETRY_DELAY_MS);
    await publishStagedTables(session, regionImport);
  }
}
