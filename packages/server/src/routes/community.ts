// Combines the routers for accounts, reports, votes and moderation.

import { Router } from 'express';
import type { ServerContext } from '../context';
import { createAccountRouter } from './account';
import { createAuthRouter } from './auth';
import { createAuthenticator } from './authentication';
import { createCamerasRouter } from './cameras';
import { createEventsRouter } from './events';
import { createModerationRouter } from './moderation';
import { createVotesRouter } from './votes';

export function createCommunityRouter(context: ServerContext): Router {
  const authenticator = createAuthenticator(context);
  return Router().use(
    createAuthRouter(context, authenticator),
    createAccountRouter(context, authenticator),
    createCamerasRouter(context, authenticator),
    createEventsRouter(context, authenticator),
    createVotesRouter(context, authenticator),
    createModerationRouter(context, authenticator)
  );
}
