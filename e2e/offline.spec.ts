// The app with no network, or with a server that it cannot reach.

import { getButton, startDriveMode } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  getOwnReports,
  getText,
  openMyReports,
  submitReport,
} from './support/screenActions';

const OFFLINE_MESSAGE = 'Offline — alerts from saved data';

test('Acceptance check 9: offline', async ({ api, openPhone }) => {
  const phone = await openPhone({ user: await api.createUser() });
  await phone.setNetwork('offline');

  await submitReport(phone, 'Crash');

  await expect(getText(phone, OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(phone, 'Crash, waiting to send')).toBeVisible();
  await openMyReports(phone);
  await expect(getOwnReports(phone)).toHaveText([/Crash.*Waiting to send/]);
  expect(await api.listEvents()).toEqual([]);

  await phone.setNetwork('online');

  await expect(getOwnReports(phone)).toHaveText([/Crash.*Live/]);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  expect(await api.listEvents()).toMatchObject([{ type: 'crash' }]);
});

test('the banner shows for as long as the server is unreachable', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.setNetwork('serverUnreachable');
  await phone.runClock(45_000);
  await expect(getText(phone, OFFLINE_MESSAGE)).toBeVisible();

  await phone.setNetwork('online');
  await phone.runClock(20_000);
  await expect(getText(phone, OFFLINE_MESSAGE)).toBeHidden();
});

test('a cold start offline alerts from saved cameras', async ({
  api,
  openPhone,
}) => {
  await api.createActiveCamera(getPoint(500));
  const phone = await openPhone();
  await phone.setNetwork('offline');
  await phone.restartApp();

  await startDriveMode(phone);
  await phone.driveTo(getPoint(200));

  await expect(getText(phone, OFFLINE_MESSAGE)).toBeVisible();
  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 400 metres, limit 50',
  ]);
});

test('a vote cast offline survives a restart and is sent', async ({
  api,
  openPhone,
}) => {
  const camera = await api.createCamera(getPoint(200));
  const phone = await openPhone({ user: await api.createUser() });
  await phone.setNetwork('offline');
  await phone.getMarker(camera.id).click();
  await getButton(phone, /^Vote up/).click();
  await expect(getText(phone, /^Saved\. It will be sent/)).toBeVisible();

  await phone.restartApp();
  await phone.getMarker(camera.id).click();
  await phone.setNetwork('online');

  await expect(
    getButton(phone, 'Vote up: Still there, 1, your vote')
  ).toBeVisible();
});
