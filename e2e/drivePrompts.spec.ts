// The cards of drive mode: "Still there?", two-tap reports and the legal notice.

import { getDistanceM, movePoint } from '@highbeam/shared';
import {
  getButton,
  getDriveStatus,
  pressButton,
  startDriveMode,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';

const getPrompt = ({ page }, name) => page.getByRole('group', { name });

async function startSignedInDrive(api, openPhone) {
  const user = await api.createUser();
  const phone = await openPhone({ user, isDriveModeOn: true });
  await phone.setClockFrozen(true);
  return phone;
}

test('the answer to "Still there?" is a vote', async ({ api, openPhone }) => {
  const { id } = await api.createCamera(getPoint(60));
  const phone = await startSignedInDrive(api, openPhone);
  await phone.driveTo(getPoint(100));

  await pressButton(phone, 'Yes');

  await expect
    .poll(() => api.getCamera(id))
    .toMatchObject({ upVotes: 1, downVotes: 0 });
});

test.describe('a two-tap report', () => {
  test('has the position and heading of the first tap', async ({
    api,
    openPhone,
  }) => {
    const phone = await startSignedInDrive(api, openPhone);
    await phone.driveTo(getPoint(0, 50));

    await pressButton(phone, 'Report');
    await phone.driveTo(getPoint(60, 50));
    await pressButton(phone, 'Police');
    await expect(getButton(phone, 'Undo')).toBeVisible();
    await phone.runClock(5000);

    await expect
      .poll(api.listEvents)
      .toMatchObject([{ type: 'police', directionDeg: 90 }]);
    const [event] = await api.listEvents();
    expect(getDistanceM(event, getPoint(0, 50))).toBeLessThan(2);
  });

  test('can be undone for five seconds', async ({ api, openPhone }) => {
    const phone = await startSignedInDrive(api, openPhone);
    await pressButton(phone, 'Report');
    await pressButton(phone, 'Hazard');
    const queuedPin = getButton(phone, 'Hazard, waiting to send');
    await expect(queuedPin).toBeVisible();
    await phone.runClock(4900);

    await pressButton(phone, 'Undo');
    await phone.runClock(5000);

    await expect(queuedPin).toBeHidden();
    expect(await api.listEvents()).toEqual([]);
  });

  test('is refused when the position is stale', async ({ api, openPhone }) => {
    const phone = await startSignedInDrive(api, openPhone);
    await phone.setSignalLost(true);
    await phone.driveTo(getPoint(150));

    await pressButton(phone, 'Report');

    await expect(phone.page.getByRole('status')).toContainText('No GPS');
    await expect(getPrompt(phone, 'What did you see?')).toBeHidden();
  });
});

test.describe('the legal notice', () => {
  const MUNICH = { lat: 48.14, lng: 11.58 };

  test('mutes cameras, but not hazards, with one tap', async ({
    api,
    openPhone,
  }) => {
    await api.createCamera(movePoint(MUNICH, 0, 430));
    await api.createEvent({ ...movePoint(MUNICH, 0, 460), type: 'hazard' });
    const phone = await openPhone({ position: MUNICH });
    await startDriveMode(phone);
    await expect(getPrompt(phone, 'Driving in Germany')).toBeVisible();

    await pressButton(phone, 'Mute them here');
    await expect(getDriveStatus(phone)).toContainText('Camera alerts muted');
    await phone.driveTo(movePoint(MUNICH, 0, 100));

    expect(await phone.getSpeech()).toEqual(['Hazard reported in 400 metres']);
  });

  test('has its mute undone in Country rules', async ({ api, openPhone }) => {
    await api.createCamera(movePoint(MUNICH, 0, 450));
    const phone = await openPhone({ position: MUNICH, isDriveModeOn: true });
    await pressButton(phone, 'Mute them here');
    await pressButton(phone, 'Settings');
    await pressButton(phone, /^Country rules/);

    await phone.page.getByRole('switch', { name: 'Germany' }).click();
    await phone.driveTo(movePoint(MUNICH, 0, 100));

    expect(await phone.getSpeech()).toEqual([
      'Speed camera in 400 metres, limit 50',
    ]);
  });
});
