import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';

const PASSWORD = 'correct horse battery';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

function postRegistration(fields = {}) {
  return api.send('POST /auth/register', null, {
    email: `${randomUUID()}@example.com`,
    nickname: randomUUID().slice(0, 18),
    password: PASSWORD,
    ...fields,
  });
}

function postLogin(email: string, password = PASSWORD) {
  return api.send('POST /auth/login', null, { email, password });
}

describe('sign-up', () => {
  test('returns a token that authenticates the new user', async () => {
    const { status, body } = await postRegistration({ nickname: 'Marta' });

    expect(status).toBe(201);
    expect((await api.send('GET /account', body)).body.user).toEqual({
      ...body.user,
      nickname: 'Marta',
      isModerator: false,
      reportCount: 0,
      inviteCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
    });
  });

  test('stores the password as an Argon2id hash', async () => {
    const { body } = await postRegistration();

    const [row] = await api.queryRows('select * from users where id = $1', [
      body.user.id,
    ]);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,/);
  });

  test('does not store the token', async () => {
    const { body } = await postRegistration();

    const rows = await api.queryRows(
      'select * from tokens where user_id = $1',
      [body.user.id]
    );
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(body.token);
  });

  test.each([
    ['email', 'taken@example.com', ' TAKEN@Example.com'],
    ['nickname', 'Ölçer Водій', 'öLÇER вОДІЙ'],
  ])('refuses an existing %s in another case', async (field, first, second) => {
    await postRegistration({ [field]: first });

    expect(await postRegistration({ [field]: second })).toMatchObject({
      status: 409,
      body: { code: 'taken', field },
    });
  });

  test.each([
    '山田太郎',
    'سائق ماهر',
    'Οδηγός',
    '🚗🚕🚙',
    'O\'Neil"; --',
    '<b>Bob</b>',
  ])('preserves the nickname %s', async nickname => {
    const { body } = await postRegistration({ nickname });

    expect((await api.send('GET /account', body)).body.user.nickname).toBe(
      nickname
    );
  });

  test('records the inviter, whatever the case of the code', async () => {
    const inviter = await api.createUser();

    const { body } = await postRegistration({
      inviteCode: ` ${inviter.inviteCode.toLowerCase()} `,
    });

    expect(
      await api.queryRows('select id from users where invited_by = $1', [
        inviter.id,
      ])
    ).toEqual([{ id: body.user.id }]);
  });

  test('refuses an unknown invite code', async () => {
    expect(await postRegistration({ inviteCode: '00000000' })).toMatchObject({
      status: 400,
      body: { field: 'inviteCode' },
    });
  });
});

describe('sign-in', () => {
  test('ignores case and spaces in the email', async () => {
    await postRegistration({ email: 'driver@example.com' });

    expect(await postLogin(' Driver@Example.com ')).toMatchObject({
      status: 200,
      body: { user: { email: 'driver@example.com' } },
    });
  });

  test('accepts a password in another Unicode normalization form', async () => {
    const password = 'crème brûlée';
    const { body } = await postRegistration({ password });

    const response = await postLogin(
      body.user.email,
      password.normalize('NFD')
    );

    expect(response.status).toBe(200);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const user = await api.createUser();

    const wrongPassword = await postLogin(user.email);
    const unknownEmail = await postLogin('unknown@example.com');

    expect([wrongPassword.status, unknownEmail.status]).toEqual([401, 401]);
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });
});

test('sign-out revokes only its own token', async () => {
  const { body: firstSession } = await postRegistration();
  const { body: secondSession } = await postLogin(firstSession.user.email);

  expect((await api.send('POST /auth/logout', firstSession)).status).toBe(204);

  expect((await api.send('GET /account', firstSession)).status).toBe(401);
  expect((await api.send('GET /account', secondSession)).status).toBe(200);
});
