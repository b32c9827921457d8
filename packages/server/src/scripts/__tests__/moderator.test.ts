import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { INSERTED_USER_PASSWORD } from '../../../../../dev/insertUsers';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { POLL_OPTIONS } from '../../../test/tileFixtures';

const SCRIPT_PATH = path.join(import.meta.dirname, '../moderator.ts');

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

function runCommand(...args: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, ...args],
    { env: { ...process.env, DATABASE_URL: api.databaseUrl } }
  );
}

test('grant sets the flag, whatever the case of the email', async () => {
  const user = await api.createUser();

  await runCommand('grant', user.email.toUpperCase());

  expect((await api.send('GET /moderation', user)).status).toBe(200);
});

test('revoke clears the flag', async () => {
  const moderator = await api.createModerator();

  await runCommand('revoke', moderator.email);

  expect((await api.send('GET /moderation', moderator)).status).toBe(403);
});

test.each([
  ['promote', 'Usage: npm run moderator'],
  ['ban', 'No account has the email unknown@example.com'],
])(
  '%s for an unknown email exits with "%s"',
  async (action, expectedMessage) => {
    await expect(
      runCommand(action, 'unknown@example.com')
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  }
);

describe('ban', () => {
  let user, pendingCamera, activeCamera, event, votedCamera;

  beforeAll(async () => {
    user = await api.createUser();
    pendingCamera = (await api.postCamera(user)).body.camera;
    activeCamera = (await api.postCamera(user)).body.camera;
    event = (await api.postEvent(user)).body.event;
    votedCamera = (await api.createCamera()).camera;
    await api.addVotes(activeCamera, [1, 1]);
    await api.send(`POST /cameras/${votedCamera.id}/problems`, user, {
      kind: 'gone',
    });
    // Fills the server's tile cache, which the command must invalidate.
    expect(await api.findInTile(pendingCamera)).toBeDefined();
    expect(await api.findInTile(event)).toBeDefined();

    await runCommand('ban', user.email);
  });

  test('revokes the tokens', async () => {
    expect((await api.send('GET /account', user)).status).toBe(401);
  });

  test.each([
    ['/auth/login', 'forbidden'],
    ['/auth/register', 'taken'],
  ])('%s with the email is refused as %s', async (route, expectedCode) => {
    const { body } = await api.send(`POST ${route}`, null, {
      email: user.email,
      password: INSERTED_USER_PASSWORD,
      nickname: 'Second try',
    });

    expect(body.code).toBe(expectedCode);
  });

  test('removes events and pending cameras from a running server', async () => {
    for (const report of [pendingCamera, event]) {
      await expect
        .poll(() => api.findInTile(report), POLL_OPTIONS)
        .toBeUndefined();
    }
  });

  test('keeps active cameras', async () => {
    expect((await api.getCamera(activeCamera)).status).toBe('active');
  });

  test('removes votes and problems', async () => {
    expect((await api.getCamera(votedCamera)).downVotes).toBe(0);
    expect(await api.queryRows('select * from problems')).toEqual([]);
  });
});
