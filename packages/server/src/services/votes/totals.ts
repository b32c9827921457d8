// Recounts vote totals from the vote rows and applies their consequences: a
// camera's activation and an event's expiry. The targets must be locked.

import {
  CAMERA_ACTIVATION_NET_VOTES,
  getEventLifetimeMs,
  type VoteValue,
} from '@highbeam/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { equalsAny } from '../../db/conditions';
import {
  cameras,
  events,
  votes,
  type CameraRow,
  type EventRow,
} from '../../db/schema';
import {
  isEventLive,
  isRemovedByVotes,
  updateEvent,
} from '../reports/eventRows';
import type { WriteScope } from '../writeScope';

function listIds(rows: { id: string }[]): string[] {
  return rows.map(row => row.id);
}

function buildTotalSubqueries(matchesTarget: SQL) {
  return {
    upVotes: sql`(select count(*) from ${votes} where ${matchesTarget} and ${votes.value} = 1)`,
    downVotes: sql`(select count(*) from ${votes} where ${matchesTarget} and ${votes.value} = -1)`,
  };
}

export async function recountCameras(
  { transaction, markTileChanged }: WriteScope,
  lockedCameras: CameraRow[]
): Promise<CameraRow[]> {
  const totals = buildTotalSubqueries(eq(votes.cameraId, cameras.id));
  const shouldActivate = sql`${cameras.status} = 'pending' and ${totals.upVotes} - ${totals.downVotes} >= ${CAMERA_ACTIVATION_NET_VOTES}`;
  const recountedCameras = await transaction
    .update(cameras)
    .set({
      ...totals,
      status: sql`case when ${shouldActivate} then 'active' else ${cameras.status} end`,
    })
    .where(equalsAny(cameras.id, listIds(lockedCameras)))
    .returning();

  // Tiles carry no totals, so only an activation changes one.
  const pendingIds = new Set(
    listIds(lockedCameras.filter(camera => camera.status === 'pending'))
  );
  for (const { id, status, geohash } of recountedCameras) {
    if (pendingIds.has(id) && status === 'active') {
      markTileChanged('cameras', geohash);
    }
  }
  return recountedCameras;
}

function getExpiry(event: EventRow, now: Date): Date {
  if (isRemovedByVotes(event)) return now;
  const lifetimeMs = getEventLifetimeMs(event.type, event.upVotes);
  return new Date(event.createdAt.getTime() + lifetimeMs);
}

/** Returns the events that were live. An ended event keeps its expiry. */
export async function recountEvents(
  scope: WriteScope,
  lockedEvents: EventRow[]
): Promise<EventRow[]> {
  const { transaction, now } = scope;
  const recountedEvents = await transaction
    .update(events)
    .set(buildTotalSubqueries(eq(votes.eventId, events.id)))
    .where(equalsAny(events.id, listIds(lockedEvents)))
    .returning();

  const liveIds = new Set(
    listIds(lockedEvents.filter(event => isEventLive(event, now)))
  );
  const updatedEvents: EventRow[] = [];
  for (const event of recountedEvents.filter(({ id }) => liveIds.has(id))) {
    const expiresAt = getExpiry(event, now);
    updatedEvents.push(await updateEvent(scope, event, { expiresAt }));
  }
  return updatedEvents;
}

export async function clearCameraVotes(
  scope: WriteScope,
  camera: CameraRow,
  value: VoteValue
): Promise<void> {
  await scope.transaction
    .delete(votes)
    .where(and(eq(votes.cameraId, camera.id), eq(votes.value, value)));
  await recountCameras(scope, [camera]);
}

export async function clearEventUpVotes(
  scope: WriteScope,
  event: EventRow
): Promise<void> {
  await scope.transaction
    .delete(votes)
    .where(and(eq(votes.eventId, event.id), eq(votes.value, 1)));
  await recountEvents(scope, [event]);
}
