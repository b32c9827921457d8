// Short-lived road events: police, traffic, crashes and hazards.

import { EVENT_TYPES } from '@highbeam/shared';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import {
  geohash,
  isValidDirection,
  isValidPosition,
  timestamptz,
} from './columns';

export const eventType = pgEnum('event_type', EVENT_TYPES);

export const events = pgTable(
  'events',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    type: eventType('type').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
    geohash: geohash('geohash').notNull(),
    directionDeg: smallint('direction_deg'),
    note: text('note'),
    upVotes: integer('up_votes').notNull().default(0),
    downVotes: integer('down_votes').notNull().default(0),
    /** Null once the submitter's account is deleted. */
    createdBy: uuid('created_by').references(() => users.id, {
      onDelete: 'set null',
    }),
    /** When the event was seen, which can precede its upload. */
    createdAt: timestamptz('created_at').notNull(),
    /** The event is live before this time. Removal by votes moves it to the present. */
    expiresAt: timestamptz('expires_at').notNull(),
  },
  table => [
    index('events_geohash_idx').on(table.geohash, table.expiresAt),
    index('events_expires_at_idx').on(table.expiresAt),
    index('events_created_by_idx').on(table.createdBy),
    check('events_position_check', isValidPosition(table)),
    check('events_direction_check', isValidDirection(table.directionDeg)),
    check(
      'events_votes_check',
      sql`${table.upVotes} >= 0 and ${table.downVotes} >= 0`
    ),
  ]
);

export type EventRow = typeof events.$inferSelect;
