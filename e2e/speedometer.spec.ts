// The Speedometer's landscape layout and its head-up mode.

import {
  getDriveStatus,
  getInstrument,
  getVisibleByTestId,
  pressButton,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';

test('in landscape the status is beside the speed', async ({ openPhone }) => {
  const phone = await openPhone();
  await pressButton(phone, /Open speedometer/);

  await phone.page.setViewportSize({ width: 844, height: 390 });

  await expect(async () => {
    const dial = await getVisibleByTestId(phone, 'speedometer').boundingBox();
    const status = await getDriveStatus(phone).boundingBox();
    expect(status.x).toBeGreaterThan(dial.x + dial.width);
  }).toPass();
  await expect(getDriveStatus(phone)).toBeInViewport({ ratio: 1 });
});

test('a prompt does not cover the speed', async ({ api, openPhone }) => {
  await api.createEvent(getPoint(60));
  const user = await api.createUser();
  const phone = await openPhone({ user, isDriveModeOn: true });
  await phone.setClockFrozen(true);
  await pressButton(phone, /Open speedometer/);

  await phone.driveTo(getPoint(100), { speedKmh: 45 });

  const speed = await getInstrument(phone, 'Speed 45 km/h').boundingBox();
  const prompt = await phone.page
    .getByRole('group', { name: 'Still there?' })
    .boundingBox();
  expect(prompt.y).toBeGreaterThan(speed.y + speed.height);
});

test('head-up mode mirrors the speed and the status', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(350));
  const phone = await openPhone();
  await phone.setClockFrozen(true);
  await pressButton(phone, /Open speedometer/);
  await pressButton(phone, 'Head-up mode');
  const display = getVisibleByTestId(phone, 'head-up-display');

  await phone.driveTo(getPoint(50), { speedKmh: 48 });

  await expect(display).toHaveCSS('transform', 'matrix(1, 0, 0, -1, 0, 0)');
  await expect(display).toContainText('Speed camera · 300 m · Alerts off');
  await expect(getInstrument(phone, 'Speed 48 km/h')).toBeVisible();
});
