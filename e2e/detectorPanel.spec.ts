// The states of the detector panel, and its list of reports.

import {
  getButton,
  getDriveStatus,
  getInstrument,
  getVisibleByTestId,
  getVisibleText,
  pressButton,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';

test('the status follows the drive', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(500));
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setClockFrozen(true);
  const status = getDriveStatus(phone);
  await expect(status).toContainText('1 camera nearby');

  await phone.driveTo(getPoint(50));
  await expect(status).toHaveText(/Speed camera.*450 m.*Clear · Limit 50 km/);
  await phone.driveTo(getPoint(150));
  await expect(status).toHaveText(/Speed camera.*350 m.*Caution/);
  await phone.driveTo(getPoint(300), { speedKmh: 90 });
  await expect(status).toHaveText(/Speed camera.*200 m.*Slow down/);
  await phone.driveTo(getPoint(550), { speedKmh: 90 });
  await expect(status).toHaveText(/No cameras ahead.*Clear/);
  await phone.setSignalLost(true);
  await phone.runClock(6000);
  await expect(status).toHaveText(/No GPS.*Position unknown/);
});

test('an accuracy over 30 m gives no speed and no speed warning', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(450));
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setAccuracy(31);

  await phone.driveTo(getPoint(250), { speedKmh: 90 });

  await expect(getInstrument(phone, 'Speed unknown')).toContainText('—');
  expect(await phone.getChimes()).toEqual(['alert']);
});

test('an average-speed section is tracked from entry to exit', async ({
  api,
  openPhone,
}) => {
  await api.createCamera({ ...getPoint(100), type: 'average', limitKmh: 80 });
  await api.createCamera({ ...getPoint(1100), type: 'average', limitKmh: 80 });
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setClockFrozen(true);
  const section = getVisibleByTestId(phone, 'section-status');

  await phone.driveTo(getPoint(599), { speedKmh: 90 });
  await expect(section).toHaveText(/Average 90 km\/h.*500 m left/);
  expect(await phone.getSpeech()).toContain('Average speed too high, limit 80');

  await phone.driveTo(getPoint(1200), { speedKmh: 90 });
  await expect(section).toBeHidden();
});

test('a drag to the top opens the list of reports', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(700));
  const phone = await openPhone();

  await getDriveStatus(phone).hover({ position: { x: 20, y: 8 } });
  await phone.page.mouse.down();
  await phone.page.mouse.move(36, 20, { steps: 10 });
  await phone.page.mouse.up();

  await expect(getButton(phone, /^Speed camera 700 m/)).toBeInViewport();
});

test('the open list of reports fills once the position is known', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(700));
  const phone = await openPhone({ permissions: { location: 'blocked' } });
  await pressButton(phone, 'Reports around you');
  await expect(getVisibleText(phone, 'once your position')).toBeVisible();

  await phone.setPermissions({ location: 'granted' });

  await expect(getButton(phone, /^Speed camera 700 m/)).toBeVisible();
});

test('an alert collapses the list of reports', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(450));
  const phone = await openPhone({ isDriveModeOn: true });
  await pressButton(phone, 'Reports around you');
  const cameraRow = getButton(phone, /^Speed camera 450 m/);
  await expect(cameraRow).toBeInViewport();

  await phone.driveTo(getPoint(100));

  await expect(cameraRow).toBeHidden();
});
