// Sending an invitation, and opening its link.

import { GRANTED_PERMISSIONS } from '../dev/preview/phone/phoneState';
import { expect, test } from './support/fixtures';
import { getField, getToast, pressButtons } from './support/screenActions';

const INVITE_CODE = 'ABCD2345';
const INVITE_URL = `highbeam://invite/${INVITE_CODE}`;
const CODE_LABEL = 'Invite code (optional)';

test('shares and copies the user’s invite code', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const phone = await openPhone({ user });

  await pressButtons(phone, 'Settings', 'Invite friends', 'Copy code');
  await expect(getToast(phone)).toHaveText('Invite code copied');
  await pressButtons(phone, 'Share invite');

  expect(await phone.getCopiedTexts()).toEqual([user.inviteCode]);
  expect(await phone.getSharedTexts()).toEqual([
    expect.stringContaining(`highbeam://invite/${user.inviteCode}`),
  ]);
});

test('a link that starts the app opens sign-up with its code', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.restartApp(INVITE_URL);

  await expect(getField(phone, CODE_LABEL)).toHaveValue(INVITE_CODE);
});

test('a link on a fresh install waits for onboarding', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    isFreshInstall: true,
    permissions: GRANTED_PERMISSIONS,
  });
  await phone.restartApp(INVITE_URL);

  await pressButtons(phone, 'Get started', 'Continue');
  await pressButtons(
    phone,
    'Allow location',
    'Allow all the time',
    'Allow notifications'
  );

  await expect(getField(phone, CODE_LABEL)).toHaveValue(INVITE_CODE);
});

test('a link opens sign-up in the running app each time', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openLink(INVITE_URL);
  await expect(getField(phone, CODE_LABEL)).toHaveValue(INVITE_CODE);
  await pressButtons(phone, 'Back');
  await expect(getField(phone, CODE_LABEL)).toBeHidden();

  await phone.openLink(INVITE_URL);

  await expect(getField(phone, CODE_LABEL)).toHaveValue(INVITE_CODE);
});
