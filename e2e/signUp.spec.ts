// Creating an account.

import { findUserByEmail } from '../packages/server/src/services/accounts/users';
import { expect, test } from './support/fixtures';
import {
  fillFields,
  getField,
  getFieldError,
  getText,
  pressButtons,
} from './support/screenActions';

const NEW_ACCOUNT = {
  Nickname: 'Нічна зміна',
  Email: 'new@example.com',
  Password: 'a long password',
};

async function submitSignUp(phone, fields) {
  await pressButtons(phone, 'Settings', /^Sign in/, 'Create an account');
  await fillFields(phone, { ...NEW_ACCOUNT, ...fields });
  await pressButtons(phone, 'Create account');
}

test('records the inviter of a code typed in lower case', async ({
  api,
  openPhone,
  server,
}) => {
  const inviter = await api.createUser();
  const phone = await openPhone();

  await submitSignUp(phone, {
    'Invite code (optional)': ` ${inviter.inviteCode.toLowerCase()} `,
  });

  await expect(getText(phone, NEW_ACCOUNT.Nickname)).toBeVisible();
  expect(
    await findUserByEmail(server.context.database, NEW_ACCOUNT.Email)
  ).toMatchObject({ invitedBy: inviter.id });
});

for (const [label, property, expectedError] of [
  ['Email', 'email', 'That email already has an account.'],
  ['Nickname', 'nickname', 'That nickname is taken. Choose another.'],
]) {
  test(`points to the field of a taken ${property}`, async ({
    allowHttpError,
    api,
    openPhone,
  }) => {
    allowHttpError(409);
    const existingUser = await api.createUser();
    const phone = await openPhone();

    await submitSignUp(phone, {
      [label]: existingUser[property].toUpperCase(),
    });

    await expect(getFieldError(phone, label)).toHaveText(expectedError);
    await expect(getField(phone, label)).toBeFocused();
  });
}
