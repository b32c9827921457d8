import { MINUTE_MS } from '@highbeam/shared';
import { buildReport } from '../../../../test/fixtures';
import { buildErrorResponse, dropRequest } from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listRequests,
  listWriteRoutes,
  startAcceptingReports,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

const countQueuedWrites = contributions =>
  contributions.store.getState().queuedWriteCount;

test('a write is on disk before it is sent', async () => {
  const { platform, contributions, user } = await startSignedIn();
  const report = buildReport();
  let storedQueue;
  platform.server.stubRoute('POST /cameras', request => {
    storedQueue = platform.storage.rows.get(`writeQueue:${user.id}`);
    return dropRequest(request);
  });

  await contributions.submitReport(report);

  expect(storedQueue).toContain(report.id);
});

test('an accepted write resolves sent and leaves the queue', async () => {
  const { contributions } = await startAcceptingReports();
  expect(await contributions.submitReport(buildReport())).toEqual({
    status: 'sent',
  });
  expect(countQueuedWrites(contributions)).toBe(0);
});

test('an offline write resolves queued without a request', async () => {
  const { platform, contributions } = await startSignedIn();
  platform.network.setConnected(false);
  expect(await contributions.submitReport(buildReport())).toEqual({
    status: 'queued',
  });
  expect(listWriteRoutes(platform)).toEqual([]);
});

test('queued writes are sent in order after a restart', async () => {
  const { platform, contributions } = await startAcceptingReports();
  platform.network.setConnected(false);
  const reports = [buildReport(), buildReport(), buildReport()];
  for (const report of reports) await contributions.submitReport(report);

  const app = await startServices(platform.restartApp({ isConnected: true }));

  const sentIds = listRequests(app.platform, 'POST /cameras').map(
    ({ body }) => body.id
  );
  expect(sentIds).toEqual(reports.map(({ id }) => id));
});

test('writes submitted together each get their own outcome', async () => {
  const { platform, contributions } = await startAcceptingReports();
  platform.server.stubRoute('POST /events', buildErrorResponse('not_covered'));

  const outcomes = await Promise.all(
    ['fixed', 'police', 'radar'].map(type =>
      contributions.submitReport(buildReport({ type }))
    )
  );

  expect(outcomes.map(({ status }) => status)).toEqual([
    'sent',
    'refused',
    'sent',
  ]);
});

test('an event is sent with its age', async () => {
  const { platform, contributions } = await startAcceptingReports();
  platform.network.setConnected(false);
  await contributions.submitReport(buildReport({ type: 'police' }));
  await platform.clock.advanceTime(10 * MINUTE_MS);

  platform.network.setConnected(true);
  await flushPromises();

  expect(listRequests(platform, 'POST /events')).toMatchObject([
    { body: { ageS: 600 } },
  ]);
});

describe('a held report', () => {
  async function holdReport() {
    const app = await startAcceptingReports();
    const report = buildReport({ type: 'police' });
    await app.contributions.submitReport(report, { holdMs: 5000 });
    return { ...app, id: report.id };
  }

  test('is sent when the hold ends', async () => {
    const { platform } = await holdReport();
    await platform.clock.advanceTime(4999);
    expect(listWriteRoutes(platform)).toEqual([]);
    await platform.clock.advanceTime(1);
    expect(listWriteRoutes(platform)).toEqual(['POST /events']);
  });

  test('makes no request when it is undone', async () => {
    const { platform, contributions, id } = await holdReport();
    await contributions.deleteReport(id);
    await platform.clock.advanceTime(10_000);
    expect(listWriteRoutes(platform)).toEqual([]);
  });

  test('does not delay other writes', async () => {
    const { contributions } = await holdReport();
    expect(await contributions.submitReport(buildReport())).toEqual({
      status: 'sent',
    });
  });

  test('survives the app being killed', async () => {
    const { platform } = await holdReport();
    const app = await startServices(platform.restartApp());
    expect(listWriteRoutes(app.platform)).toEqual(['POST /events']);
  });
});

describe('when the disk has no room even without tiles', () => {
  test('a write is still sent', async () => {
    const { platform, contributions } = await startAcceptingReports();
    platform.storage.capacityCharacters = 0;
    expect(await contributions.submitReport(buildReport())).toEqual({
      status: 'sent',
    });
  });

  test('an offline write is refused, since it could be lost', async () => {
    const { platform, contributions } = await startSignedIn();
    platform.network.setConnected(false);
    platform.storage.capacityCharacters = 0;

    const outcome = await contributions.submitReport(buildReport());

    expect(outcome).toMatchObject({
      status: 'refused',
      error: { code: 'storage_full' },
    });
    expect(countQueuedWrites(contributions)).toBe(0);
  });
});
