// The column values that a new camera and a new event derive in the same way.

import {
  encodeGeohash,
  type CreateCameraRequest,
  type CreateEventRequest,
} from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { stripLinks } from './links';

export function buildCommonColumns(
  userId: string,
  request: CreateCameraRequest | CreateEventRequest
) {
  const { id = randomUUID(), lat, lng, directionDeg, note } = request;
  return {
    id,
    lat,
    lng,
    geohash: encodeGeohash(request),
    directionDeg,
    note: note && stripLinks(note),
    createdBy: userId,
  };
}
