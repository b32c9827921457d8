// Locks and writes event rows, and marks the tiles that a write changes.

import { EVENT_REMOVAL_NET_VOTES } from '@highbeam/shared';
import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { equalsAny } from '../../db/conditions';
import { events, type EventRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { WriteScope } from '../writeScope';

export function createEndedEventError(): ServiceError {
  return new ServiceError('not_found', 'This report has ended.');
}

export function isRemovedByVotes({ upVotes, downVotes }: EventRow): boolean {
  return upVotes - downVotes <= EVENT_REMOVAL_NET_VOTES;
}

/**
 * Checks the votes as well as the time: `now` can precede a removal that
 * committed while this transaction waited for the row lock.
 */
export function isEventLive(event: EventRow, now: Date): boolean {
  return event.expiresAt > now && !isRemovedByVotes(event);
}

/** Skips the ids that name no event. */
export function lockEvents(
  transaction: Transaction,
  eventIds: string[]
): Promise<EventRow[]> {
  return transaction
    .select()
    .from(events)
    .where(equalsAny(events.id, eventIds))
    .orderBy(events.id)
    .for('update');
}

export async function lockLiveEvent(
  { transaction, now }: WriteScope,
  eventId: string
): Promise<EventRow> {
  const [event] = await lockEvents(transaction, [eventId]);
  if (!event || !isEventLive(event, now)) throw createEndedEventError();
  return event;
}

/** `event` must be locked. */
export async function updateEvent(
  { transaction, markTileChanged }: WriteScope,
  event: EventRow,
  changes: Partial<EventRow>
): Promise<EventRow> {
  const [updatedEvent] = await transaction
    .update(events)
    .set(changes)
    .where(eq(events.id, event.id))
    .returning();
  markTileChanged('events', event.geohash);
  markTileChanged('events', updatedEvent.geohash);
  return updatedEvent;
}

export async function deleteEvents(
  { transaction, markTileChanged }: WriteScope,
  condition: SQL
): Promise<void> {
  const deletedEvents = await transaction
    .delete(events)
    .where(condition)
    .returning({ geohash: events.geohash });
  for (const { geohash } of deletedEvents) markTileChanged('events', geohash);
}
