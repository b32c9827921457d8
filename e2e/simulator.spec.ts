// The simulator page, operated as a developer would operate it.

import { getDistanceM } from '@highbeam/shared';
import { seedTestLogins } from '../dev/seed/seedDatabase';
import { MODERATOR_LOGIN } from '../dev/testLogins';
import { expect, requireRouting, test as baseTest } from './support/fixtures';
import { checkAccessibility } from './support/pageChecks';
import { getPoint, START } from './support/positions';
import { loadSimulator } from './support/simulatorPage';

const FIRST_ALERT = /Speed camera in \d+ metres, limit 50/;

const test = baseTest.extend({
  openSimulator: ({ openPage }, use) =>
    use(async options => loadSimulator(await openPage(options))),
});

const getCarPosition = app =>
  app.evaluate(() => window.phone.player.store.getState().position);
const getSpeedReadout = (app, speedKmh) =>
  app.getByText(String(speedKmh), { exact: true });

/** Adds a camera that is within the alert distance as soon as the first drive starts. */
function addFirstDriveCamera({ api, town }) {
  const { points } = town.drives[0];
  return api.createCamera(
    points.find(point => getDistanceM(points[0], point) > 250)
  );
}

test.describe('the first-alert button', () => {
  test('takes a fresh install to a spoken alert', async ({
    api,
    town,
    openSimulator,
  }) => {
    for (const camera of town.cameras) await api.createCamera(camera);
    const { getButton, getSection } = await openSimulator({
      isFreshInstall: true,
    });

    await getButton('Hear a first alert').click();

    await expect(getSection('Activity')).toContainText(FIRST_ALERT, {
      timeout: 60_000,
    });
  });

  test('alerts again when pressed again', async ({
    api,
    town,
    openSimulator,
  }) => {
    await addFirstDriveCamera({ api, town });
    const { getButton, getSection } = await openSimulator();
    const alerts = getSection('Activity').getByText(FIRST_ALERT);
    await getButton('Hear a first alert').click();
    await expect(alerts).toHaveCount(1);

    await getButton('Hear a first alert').click();

    await expect(alerts).toHaveCount(2);
  });
});

test.describe('the car', () => {
  test('drives at the speed on the slider until it is paused', async ({
    openSimulator,
  }) => {
    const { page, app, getButton } = await openSimulator();
    await page
      .getByRole('combobox', { name: 'Drive' })
      .selectOption('motorway');
    await page.getByRole('slider', { name: 'Speed' }).fill('73');

    await getButton('Play').click();
    await expect(getSpeedReadout(app, 73)).toBeVisible();

    await getButton('Pause').click();
    await expect(getSpeedReadout(app, 0)).toBeVisible();
  });

  test('loses its GPS signal', async ({ openSimulator }) => {
    const { page, app } = await openSimulator();
    await expect(getSpeedReadout(app, 0)).toBeVisible();

    await page.getByRole('switch', { name: 'GPS signal' }).uncheck();

    await expect(app.getByText('No GPS').first()).toBeVisible();
  });

  test('is placed by a click on the map', async ({ openSimulator }) => {
    const { page, app } = await openSimulator();

    await page.getByTestId('map').click({ position: { x: 20, y: 20 } });

    const position = await getCarPosition(app);
    expect(position.lat).toBeGreaterThan(START.lat);
    expect(position.lng).toBeLessThan(START.lng);
  });

  test('is placed at typed coordinates', async ({ openSimulator }) => {
    const { page, app, getButton } = await openSimulator();

    await page.getByLabel('Latitude and longitude').fill(' 42.5 ,  1.52 ');
    await getButton('Place').click();

    await expect
      .poll(() => getCarPosition(app))
      .toEqual({ lat: 42.5, lng: 1.52 });
  });

  test('follows a GPX file', async ({ openSimulator }) => {
    const { page, app, getButton } = await openSimulator();
    const points = [getPoint(500), getPoint(515), getPoint(530)];
    const trackPoints = points.map(
      ({ lat, lng }, index) =>
        `<trkpt lat="${lat}" lon="${lng}"><time>2026-01-01T10:00:0${index}Z</time></trkpt>`
    );
    await page.getByLabel('Load a GPX').setInputFiles({
      name: 'commute.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(
        `<gpx><trk><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`
      ),
    });

    await getButton('Play').click();

    await expect.poll(() => getCarPosition(app)).toEqual(points[2]);
  });

  test('refuses a file that is not a recording', async ({ openSimulator }) => {
    const { page, getSection } = await openSimulator();

    await page.getByLabel('Load a GPX').setInputFiles({
      name: 'empty.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from('<gpx></gpx>'),
    });

    await expect(getSection('Drive').getByRole('alert')).toContainText('GPX');
  });

  test('drives the route that the app has started', async ({
    openSimulator,
  }) => {
    await requireRouting();
    const { app, getButton, getSection } = await openSimulator();
    const destination = { ...getPoint(-800), label: 'the river' };
    await app.evaluate(place => window.phone.startRoute(place), destination);

    await getButton('Drive the route').click();

    await expect(getSection('Drive')).toContainText('Route to the river');
    await expect(getSpeedReadout(app, 50)).toBeVisible();
  });
});

test.describe('the phone', () => {
  test('goes offline with the network switch', async ({ openSimulator }) => {
    const { app, selectOption } = await openSimulator();
    await selectOption('Controls', 'Phone');

    await selectOption('Network', 'Offline');

    await expect(
      app.getByText('Offline — alerts from saved data')
    ).toBeVisible();
  });

  test('asks for a permission with a system prompt', async ({
    openSimulator,
  }) => {
    const { page, app, getButton, selectOption } = await openSimulator();
    await selectOption('Controls', 'Phone');
    await selectOption('Location while using', 'Ask');

    await getButton('Open link').click();
    await app
      .getByRole('dialog', { name: 'System prompt' })
      .getByRole('button', { name: 'Approximate only' })
      .click();

    await expect(
      page.getByRole('switch', { name: 'Precise location' })
    ).not.toBeChecked();
  });

  test('stops drive mode from Android’s lock screen', async ({
    openSimulator,
  }) => {
    const { app, getButton, selectOption } = await openSimulator({
      os: 'android',
    });
    const widget = app.getByRole('article', { name: 'Widget' });
    await selectOption('Controls', 'Phone');
    await getButton('Open link').click();
    await getButton('Lock').click();
    await expect(widget).toContainText('No cameras nearby');

    await app
      .getByRole('article', { name: 'Ongoing notification' })
      .getByRole('button', { name: 'Stop' })
      .click();

    await expect(widget).toContainText('Drive mode is off');
  });

  test('rotates', async ({ openSimulator }) => {
    const { app, getButton } = await openSimulator();

    await getButton('Rotate').click();

    await expect
      .poll(() => app.evaluate(() => [window.innerWidth, window.innerHeight]))
      .toEqual([844, 390]);
  });

  test('follows the simulator into dark mode', async ({ openSimulator }) => {
    const { app, getButton } = await openSimulator();

    await getButton('Dark').click();

    await expect(app.getByTestId('map')).toHaveCSS('color-scheme', 'dark');
  });

  test('resets to a fresh install', async ({ openSimulator }) => {
    const { page, app, getButton, selectOption } = await openSimulator();
    await selectOption('Controls', 'Phone');

    await getButton('Reset to a fresh install').click();

    await expect(
      page.getByRole('radio', { name: 'Ask', checked: true })
    ).toHaveCount(3);
    const settings = await app.evaluate(async () =>
      (await window.phone.runtime).services.settings.store.getState()
    );
    expect(settings.hasCompletedOnboarding).toBe(false);
  });
});

test.describe('accounts', () => {
  test('a test login signs the app in', async ({ openSimulator, server }) => {
    await seedTestLogins(server.context);
    const { page, app, selectOption } = await openSimulator();
    await selectOption('Controls', 'Accounts');

    await page
      .getByRole('listitem')
      .filter({ hasText: MODERATOR_LOGIN.email })
      .getByRole('button', { name: 'Sign in' })
      .click();

    await app.getByRole('button', { name: 'Settings' }).click();
    await expect(app.getByText(MODERATOR_LOGIN.email)).toBeVisible();
  });

  test('the inbox shows a password reset code', async ({
    api,
    openSimulator,
  }) => {
    const { email } = await api.createUser();
    const { getSection, selectOption } = await openSimulator();
    await selectOption('Controls', 'Accounts');

    await api.sendRequest('POST /auth/reset-code', { body: { email } });

    const mail = getSection('Mail inbox').getByRole('article');
    await expect(mail).toContainText(email);
    await expect(mail).toContainText(/\b\d{6}\b/);
  });
});

for (const colorScheme of ['light', 'dark']) {
  test(`the page is accessible in ${colorScheme} mode`, async ({
    openSimulator,
  }) => {
    const { page, getButton, selectOption } = await openSimulator({
      colorScheme,
    });
    await selectOption('Controls', 'Phone');
    await getButton('Lock').click();

    await checkAccessibility(page);
  });
}
