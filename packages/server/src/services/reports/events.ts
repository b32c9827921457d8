// Reporting, editing and deleting a road event.

import {
  encodeGeohash,
  getEventLifetimeMs,
  type CreateEventRequest,
  type EditEventRequest,
  type RoadEvent,
} from '@highbeam/shared';
import { eq } from 'drizzle-orm';
import { events } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../serviceContext';
import { clearEventUpVotes } from '../votes/totals';
import { runUserWrite } from '../writeScope';
import { buildCommonColumns } from './commonColumns';
import { requireCoveredCountry } from './coverage';
import { assertOwner, pickChanges, shouldClearUpVotes } from './edits';
import {
  createEndedEventError,
  deleteEvents,
  isEventLive,
  lockEvents,
  lockLiveEvent,
  updateEvent,
} from './eventRows';
import { serializeEvent } from './serializers';
import { hasSubmission, recordSubmission } from './submissions';

/** A resend returns the stored event, or throws `not_found` if it has ended. */
export function createEvent(
  context: ServiceContext,
  userId: string,
  request: CreateEventRequest
): Promise<{ event: RoadEvent; isNew: boolean }> {
  const { type, ageS = 0 } = request;
  const commonColumns = buildCommonColumns(userId, request);
  const { id } = commonColumns;
  return runUserWrite(context, userId, async scope => {
    const { transaction, markTileChanged, now } = scope;
    const { isResend } = await recordSubmission(scope, {
      id,
      kind: 'event',
      userId,
    });
    if (isResend) {
      const storedEvent = await lockLiveEvent(scope, id);
      return { event: serializeEvent(storedEvent), isNew: false };
    }

    requireCoveredCountry(request);
    const seenAtMs = now.getTime() - Math.round(ageS * 1000);
    const expiresAtMs = seenAtMs + getEventLifetimeMs(type, 0);
    if (expiresAtMs <= now.getTime()) {
      throw new ServiceError(
        'expired',
        'This report is too old to be shown to other drivers.'
      );
    }
    const [event] = await transaction
      .insert(events)
      .values({
        ...commonColumns,
        type,
        createdAt: new Date(seenAtMs),
        expiresAt: new Date(expiresAtMs),
      })
      .returning();
    markTileChanged('events', event.geohash);
    return { event: serializeEvent(event), isNew: true };
  });
}

export function editEvent(
  context: ServiceContext,
  userId: string,
  eventId: string,
  request: EditEventRequest
): Promise<RoadEvent> {
  return runUserWrite(context, userId, async scope => {
    const event = await lockLiveEvent(scope, eventId);
    assertOwner(event, userId);
    const changes = pickChanges(event, request);
    if (Object.keys(changes).length === 0) return serializeEvent(event);
    if (changes.type) {
      throw new ServiceError(
        'invalid',
        'This report’s type can’t be changed. Delete it and report again.',
        { field: 'type' }
      );
    }

    if (shouldClearUpVotes(changes)) {
      const editedEvent = { ...event, ...changes };
      requireCoveredCountry(editedEvent);
      changes.geohash = encodeGeohash(editedEvent);
      await clearEventUpVotes(scope, event);
    }
    return serializeEvent(await updateEvent(scope, event, changes));
  });
}

/** Succeeds again for an event that `userId` has already deleted. */
export function deleteEvent(
  context: ServiceContext,
  userId: string,
  eventId: string
): Promise<void> {
  return runUserWrite(context, userId, async scope => {
    const [event] = await lockEvents(scope.transaction, [eventId]);
    if (!event) {
      const submission = { id: eventId, kind: 'event', userId } as const;
      if (await hasSubmission(scope.transaction, submission)) return;
      throw createEndedEventError();
    }
    if (!isEventLive(event, scope.now)) throw createEndedEventError();
    assertOwner(event, userId);
    await deleteEvents(scope, eq(events.id, eventId));
  });
}
