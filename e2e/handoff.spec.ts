// Handing a destination to another navigation app.

import { roundCoordinate } from '@highbeam/shared';
import { openPlace, pressButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import { DESTINATION_NAME, fetchDestination } from './support/townRoute';

async function openNavigatorDialog(phone) {
  await openPlace(phone, DESTINATION_NAME);
  await pressButton(phone, 'Open in…');
  return phone.page.getByRole('dialog');
}

test('the destination goes to one of the installed navigators', async ({
  api,
  openPhone,
}) => {
  const { lat, lng } = await fetchDestination(api);
  const position = `${roundCoordinate(lat)},${roundCoordinate(lng)}`;
  const phone = await openPhone({ installedUrlSchemes: ['maps', 'waze'] });
  const dialog = await openNavigatorDialog(phone);
  await expect(dialog.getByRole('button')).toHaveText([
    'Apple Maps',
    'Waze',
    'Cancel',
  ]);

  await pressButton(phone, 'Waze');

  await expect
    .poll(phone.getOpenedUrls)
    .toEqual([`waze://?ll=${position}&navigate=yes`]);
});

test('drive mode starts, so alerts sound behind the navigator', async ({
  api,
  openPhone,
}) => {
  await api.createCamera(getPoint(450));
  const phone = await openPhone({ os: 'android' });
  await openNavigatorDialog(phone);
  await pressButton(phone, 'Google Maps');
  await expect.poll(phone.getState).toMatchObject({ screen: 'otherApp' });

  await phone.driveTo(getPoint(100));

  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 400 metres, limit 50',
  ]);
});
