// Reports each of the seed's events that is not live at the moment.

import { encodeGeohash, type CreateEventRequest } from '@highbeam/shared';
import { and, eq, gt } from 'drizzle-orm';
import { events } from '../../packages/server/src/db/schema';
import { createEvent } from '../../packages/server/src/services/reports/events';
import type { ServiceContext } from '../../packages/server/src/services/serviceContext';
import type { SeedAccounts } from './accounts';
import type { SeedEvent } from './types';

async function hasLiveEvent(
  context: ServiceContext,
  request: CreateEventRequest
): Promise<boolean> {
  const liveCount = await context.database.$count(
    events,
    and(
      eq(events.geohash, encodeGeohash(request)),
      eq(events.type, request.type),
      gt(events.expiresAt, context.now())
    )
  );
  return liveCount > 0;
}

export async function seedEvents(
  context: ServiceContext,
  accounts: SeedAccounts,
  seeds: SeedEvent[]
): Promise<void> {
  for (const { request, netVotes } of seeds) {
    if (await hasLiveEvent(context, request)) continue;
    const { event } = await accounts.submitReport(userId =>
      createEvent(context, userId, request)
    );
    await accounts.castVotes('event', event.id, netVotes);
  }
}
