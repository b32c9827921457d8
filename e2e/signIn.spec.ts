// Signing in, and resetting a forgotten password.

import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import {
  chooseOptions,
  fillFields,
  getField,
  getText,
  pressButtons,
  submitSignIn,
} from './support/screenActions';

const ACCOUNT = {
  email: 'driver@example.com',
  password: 'a long password',
  nickname: 'Night Shift',
};

test.beforeEach(({ api }) =>
  api.sendRequest('POST /auth/register', { body: ACCOUNT })
);

async function openSignIn(openPhone) {
  const phone = await openPhone();
  await pressButtons(phone, 'Settings', /^Sign in/);
  return phone;
}

test('ignores the case of the email and spaces around it', async ({
  openPhone,
}) => {
  const phone = await openSignIn(openPhone);

  await submitSignIn(phone, { ...ACCOUNT, email: ' Driver@Example.com ' });

  await expect(getText(phone, ACCOUNT.email)).toBeVisible();
});

test('explains a wrong password and keeps the email', async ({
  allowHttpError,
  openPhone,
}) => {
  allowHttpError(401);
  const phone = await openSignIn(openPhone);

  await submitSignIn(phone, { ...ACCOUNT, password: 'another password' });

  await expect(getText(phone, 'Wrong email or password.')).toBeVisible();
  await expect(getField(phone, 'Email')).toHaveValue(ACCOUNT.email);
});

test('shows a spinner until the request times out at 15 s', async ({
  openPhone,
}) => {
  const phone = await openSignIn(openPhone);
  const spinner = getButton(phone, 'Sign in').getByRole('progressbar');
  // Unlike phone.skipTime, this does not wait for the request in flight.
  const advanceClock = durationMs =>
    phone.page.evaluate(
      durationMs => window.phone.platform.clock.skipTime(durationMs),
      durationMs
    );
  await phone.page.route('**/auth/login', () => {});
  await phone.setClockFrozen(true);

  await Promise.all([
    phone.page.waitForRequest('**/auth/login'),
    submitSignIn(phone, ACCOUNT),
  ]);
  await advanceClock(14_999);
  await expect(spinner).toBeVisible();
  await advanceClock(1);

  await expect(getText(phone, /taking too long to answer/)).toBeVisible();
  await expect(spinner).toBeHidden();
});

test('returns to the report draft, intact', async ({ api, openPhone }) => {
  const phone = await openPhone();
  await pressButtons(phone, 'Report');
  await chooseOptions(phone, 'Hazard', 'Exact');
  await fillFields(phone, { Degrees: '90', 'Note (optional)': 'Fallen tree' });

  await pressButtons(phone, 'Sign in to send');
  await submitSignIn(phone, ACCOUNT);
  await pressButtons(phone, 'Send report');

  await expect
    .poll(api.listEvents)
    .toMatchObject([{ type: 'hazard', directionDeg: 90, note: 'Fallen tree' }]);
});

test('sets a new password with the mailed code', async ({
  api,
  openPhone,
  server,
}) => {
  const newPassword = 'a new password';
  const phone = await openSignIn(openPhone);
  await fillFields(phone, { Email: ACCOUNT.email });
  await pressButtons(phone, 'Forgot your password?', 'Send code');
  await expect
    .poll(server.inbox.listMessages)
    .toMatchObject([{ to: ACCOUNT.email }]);
  const [code] = server.inbox.listMessages()[0].text.match(/\d{6}/);

  await fillFields(phone, { Code: code, 'New password': newPassword });
  await pressButtons(phone, 'Set new password');

  await expect(getText(phone, ACCOUNT.nickname)).toBeVisible();
  expect(
    await api.sendRequest('POST /auth/login', {
      body: { email: ACCOUNT.email, password: newPassword },
    })
  ).toHaveProperty('token');
});
