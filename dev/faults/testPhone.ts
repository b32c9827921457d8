// A phone's real services, connected to a real server for the length of one test.

import { onTestFinished } from 'vitest';
import { createTestPlatform } from '../../packages/mobile/test/testPlatform';
import { startServices } from '../../packages/mobile/test/testServices';
import type { TestServer } from '../../packages/server/test/testServer';
import { INSERTED_USER_PASSWORD, insertUsers } from '../insertUsers';
import { createServerBackend } from './serverBackend';

export async function startPhone(server: TestServer) {
  const backend = createServerBackend(server.url);
  onTestFinished(backend.close);
  const platform = createTestPlatform({
    backend,
    nowMs: server.clock.now().getTime(),
  });
  return { ...(await startServices(platform)), backend };
}

export async function startSignedInPhone(server: TestServer) {
  const [user] = await insertUsers(server.context.database, 1);
  const phone = await startPhone(server);
  await phone.session.signIn({
    email: user.email,
    password: INSERTED_USER_PASSWORD,
  });
  await phone.backend.waitUntilIdle();
  return { ...phone, user };
}
