// Users, their bearer tokens and their password reset codes.

import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Stored in lower case. */
    email: text('email').notNull().unique(),
    nickname: text('nickname').notNull(),
    /** From `getNicknameKey`; SQL's lower() depends on the database's locale. */
    nicknameKey: text('nickname_key').notNull().unique(),
    passwordHash: text('password_hash').notNull(),
    isModerator: boolean('is_moderator').notNull().default(false),
    inviteCode: text('invite_code').notNull().unique(),
    invitedBy: uuid('invited_by').references((): AnyPgColumn => users.id, {
      onDelete: 'set null',
    }),
    reportCount: integer('report_count').notNull().default(0),
    createdAt: timestamptz('created_at').notNull(),
    bannedAt: timestamptz('banned_at'),
  },
  table => [
    index('users_invited_by_idx').on(table.invitedBy),
    check('users_invite_code_check', sql`length(${table.inviteCode}) = 8`),
  ]
);

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamptz('created_at').notNull(),
  },
  table => [index('tokens_user_id_idx').on(table.userId)]
);

export const resetCodes = pgTable(
  'reset_codes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    /** False once used or superseded. The row still counts against the daily cap. */
    isCurrent: boolean('is_current').notNull().default(true),
    createdAt: timestamptz('created_at').notNull(),
  },
  table => [
    index('reset_codes_user_id_idx').on(table.userId),
    uniqueIndex('reset_codes_current_idx')
      .on(table.userId)
      .where(sql`${table.isCurrent}`),
  ]
);

export type UserRow = typeof users.$inferSelect;
