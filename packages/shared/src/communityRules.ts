// Thresholds and lifetimes that govern reports and votes.

import type { EventType } from './reportTypes';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DUPLICATE_RADIUS_M = 50;
export const DAILY_REPORT_LIMIT = 20;
export const CAMERA_ACTIVATION_NET_VOTES = 2;
export const CAMERA_DISPUTE_NET_VOTES = -3;
export const EVENT_REMOVAL_NET_VOTES = -3;
/** Bounds the queue. Further cameras appear as these are dealt with. */
export const MAX_MODERATION_SECTION_LENGTH = 200;
export const DELETED_USER_NICKNAME = 'deleted user';

const EVENT_EXTENSION_PER_UP_VOTE_MS = 30 * MINUTE_MS;

const EVENT_BASE_LIFETIME_MS: Record<EventType, number> = {
  police: 2 * HOUR_MS,
  traffic: HOUR_MS,
  crash: 3 * HOUR_MS,
  hazard: 4 * HOUR_MS,
};

/** Returns how long an event lives, counted from when it was seen. */
export function getEventLifetimeMs(type: EventType, upVotes: number): number {
  const baseMs = EVENT_BASE_LIFETIME_MS[type];
  return Math.min(
    2 * baseMs,
    baseMs + EVENT_EXTENSION_PER_UP_VOTE_MS * upVotes
  );
}
