// Tests of the fixtures themselves, which every other spec relies on.

import { HOUR_MS, MINUTE_MS } from '@highbeam/shared';
import { createBrowserMonitor } from './browserMonitor';
import { expect, requireRouting, test } from './fixtures';
import { getPoint } from './positions';

const getPhoneTimeMs = phone =>
  phone.page.evaluate(() => window.phone.platform.clock.now());

test('a drive takes its full duration on the phone’s clock', async ({
  api,
  openPhone,
}) => {
  await api.createActiveCamera(getPoint(3000));
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setClockFrozen(true);
  const startMs = await getPhoneTimeMs(phone);

  await phone.driveTo(getPoint(3745), { speedKmh: 45 });

  expect((await getPhoneTimeMs(phone)) - startMs).toBeGreaterThan(299_000);
  expect(await phone.getSpeech()).toEqual([
    'Speed camera in 400 metres, limit 50',
  ]);
});

test('a frozen clock holds the last fix of a drive', async ({ openPhone }) => {
  const phone = await openPhone({ isDriveModeOn: true });
  await phone.setClockFrozen(true);
  await phone.driveTo(getPoint(100), { speedKmh: 55 });
  expect(await phone.getWidget()).toMatchObject({ speedText: '55' });

  await phone.runClock(2000);

  expect(await phone.getWidget()).toMatchObject({ speedText: '0' });
});

test('the clocks of the phone and the server skip ahead', async ({
  api,
  openPhone,
  server,
}) => {
  const event = await api.createEvent(getPoint(100));
  const phone = await openPhone();
  await expect(phone.getMarker(event.id)).toBeVisible();

  server.advanceClock(2 * HOUR_MS);
  await phone.skipTime(2 * HOUR_MS);

  await expect(phone.getMarker(event.id)).toBeHidden();
  expect(await api.listEvents()).toEqual([]);
});

test('a restart keeps the car’s position and the phone’s time', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setClockFrozen(true);
  await phone.placeCar(getPoint(500));
  await phone.skipTime(10 * MINUTE_MS);
  const timeMs = await getPhoneTimeMs(phone);

  await phone.restartApp();

  expect(await phone.getCarPosition()).toEqual(getPoint(500));
  expect(await getPhoneTimeMs(phone)).toBe(timeMs);
});

test('two phones share no storage', async ({ api, openPhone }) => {
  const user = await api.createUser();
  const phones = [await openPhone({ user }), await openPhone()];

  const userIds = await Promise.all(
    phones.map(({ page }) =>
      page.evaluate(async () => {
        const { services } = await window.phone.runtime;
        return services.session.store.getState().user?.id;
      })
    )
  );

  expect(userIds).toEqual([user.id, undefined]);
});

test('the second server sees writes made through the first', async ({
  api,
  openPhone,
  secondServer,
}) => {
  const phone = await openPhone({ server: secondServer });

  const event = await api.createEvent(getPoint(100));

  await expect(phone.getMarker(event.id)).toBeVisible();
});

test('a planned route loses the signal in its tunnel', async ({
  openPhone,
  town,
}) => {
  await requireRouting();
  const { points } = town.drives.find(({ id }) => id === 'tunnel');
  const phone = await openPhone({ position: points[0], isDriveModeOn: true });
  await phone.startRoute(points.at(-1));

  await phone.driveRoute({ untilProgress: 0.35 });

  const { readout } = await phone.page.evaluate(async () =>
    (await window.phone.runtime).drive.store.getState()
  );
  expect(readout.isEstimated).toBe(true);
});

test.describe('the browser monitor', () => {
  async function watchPage({ page, server }) {
    const monitor = createBrowserMonitor();
    monitor.watchContext(page.context());
    await page.route(server.url, route =>
      route.fulfill({ contentType: 'text/html', body: '<p>Blank</p>' })
    );
    await page.goto(server.url);
    return monitor;
  }

  test('reports a console warning', async ({ page, server }) => {
    const monitor = await watchPage({ page, server });
    await page.evaluate(() => console.warn('Deprecated prop'));
    await expect
      .poll(monitor.listViolations)
      .toEqual([expect.stringContaining('Deprecated prop')]);
  });

  test('reports an unhandled rejection', async ({ page, server }) => {
    const monitor = await watchPage({ page, server });
    await page.evaluate(() => void Promise.reject(new Error('Unhandled')));
    await expect
      .poll(monitor.listViolations)
      .toEqual([expect.stringContaining('Unhandled')]);
  });

  test('reports only the HTTP errors that were not declared', async ({
    page,
    server,
  }) => {
    const monitor = await watchPage({ page, server });
    monitor.allowHttpError(401);
    await page.evaluate(async () => {
      await fetch('/account');
      await fetch('/cameras');
    });
    await expect
      .poll(monitor.listViolations)
      .toEqual([expect.stringContaining('status of 400')]);
  });
});
