// Converts API records and drafts to the targets that the map and alerts use.

import {
  findCountryCode,
  getEventLifetimeMs,
  isCameraType,
  type CameraTarget,
  type EventTarget,
  type RoadEvent,
  type Target,
  type TileCamera,
} from '@highbeam/shared';
import type { OwnReport } from '../types';

export function convertCamera(camera: TileCamera): CameraTarget {
  return {
    kind: 'camera',
    id: camera.id,
    type: camera.type,
    lat: camera.lat,
    lng: camera.lng,
    directionDeg: camera.directionDeg,
    countryCode: camera.countryCode,
    limitKmh: camera.limitKmh,
    status: camera.status,
    lastConfirmedAtMs: Date.parse(camera.lastConfirmedAt),
  };
}

export function convertEvent(event: RoadEvent): EventTarget {
  return {
    kind: 'event',
    id: event.id,
    type: event.type,
    lat: event.lat,
    lng: event.lng,
    directionDeg: event.directionDeg,
    expiresAtMs: Date.parse(event.expiresAt),
  };
}

/** Converts a report whose creation or edit is still in the write queue. */
export function convertQueuedReport(report: OwnReport): Target {
  const { id, type, lat, lng, directionDeg, createdAtMs } = report;
  const commonFields = { id, lat, lng, directionDeg, isQueued: true };
  if (!isCameraType(type)) {
    const expiresAtMs =
      report.expiresAtMs ?? createdAtMs + getEventLifetimeMs(type, 0);
    return { ...commonFields, kind: 'event', type, expiresAtMs };
  }
  return {
    ...commonFields,
    kind: 'camera',
    type,
    countryCode: findCountryCode(report) ?? '',
    limitKmh: report.limitKmh,
    status: 'pending',
    lastConfirmedAtMs: createdAtMs,
  };
}
