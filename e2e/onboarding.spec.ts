// The first launch, and the battery warning on the first drive.

import { findCountryCode } from '@highbeam/shared';
import {
  getDriveStatus,
  getDriveToggle,
  getVisibleText,
  pressButton,
  startDriveMode,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';

const getBatteryWarning = phone => getVisibleText(phone, 'uses more battery');

test('onboarding explains, then asks for each permission in order', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isFreshInstall: true });
  await expect(getVisibleText(phone, 'hear about speed cameras')).toBeVisible();
  await pressButton(phone, 'Get started');
  await expect(getVisibleText(phone, 'drain the battery')).toBeVisible();
  await pressButton(phone, 'Continue');

  for (const [buttonName, expectedQuestion] of [
    ['Allow location', 'while you use the app'],
    ['Allow all the time', 'always use your location'],
    ['Allow notifications', 'send you notifications'],
  ]) {
    await pressButton(phone, buttonName);
    await expect(phone.systemPrompt).toContainText(expectedQuestion);
    await pressButton(phone, 'Allow');
  }

  await expect(phone.map).toBeVisible();
});

test('without location the map opens on the chosen country', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isFreshInstall: true });
  await pressButton(phone, 'Get started');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Allow location');
  await pressButton(phone, "Don't allow");
  await expect(getVisibleText(phone, 'See alerts at a glance')).toBeVisible();
  await pressButton(phone, 'Not now');

  await pressButton(phone, 'Belgium');

  await expect(getDriveStatus(phone)).toContainText('Alerts off');
  expect(findCountryCode((await phone.getMapViewport()).center)).toBe('BE');
});

test('the battery warning is shown on the first drive only', async ({
  openPhone,
}) => {
  const phone = await openPhone({ settings: { hasSeenBatteryWarning: false } });
  await phone.openLink('highbeam://drive/start');
  await expect(getBatteryWarning(phone)).toBeVisible();
  await pressButton(phone, 'Got it');
  await getDriveToggle(phone).click();
  await expect(getDriveToggle(phone)).not.toBeChecked();

  await phone.restartApp();
  await startDriveMode(phone);

  await expect(getBatteryWarning(phone)).toBeHidden();
});
