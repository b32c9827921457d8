// Reads, locks and writes camera rows, and marks the tiles that a write changes.

import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable, Transaction } from '../../db/client';
import { equalsAny } from '../../db/conditions';
import { cameras, users, type CameraRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import type { WriteScope } from '../writeScope';
import { serializeTileCamera } from './serializers';

export function createMissingCameraError(): ServiceError {
  return new ServiceError('not_found', 'This camera has been removed.');
}

export function selectCamerasWithSubmitter(database: Queryable) {
  return database
    .select({ ...getTableColumns(cameras), submitter: users.nickname })
    .from(cameras)
    .leftJoin(users, eq(users.id, cameras.createdBy));
}

/** Skips the ids that name no camera. */
export function lockCameras(
  transaction: Transaction,
  cameraIds: string[]
): Promise<CameraRow[]> {
  return transaction
    .select()
    .from(cameras)
    .where(equalsAny(cameras.id, cameraIds))
    .orderBy(cameras.id)
    .for('update');
}

export async function lockCamera(
  { transaction }: WriteScope,
  cameraId: string
): Promise<CameraRow> {
  const [camera] = await lockCameras(transaction, [cameraId]);
  if (!camera) throw createMissingCameraError();
  return camera;
}

export async function lockVisibleCamera(
  scope: WriteScope,
  cameraId: string
): Promise<CameraRow> {
  const camera = await lockCamera(scope, cameraId);
  if (camera.status === 'hidden') throw createMissingCameraError();
  return camera;
}

/** A change to no field that tiles carry, such as the note, causes no reload. */
function markCameraChanged(
  { markTileChanged }: WriteScope,
  previous: CameraRow,
  current: CameraRow
): void {
  const isSameInTile = isDeepStrictEqual(
    serializeTileCamera(previous),
    serializeTileCamera(current)
  );
  if (isSameInTile) return;
  markTileChanged('cameras', previous.geohash);
  markTileChanged('cameras', current.geohash);
}

/** `camera` must be locked. */
export async function updateCamera(
  scope: WriteScope,
  camera: CameraRow,
  changes: Partial<CameraRow>
): Promise<CameraRow> {
  const [updatedCamera] = await scope.transaction
    .update(cameras)
    .set(changes)
    .where(eq(cameras.id, camera.id))
    .returning();
  markCameraChanged(scope, camera, updatedCamera);
  return updatedCamera;
}

/** Deletes the pending cameras that match; others are only ever hidden. */
export async function deletePendingCameras(
  { transaction, markTileChanged }: WriteScope,
  condition: SQL
): Promise<void> {
  const deletedCameras = await transaction
    .delete(cameras)
    .where(and(condition, eq(cameras.status, 'pending')))
    .returning({ geohash: cameras.geohash });
  for (const { geohash } of deletedCameras) markTileChanged('cameras', geohash);
}
