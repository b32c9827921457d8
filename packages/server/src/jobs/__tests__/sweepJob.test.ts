import { DAY_MS, getTileId, HOUR_MS } from '@highbeam/shared';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  startCommunityApi,
  type CommunityApi,
} from '../../../test/communityApi';
import { POLL_OPTIONS } from '../../../test/tileFixtures';
import { purgeEndedEvents } from '../../services/reports/endedEvents';
import { lockEvents } from '../../services/reports/eventRows';
import { startSweepJob } from '../sweepJob';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

function startFrequentSweep() {
  onTestFinished(startSweepJob(api.context, 10).stop);
}

async function listOwnEvents(owner) {
  return (await api.send('GET /account/reports', owner)).body.events;
}

test('announces the tile of an expired event', async () => {
  const { event } = await api.createEvent();
  startFrequentSweep();
  // Written without a notification, so that only the sweep can announce it.
  const tile = getTileId({ lat: 0, lng: 0 });
  await api.queryRows('update events set geohash = $1 where id = $2', [
    `${tile}000`,
    event.id,
  ]);
  const changes = [];
  api.context.tiles.changes.on('change', change => changes.push(change));

  api.clock.advanceTime(2 * HOUR_MS);

  await expect
    .poll(() => changes, POLL_OPTIONS)
    .toContainEqual({ tile, kind: 'events' });
});

test('two jobs together purge old events with their votes', async () => {
  const { owner, event } = await api.createEvent();
  const [voter] = await api.addVotes(event, [1]);
  api.clock.advanceTime(2 * DAY_MS);

  startFrequentSweep();
  startFrequentSweep();

  await expect.poll(() => listOwnEvents(owner), POLL_OPTIONS).toEqual([]);
  expect((await api.send('GET /account/votes', voter)).body.votes).toEqual([]);
  expect(api.logLines.join()).not.toContain('Sweep failed');
});

test('keeps an event for a day after it has ended', async () => {
  const { owner, event } = await api.createEvent();
  api.clock.advanceTime(DAY_MS + HOUR_MS);

  await purgeEndedEvents(api.database, api.clock.now());

  expect(await listOwnEvents(owner)).toEqual([event]);
});

test('skips an event that another transaction has locked', async () => {
  const { owner, event } = await api.createEvent();
  await api.postEvent(owner);
  api.clock.advanceTime(2 * DAY_MS);

  await api.database.transaction(async transaction => {
    await lockEvents(transaction, [event.id]);
    await purgeEndedEvents(api.database, api.clock.now());
  });

  expect(await listOwnEvents(owner)).toEqual([event]);
});

test('deletes only the expired throttle counters', async () => {
  await api.queryRows(
    `insert into throttle_counters values ('test:expired', 1, $1), ('test:current', 1, $2)`,
    [Date.now() - 1, Date.now() + HOUR_MS]
  );

  startFrequentSweep();

  await expect
    .poll(
      () =>
        api.queryRows(
          `select key from throttle_counters where key like 'test:%'`
        ),
      POLL_OPTIONS
    )
    .toEqual([{ key: 'test:current' }]);
});
