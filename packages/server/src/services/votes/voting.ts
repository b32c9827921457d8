// Casts and changes votes. Repeating a vote changes nothing.

import type { VoteRequest, TargetResponse, VoteValue } from '@highbeam/shared';
import { ne } from 'drizzle-orm';
import { votes, type CameraRow, type EventRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import { lockVisibleCamera, updateCamera } from '../reports/cameraRows';
import { lockLiveEvent } from '../reports/eventRows';
import { serializeCamera, serializeEvent } from '../reports/serializers';
import type { ServiceContext } from '../serviceContext';
import { runUserWrite, type WriteScope } from '../writeScope';
import { recountCameras, recountEvents } from './totals';

interface UserVote {
  userId: string;
  value: VoteValue;
}

/** Returns false if the same vote was already stored. */
async function storeVote(
  { transaction, now }: WriteScope,
  targetKind: VoteRequest['targetKind'],
  target: CameraRow | EventRow,
  { userId, value }: UserVote
): Promise<boolean> {
  if (target.createdBy === userId) {
    throw new ServiceError('own_report', 'You can’t vote on your own report.');
  }
  const { rowCount } = await transaction
    .insert(votes)
    .values({ userId, targetId: target.id, targetKind, value, createdAt: now })
    .onConflictDoUpdate({
      target: [votes.userId, votes.targetId],
      set: { value, createdAt: now },
      setWhere: ne(votes.value, value),
    });
  return rowCount === 1;
}

/** `camera` must be locked. */
export async function voteOnCamera(
  scope: WriteScope,
  camera: CameraRow,
  vote: UserVote
): Promise<CameraRow> {
  const isChanged = await storeVote(scope, 'camera', camera, vote);
  if (!isChanged) return camera;
  const [recountedCamera] = await recountCameras(scope, [camera]);
  if (vote.value === -1) return recountedCamera;
  return updateCamera(scope, recountedCamera, { lastConfirmedAt: scope.now });
}

async function voteOnEvent(
  scope: WriteScope,
  event: EventRow,
  vote: UserVote
): Promise<EventRow> {
  const isChanged = await storeVote(scope, 'event', event, vote);
  if (!isChanged) return event;
  const [recountedEvent] = await recountEvents(scope, [event]);
  return recountedEvent;
}

export function castVote(
  context: ServiceContext,
  userId: string,
  { targetId, targetKind, value }: VoteRequest
): Promise<TargetResponse> {
  const vote = { userId, value };
  return runUserWrite(context, userId, async scope => {
    if (targetKind === 'event') {
      const event = await lockLiveEvent(scope, targetId);
      return { event: serializeEvent(await voteOnEvent(scope, event, vote)) };
    }
    const camera = await lockVisibleCamera(scope, targetId);
    const updatedCamera = await voteOnCamera(scope, camera, vote);
    return { camera: serializeCamera(updatedCamera) };
  });
}
