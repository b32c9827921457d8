// Votes on cameras and events: one per user and target.

import { TARGET_KINDS, type VoteValue } from '@highbeam/shared';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { cameras } from './cameras';
import { timestamptz } from './columns';
import { events } from './events';

export const targetKind = pgEnum('target_kind', TARGET_KINDS);

export const votes = pgTable(
  'votes',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetId: uuid('target_id').notNull(),
    targetKind: targetKind('target_kind').notNull(),
    value: smallint('value').$type<VoteValue>().notNull(),
    createdAt: timestamptz('created_at').notNull(),
    // The two generated columns give the polymorphic target its foreign keys.
    cameraId: uuid('camera_id')
      .generatedAlwaysAs(
        sql`case when target_kind = 'camera' then target_id end`
      )
      .references(() => cameras.id, { onDelete: 'cascade' }),
    eventId: uuid('event_id')
      .generatedAlwaysAs(
        sql`case when target_kind = 'event' then target_id end`
      )
      .references(() => events.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.targetId] }),
    index('votes_camera_id_idx')
      .on(table.cameraId, table.value)
      .where(isNotNull(table.cameraId)),
    index('votes_event_id_idx')
      .on(table.eventId, table.value)
      .where(isNotNull(table.eventId)),
    check('votes_value_check', sql`${table.value} in (1, -1)`),
  ]
);
