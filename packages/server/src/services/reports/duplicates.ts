// The duplicate rule: no two visible cameras of one type within 50 m.

import {
  DUPLICATE_RADIUS_M,
  GEOHASH_LENGTH,
  getDistanceM,
  listTilesAround,
  type LatLng,
} from '@highbeam/shared';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { equalsAny } from '../../db/conditions';
import { cameras, type CameraRow } from '../../db/schema';
import { ServiceError } from '../../errors';
import { serializeCamera } from './serializers';

const CELL_LOCK_NAMESPACE = 1;
// About 5 km. Read as a base-36 number, such a geohash fits a 32-bit lock key.
const LOCK_CELL_LENGTH = 5;

/**
 * Locks every cell that the duplicate radius touches. Two positions within the
 * radius of each other therefore share a lock, also across a cell's edge.
 */
async function lockCellsAround(
  transaction: Transaction,
  position: LatLng
): Promise<void> {
  const cells = listTilesAround(position, DUPLICATE_RADIUS_M, LOCK_CELL_LENGTH);
  for (const cell of cells.toSorted()) {
    const lockKey = Number.parseInt(cell, 36);
    await transaction.execute(
      sql`select pg_advisory_xact_lock(${CELL_LOCK_NAMESPACE}, ${lockKey})`
    );
  }
}

/** Throws `duplicate_camera` with the nearest camera that `candidate` repeats. */
export async function assertNoDuplicate(
  transaction: Transaction,
  candidate: Pick<CameraRow, 'id' | 'type' | 'lat' | 'lng'>,
  viewerId?: string
): Promise<void> {
  await lockCellsAround(transaction, candidate);
  const cells = listTilesAround(candidate, DUPLICATE_RADIUS_M, GEOHASH_LENGTH);
  const nearbyCameras = await transaction
    .select()
    .from(cameras)
    .where(
      and(
        equalsAny(cameras.geohash, cells),
        eq(cameras.type, candidate.type),
        ne(cameras.status, 'hidden'),
        ne(cameras.id, candidate.id)
      )
    );
  const [nearest] = nearbyCameras.toSorted(
    (first, second) =>
      getDistanceM(candidate, first) - getDistanceM(candidate, second)
  );
  if (nearest && getDistanceM(candidate, nearest) <= DUPLICATE_RADIUS_M) {
    throw new ServiceError(
      'duplicate_camera',
      'A camera of this type has already been reported here.',
      { camera: serializeCamera(nearest, viewerId) }
    );
  }
}
