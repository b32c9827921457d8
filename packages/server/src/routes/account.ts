// /account: the signed-in user's profile, reports and votes, and its deletion.

import { Router } from 'express';
import {
  listOwnReports,
  listOwnVotes,
} from '../services/accounts/contributions';
import { deleteAccount } from '../services/accounts/deletion';
import { serializeUser } from '../services/accounts/users';
import type { ServiceContext } from '../services/serviceContext';
import type { Authenticator } from './authentication';

export function createAccountRouter(
  context: ServiceContext,
  { requireUser }: Authenticator
): Router {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json({ user: serializeUser(await requireUser(request)) });
  });

  router.delete('/account', async (request, response) => {
    const user = await requireUser(request);
    await deleteAccount(context, user.id);
    response.status(204).end();
  });

  router.get('/account/reports', async (request, response) => {
    const user = await requireUser(request);
    response.json(await listOwnReports(context.database, user.id));
  });

  router.get('/account/votes', async (request, response) => {
    const user = await requireUser(request);
    response.json({ votes: await listOwnVotes(context.database, user.id) });
  });

  return router;
}
