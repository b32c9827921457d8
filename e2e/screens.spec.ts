// Visits every screen and state at two widths, light and dark. Each must pass
// axe, and leaves a screenshot for a person to look at.

import { seedDatabase } from '../dev/seed/seedDatabase';
import { CONTRIBUTOR_LOGINS, MODERATOR_LOGIN } from '../dev/testLogins';
import { expect, requireRouting, test } from './support/fixtures';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = VIEWPORTS.flatMap(viewport =>
  ['light', 'dark'].map(colorScheme => ({ viewport, colorScheme }))
);
const [CONTRIBUTOR] = CONTRIBUTOR_LOGINS;
const MUNICH = { lat: 48.14, lng: 11.58 };

for (const variant of VARIANTS) {
  const variantName = `${variant.viewport.width}-${variant.colorScheme}`;

  async function startTour(openPhone, options = {}) {
    const phone = await openPhone({ ...variant, hasBaseMap: true, ...options });
    const { page } = phone;
    return {
      phone,
      page,
      pressButton: name => page.getByRole('button', { name }).last().click(),
      async checkScreen(screenName, expectedText) {
        await expect(
          page.getByText(expectedText).filter({ visible: true }).first()
        ).toBeVisible();
        await phone.saveScreenshot(`${variantName}/${screenName}`);
        await phone.checkAccessibility();
      },
    };
  }

  test.describe(variantName, () => {
    test.slow();

    test('onboarding is accessible', async ({ openPhone }) => {
      const { page, pressButton, checkScreen } = await startTour(openPhone, {
        isFreshInstall: true,
      });
      await checkScreen('onboarding-welcome', 'Welcome to Highbeam');
      await pressButton('Get started');
      await pressButton('Continue');
      await checkScreen('onboarding-location', 'Know what’s ahead');
      await pressButton('Not now');
      await pressButton('Not now');
      await checkScreen('onboarding-country', 'Choose your country');
      await pressButton('Andorra');
      await checkScreen('map-no-location', 'Location is needed');
      await pressButton('Settings');
      await pressButton(/^Sign in/);
      await pressButton('Sign in');
      await checkScreen('sign-in', 'Enter your email address.');
      await pressButton('Forgot your password?');
      await checkScreen('reset-password', 'we will send you a code');
      await pressButton('Back');
      await pressButton('Create an account');
      await page.getByRole('textbox', { name: 'Nickname' }).fill('Night Shift');
      await checkScreen('sign-up', 'Invite code');
    });

    test('drive mode is accessible', async ({ openPhone, server, town }) => {
      await seedDatabase(server.context, town);
      const [{ points }] = town.drives;
      const { phone, page, pressButton, checkScreen } = await startTour(
        openPhone,
        {
          position: points[0],
          user: CONTRIBUTOR,
          settings: { hasSeenBatteryWarning: false },
        }
      );
      await phone.setClockFrozen(true);
      await checkScreen('map', 'Alerts off');
      await pressButton('Reports around you');
      await checkScreen('map-nearby', 'Around you');
      await pressButton('Reports around you');
      await page.getByRole('switch', { name: 'Drive mode' }).click();
      await checkScreen('battery-warning', 'uses more battery');
      await pressButton('Got it');
      await phone.driveAlong(points, { speedKmh: 48, untilProgress: 0.16 });
      await checkScreen('drive-alert', 'Caution');
      await phone.continueDrive({ speedKmh: 62, untilProgress: 0.18 });
      await pressButton(/^Report$/);
      await checkScreen('quick-report', 'What did you see?');
      await pressButton('Hazard');
      await checkScreen('drive-speeding', 'Undo');
      await pressButton('Undo');
      await pressButton('Open speedometer');
      await checkScreen('speedometer', 'Slow down');
      await page.setViewportSize({
        width: variant.viewport.height,
        height: variant.viewport.width,
      });
      await checkScreen('speedometer-landscape', 'Slow down');
      await pressButton('Head-up mode');
      await checkScreen('head-up', 'Tap to leave');
    });

    test('drive prompts are accessible', async ({ api, openPhone, town }) => {
      const { points } = town.drives.find(drive => drive.id === 'motorway');
      const getDrivePoint = fraction =>
        points[Math.floor(points.length * fraction)];
      await api.createCamera({
        ...getDrivePoint(0.2),
        type: 'average',
        limitKmh: 100,
      });
      await api.createCamera({
        ...getDrivePoint(0.9),
        type: 'average',
        limitKmh: 100,
      });
      const { phone, page, checkScreen } = await startTour(openPhone, {
        position: points[0],
        user: await api.createUser(),
        isDriveModeOn: true,
      });
      await phone.setClockFrozen(true);
      await phone.driveAlong(
        points.slice(0, Math.floor(points.length * 0.2) + 1),
        { speedKmh: 112 }
      );
      await phone.driveAlong(points.slice(Math.floor(points.length * 0.2)), {
        speedKmh: 112,
        untilProgress: 0.12,
      });
      await checkScreen('average-section', /^Average \d/);
      await phone.setNetwork('offline');
      await phone.placeCar(MUNICH);
      await phone.runClock(15_000);
      await checkScreen('legal-notice', 'Driving in Germany');
      await expect(page.getByText('No saved data here')).toBeVisible();
    });

    test('search and routes are accessible', async ({
      openPhone,
      server,
      town,
    }) => {
      await requireRouting();
      await seedDatabase(server.context, town);
      const { phone, page, pressButton, checkScreen } = await startTour(
        openPhone,
        { position: town.drives[0].points[0] }
      );
      await pressButton('Search places');
      await checkScreen('search-empty', 'Where to?');
      await page.getByRole('textbox').fill('kestrel');
      await checkScreen('search-results', 'Kestrel Top');
      await page
        .getByRole('button', { name: /^Kestrel Top/ })
        .first()
        .click();
      await checkScreen('place-detail', 'Distance from you');
      await pressButton('Open in…');
      await checkScreen('handoff', 'Open in navigator');
      await pressButton('Cancel');
      await phone.setNetwork('offline');
      await pressButton('Route here');
      await checkScreen('route-unavailable', 'Route unavailable');
      await phone.setNetwork('online');
      await pressButton('Try again');
      await checkScreen('route-preview', 'on this route');
      await pressButton('Start');
      await phone.setClockFrozen(true);
      await expect(page.getByTestId('route-progress')).toBeVisible();
      await phone.driveRoute({ untilProgress: 0.03 });
      await checkScreen('route-drive', 'Arrive');
    });

    test('reports and details are accessible', async ({
      openPhone,
      server,
      town,
    }) => {
      await seedDatabase(server.context, town);
      const { page, pressButton, checkScreen } = await startTour(openPhone, {
        position: town.center,
        user: CONTRIBUTOR,
      });
      await pressButton(/^Report$/);
      await page.getByRole('radio', { name: '50 km/h', exact: true }).click();
      await checkScreen('report', 'New report');
      await pressButton('Move the pin');
      await checkScreen('report-position', 'Drag the map');
      await pressButton('Use this position');
      await page.getByRole('radio', { name: 'Hazard' }).click();
      await page
        .getByRole('textbox', { name: 'Note' })
        .fill('Loose gravel after the bend');
      await checkScreen('report-note', '27 / 140');
      await pressButton('Send report');
      await checkScreen('report-sent', 'Report sent');
      await pressButton('Settings');
      await pressButton('My reports');
      await expect(page.getByRole('status')).toBeHidden();
      await checkScreen('my-reports', 'Pending');
      await pressButton(/^Hazard/);
      await checkScreen('event-detail', 'Expires');
      await pressButton('Back');
      await pressButton(/Active/);
      await checkScreen('camera-detail', CONTRIBUTOR.nickname);
      await pressButton('Report problem');
      await page.getByRole('radio', { name: 'Wrong speed limit' }).click();
      await checkScreen('report-problem', 'Choose the right limit');
    });

    test('settings and moderation are accessible', async ({
      openPhone,
      server,
      town,
    }) => {
      await seedDatabase(server.context, town);
      const { page, pressButton, checkScreen } = await startTour(openPhone, {
        user: MODERATOR_LOGIN,
        permissions: { notifications: 'denied' },
      });
      await pressButton('Settings');
      await checkScreen('settings', 'Alert distance');
      for (const [rowName, screenName, expectedText] of [
        ['My reports', 'my-reports-empty', 'No reports yet'],
        ['Invite friends', 'invite', 'Your invite code'],
        ['Alert categories', 'alert-categories', 'Road events'],
        ['Automation guides', 'automation-guides', 'Bluetooth'],
        ['Country rules', 'country-rules', 'not legal advice'],
        ['About Highbeam', 'about', 'Data credits'],
      ]) {
        await pressButton(rowName);
        await checkScreen(screenName, expectedText);
        await pressButton('Back');
      }
      await page.getByText('Delete account').scrollIntoViewIfNeeded();
      await checkScreen('settings-end', 'Delete account');
      await pressButton('Moderation queue');
      await checkScreen('moderation-queue', 'Hidden cameras');
      await pressButton(/Wrong/);
      await checkScreen('moderation-review', 'What drivers say');
    });
  });
}
