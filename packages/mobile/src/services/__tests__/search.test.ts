import { flushPromises } from '../../../test/testClock';
import { listRequests, startServices } from '../../../test/testServices';

const buildPlace = id => ({
  id,
  name: id,
  locality: 'Utrecht',
  country: 'Netherlands',
  lat: 52,
  lng: 5,
});
const listRecentIds = ({ search }) =>
  search.store.getState().recentPlaces.map(({ id }) => id);

async function startWithRecentPlaces(ids) {
  const app = await startServices();
  for (const id of ids) app.search.addRecentPlace(buildPlace(id));
  return app;
}

test.each([
  [
    { lat: 52.123456, lng: -5.126789 },
    { q: 'café', near: '52.12,-5.13' },
  ],
  [null, { q: 'café' }],
])('a search near %p sends %p', async (near, expectedQuery) => {
  const { platform, search } = await startServices();
  platform.server.stubRoute('GET /search', {
    status: 200,
    body: { places: [] },
  });

  await search.searchPlaces(' café ', near);

  expect(listRequests(platform, 'GET /search')[0].query).toEqual(expectedQuery);
});

test('a place that is chosen again moves to the top', async () => {
  expect(listRecentIds(await startWithRecentPlaces('aba'))).toEqual(['a', 'b']);
});

test('only the last ten places are kept', async () => {
  expect(listRecentIds(await startWithRecentPlaces('abcdefghijkl'))).toEqual([
    ...'lkjihgfedc',
  ]);
});

test('cleared places stay cleared after a restart', async () => {
  const { platform, search } = await startWithRecentPlaces('ab');
  search.clearRecentPlaces();
  await flushPromises();
  expect(listRecentIds(await startServices(platform.restartApp()))).toEqual([]);
});
