// Cameras, and the standing problems that users report about them.

import {
  CAMERA_DISPUTE_NET_VOTES,
  CAMERA_STATUSES,
  CAMERA_TYPES,
  PROBLEM_KINDS,
} from '@highbeam/shared';
import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import {
  hasValidVoteTotals,
  isValidDirection,
  isValidLimit,
  isValidPosition,
  timestamptz,
} from './columns';
import { createReportColumns } from './reportColumns';

export const cameraType = pgEnum('camera_type', CAMERA_TYPES);
export const cameraStatus = pgEnum('camera_status', CAMERA_STATUSES);
export const problemKind = pgEnum('problem_kind', PROBLEM_KINDS);

/** The predicate of `cameras_disputed_idx`; a query must repeat it to use the index. */
export function isDisputed(
  table: Record<'upVotes' | 'downVotes' | 'status', Column>
): SQL {
  const threshold = sql.raw(String(CAMERA_DISPUTE_NET_VOTES));
  return sql`${table.upVotes} - ${table.downVotes} <= ${threshold} and ${table.status} <> 'hidden'`;
}

export const cameras = pgTable(
  'cameras',
  {
    ...createReportColumns(),
    type: cameraType('type').notNull(),
    countryCode: text('country_code').notNull(),
    limitKmh: smallint('limit_kmh'),
    status: cameraStatus('status').notNull().default('pending'),
    createdAt: timestamptz('created_at').notNull(),
    lastConfirmedAt: timestamptz('last_confirmed_at').notNull(),
    hiddenAt: timestamptz('hidden_at'),
  },
  table => [
    index('cameras_geohash_idx').on(table.geohash),
    index('cameras_created_by_idx').on(table.createdBy),
    index('cameras_disputed_idx').on(table.createdAt).where(isDisputed(table)),
    index('cameras_hidden_idx')
      .on(table.hiddenAt)
      .where(sql`${table.status} = 'hidden'`),
    check('cameras_position_check', isValidPosition(table)),
    check('cameras_country_code_check', sql`length(${table.countryCode}) = 2`),
    check('cameras_limit_check', isValidLimit(table.limitKmh)),
    check('cameras_direction_check', isValidDirection(table.directionDeg)),
    check('cameras_votes_check', hasValidVoteTotals(table)),
  ]
);

export const problems = pgTable(
  'problems',
  {
    cameraId: uuid('camera_id')
      .notNull()
      .references(() => cameras.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: problemKind('kind').notNull(),
    /** The proposed limit; set only for `wrong_limit`. */
    limitKmh: smallint('limit_kmh'),
    createdAt: timestamptz('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.cameraId, table.userId] }),
    index('problems_user_id_idx').on(table.userId),
    index('problems_created_at_idx').on(table.createdAt),
    check('problems_limit_check', isValidLimit(table.limitKmh)),
    check(
      'problems_kind_check',
      sql`(${table.kind} = 'wrong_limit') = (${table.limitKmh} is not null)`
    ),
  ]
);

export type CameraRow = typeof cameras.$inferSelect;
