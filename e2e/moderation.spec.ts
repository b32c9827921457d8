// The moderation queue and a moderator's actions.

import { setModerator } from '../packages/server/src/services/accounts/operatorActions';
import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import {
  answerDialog,
  chooseOptions,
  getHeading,
  getText,
  pressButtons,
} from './support/screenActions';

async function createDisputedCamera(api, fields = {}) {
  const camera = await api.createCamera({ ...getPoint(200), ...fields });
  await api.addVotes(camera, -3);
  return camera;
}

/** Requires the queue to hold exactly one fixed camera. */
async function openReview(openPhone, moderator) {
  const phone = await openPhone({ user: moderator });
  await pressButtons(phone, 'Settings', 'Moderation queue', /^Speed camera/);
  return phone;
}

test('hiding a disputed camera takes it off another driver’s map', async ({
  api,
  openPhone,
}) => {
  const camera = await createDisputedCamera(api);
  const driver = await openPhone();
  await expect(driver.getMarker(camera.id)).toBeVisible();
  const moderator = await openReview(openPhone, await api.createModerator());

  await pressButtons(moderator, 'Hide');
  await answerDialog(moderator, 'Hide camera');

  await expect(getHeading(moderator, 'Hidden cameras (1)')).toBeVisible();
  await expect(driver.getMarker(camera.id)).toBeHidden();
});

test('restoring a hidden camera puts it on the map as active', async ({
  api,
  openPhone,
}) => {
  const user = await api.createModerator();
  const camera = await createDisputedCamera(api);
  await api.sendRequest(`POST /moderation/${camera.id}/hide`, { user });
  const phone = await openReview(openPhone, user);

  await pressButtons(phone, 'Restore');
  await answerDialog(phone, 'Restore camera');

  await expect(getText(phone, 'Nothing to review')).toBeVisible();
  await pressButtons(phone, 'Back', 'Back');
  await expect(phone.getMarker(camera.id)).toHaveCSS('opacity', '1');
});

test('a moderator corrects the limit that a driver says is wrong', async ({
  api,
  openPhone,
}) => {
  const camera = await api.createCamera(getPoint(200));
  const driver = await openPhone({ user: await api.createUser() });
  await driver.getMarker(camera.id).click();
  await pressButtons(driver, 'Report problem');
  await chooseOptions(driver, 'Wrong speed limit', '70 km/h');
  await pressButtons(driver, 'Send');
  await expect(getText(driver, '50 km/h')).toBeVisible();

  const moderator = await openReview(openPhone, await api.createModerator());
  await expect(getText(moderator, 'Should be 70 km/h')).toBeVisible();
  await chooseOptions(moderator, '70 km/h');
  await pressButtons(moderator, 'Save correction');

  await expect(getText(moderator, 'Nothing to review')).toBeVisible();
  await expect(getText(driver, '70 km/h')).toBeVisible();
});

test('correcting the limit keeps a direction that changed meanwhile', async ({
  api,
  openPhone,
}) => {
  const camera = await createDisputedCamera(api, { directionDeg: 90 });
  const phone = await openReview(openPhone, await api.createModerator());
  await api.sendRequest(`POST /cameras/${camera.id}/problems`, {
    user: await api.createUser(),
    body: { kind: 'both_directions' },
  });

  await chooseOptions(phone, '70 km/h');
  await pressButtons(phone, 'Save correction');

  await expect
    .poll(api.listCameras)
    .toMatchObject([{ limitKmh: 70, directionDeg: null }]);
});

test('a revoked moderator is refused and loses the queue', async ({
  allowHttpError,
  api,
  openPhone,
  server,
}) => {
  allowHttpError(403);
  const user = await api.createModerator();
  await createDisputedCamera(api);
  const phone = await openReview(openPhone, user);
  await setModerator(server.context, user.email, false);

  await pressButtons(phone, 'Hide');
  await answerDialog(phone, 'Hide camera');

  await expect(getText(phone, 'Only moderators can do this.')).toBeVisible();
  expect(await api.listCameras()).toHaveLength(1);
  await pressButtons(phone, 'Back', 'Back');
  await expect(getHeading(phone, 'Settings')).toBeVisible();
  await expect(getButton(phone, 'Moderation queue')).toBeHidden();
});
