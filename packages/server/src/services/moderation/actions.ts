// A moderator's actions on a camera. The caller checks the moderator flag.

import type { Camera, CorrectCameraRequest } from '@highbeam/shared';
import { eq } from 'drizzle-orm';
import { problems } from '../../db/schema';
import { lockCamera, updateCamera } from '../reports/cameraRows';
import { assertNoDuplicate } from '../reports/duplicates';
import { serializeCamera } from '../reports/serializers';
import type { ServiceContext } from '../serviceContext';
import { clearCameraVotes } from '../votes/totals';
import { runWrite, type WriteScope } from '../writeScope';

async function clearProblems(
  { transaction }: WriteScope,
  cameraId: string
): Promise<void> {
  await transaction.delete(problems).where(eq(problems.cameraId, cameraId));
}

export function hideCamera(
  context: ServiceContext,
  cameraId: string
): Promise<Camera> {
  return runWrite(context, async scope => {
    const camera = await lockCamera(scope, cameraId);
    const hiddenCamera = await updateCamera(scope, camera, {
      status: 'hidden',
      hiddenAt: camera.hiddenAt ?? scope.now,
    });
    return serializeCamera(hiddenCamera);
  });
}

export function restoreCamera(
  context: ServiceContext,
  cameraId: string
): Promise<Camera> {
  return runWrite(context, async scope => {
    const camera = await lockCamera(scope, cameraId);
    // The site may have been reported again while this camera was hidden.
    if (camera.status === 'hidden') {
      await assertNoDuplicate(scope.transaction, camera);
    }
    await clearProblems(scope, cameraId);
    await clearCameraVotes(scope, camera, -1);
    const restoredCamera = await updateCamera(scope, camera, {
      status: 'active',
      hiddenAt: null,
    });
    return serializeCamera(restoredCamera);
  });
}

export function correctCamera(
  context: ServiceContext,
  cameraId: string,
  request: CorrectCameraRequest
): Promise<Camera> {
  return runWrite(context, async scope => {
    const camera = await lockCamera(scope, cameraId);
    const { limitKmh = camera.limitKmh, directionDeg = camera.directionDeg } =
      request;
    await clearProblems(scope, cameraId);
    return serializeCamera(
      await updateCamera(scope, camera, { limitKmh, directionDeg })
    );
  });
}
