// Reports the seed's cameras. One that was seeded before stays as users left it.

import {
  coversDirection,
  type CreateCameraRequest,
  type ErrorCode,
  type ProblemRequest,
} from '@highbeam/shared';
import { v5 as createNameBasedUuid } from 'uuid';
import { cameras } from '../../packages/server/src/db/schema';
import { ServiceError } from '../../packages/server/src/errors';
import { hideCamera } from '../../packages/server/src/services/moderation/actions';
import { createCamera } from '../../packages/server/src/services/reports/cameras';
import type { ServiceContext } from '../../packages/server/src/services/serviceContext';
import { reportProblem } from '../../packages/server/src/services/votes/problems';
import type { SeedAccounts } from './accounts';
import type { SeedCamera } from './types';

const SEED_UUID_NAMESPACE = '6f1d7c52-3b0e-4c8a-9a57-2e4b8d90c113';

/**
 * The camera lies outside the covered countries, or it was seeded before and has
 * since been deleted, or its owner has been deleted or banned.
 */
const SKIPPED_ERROR_CODES: ErrorCode[] = [
  'not_covered',
  'not_found',
  'taken',
  'unauthorized',
];

function getSeedId({ type, lat, lng }: CreateCameraRequest): string {
  return createNameBasedUuid(`${type} ${lat} ${lng}`, SEED_UUID_NAMESPACE);
}

export async function seedCameras(
  context: ServiceContext,
  accounts: SeedAccounts,
  seeds: SeedCamera[]
): Promise<void> {
  const submitProblem = (cameraId: string, problem: ProblemRequest) =>
    accounts.submitReport(userId =>
      reportProblem(context, userId, cameraId, problem)
    );

  async function submitCamera({
    request,
    netVotes,
    owner,
    problem,
    isHidden,
  }: SeedCamera) {
    const id = getSeedId(request);
    const submit = (userId: string) =>
      createCamera(context, userId, { ...request, id });
    await (owner
      ? submit(await accounts.ensureAccount(owner))
      : accounts.submitReport(submit));
    await accounts.castVotes('camera', id, netVotes);
    if (problem) await submitProblem(id, problem);
    if (isHidden) await hideCamera(context, id);
  }

  /** The second camera of an opposed pair is a duplicate, so it widens the first. */
  async function handleRefusal(error: unknown, request: CreateCameraRequest) {
    if (!(error instanceof ServiceError)) throw error;
    if (SKIPPED_ERROR_CODES.includes(error.code)) return;
    const duplicate = error.extras.camera;
    if (!duplicate) throw error;
    if (!coversDirection(duplicate, request.directionDeg ?? null)) {
      await submitProblem(duplicate.id, { kind: 'both_directions' });
    }
  }

  const storedRows = await context.database
    .select({ id: cameras.id })
    .from(cameras);
  const storedIds = new Set(storedRows.map(row => row.id));
  for (const seed of seeds) {
    if (storedIds.has(getSeedId(seed.request))) continue;
    await submitCamera(seed).catch(error => handleRefusal(error, seed.request));
  }
}
