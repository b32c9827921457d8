// /auth: sign-up, sign-in, sign-out and password reset.

import {
  loginRequestSchema,
  registerRequestSchema,
  resetCodeRequestSchema,
  resetRequestSchema,
} from '@highbeam/shared';
import { Router, type Request } from 'express';
import type { ServerContext } from '../context';
import {
  requestResetCode,
  resetPassword,
} from '../services/accounts/passwordReset';
import { registerUser } from '../services/accounts/registration';
import { revokeToken, signIn } from '../services/accounts/sessions';
import { createThrottle } from '../services/throttling/throttle';
import { requireToken, type Authenticator } from './authentication';
import { parseInput } from './parseInput';
import { getClientKey, throttleByAddress } from './throttle';

function getAttemptKey(email: string, request: Request): string {
  return `${email} ${getClientKey(request)}`;
}

export function createAuthRouter(
  context: ServerContext,
  { requireUser }: Authenticator
): Router {
  const { database } = context;
  const router = Router();
  const throttleSignUp = throttleByAddress(context, 'signUp');
  const throttleSignIn = throttleByAddress(context, 'signIn');
  const throttleReset = throttleByAddress(context, 'reset');
  const attemptsByAddress = createThrottle(
    database,
    'passwordAttemptByAddress'
  );
  const attemptsByEmail = createThrottle(database, 'passwordAttempt');

  async function resetAttemptCounts(email: string, request: Request) {
    await attemptsByAddress.resetCount(getAttemptKey(email, request));
    await attemptsByEmail.resetCount(email);
  }

  router.post('/auth/register', throttleSignUp, async (request, response) => {
    const body = parseInput(registerRequestSchema, request.body);
    response.status(201).json(await registerUser(context, body));
  });

  router.post('/auth/login', throttleSignIn, async (request, response) => {
    const body = parseInput(loginRequestSchema, request.body);
    // Counted before the check, so that parallel guesses cannot pass the limit.
    await attemptsByAddress.countRequest(getAttemptKey(body.email, request));
    await attemptsByEmail.countRequest(body.email);
    const session = await signIn(context, body);
    await resetAttemptCounts(body.email, request);
    response.json(session);
  });

  router.post('/auth/logout', async (request, response) => {
    await requireUser(request);
    await revokeToken(database, requireToken(request));
    response.status(204).end();
  });

  router.post('/auth/reset-code', throttleReset, async (request, response) => {
    const { email } = parseInput(resetCodeRequestSchema, request.body);
    await requestResetCode(context, email);
    response.status(204).end();
  });

  router.post('/auth/reset', throttleReset, async (request, response) => {
    const body = parseInput(resetRequestSchema, request.body);
    const session = await resetPassword(context, body);
    await resetAttemptCounts(body.email, request);
    response.json(session);
  });

  return router;
}
