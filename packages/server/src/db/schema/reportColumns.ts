// The columns that the cameras and events tables share.

import {
  doublePrecision,
  integer,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { geohash } from './columns';

export function createReportColumns() {
  return {
    id: uuid('id').primaryKey().defaultRandom(),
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
  };
}
