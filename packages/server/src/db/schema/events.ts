// Short-lived road events: police, traffic, crashes and hazards.

import { EVENT_TYPES } from '@highbeam/shared';
import { check, index, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import {
  hasValidVoteTotals,
  isValidDirection,
  isValidPosition,
  timestamptz,
} from './columns';
import { createReportColumns } from './reportColumns';

export const eventType = pgEnum('event_type', EVENT_TYPES);

export const events = pgTable(
  'events',
  {
    ...createReportColumns(),
    type: eventType('type').notNull(),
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
    check('events_votes_check', hasValidVoteTotals(table)),
  ]
);

export type EventRow = typeof events.$inferSelect;
