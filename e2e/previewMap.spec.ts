// The browser's map component, against the contract that the app relies on.

import { expect, test } from './support/fixtures';

const PRESS_POSITION = { x: 100, y: 250 };

test('the zoom is on a scale of 256 points a world', async ({ openPhone }) => {
  const phone = await openPhone();

  const { zoom, bounds } = await phone.getMapViewport();

  const widthPt = ((bounds.east - bounds.west) / 360) * 256 * 2 ** zoom;
  expect(widthPt).toBeCloseTo(390);
});

test('a drag pans the map and ends following', async ({ openPhone }) => {
  const { page, map, getMapViewport } = await openPhone();
  const { center } = await getMapViewport();

  await map.hover({ position: PRESS_POSITION });
  await page.mouse.down();
  await page.mouse.move(300, 250, { steps: 3 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getMapViewport()).center.lng)
    .toBeLessThan(center.lng);
  await expect(page.getByRole('button', { name: /Recentre/ })).toBeVisible();
});

test.describe('a long press is made', () => {
  const getReportHeading = page =>
    page.getByRole('heading', { name: 'New report' });

  test('by holding the mouse', async ({ api, openPhone }) => {
    const phone = await openPhone({ user: await api.createUser() });
    await phone.longPressMap(PRESS_POSITION);
    await expect(getReportHeading(phone.page)).toBeVisible();
  });

  test('by a right click', async ({ api, openPhone }) => {
    const { page, map } = await openPhone({ user: await api.createUser() });
    await map.click({ position: PRESS_POSITION, button: 'right' });
    await expect(getReportHeading(page)).toBeVisible();
  });

  test('by holding a finger', async ({ api, openPhone }) => {
    const { page, map } = await openPhone({
      user: await api.createUser(),
      hasTouch: true,
    });
    await expect(map).toBeVisible();
    const session = await page.context().newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [PRESS_POSITION],
    });

    await expect(getReportHeading(page)).toBeVisible();
  });
});
