import { expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabase,
  queryRows,
} from '../../../../../dev/database';
import { migrateDatabase } from '../migrate';
import journal from '../migrations/meta/_journal.json';

test('instances that start together apply each migration once', async () => {
  const { url, drop } = await createTemporaryDatabase('test');
  onTestFinished(drop);

  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(url)));

  const rows = await queryRows(url, 'table drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(journal.entries.length);
});
