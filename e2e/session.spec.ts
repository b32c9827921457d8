// The ways in which a session ends: sign-out, deletion and a revoked token.

import { tokens } from '../packages/server/src/db/schema';
import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  answerDialog,
  getText,
  getToast,
  pressButtons,
  submitReport,
  submitSignIn,
} from './support/screenActions';

test('sign-out lasts through a restart', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  await pressButtons(phone, 'Settings', 'Sign out');

  await answerDialog(phone, 'Sign out');
  await expect(getButton(phone, /^Sign in/)).toBeVisible();
  await phone.runClock(1000);
  await phone.restartApp();

  await pressButtons(phone, 'Settings');
  await expect(getButton(phone, /^Sign in/)).toBeVisible();
});

test('a deleted account’s camera comes from a "deleted user"', async ({
  api,
  openPhone,
}) => {
  const user = await api.createUser();
  const camera = await api.createCamera({ ...getPoint(200), user });
  const phone = await openPhone({ user });

  await pressButtons(phone, 'Settings', 'Delete account');
  await answerDialog(phone, 'Delete account');

  await expect(getToast(phone)).toHaveText('Your account was deleted.');
  await expect(getButton(phone, /^Sign in/)).toBeVisible();
  await pressButtons(phone, 'Back');
  await phone.getMarker(camera.id).click();
  await expect(getText(phone, 'deleted user')).toBeVisible();
});

test('a 401 opens sign-in and keeps the report queued', async ({
  allowHttpError,
  api,
  openPhone,
  server,
}) => {
  allowHttpError(401);
  const user = await api.createUser();
  const phone = await openPhone({ user });
  await server.context.database.delete(tokens);

  await submitReport(phone, 'Police');
  await expect(getText(phone, /^You were signed out/)).toBeVisible();
  expect(await api.listEvents()).toEqual([]);
  await submitSignIn(phone, user);

  await expect.poll(api.listEvents).toMatchObject([{ type: 'police' }]);
  await expect(getButton(phone, 'Report')).toBeVisible();
});

test('a 401 during start-up opens sign-in', async ({
  allowHttpError,
  api,
  openPhone,
  server,
}) => {
  allowHttpError(401);
  const phone = await openPhone({ user: await api.createUser() });
  await server.context.database.delete(tokens);

  await phone.restartApp();

  await expect(getText(phone, /^You were signed out/)).toBeVisible();
});
