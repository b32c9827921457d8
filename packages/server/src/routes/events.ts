// /events: reporting, editing and deleting a road event.

import {
  createEventRequestSchema,
  editEventRequestSchema,
  idParamsSchema,
} from '@highbeam/shared';
import { Router } from 'express';
import {
  createEvent,
  deleteEvent,
  editEvent,
} from '../services/reports/events';
import type { ServiceContext } from '../services/serviceContext';
import type { Authenticator } from './authentication';
import { parseInput } from './parseInput';

export function createEventsRouter(
  context: ServiceContext,
  { requireUser }: Authenticator
): Router {
  const router = Router();

  router.post('/events', async (request, response) => {
    const user = await requireUser(request);
    const body = parseInput(createEventRequestSchema, request.body);
    const { event, isNew } = await createEvent(context, user.id, body);
    response.status(isNew ? 201 : 200).json({ event });
  });

  router.patch('/events/:id', async (request, response) => {
    const user = await requireUser(request);
    const { id } = parseInput(idParamsSchema, request.params);
    const body = parseInput(editEventRequestSchema, request.body);
    response.json({ event: await editEvent(context, user.id, id, body) });
  });

  router.delete('/events/:id', async (request, response) => {
    const user = await requireUser(request);
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteEvent(context, user.id, id);
    response.status(204).end();
  });

  return router;
}
