// /cameras: one camera's detail, and reporting, editing and disputing it.

import {
  createCameraRequestSchema,
  editCameraRequestSchema,
  idParamsSchema,
  problemRequestSchema,
} from '@highbeam/shared';
import { Router } from 'express';
import {
  createCamera,
  deleteCamera,
  editCamera,
  getCameraDetail,
} from '../services/reports/cameras';
import type { ServiceContext } from '../services/serviceContext';
import { reportProblem } from '../services/votes/problems';
import type { Authenticator } from './authentication';
import { parseInput } from './parseInput';

export function createCamerasRouter(
  context: ServiceContext,
  { requireUser }: Authenticator
): Router {
  const router = Router();

  router.get('/cameras/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json({ camera: await getCameraDetail(context.database, id) });
  });

  router.post('/cameras', async (request, response) => {
    const user = await requireUser(request);
    const body = parseInput(createCameraRequestSchema, request.body);
    const { camera, isNew } = await createCamera(context, user.id, body);
    response.status(isNew ? 201 : 200).json({ camera });
  });

  router.patch('/cameras/:id', async (request, response) => {
    const user = await requireUser(request);
    const { id } = parseInput(idParamsSchema, request.params);
    const body = parseInput(editCameraRequestSchema, request.body);
    response.json({ camera: await editCamera(context, user.id, id, body) });
  });

  router.delete('/cameras/:id', async (request, response) => {
    const user = await requireUser(request);
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteCamera(context, user.id, id);
    response.status(204).end();
  });

  router.post('/cameras/:id/problems', async (request, response) => {
    const user = await requireUser(request);
    const { id } = parseInput(idParamsSchema, request.params);
    const body = parseInput(problemRequestSchema, request.body);
    response.json({ camera: await reportProblem(context, user.id, id, body) });
  });

  return router;
}
