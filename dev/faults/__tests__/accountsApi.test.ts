import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../packages/server/test/testServer';
import { INSERTED_USER_PASSWORD } from '../../insertUsers';
import { startPhone, startSignedInPhone } from '../testPhone';

const mails = [];
let server;

beforeAll(async () => {
  server = await startTestServer({
    mailer: { sendMail: async mail => void mails.push(mail) },
  });
});

afterAll(() => server.close());

const getUser = ({ session }) => session.store.getState().user;

async function resetPassword({ session }, email) {
  const findMail = () => mails.find(({ to }) => to === email);
  await session.requestResetCode(email);
  await expect.poll(findMail, { timeout: 30_000 }).toBeDefined();
  const [code] = findMail().text.match(/\d{6}/);
  await session.resetPassword({ email, code, password: 'another password' });
}

test('signing up with an invite code signs the user in', async () => {
  const { inviteCode } = getUser(await startSignedInPhone(server));
  const phone = await startPhone(server);

  await phone.session.signUp({
    email: ' New@Example.com ',
    password: 'a long password',
    nickname: 'Zoë',
    inviteCode,
  });

  expect(getUser(phone)).toMatchObject({
    email: 'new@example.com',
    nickname: 'Zoë',
  });
});

test('a taken nickname names its field', async () => {
  const { user } = await startSignedInPhone(server);
  const { session } = await startPhone(server);

  const result = session.signUp({
    email: 'other@example.com',
    password: 'a long password',
    nickname: user.nickname,
  });

  await expect(result).rejects.toMatchObject({
    code: 'taken',
    field: 'nickname',
  });
});

test('a wrong password leaves the current session alone', async () => {
  const phone = await startSignedInPhone(server);

  const result = phone.session.signIn({
    email: phone.user.email,
    password: 'wrong password',
  });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  expect(getUser(phone).id).toBe(phone.user.id);
});

test('signing out revokes the token on the server', async () => {
  const { backend, platform, session } = await startSignedInPhone(server);
  const accountRequest = platform.network.requests.find(
    ({ path }) => path === '/account'
  );

  await session.signOut();
  await backend.waitUntilIdle();

  expect((await backend.handleRequest(accountRequest)).status).toBe(401);
});

test('a mailed code resets the password and signs the user in', async () => {
  const { user } = await startSignedInPhone(server);
  const phone = await startPhone(server);
  await resetPassword(phone, user.email);
  expect(getUser(phone).id).toBe(user.id);
});

test('a reset on another phone ends this session', async () => {
  const phone = await startSignedInPhone(server);
  await resetPassword(await startPhone(server), phone.user.email);

  await phone.session.refreshUser().catch(() => {});

  expect(getUser(phone)).toBeNull();
});

test('a deleted account cannot sign in', async () => {
  const { session, user } = await startSignedInPhone(server);

  await session.deleteAccount();

  const result = session.signIn({
    email: user.email,
    password: INSERTED_USER_PASSWORD,
  });
  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
});
