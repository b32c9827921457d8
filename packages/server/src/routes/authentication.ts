// Resolves a request's bearer token to a user. Nothing is cached, so a
// sign-out, ban or change of the moderator flag applies to the next request.

import type { Request } from 'express';
import type { UserRow } from '../db/schema';
import { ServiceError } from '../errors';
import { findUserByToken } from '../services/accounts/sessions';
import { createSignedOutError } from '../services/accounts/users';
import type { ServiceContext } from '../services/serviceContext';
import { createThrottle } from '../services/throttling/throttle';

const READ_METHODS = ['GET', 'HEAD'];

export interface Authenticator {
  /** Also counts a write against the account's throttle. */
  requireUser(request: Request): Promise<UserRow>;
  requireModerator(request: Request): Promise<void>;
}

export function requireToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createSignedOutError();
  return token;
}

export function createAuthenticator({
  database,
}: ServiceContext): Authenticator {
  const writeThrottle = createThrottle(database, 'write');

  async function requireUser(request: Request): Promise<UserRow> {
    const user = await findUserByToken(database, requireToken(request));
    if (!user) throw createSignedOutError();
    if (!READ_METHODS.includes(request.method)) {
      await writeThrottle.countRequest(user.id);
    }
    return user;
  }

  return {
    requireUser,
    async requireModerator(request) {
      const { isModerator } = await requireUser(request);
      if (!isModerator) {
        throw new ServiceError('forbidden', 'Only moderators can do this.');
      }
    },
  };
}
