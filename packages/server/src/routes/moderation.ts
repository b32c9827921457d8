// /moderation: the queue, and hiding, restoring and correcting a camera.

import { correctCameraRequestSchema, idParamsSchema } from '@highbeam/shared';
import { Router } from 'express';
import {
  correctCamera,
  hideCamera,
  restoreCamera,
} from '../services/moderation/actions';
import { listModerationQueue } from '../services/moderation/queue';
import type { ServiceContext } from '../services/serviceContext';
import type { Authenticator } from './authentication';
import { parseInput } from './parseInput';

export function createModerationRouter(
  context: ServiceContext,
  { requireModerator }: Authenticator
): Router {
  const router = Router();

  router.get('/moderation', async (request, response) => {
    await requireModerator(request);
    response.json({ cameras: await listModerationQueue(context.database) });
  });

  router.post('/moderation/:id/hide', async (request, response) => {
    await requireModerator(request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json({ camera: await hideCamera(context, id) });
  });

  router.post('/moderation/:id/restore', async (request, response) => {
    await requireModerator(request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json({ camera: await restoreCamera(context, id) });
  });

  router.patch('/moderation/:id', async (request, response) => {
    await requireModerator(request);
    const { id } = parseInput(idParamsSchema, request.params);
    const body = parseInput(correctCameraRequestSchema, request.body);
    response.json({ camera: await correctCamera(context, id, body) });
  });

  return router;
}
