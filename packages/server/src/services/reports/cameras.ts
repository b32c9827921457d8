// Reporting, reading, editing and deleting a camera.

import {
  encodeGeohash,
  type Camera,
  type CameraDetail,
  type CreateCameraRequest,
  type EditCameraRequest,
} from '@highbeam/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { cameras, type CameraRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { ServiceContext } from '../serviceContext';
import { clearCameraVotes } from '../votes/totals';
import { runUserWrite } from '../writeScope';
import {
  createMissingCameraError,
  deletePendingCameras,
  lockCamera,
  lockCameras,
  selectCamerasWithSubmitter,
  updateCamera,
} from './cameraRows';
import { buildCommonColumns } from './commonColumns';
import { requireCoveredCountry } from './coverage';
import { assertNoDuplicate } from './duplicates';
import { assertOwner, pickChanges, shouldClearUpVotes } from './edits';
import { serializeCamera, serializeCameraDetail } from './serializers';
import { hasSubmission, recordSubmission } from './submissions';

function assertPending({ status }: CameraRow): void {
  if (status === 'pending') return;
  const reason =
    status === 'active'
      ? 'Other drivers have confirmed this camera'
      : 'A moderator has hidden this camera';
  throw new ServiceError('not_pending', `${reason}, so it can’t be changed.`);
}

export async function getCameraDetail(
  database: Queryable,
  cameraId: string
): Promise<CameraDetail> {
  const [camera] = await selectCamerasWithSubmitter(database).where(
    eq(cameras.id, cameraId)
  );
  if (!camera || camera.status === 'hidden') throw createMissingCameraError();
  return serializeCameraDetail(camera);
}

/** A resend returns the stored camera, or throws `not_found` if it is deleted. */
export function createCamera(
  context: ServiceContext,
  userId: string,
  request: CreateCameraRequest
): Promise<{ camera: Camera; isNew: boolean }> {
  const { type, lat, lng, limitKmh } = request;
  const commonColumns = buildCommonColumns(userId, request);
  const { id } = commonColumns;
  return runUserWrite(context, userId, async scope => {
    const { transaction, markTileChanged, now } = scope;
    const { isResend } = await recordSubmission(scope, {
      id,
      kind: 'camera',
      userId,
    });
    if (isResend) {
      const storedCamera = await lockCamera(scope, id);
      return { camera: serializeCamera(storedCamera, userId), isNew: false };
    }

    const countryCode = requireCoveredCountry(request);
    await assertNoDuplicate(transaction, { id, type, lat, lng }, userId);
    const [camera] = await transaction
      .insert(cameras)
      .values({
        ...commonColumns,
        type,
        countryCode,
        limitKmh,
        createdAt: now,
        lastConfirmedAt: now,
      })
      .returning();
    markTileChanged('cameras', camera.geohash);
    return { camera: serializeCamera(camera, userId), isNew: true };
  });
}

export function editCamera(
  context: ServiceContext,
  userId: string,
  cameraId: string,
  request: EditCameraRequest
): Promise<Camera> {
  return runUserWrite(context, userId, async scope => {
    const camera = await lockCamera(scope, cameraId);
    assertOwner(camera, userId);
    const changes = pickChanges(camera, request);
    if (Object.keys(changes).length === 0) {
      return serializeCamera(camera, userId);
    }
    assertPending(camera);

    if (shouldClearUpVotes(changes)) {
      const editedCamera = { ...camera, ...changes };
      changes.countryCode = requireCoveredCountry(editedCamera);
      changes.geohash = encodeGeohash(editedCamera);
      await assertNoDuplicate(scope.transaction, editedCamera, userId);
      await clearCameraVotes(scope, camera, 1);
    }
    return serializeCamera(await updateCamera(scope, camera, changes), userId);
  });
}

/** Succeeds again for a camera that `userId` has already deleted. */
export function deleteCamera(
  context: ServiceContext,
  userId: string,
  cameraId: string
): Promise<void> {
  return runUserWrite(context, userId, async scope => {
    const [camera] = await lockCameras(scope.transaction, [cameraId]);
    if (!camera) {
      const submission = { id: cameraId, kind: 'camera', userId } as const;
      if (await hasSubmission(scope.transaction, submission)) return;
      throw createMissingCameraError();
    }
    assertOwner(camera, userId);
    assertPending(camera);
    await deletePendingCameras(scope, eq(cameras.id, cameraId));
  });
}
