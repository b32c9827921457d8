// The list of the user's own reports: editing, deleting and the write queue.

import { HOUR_MS } from '@highbeam/shared';
import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  answerDialog,
  chooseOptions,
  fillFields,
  getOwnReports,
  getText,
  getToast,
  openMyReports,
  pressButtons,
  submitReport,
} from './support/screenActions';

test('an edit shows in the list', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const camera = await api.createCamera({ user });
  const phone = await openPhone({ user });
  await openMyReports(phone);

  await pressButtons(phone, /^Edit/);
  await chooseOptions(phone, 'Radar', '70 km/h');
  await pressButtons(phone, 'Save changes');

  await expect(
    getButton(phone, /^Radar Pending.*Limit 70 km\/h/)
  ).toBeVisible();
  expect(await api.getCamera(camera.id)).toMatchObject({
    type: 'radar',
    limitKmh: 70,
  });
});

test('only a pending camera can be deleted', async ({ api, openPhone }) => {
  const user = await api.createUser();
  await api.createCamera({ user });
  const activeCamera = await api.createActiveCamera({ ...getPoint(500), user });
  const phone = await openPhone({ user });
  await openMyReports(phone);
  await expect(getOwnReports(phone)).toHaveCount(2);

  await pressButtons(phone, /^Delete/);
  await answerDialog(phone, 'Delete report');

  await expect(getOwnReports(phone)).toHaveText([/Active/]);
  await expect(getButton(phone, /^(Edit|Delete)/)).toHaveCount(0);
  await expect.poll(api.listCameras).toMatchObject([{ id: activeCamera.id }]);
});

test('a waiting report shows its note in its detail', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({ user: await api.createUser() });
  await phone.setNetwork('offline');
  await pressButtons(phone, 'Report');
  await fillFields(phone, { 'Note (optional)': 'After the bend' });
  await pressButtons(phone, 'Send report');

  await openMyReports(phone);
  await pressButtons(phone, /Waiting to send/);

  await expect(getButton(phone, 'Route here')).toBeVisible();
  await expect(getText(phone, 'After the bend')).toBeVisible();
});

test('a refused queued report shows its reason until dismissed', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(422);
  const phone = await openPhone({ user: await api.createUser() });
  const reason = getText(
    phone,
    'This report is too old to be shown to other drivers.'
  );
  await phone.setNetwork('offline');
  await submitReport(phone, 'Police');
  await openMyReports(phone);

  await phone.skipTime(3 * HOUR_MS);
  await phone.setNetwork('online');

  await expect(getToast(phone)).toContainText('Police report not sent');
  await phone.runClock(10_000);
  await expect(reason).toBeVisible();
  await pressButtons(phone, 'Dismiss');
  await expect(reason).toBeHidden();
  await expect(getText(phone, 'No reports yet')).toBeVisible();
});

test('a queued duplicate offers the vote', async ({
  allowHttpError,
  api,
  openPhone,
}) => {
  allowHttpError(409);
  const phone = await openPhone({ user: await api.createUser() });
  await phone.setNetwork('offline');
  await submitReport(phone, 'Speed camera');
  await openMyReports(phone);
  const camera = await api.createCamera(getPoint(30));

  await phone.setNetwork('online');
  await expect(getToast(phone).getByRole('button')).toHaveText('Vote up');
  await phone.runClock(10_000);
  await pressButtons(phone, 'Vote instead');
  await answerDialog(phone, 'Vote for this camera');

  await expect(getText(phone, /^Not sent/)).toBeHidden();
  expect(await api.getCamera(camera.id)).toMatchObject({ upVotes: 1 });
});
