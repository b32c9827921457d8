import { MINUTE_MS } from '@highbeam/shared';
import { buildReport } from '../../../../test/fixtures';
import {
  buildErrorResponse,
  delayNextResponse,
  dropRequest,
  ignoreRequest,
  PORTAL_PAGE,
} from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listWriteRoutes,
  signInTestUser,
  startAcceptingReports,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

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
