import { MINUTE_MS } from '@highbeam/shared';
import { buildReport } from '../../../../test/fixtures';
import {
  acceptReports,
  buildErrorResponse,
  delayNextResponse,
  dropRequest,
  ignoreRequest,
  PORTAL_PAGE,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listRequests,
  signInTestUser,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

async function startAcceptingReports() {
  const app = await startSignedIn();
  acceptReports(app.platform.server);
  return app;
}

function listWriteRoutes({ network }) {
  return network.requests
    .filter(({ method, path }) => method !== 'GET' && !path.startsWith('/auth'))
    .map(({ method, path }) => `${method} ${path}`);
}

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

test.each([
  ['a lost request', dropRequest],
  ['a timeout', ignoreRequest],
  ['a 500', buildErrorResponse('internal')],
  ['throttled', buildErrorResponse('throttled')],
  ['a portal page with status 200', { status: 200, body: PORTAL_PAGE }],
  ['a portal page with status 401', { status: 401, body: PORTAL_PAGE }],
  ['a portal page with status 403', { status: 403, body: PORTAL_PAGE }],
])('a write is retried after %s', async (_name, response) => {
  const { platform, contributions } = await startAcceptingReports();
  const removeStub = platform.server.stubRoute('POST /cameras', response);
  const outcome = contributions.submitReport(buildReport());
  await flushPromises();

  removeStub();
  await platform.clock.advanceTime(20_000);

  expect(await outcome).toEqual({ status: 'queued' });
  expect(contributions.store.getState().reports).toMatchObject([
    { status: 'pending' },
  ]);
});

test('retries back off, also while /health answers', async () => {
  const { platform, contributions } = await startSignedIn();
  platform.server.stubRoute('POST /cameras', dropRequest);

  await contributions.submitReport(buildReport());
  await platform.clock.advanceTime(5 * MINUTE_MS);

  expect(listWriteRoutes(platform).length).toBeGreaterThan(6);
  expect(listWriteRoutes(platform).length).toBeLessThan(17);
});

test('a retry waits for Retry-After', async () => {
  const { platform, contributions } = await startSignedIn();
  platform.server.stubRoute('POST /cameras', {
    ...buildErrorResponse('throttled'),
    headers: { 'retry-after': '90' },
  });
  await contributions.submitReport(buildReport());

  await platform.clock.advanceTime(89_999);
  expect(listWriteRoutes(platform)).toHaveLength(1);
  await platform.clock.advanceTime(1);
  expect(listWriteRoutes(platform)).toHaveLength(2);
});

describe('after a 401', () => {
  async function expireSessionOnWrite() {
    const app = await startAcceptingReports();
    const removeStub = app.platform.server.stubRoute(
      'POST /cameras',
      buildErrorResponse('unauthorized')
    );
    const outcome = await app.contributions.submitReport(buildReport());
    removeStub();
    app.platform.network.requests.length = 0;
    return { ...app, outcome };
  }

  test('the write resolves queued', async () => {
    expect((await expireSessionOnWrite()).outcome).toEqual({
      status: 'queued',
    });
  });

  test('the write is sent when its account signs in again', async () => {
    const app = await expireSessionOnWrite();
    await signInTestUser(app.platform, app, app.user);
    expect(listWriteRoutes(app.platform)).toEqual(['POST /cameras']);
  });

  test('another account neither sees nor sends the write', async () => {
    const app = await expireSessionOnWrite();
    await signInTestUser(app.platform, app);
    expect(listWriteRoutes(app.platform)).toEqual([]);
    expect(app.contributions.store.getState().reports).toEqual([]);
  });
});

describe.each([
  ['in the same launch', async app => app],
  ['after a restart', app => startServices(app.platform.restartApp())],
])('when the response to a create was lost, %s', (_name, continueApp) => {
  async function loseCreateResponse() {
    const app = await startAcceptingReports();
    const report = buildReport();
    delayNextResponse(app.platform.server, 'POST /cameras');
    app.contributions.submitReport(report);
    await app.platform.clock.advanceTime(15_000);
    app.platform.network.setConnected(false);
    app.platform.network.requests.length = 0;
    return { ...(await continueApp(app)), id: report.id };
  }

  test('a delete reaches the server', async () => {
    const { platform, contributions, id } = await loseCreateResponse();
    await contributions.deleteReport(id);

    platform.network.setConnected(true);
    await platform.clock.advanceTime(1000);

    expect(listWriteRoutes(platform)).toEqual([`DELETE /cameras/${id}`]);
  });

  test('an edit reaches the server', async () => {
    const { platform, contributions, id } = await loseCreateResponse();
    await contributions.editReport(id, { limitKmh: 70 });

    platform.network.setConnected(true);
    await platform.clock.advanceTime(1000);

    expect(listWriteRoutes(platform)).toEqual([
      'POST /cameras',
      `PATCH /cameras/${id}`,
    ]);
  });
});

test('a report deleted while its create is in transit ends up deleted', async () => {
  const { platform, contributions } = await startAcceptingReports();
  const report = buildReport();
  const releaseResponse = delayNextResponse(platform.server, 'POST /cameras');
  contributions.submitReport(report);
  await flushPromises();

  const deletion = contributions.deleteReport(report.id);
  releaseResponse();
  await deletion;

  expect(listWriteRoutes(platform)).toEqual([
    'POST /cameras',
    `DELETE /cameras/${report.id}`,
  ]);
  expect(contributions.store.getState().reports).toEqual([]);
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
