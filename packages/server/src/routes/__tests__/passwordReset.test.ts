import { DAY_MS, MINUTE_MS } from '@highbeam/shared';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { INSERTED_USER_PASSWORD } from '../../../../../dev/insertUsers';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { POLL_OPTIONS } from '../../../test/tileFixtures';
import { banUser } from '../../services/accounts/operatorActions';
import { createSmtpMailer } from '../../services/mail/smtpMailer';

const NEW_PASSWORD = 'a brand new password';

const inbox: { recipient: string; source: string }[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, callback) {
    const recipient = session.envelope.rcptTo[0].address;
    inbox.push({ recipient, source: await text(stream) });
    callback();
  },
});
let api: CommunityApi;

beforeAll(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  api = await startCommunityApi({
    mailer: createSmtpMailer(smtpUrl, 'Highbeam <no-reply@example.com>'),
  });
});

afterAll(async () => {
  await api.close();
  await new Promise(resolve => smtpServer.close(resolve));
});

function listMail(email: string) {
  return inbox.filter(mail => mail.recipient === email);
}

async function receiveCode(email: string) {
  const mailCount = listMail(email).length;
  await api.send('POST /auth/reset-code', null, { email });
  await expect
    .poll(() => listMail(email), POLL_OPTIONS)
    .toHaveLength(mailCount + 1);
  return listMail(email)[mailCount].source.match(/code is (\d{6})/)[1];
}

function postReset(email: string, code: string) {
  return api.send('POST /auth/reset', null, {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

async function startApiWithMailer(mailer) {
  const otherApi = await startCommunityApi({
    mailer,
    databaseUrl: api.databaseUrl,
  });
  onTestFinished(otherApi.close);
  return otherApi;
}

test('a reset clears the wrong-password throttle on every instance', async () => {
  const otherApi = await startApiWithMailer(null);
  const { email } = await api.createUser();
  const postLogin = password =>
    otherApi.send('POST /auth/login', null, { email, password });
  await Promise.all(Array.from({ length: 10 }, () => postLogin('wrong')));
  expect((await postLogin('wrong')).status).toBe(429);

  await postReset(email, await receiveCode(email));

  expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
});

test('the mail names its sender and subject', async () => {
  const { email } = await api.createUser();
  await receiveCode(email);

  const [{ source }] = listMail(email);
  expect(source).toContain('From: Highbeam <no-reply@example.com>');
  expect(source).toContain('Subject: Reset your Highbeam password');
});

test('a mailed code replaces the password', async () => {
  const { email } = await api.createUser();
  const postLogin = password =>
    api.send('POST /auth/login', null, { email, password });

  await postReset(email, await receiveCode(email));

  expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  expect((await postLogin(INSERTED_USER_PASSWORD)).status).toBe(401);
});

test('a reset leaves only its own token valid', async () => {
  const user = await api.createUser();

  const { body } = await postReset(user.email, await receiveCode(user.email));

  expect((await api.send('GET /account', user)).status).toBe(401);
  expect((await api.send('GET /account', body)).status).toBe(200);
});

test('the code is stored as an Argon2id hash', async () => {
  const user = await api.createUser();
  await receiveCode(user.email);

  const [row] = await api.queryRows(
    'select * from reset_codes where user_id = $1',
    [user.id]
  );
  expect(row.code_hash).toMatch(/^\$argon2id\$/);
});

test('a code works once, also when sent in parallel', async () => {
  const { email } = await api.createUser();
  const code = await receiveCode(email);

  const responses = await Promise.all([
    postReset(email, code),
    postReset(email, code),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])(
  'a code that is %i minutes old gets %i',
  async (ageMinutes, expectedStatus) => {
    const { email } = await api.createUser();
    const code = await receiveCode(email);

    api.clock.advanceTime(ageMinutes * MINUTE_MS);

    expect((await postReset(email, code)).status).toBe(expectedStatus);
  }
);

test.each([
  [4, 200],
  [5, 400],
])(
  'the right code after %i wrong ones gets %i',
  async (wrongCount, expectedStatus) => {
    const { email } = await api.createUser();
    const code = await receiveCode(email);

    await Promise.all(
      Array.from({ length: wrongCount }, () =>
        postReset(email, getWrongCode(code))
      )
    );

    expect((await postReset(email, code)).status).toBe(expectedStatus);
  }
);

test('a new code supersedes the previous one', async () => {
  const { email } = await api.createUser();
  const firstCode = await receiveCode(email);
  const secondCode = await receiveCode(email);

  expect((await postReset(email, firstCode)).status).toBe(400);
  expect((await postReset(email, secondCode)).status).toBe(200);
});

test('a sixth request in a day leaves the fifth code in force', async () => {
  const { email } = await api.createUser();
  const codes = [];
  while (codes.length < 5) codes.push(await receiveCode(email));

  const response = await api.send('POST /auth/reset-code', null, { email });
  const pool = api.database.$client;
  await vi.waitUntil(() => pool.idleCount === pool.totalCount, POLL_OPTIONS);

  expect(response.status).toBe(204);
  expect((await postReset(email, codes[4])).status).toBe(200);
  expect(listMail(email)).toHaveLength(5);
});

test('the cap on codes lifts after a day', async () => {
  const { email } = await api.createUser();
  for (let count = 0; count < 5; count++) await receiveCode(email);

  api.clock.advanceTime(DAY_MS);

  expect((await postReset(email, await receiveCode(email))).status).toBe(200);
});

test('a ban voids the code', async () => {
  const { email } = await api.createUser();
  const code = await receiveCode(email);

  await banUser(api.context, email);

  expect((await postReset(email, code)).status).toBe(400);
});

test('a code request for an unknown address gets 204', async () => {
  const response = await api.send('POST /auth/reset-code', null, {
    email: 'unknown@example.com',
  });

  expect(response.status).toBe(204);
});

test('a wrong code and an unknown address get the same response', async () => {
  const { email } = await api.createUser();
  const wrongCode = getWrongCode(await receiveCode(email));

  const known = await postReset(email, wrongCode);
  const unknown = await postReset('unknown@example.com', wrongCode);

  expect(known).toMatchObject({ status: 400, body: { field: 'code' } });
  expect(unknown).toMatchObject({ status: 400, body: known.body });
});

test('a code request is answered before the account is read', async () => {
  const { email } = await api.createUser();

  await api.database.transaction(async transaction => {
    await transaction.execute('lock table users');
    const response = await api.send('POST /auth/reset-code', null, { email });
    expect(response.status).toBe(204);
  });

  await expect.poll(() => listMail(email), POLL_OPTIONS).toHaveLength(1);
});

test('a mail failure is logged and hidden from the client', async () => {
  const failingApi = await startApiWithMailer({
    sendMail: () => Promise.reject(new Error('Connection refused')),
  });
  const { email } = await api.createUser();

  const response = await failingApi.send('POST /auth/reset-code', null, {
    email,
  });

  expect(response.status).toBe(204);
  await expect
    .poll(() => failingApi.logLines.join(), POLL_OPTIONS)
    .toContain('Reset code delivery failed');
});

test.each(['/auth/reset-code', '/auth/reset'])(
  '%s gets 503 without a mailer',
  async path => {
    const apiWithoutMail = await startApiWithMailer(null);

    const response = await apiWithoutMail.send(`POST ${path}`, null, {
      email: 'driver@example.com',
      code: '123456',
      password: NEW_PASSWORD,
    });

    expect(response).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  }
);
