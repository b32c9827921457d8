// "Report problem" on a camera: one standing problem per user and camera.

import type { Camera, ProblemKind, ProblemRequest } from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { problems, type CameraRow } from '../../db/schema';
import { lockVisibleCamera, updateCamera } from '../reports/cameraRows';
import { serializeCamera } from '../reports/serializers';
import { recordSubmission } from '../reports/submissions';
import type { ServiceContext } from '../serviceContext';
import { runUserWrite, type WriteScope } from '../writeScope';
import { voteOnCamera } from './voting';

/** True if the camera already is as the problem says, such as after a resend. */
function isAlreadyResolved(
  camera: CameraRow,
  problem: ProblemRequest
): boolean {
  return (
    (problem.kind === 'both_directions' && camera.directionDeg === null) ||
    (problem.kind === 'wrong_limit' && camera.limitKmh === problem.limitKmh)
  );
}

async function applyProblem(
  scope: WriteScope,
  userId: string,
  camera: CameraRow,
  kind: ProblemKind
): Promise<CameraRow> {
  switch (kind) {
    // It can only add alerts, as a new report would, and so costs one.
    case 'both_directions':
      await recordSubmission(scope, {
        id: randomUUID(),
        kind: 'problem',
        userId,
      });
      return updateCamera(scope, camera, { directionDeg: null });
    case 'gone':
    case 'wrong_position':
      if (camera.createdBy === userId) return camera;
      return voteOnCamera(scope, camera, { userId, value: -1 });
    case 'wrong_limit':
      return camera;
  }
}

export function reportProblem(
  context: ServiceContext,
  userId: string,
  cameraId: string,
  request: ProblemRequest
): Promise<Camera> {
  const { kind } = request;
  const limitKmh = kind === 'wrong_limit' ? request.limitKmh : null;
  return runUserWrite(context, userId, async scope => {
    const camera = await lockVisibleCamera(scope, cameraId);
    if (isAlreadyResolved(camera, request)) {
      return serializeCamera(camera, userId);
    }
    const problem = { kind, limitKmh, createdAt: scope.now };
    await scope.transaction
      .insert(problems)
      .values({ cameraId, userId, ...problem })
      .onConflictDoUpdate({
        target: [problems.cameraId, problems.userId],
        set: problem,
      });
    const updatedCamera = await applyProblem(scope, userId, camera, kind);
    return serializeCamera(updatedCamera, userId);
  });
}
