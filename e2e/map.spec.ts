// The home map: its pins, its tiles and how it follows the car.

import { getDistanceM } from '@highbeam/shared';
import {
  getButton,
  getDriveStatus,
  panMapEast,
  pressButton,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint, START } from './support/positions';

async function expectMapCenter(phone, expectedCenter) {
  await expect
    .poll(async () =>
      getDistanceM((await phone.getMapViewport()).center, expectedCenter)
    )
    .toBeLessThan(2);
}

test('Acceptance check 1: empty area', async ({ openPhone }) => {
  const phone = await openPhone({ isFreshInstall: true });
  await pressButton(phone, 'Get started');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Allow location');
  await pressButton(phone, 'Allow');
  await expect(getButton(phone, 'Allow all the time')).toBeVisible();
  await pressButton(phone, 'Not now');
  await pressButton(phone, 'Not now');

  await expectMapCenter(phone, START);
  await expect(phone.getMarker('user')).toBeInViewport();
  await expect(getDriveStatus(phone)).toContainText('No cameras nearby');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await expect(phone.page.getByRole('status')).toHaveCount(0);
});

test('each report has the pin of its type', async ({ api, openPhone }) => {
  const reports = [
    await api.createCamera({ ...getPoint(200), type: 'fixed' }),
    await api.createCamera({ ...getPoint(-200), type: 'redlight' }),
    await api.createEvent({ ...getPoint(0, 200), type: 'crash' }),
  ];

  const phone = await openPhone();

  for (const { id, type } of reports) {
    await expect(phone.getMarker(id)).toHaveAttribute(
      'data-marker-image',
      type
    );
  }
});

test('a tap on a cluster zooms in to its pins', async ({ api, openPhone }) => {
  const westCamera = await api.createCamera(getPoint(300, -40));
  const eastCamera = await api.createCamera(getPoint(300, 40));
  const phone = await openPhone();

  await pressButton(phone, '2 reports, zoom in');

  await expect(phone.getMarker(westCamera.id)).toBeInViewport();
  await expect(phone.getMarker(eastCamera.id)).toBeInViewport();
});

test('a pan loads the tiles beyond the saved area', async ({
  api,
  openPhone,
}) => {
  const camera = await api.createCamera(getPoint(10_000, 100_000));
  const phone = await openPhone();
  await panMapEast(phone);
  for (const expectedZoom of [13, 11, 9]) {
    await phone.map.locator('canvas').press('Shift+Minus');
    await expect
      .poll(async () => (await phone.getMapViewport()).zoom)
      .toBeCloseTo(expectedZoom);
  }
  await expect(phone.getMarker(camera.id)).toBeHidden();

  // Each pan is 22 km at this zoom.
  for (let panCount = 0; panCount < 4; panCount++) await panMapEast(phone);

  await expect(phone.getMarker(camera.id)).toBeInViewport();
});

test('in drive mode the map follows the car, heading up', async ({
  openPhone,
}) => {
  const phone = await openPhone({ isDriveModeOn: true });

  await phone.driveTo(getPoint(0, 60));

  await expectMapCenter(phone, getPoint(0, 60));
  expect((await phone.getMapViewport()).headingDeg).toBeCloseTo(90, 0);
});

test('Recentre resumes following after a pan', async ({ openPhone }) => {
  const phone = await openPhone({ isDriveModeOn: true });
  await panMapEast(phone);

  await pressButton(phone, 'Recentre');
  await phone.driveTo(getPoint(60));

  await expectMapCenter(phone, getPoint(60));
  await expect(getButton(phone, 'Recentre')).toBeHidden();
});
