// The detail screens of cameras and events, and an event's lifetime.

import { HOUR_MS, MINUTE_MS } from '@highbeam/shared';
import { getButton } from './support/driverScreens';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/positions';
import { getText } from './support/screenActions';

test('a camera’s detail shows every field', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const camera = await api.createActiveCamera({
    ...getPoint(200),
    user,
    type: 'redlight',
    limitKmh: 60,
    directionDeg: 90,
    note: 'On the gantry',
  });
  await api.addVotes(camera, -1);
  const phone = await openPhone();

  await phone.getMarker(camera.id).click();

  const [, day, month, year] = new Date(camera.lastConfirmedAt)
    .toUTCString()
    .split(' ');
  for (const expectedText of [
    'Red light camera',
    '60 km/h',
    'Going east (90°)',
    'On the gantry',
    `${Number(day)} ${month} ${year}`,
    user.nickname,
  ]) {
    await expect(getText(phone, expectedText)).toBeVisible();
  }
  await expect(getButton(phone, 'Vote up: Still there, 2')).toBeVisible();
  await expect(getButton(phone, 'Vote down: Not there, 1')).toBeVisible();
});

test('an event’s detail shows its expiry and no nickname', async ({
  api,
  openPhone,
}) => {
  const user = await api.createUser();
  const event = await api.createEvent({ ...getPoint(200), user });
  const phone = await openPhone();

  await phone.getMarker(event.id).click();

  const [expiryTime] = event.expiresAt.match(/\d\d:\d\d/);
  await expect(getText(phone, `${expiryTime}, in 2 hours`)).toBeVisible();
  await expect(phone.page.getByText(user.nickname)).toHaveCount(0);
});

test('Acceptance check 10: event expiry', async ({
  api,
  openPhone,
  server,
}) => {
  const event = await api.createEvent({ ...getPoint(200), type: 'police' });
  const phone = await openPhone();
  async function advanceClocks(durationMs) {
    server.advanceClock(durationMs);
    await phone.skipTime(durationMs);
  }

  await advanceClocks(2 * HOUR_MS - 5 * MINUTE_MS);
  await expect(phone.getMarker(event.id)).toBeVisible();
  await advanceClocks(5 * MINUTE_MS);

  await expect(phone.getMarker(event.id)).toBeHidden();
  expect(await api.listEvents()).toEqual([]);
});
