// Lists a user's own reports and votes, and withdraws their votes.

import type { OwnReports, Vote } from '@highbeam/shared';
import { desc, eq } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { cameras, events, problems, votes } from '../../db/schema';
import { lockCameras } from '../reports/cameraRows';
import { lockEvents } from '../reports/eventRows';
import { serializeCamera, serializeEvent } from '../reports/serializers';
import { recountCameras, recountEvents } from '../votes/totals';
import type { WriteScope } from '../writeScope';

export async function listOwnReports(
  database: Queryable,
  userId: string
): Promise<OwnReports> {
  const [cameraRows, eventRows] = await Promise.all([
    database
      .select()
      .from(cameras)
      .where(eq(cameras.createdBy, userId))
      .orderBy(desc(cameras.createdAt)),
    database
      .select()
      .from(events)
      .where(eq(events.createdBy, userId))
      .orderBy(desc(events.createdAt)),
  ]);
  return {
    cameras: cameraRows.map(camera => serializeCamera(camera, userId)),
    events: eventRows.map(serializeEvent),
  };
}

export async function listOwnVotes(
  database: Queryable,
  userId: string
): Promise<Vote[]> {
  const voteRows = await database
    .select()
    .from(votes)
    .where(eq(votes.userId, userId))
    .orderBy(desc(votes.createdAt));
  return voteRows.map(({ targetId, targetKind, value, createdAt }) => ({
    targetId,
    targetKind,
    value,
    createdAt: createdAt.toISOString(),
  }));
}

/** Lists the cameras and events that a user reported, voted on or disputed. */
async function listRelatedTargetIds(
  database: Queryable,
  userId: string
): Promise<string[]> {
  const targets = await unionAll(
    database
      .select({ id: votes.targetId })
      .from(votes)
      .where(eq(votes.userId, userId)),
    database
      .select({ id: problems.cameraId })
      .from(problems)
      .where(eq(problems.userId, userId)),
    database
      .select({ id: cameras.id })
      .from(cameras)
      .where(eq(cameras.createdBy, userId)),
    database
      .select({ id: events.id })
      .from(events)
      .where(eq(events.createdBy, userId))
  );
  return targets.map(target => target.id);
}

/**
 * Deletes a locked user's votes and problems, and recounts their targets. It
 * locks the user's own reports in the same pass, so that the caller can change
 * those without breaking the lock order.
 */
export async function withdrawVotes(
  scope: WriteScope,
  userId: string
): Promise<void> {
  const { transaction } = scope;
  const targetIds = await listRelatedTargetIds(transaction, userId);
  const lockedCameras = await lockCameras(transaction, targetIds);
  const lockedEvents = await lockEvents(transaction, targetIds);

  await transaction.delete(problems).where(eq(problems.userId, userId));
  await transaction.delete(votes).where(eq(votes.userId, userId));
  const isByAnotherUser = (report: { createdBy: string | null }) =>
    report.createdBy !== userId;
  await recountCameras(scope, lockedCameras.filter(isByAnotherUser));
  await recountEvents(scope, lockedEvents.filter(isByAnotherUser));
}
