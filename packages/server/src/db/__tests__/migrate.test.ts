import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import { migrateDatabase } from '../migrate';
import journal from '../migrations/meta/_journal.json';

test('instances that start together apply each migration once', async () => {
  const { url, drop } = await createTemporaryDatabase('test');
  onTestFinished(drop);

  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));

  const client = new pg.Client(url);
  await client.connect();
  const { rowCount } = await client.query('table drizzle.__drizzle_migrations');
  await client.end();
  expect(rowCount).toBe(journal.entries.length);
});
