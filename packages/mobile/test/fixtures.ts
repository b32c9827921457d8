// Builders for API resources, with defaults that a test overrides.

import {
  encodeGeohash,
  getEventLifetimeMs,
  isCameraType,
  type Camera,
  type LatLng,
  type RoadEvent,
  type User,
} from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import type { NewReport, Route } from '../src/services/types';
import { TEST_START_MS } from './testClock';

/** Near Utrecht, in the Netherlands: covered, km/h, and no legal notice. */
export const TEST_POSITION: LatLng = { lat: 52.1, lng: 5.1 };

const TEST_START_TIMESTAMP = new Date(TEST_START_MS).toISOString();

export function buildCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    id: randomUUID(),
    type: 'fixed',
    ...TEST_POSITION,
    geohash: encodeGeohash({ ...TEST_POSITION, ...overrides }),
    countryCode: 'NL',
    limitKmh: 50,
    directionDeg: null,
    status: 'active',
    lastConfirmedAt: TEST_START_TIMESTAMP,
    note: null,
    upVotes: 0,
    downVotes: 0,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<RoadEvent> = {}): RoadEvent {
  const { type = 'police', createdAt = TEST_START_TIMESTAMP } = overrides;
  const expiresAtMs = Date.parse(createdAt) + getEventLifetimeMs(type, 0);
  return {
    id: randomUUID(),
    type,
    ...TEST_POSITION,
    geohash: encodeGeohash({ ...TEST_POSITION, ...overrides }),
    directionDeg: null,
    note: null,
    createdAt,
    expiresAt: new Date(expiresAtMs).toISOString(),
    upVotes: 0,
    downVotes: 0,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'driver@example.com',
    nickname: 'driver',
    createdAt: TEST_START_TIMESTAMP,
    isModerator: false,
    inviteCode: 'K7M2PQ9X',
    reportCount: 0,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<NewReport> = {}): NewReport {
  const { type = 'fixed' } = overrides;
  return {
    id: randomUUID(),
    type,
    ...TEST_POSITION,
    limitKmh: isCameraType(type) ? 50 : null,
    directionDeg: null,
    note: null,
    seenAtMs: TEST_START_MS,
    ...overrides,
  };
}

export function buildRoute(points: LatLng[]): Route {
  return {
    destination: { ...points[points.length - 1], label: 'Destination' },
    points,
    distanceM: 1000,
    durationS: 60,
    cameraIds: [],
    createdAtMs: TEST_START_MS,
  };
}
