// Seeds the dev database through the same services that handle users' requests.

import {
  CAMERA_ACTIVATION_NET_VOTES,
  createCameraRequestSchema,
} from '@highbeam/shared';
import type { ServiceContext } from '../../packages/server/src/services/serviceContext';
import type { Region } from '../region/types';
import { TEST_LOGINS } from '../testLogins';
import { createSeedAccounts } from './accounts';
import { seedCameras } from './seedCameras';
import { seedEvents } from './seedEvents';
import { TOWN_CAMERAS, TOWN_EVENTS } from './townReports';

/** The region's cameras take these in turn, which leaves one in ten pending. */
const NET_VOTES_CYCLE = [
  5,
  4,
  3,
  3,
  2,
  4,
  2,
  5,
  3,
  CAMERA_ACTIVATION_NET_VOTES - 1,
];

export async function seedTestLogins(context: ServiceContext): Promise<void> {
  await Promise.all(TEST_LOGINS.map(createSeedAccounts(context).ensureAccount));
}

/** Running it again adds only what is missing, including events that have ended. */
export async function seedDatabase(
  context: ServiceContext,
  region: Pick<Region, 'cameras' | 'isPracticeTown'>
): Promise<void> {
  await seedTestLogins(context);
  const accounts = createSeedAccounts(context);
  const regionCameras = region.cameras.map((camera, index) => ({
    request: createCameraRequestSchema.parse(camera),
    netVotes: NET_VOTES_CYCLE[index % NET_VOTES_CYCLE.length],
  }));
  await seedCameras(context, accounts, regionCameras);
  if (region.isPracticeTown) {
    await seedCameras(context, accounts, TOWN_CAMERAS);
    await seedEvents(context, accounts, TOWN_EVENTS);
  }
}
