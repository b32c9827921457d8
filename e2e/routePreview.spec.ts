// Route Preview, on the real routing engine.

import {
  getButton,
  getVisibleByTestId,
  getVisibleText,
  openPlace,
  openRoutePreview,
  pressButton,
} from './support/driverScreens';
import { expect, requireRouting, test } from './support/fixtures';
import { DESTINATION_NAME, fetchTownRoute } from './support/townRoute';

const getCameraRows = phone => getButton(phone, /from the start/);

test.beforeEach(requireRouting);

test('Acceptance check 8: route', async ({ api, openPhone }) => {
  const { getPointAt } = await fetchTownRoute(api);
  await api.createCamera({ ...getPointAt(900, -20), type: 'radar' });
  await api.createCamera({ ...getPointAt(200), type: 'fixed' });
  await api.createCamera({ ...getPointAt(700, 20), type: 'redlight' });
  await api.createCamera({ ...getPointAt(800, 45), type: 'mobile' });
  const phone = await openPhone();

  await openRoutePreview(phone, DESTINATION_NAME);

  await expect(getCameraRows(phone)).toHaveText([
    /^Speed camera200 m from the start/,
    /^Red light camera700 m from the start/,
    /^Radar900 m from the start/,
  ]);
  await expect(getVisibleByTestId(phone, 'route-plan')).toContainText(
    /From your location toSouthbank Market\d minDuration1\.2 kmDistance/
  );
  await expect(phone.map).not.toHaveAttribute('data-route-point-count', '0');
  await expect(phone.getMarker('user')).toBeInViewport();
  await expect(phone.getMarker('destination')).toBeInViewport();
});

test('a camera that faces the other way is marked', async ({
  api,
  openPhone,
}) => {
  const { getPointAt } = await fetchTownRoute(api);
  await api.createCamera({ ...getPointAt(400), directionDeg: 0 });
  await api.createCamera({ ...getPointAt(800), directionDeg: 180 });
  const phone = await openPhone();

  await openRoutePreview(phone, DESTINATION_NAME);

  await expect(getVisibleText(phone, 'from the start')).toHaveText([
    '400 m from the start · Faces the other way',
    '800 m from the start',
  ]);
});

test('an unloaded stretch is named until a retry loads it', async ({
  allowHttpError,
  openPhone,
}) => {
  allowHttpError(500);
  const phone = await openPhone({ network: 'offline' });
  await phone.page.route(/\/cameras\?/, route =>
    route.fulfill({ status: 500 })
  );
  await phone.setNetwork('online');

  await openRoutePreview(phone, DESTINATION_NAME);
  const plan = getVisibleByTestId(phone, 'route-plan');
  await expect(plan).toContainText('could not be loaded from 0 m to 1.2 km');
  await expect(plan).not.toContainText('No cameras');

  await phone.page.unrouteAll();
  await pressButton(phone, 'Try again');
  await expect(plan).toContainText('No cameras reported on this route');
});

test('a failed route leaves the preview empty until a retry succeeds', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openPlace(phone, DESTINATION_NAME);
  await phone.setNetwork('serverUnreachable');

  await pressButton(phone, 'Route here');
  await expect(
    getVisibleText(phone, 'Route unavailable, try again')
  ).toBeVisible();
  await expect(phone.map).toHaveAttribute('data-route-point-count', '0');
  await expect(getButton(phone, 'Start')).toBeHidden();

  await phone.setNetwork('online');
  await pressButton(phone, 'Try again');
  await expect(getButton(phone, 'Start')).toBeEnabled();
});
