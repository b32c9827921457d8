// Starts the real services on a test platform, and signs a user in.

import type { User } from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { createServices } from '../src/services/createServices';
import type { Services } from '../src/services/types';
import { buildUser, TEST_POSITION } from './fixtures';
import { acceptReports } from './serverStubs';
import { flushPromises } from './testClock';
import { createTestPlatform, type TestPlatform } from './testPlatform';

export interface TestApp extends Services {
  platform: TestPlatform;
}

export async function startServices(
  platform = createTestPlatform()
): Promise<TestApp> {
  const services = await createServices(platform);
  await flushPromises();
  return { ...services, platform };
}

/** Stubs the account routes for a user who has no reports or votes, and signs in. */
export async function signInTestUser(
  { server }: TestPlatform,
  { session }: Pick<Services, 'session'>,
  overrides: Partial<User> = {}
): Promise<{ user: User; token: string }> {
  const user = buildUser(overrides);
  const token = randomUUID();
  server.stubRoute('POST /auth/login', { status: 200, body: { token, user } });
  server.stubRoute('POST /auth/logout', { status: 204 });
  server.stubRoute('GET /account', { status: 200, body: { user } });
  server.stubRoute('GET /account/reports', {
    status: 200,
    body: { cameras: [], events: [] },
  });
  server.stubRoute('GET /account/votes', { status: 200, body: { votes: [] } });
  await session.signIn({ email: user.email, password: randomUUID() });
  await flushPromises();
  return { user, token };
}

/** Starts the services at `TEST_POSITION`, with its area loaded if online. */
export async function startAtTestPosition(
  platform = createTestPlatform()
): Promise<TestApp> {
  const app = await startServices(platform);
  app.targets.setUserPosition(TEST_POSITION);
  await flushPromises();
  return app;
}

export async function startSignedIn(platform = createTestPlatform()) {
  const app = await startAtTestPosition(platform);
  return { ...app, ...(await signInTestUser(platform, app)) };
}

export async function startAcceptingReports() {
  const app = await startSignedIn();
  acceptReports(app.platform.server);
  return app;
}

/** Lists the route of each request that the write queue has made, in order. */
export function listWriteRoutes({ network }: TestPlatform): string[] {
  return network.requests
    .filter(({ method, path }) => method !== 'GET' && !path.startsWith('/auth'))
    .map(({ method, path }) => `${method} ${path}`);
}

/** Lists the requests made to `route`, which is "METHOD /path". */
export function listRequests({ network }: TestPlatform, route: string) {
  return network.requests.filter(
    ({ method, path }) => `${method} ${path}` === route
  );
}

export function listNearbyIds({
  targets,
}: Pick<Services, 'targets'>): string[] {
  return targets.findInRadius(TEST_POSITION, 1000).map(({ id }) => id);
}
