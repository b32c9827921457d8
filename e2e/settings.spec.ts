// Each setting, changed on the Settings screen while drive mode is on.

import {
  getButton,
  getDriveStatus,
  getInstrument,
  pressButton,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import { getOption } from './support/screenActions';

const getSwitch = ({ page }, name) =>
  page.getByRole('switch', { name, exact: true });

async function openSettingsDuringDrive(openPhone) {
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setClockFrozen(true);
  await phone.driveTo(getPoint(25));
  await pressButton(phone, 'Settings');
  return phone;
}

test('the alert distance moves the alert', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(860));
  const phone = await openSettingsDuringDrive(openPhone);

  await getOption(phone, '800 m').click();
  await phone.driveTo(getPoint(100));

  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 800 metres, limit 50',
  ]);
});

test('"Earlier at speed" gives 15 seconds of warning', async ({
  api,
  openPhone,
}) => {
  await api.createCamera({ ...getPoint(660), limitKmh: 130 });
  const phone = await openSettingsDuringDrive(openPhone);

  await getSwitch(phone, 'Earlier at speed').click();
  await phone.driveTo(getPoint(200), { speedKmh: 130 });

  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 550 metres, limit 130',
  ]);
});

test('a lower tolerance warns at a lower speed', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(450));
  const phone = await openSettingsDuringDrive(openPhone);

  await pressButton(phone, 'Decrease tolerance');
  await phone.driveTo(getPoint(180), { speedKmh: 53 });

  expect(await phone.getSpeech()).toContain('Slow down, limit 50');
});

test('with the voice off only the chime sounds', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(450));
  const phone = await openSettingsDuringDrive(openPhone);

  await getSwitch(phone, 'Voice alerts').click();
  await phone.driveTo(getPoint(100));

  expect(await phone.getChimes()).toEqual(['alert']);
  expect(await phone.getSpeech()).toEqual([]);
});

test('a category that is off is silent', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(450));
  await api.createEvent({ ...getPoint(470), type: 'hazard' });
  const phone = await openSettingsDuringDrive(openPhone);

  await pressButton(phone, /^Alert categories/);
  await getSwitch(phone, 'Speed camera').click();
  await phone.driveTo(getPoint(200), { speedKmh: 70 });

  expect(await phone.getSpeech()).toEqual(['Hazard reported in 400 metres']);
});

test('mph applies to the panel and the voice', async ({ api, openPhone }) => {
  await api.createCamera(getPoint(450));
  const phone = await openSettingsDuringDrive(openPhone);

  await getOption(phone, 'mph').click();
  await pressButton(phone, 'Back');
  await phone.driveTo(getPoint(100), { speedKmh: 48 });

  await expect(getInstrument(phone, 'Speed 30 mph')).toBeVisible();
  await expect(getDriveStatus(phone)).toContainText('380 yd');
  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 450 yards, limit 50 kilometres per hour',
  ]);
});

test('a phone from the US starts with mph and feet', async ({
  api,
  openPhone,
}) => {
  await api.createCamera({ lat: 39.004, lng: -98, limitKmh: 90 });
  const phone = await openPhone({
    regionSpeedUnit: 'mph',
    position: { lat: 39, lng: -98 },
    isDriveModeOn: true,
  });

  await phone.driveTo({ lat: 39.001, lng: -98 });

  await expect(getInstrument(phone, 'Limit 55 mph')).toBeVisible();
  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 1300 feet, limit 55',
  ]);
});

test('the chosen theme survives a restart', async ({ openPhone }) => {
  const phone = await openSettingsDuringDrive(openPhone);
  await getOption(phone, 'Dark').click();
  await expect(getOption(phone, 'Dark')).toBeChecked();

  await phone.restartApp();

  await expect(getButton(phone, 'Search places')).toHaveCSS(
    'background-color',
    'rgb(44, 44, 46)'
  );
});
