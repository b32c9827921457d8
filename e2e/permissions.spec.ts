// What each missing permission costs, and how the driver restores it.

import {
  getDriveStatus,
  getDriveToggle,
  getVisibleText,
  pressButton,
  startDriveMode,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';

const getBanner = ({ page }) => page.getByRole('alert');

test('Acceptance check 12: denied permission', async ({ openPhone }) => {
  const phone = await openPhone({
    permissions: { location: 'blocked', backgroundLocation: 'blocked' },
  });

  await getDriveToggle(phone).click();

  await expect(phone.page.getByRole('dialog')).toContainText(
    'Location is needed'
  );
  await pressButton(phone, 'Not now');
  await expect(getDriveToggle(phone)).not.toBeChecked();
  expect((await phone.getState()).isWatchingLocation).toBe(false);
});

for (const { permissions, expectedTitle, switchName } of [
  {
    permissions: { isLocationPrecise: false },
    expectedTitle: 'Precise location is needed',
    switchName: 'Precise location',
  },
  {
    permissions: { areLocationServicesEnabled: false },
    expectedTitle: 'Location services are off',
    switchName: 'Location services',
  },
]) {
  test(`"${expectedTitle}" leads to the system setting`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({ permissions });
    await expect(getBanner(phone)).toContainText(expectedTitle);

    await pressButton(phone, 'Open settings');
    await phone.systemSettings.getByLabel(switchName).check();
    await phone.returnToApp();

    await startDriveMode(phone);
    await expect(getBanner(phone)).toBeHidden();
  });
}

test('losing location during a drive stops it and says so', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isDriveModeOn: true });

  await phone.setPermissions({ location: 'blocked' });

  await expect(getBanner(phone)).toContainText('Drive mode stopped');
  await expect(getDriveToggle(phone)).not.toBeChecked();
  await expect.poll(phone.getSpeech).toEqual(['Drive mode is off']);
});

test('without "always", leaving the screen stops the drive and says why', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    permissions: { backgroundLocation: 'denied' },
  });
  await startDriveMode(phone);
  await expect(getBanner(phone)).toContainText('stops when you lock the phone');

  await phone.lockPhone();
  await phone.returnToApp();

  await expect(getDriveToggle(phone)).not.toBeChecked();
  await expect(getBanner(phone)).toContainText('Highbeam left the screen');
});

test('without notifications an alert is only spoken and shown', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(450));
  const phone = await openPhone({
    permissions: { notifications: 'blocked' },
    isDriveModeOn: true,
  });

  await phone.driveTo(getPoint(100));

  await expect(getDriveStatus(phone)).toContainText('Caution');
  expect(await phone.getSpeech()).toHaveLength(1);
  expect(await phone.getNotifications()).toEqual([]);
});

test('a request that ends blocked offers the system settings', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: { notifications: 'denied' } });
  await phone.setClockFrozen(true);
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Notifications/);

  await pressButton(phone, "Don't allow");

  await expect(getVisibleText(phone, 'phone’s settings')).toBeVisible();
  await pressButton(phone, 'Open');
  await expect(phone.systemSettings).toBeVisible();
});
