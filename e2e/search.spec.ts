// Search as you type, and recent destinations.

import {
  getButton,
  getVisibleText,
  openPlace,
  pressButton,
} from './support/driverScreens';
import { expect, test } from './support/fixtures';

const HOSPITAL = /^Wrenford Hospital/;
const LIBRARY = /^Wrenford Library/;

/** `sentQueries` collects the `q` of every search request. */
async function openSearch(phone) {
  const sentQueries = [];
  phone.page.on('request', request => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/search') sentQueries.push(searchParams.get('q'));
  });
  await pressButton(phone, 'Search places');
  return { input: phone.page.getByRole('textbox'), sentQueries };
}

/** Delays the request for `query` until the returned function is called. */
async function delaySearch({ page }, query) {
  const delayedRoutes = [];
  await page.route(
    url => url.searchParams.get('q') === query,
    route => void delayedRoutes.push(route)
  );
  return () => Promise.all(delayedRoutes.map(route => route.continue()));
}

test('a search needs three characters', async ({ openPhone }) => {
  const phone = await openPhone();
  const { input, sentQueries } = await openSearch(phone);

  await input.fill(' ho ');
  await phone.runClock(1000);
  await expect(getVisibleText(phone, 'at least 3 letters')).toBeVisible();
  await input.fill('hos');

  await expect(
    getButton(phone, 'Wrenford Hospital Wrenford, New Zealand')
  ).toBeVisible();
  expect(sentQueries).toEqual(['hos']);
});

test('typing is debounced by 300 ms', async ({ openPhone }) => {
  const phone = await openPhone();
  const { input, sentQueries } = await openSearch(phone);
  await phone.setClockFrozen(true);

  await input.fill('hos');
  await phone.runClock(299);
  await input.fill('hosp');
  await phone.runClock(300);

  await expect(getButton(phone, HOSPITAL)).toBeVisible();
  expect(sentQueries).toEqual(['hosp']);
});

test('a late reply is discarded', async ({ openPhone }) => {
  const phone = await openPhone();
  const { input, sentQueries } = await openSearch(phone);
  const releaseSearch = await delaySearch(phone, 'hospital');
  await input.fill('hospital');
  await expect.poll(() => sentQueries).toEqual(['hospital']);
  await input.fill('library');
  await expect(getButton(phone, LIBRARY)).toBeVisible();

  await releaseSearch();
  await phone.runClock(1000);

  await expect(getButton(phone, LIBRARY)).toBeVisible();
  await expect(getButton(phone, HOSPITAL)).toBeHidden();
});

test('a slow search does not offer the results of unrelated text', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { input } = await openSearch(phone);
  await delaySearch(phone, 'library');
  await input.fill('hospital');
  await expect(getButton(phone, HOSPITAL)).toBeVisible();

  await input.fill('library');

  await expect(getVisibleText(phone, 'Searching')).toBeVisible();
  await expect(getButton(phone, HOSPITAL)).toBeHidden();
});

test('a chosen place is listed as recent after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openPlace(phone, 'Wrenford Library');
  await expect(getButton(phone, 'Route here')).toBeVisible();

  await phone.restartApp();
  await openSearch(phone);

  await expect(getButton(phone, LIBRARY)).toBeVisible();
});
