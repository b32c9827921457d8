// Converts camera and event rows to API resources. Each lists its fields, so a
// new column stays private until it is added here.

import {
  DELETED_USER_NICKNAME,
  HOUR_MS,
  type Camera,
  type CameraDetail,
  type RoadEvent,
  type TileCamera,
} from '@highbeam/shared';
import type { CameraRow, EventRow } from '../../db/schema';

/** An exact time would tell when a named driver passed the camera. */
function truncateToHour(time: Date): Date {
  return new Date(Math.floor(time.getTime() / HOUR_MS) * HOUR_MS);
}

export function serializeTileCamera(
  camera: Pick<CameraRow, keyof TileCamera>
): TileCamera {
  return {
    id: camera.id,
    type: camera.type,
    lat: camera.lat,
    lng: camera.lng,
    countryCode: camera.countryCode,
    limitKmh: camera.limitKmh,
    directionDeg: camera.directionDeg,
    status: camera.status,
    lastConfirmedAt: truncateToHour(camera.lastConfirmedAt).toISOString(),
  };
}

/** Includes `createdAt` only when `viewerId` is the camera's owner. */
export function serializeCamera(camera: CameraRow, viewerId?: string): Camera {
  const isOwner = camera.createdBy === viewerId;
  return {
    ...serializeTileCamera(camera),
    geohash: camera.geohash,
    note: camera.note,
    upVotes: camera.upVotes,
    downVotes: camera.downVotes,
    createdAt: isOwner ? camera.createdAt.toISOString() : undefined,
  };
}

export function serializeCameraDetail(
  camera: CameraRow & { submitter: string | null }
): CameraDetail {
  return {
    ...serializeCamera(camera),
    submitter: camera.submitter ?? DELETED_USER_NICKNAME,
  };
}

export function serializeEvent(
  event: Pick<EventRow, keyof RoadEvent>
): RoadEvent {
  return {
    id: event.id,
    type: event.type,
    lat: event.lat,
    lng: event.lng,
    geohash: event.geohash,
    directionDeg: event.directionDeg,
    note: event.note,
    createdAt: event.createdAt.toISOString(),
    expiresAt: event.expiresAt.toISOString(),
    upVotes: event.upVotes,
    downVotes: event.downVotes,
  };
}
