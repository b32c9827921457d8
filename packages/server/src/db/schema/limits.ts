// State behind the daily report limit, idempotent report ids and throttling.

import { TARGET_KINDS } from '@highbeam/shared';
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { timestamptz } from './columns';

export const submissionKind = pgEnum('submission_kind', [
  ...TARGET_KINDS,
  'problem',
]);

/**
 * One row per accepted report, under the report's id. It outlives the report,
 * so a deletion neither refunds the daily limit nor frees the id.
 */
export const submissions = pgTable(
  'submissions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    kind: submissionKind('kind').notNull(),
    userId: uuid('user_id').references(() => users.id, {
      onDelete: 'set null',
    }),
    receivedAt: timestamptz('received_at').notNull(),
  },
  table => [index('submissions_user_id_idx').on(table.userId, table.receivedAt)]
);

/**
 * rate-limiter-flexible dictates these columns and their order. A migration
 * makes the table UNLOGGED, so that counting a request never waits for fsync.
 */
export const throttleCounters = pgTable('throttle_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expiresAtMs: bigint('expire', { mode: 'number' }),
});
