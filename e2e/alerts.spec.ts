// Proximity alerts and speed warnings, under the default settings.

import {
  getDriveStatus,
  getInstrument,
  getVisibleByTestId,
  pressButton,
  startDriveMode,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint, START } from './support/positions';

const CAMERA_SPEECH = 'Speed camera in 400 metres, limit 50';
const RED = 'rgb(213, 40, 30)';

test('Acceptance check 5: proximity alert', async ({ api, openPhone }) => {
  await api.createActiveCamera(getPoint(500));
  const phone = await openPhone();
  await startDriveMode(phone);
  await phone.setClockFrozen(true);
  const expectedNotifications = [
    { title: 'Speed camera', body: 'In 400 m, limit 50 km/h' },
  ];

  await phone.driveTo(getPoint(97));
  await phone.runClock(2000);
  expect(await phone.getSpeech()).toEqual([]);
  expect(await phone.getNotifications()).toEqual([]);

  await phone.driveTo(getPoint(103));
  await phone.runClock(2000);
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
  expect(await phone.getNotifications()).toEqual(expectedNotifications);

  // The car leaves the camera's range, and returns 4.5 minutes after the alert.
  await phone.driveTo(getPoint(-50));
  await phone.skipTime(240_000);
  await phone.driveTo(getPoint(200));
  await expect(getDriveStatus(phone)).toContainText('Caution');
  expect(await phone.getSpeech()).toEqual([CAMERA_SPEECH]);
  expect(await phone.getNotifications()).toEqual(expectedNotifications);
});

test('Acceptance check 6: direction', async ({ api, openPhone }) => {
  const camera = await api.createActiveCamera({ ...START, directionDeg: 0 });
  const phone = await openPhone({ position: getPoint(450) });
  await expect(phone.getMarker(camera.id)).toBeVisible();
  await startDriveMode(phone);

  await phone.driveTo(getPoint(-100), { speedKmh: 90 });

  expect(await phone.getChimes()).toEqual([]);
  expect(await phone.getSpeech()).toEqual([]);
  expect(await phone.getNotifications()).toEqual([]);
});

test('Acceptance check 7: speed warning', async ({ api, openPhone }) => {
  await api.createActiveCamera({ ...getPoint(450), limitKmh: 50 });
  const phone = await openPhone();
  await startDriveMode(phone);
  await pressButton(phone, /Open speedometer/);
  await phone.setClockFrozen(true);
  const speedometer = getVisibleByTestId(phone, 'speedometer');

  await phone.driveTo(getPoint(150), { speedKmh: 52 });
  await expect(getInstrument(phone, 'Speed 52 km/h')).toBeVisible();
  await expect(getInstrument(phone, 'Limit 50 km/h')).toBeVisible();
  await expect(speedometer).not.toHaveCSS('background-color', RED);
  expect(await phone.getChimes()).toEqual(['alert']);

  await phone.driveTo(getPoint(200), { speedKmh: 55 });
  await expect(getInstrument(phone, 'Speed 55 km/h')).toBeVisible();
  await expect(speedometer).toHaveCSS('background-color', RED);
  expect(await phone.getChimes()).toEqual(['alert', 'speeding']);
  expect(await phone.getSpeech()).toEqual([
    CAMERA_SPEECH,
    'Slow down, limit 50',
  ]);
});
