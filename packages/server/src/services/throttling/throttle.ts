// Fixed-window request counters in PostgreSQL, shared by all instances.
// rate-limiter-flexible measures the windows by the system clock.

import { lt } from 'drizzle-orm';
import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/client';
import { DatabaseConnectionError } from '../../db/errors';
import { throttleCounters } from '../../db/schema';
import { ServiceError } from '../../errors';
import { THROTTLE_LIMITS, type ThrottleName } from './limits';

export interface Throttle {
  /** Throws `throttled` once `subject` is past the limit. */
  countRequest(subject: string): Promise<void>;
  resetCount(subject: string): Promise<void>;
}

/** Another instance may reset these counters, so their blocks are not cached. */
const RESETTABLE_NAMES: ThrottleName[] = [
  'passwordAttempt',
  'passwordAttemptByAddress',
];

/** Bounds the key's length, and keeps emails and addresses out of the table. */
function hashSubject(subject: string): string {
  return hash('sha256', subject, 'base64url');
}

function throwLimiterError(reason: unknown): never {
  if (reason instanceof RateLimiterRes) {
    throw new ServiceError('throttled', 'Too many tries. Try again later.', {
      retryAfterS: reason.msBeforeNext / 1000,
    });
  }
  throw new DatabaseConnectionError('Throttle counter query failed', {
    cause: reason,
  });
}

export function createThrottle(
  database: Database,
  name: ThrottleName
): Throttle {
  const { requestCount, windowS } = THROTTLE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'throttle_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount,
    duration: windowS,
    // Further requests past the limit are refused without a query.
    inMemoryBlockOnConsumed: RESETTABLE_NAMES.includes(name)
      ? undefined
      : requestCount + 1,
  });
  return {
    async countRequest(subject) {
      await limiter.consume(hashSubject(subject)).catch(throwLimiterError);
    },
    async resetCount(subject) {
      await limiter.delete(hashSubject(subject)).catch(throwLimiterError);
    },
  };
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  await database
    .delete(throttleCounters)
    .where(lt(throttleCounters.expiresAtMs, Date.now()));
}
