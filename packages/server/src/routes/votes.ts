// /votes: casting or changing a vote.

import { voteRequestSchema } from '@highbeam/shared';
import { Router } from 'express';
import type { ServiceContext } from '../services/serviceContext';
import { castVote } from '../services/votes/voting';
import type { Authenticator } from './authentication';
import { parseInput } from './parseInput';

export function createVotesRouter(
  context: ServiceContext,
  { requireUser }: Authenticator
): Router {
  return Router().post('/votes', async (request, response) => {
    const user = await requireUser(request);
    const body = parseInput(voteRequestSchema, request.body);
    response.json(await castVote(context, user.id, body));
  });
}
