// Interprets the OpenStreetMap tags that state a speed limit or a road's direction.

import {
  getStoredLimitKmh,
  MAX_LIMIT_KMH,
  MIN_LIMIT_KMH,
} from '@highbeam/shared';
import type { Tags } from './extract';

/** Returns the limit as the server stores it, or null for "none", "signals" and the like. */
export function parseLimitKmh(maxspeed = ''): number | null {
  const match = /^(\d+)\s*(mph|km\/h)?$/.exec(maxspeed.trim().toLowerCase());
  if (!match) return null;
  const limitKmh = getStoredLimitKmh({
    value: Number(match[1]),
    unit: match[2] === 'mph' ? 'mph' : 'kmh',
  });
  return limitKmh >= MIN_LIMIT_KMH && limitKmh <= MAX_LIMIT_KMH
    ? limitKmh
    : null;
}

/** Returns the permitted direction of travel, relative to the way's node order. */
export function getTravelDirection(
  tags: Tags
): 'forward' | 'backward' | 'both' {
  const isOneWayByDefault =
    tags.highway === 'motorway' || tags.junction === 'roundabout';
  const oneway = tags.oneway ?? (isOneWayByDefault ? 'yes' : 'no');
  if (oneway === '-1') return 'backward';
  return oneway === 'yes' ? 'forward' : 'both';
}
