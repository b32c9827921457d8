// Drive mode away from the app's screens: locked, started by a link, restarted.

import {
  getDriveStatus,
  getDriveToggle,
  startDriveMode,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';

const START_URL = 'highbeam://drive/start';
const STOP_URL = 'highbeam://drive/stop';
const CAMERA_SPEECH = 'Speed camera in 400 metres, limit 50';

const getLockScreenCard = (phone, name) =>
  phone.lockScreen.getByRole('article', { name, exact: true });

test('a locked phone alerts by voice, notification and widget', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(450));
  const phone = await openPhone({ os: 'android' });
  await startDriveMode(phone);
  await phone.setClockFrozen(true);
  await phone.lockPhone();

  await phone.driveTo(getPoint(150), { speedKmh: 45 });

  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
  await expect(getLockScreenCard(phone, 'Notification')).toContainText(
    'Speed camera'
  );
  await expect(getLockScreenCard(phone, 'Widget')).toHaveText(
    /45 km\/h.*Speed camera.*300 m.*50/
  );
  await expect(getLockScreenCard(phone, 'Ongoing notification')).toHaveText(
    /45 km\/h.*Speed camera in 300 m, limit 50/
  );
});

test('Stop in the ongoing notification leaves nothing running', async ({
  openPhone,
}) => {
  const phone = await openPhone({ os: 'android', isDriveModeOn: true });
  await phone.lockPhone();

  await getLockScreenCard(phone, 'Ongoing notification')
    .getByRole('button', { name: 'Stop' })
    .click();

  await expect.poll(phone.getState).toMatchObject({
    isWatchingLocation: false,
    isKeptAwake: false,
    ongoingStatus: null,
    openSocketCount: 0,
    widget: null,
  });
  await phone.returnToApp();
  await expect(getDriveToggle(phone)).not.toBeChecked();
});

test('links start and stop drive mode in a running app', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.openLink(START_URL);
  await expect(getDriveToggle(phone)).toBeChecked();

  await phone.openLink(STOP_URL);
  await expect(getDriveToggle(phone)).not.toBeChecked();
});

test('links start and stop drive mode from a cold start', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await phone.restartApp(START_URL);
  await expect(getDriveToggle(phone)).toBeChecked();

  await phone.restartApp(STOP_URL);
  await expect(getDriveToggle(phone)).not.toBeChecked();
});

test('a restart resumes the drive and repeats no alert', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(450));
  await api.createEvent({ ...getPoint(560), type: 'crash' });
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.driveTo(getPoint(100));

  await phone.restartApp();
  await phone.driveTo(getPoint(200));

  await expect(getDriveStatus(phone)).toHaveText(/250 m.*Caution$/);
  expect(await phone.getSpeech()).toEqual([
    CAMERA_SPEECH,
    'Crash reported in 400 metres',
  ]);
});
