import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../../../test/testServer';
import { POLL_OPTIONS } from '../../../../test/tileFixtures';

test('a transaction that loses a deadlock runs again', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  let attemptCount = 0;
  const acquireLocks = (firstKey, secondKey) =>
    server.context.tiles.runTileTransaction(async transaction => {
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey})`);
      attemptCount += 1;
      await vi.waitUntil(() => attemptCount >= 2, POLL_OPTIONS);
      await transaction.execute(
        sql`select pg_advisory_xact_lock(${secondKey})`
      );
    });

  await Promise.all([acquireLocks(1, 2), acquireLocks(2, 1)]);
  expect(attemptCount).toBe(3);
});
