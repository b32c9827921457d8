// /auth: sign-up, sign-in, sign-out and password reset.

import {
  loginRequestSchema,
  registerRequestSchema,
  resetCodeRequestSchema,
  resetRequestSchema,
} from '@highbeam/shared';
import { Router } from 'express';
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

  router.post('/auth/register', throttleSignUp, async (request, response) => {
    const body = parseInput(registerRequestSchema, request.body);
    response.status(201).json(await registerUser(context, body));
  });

  router.post('/auth/login', throttleSignIn, async (request, response) => {
    const body = parseInput(loginRequestSchema, request.body);
    const emailAndAddress = `${body.email} ${getClientKey(request)}`;
    // Counted before the check, so that parallel guesses cannot pass the limit.
    await attemptsByAddress.countRequest(emailAndAddress);
    await attemptsByEmail.countRequest(body.email);
    const session = await signIn(context, body);
    await attemptsByAddress.resetCount(emailAndAddress);
    await attemptsByEmail.resetCount(body.email);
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
    response.json(await resetPassword(context, body));
  });

  return router;
}
