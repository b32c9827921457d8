import { buildCamera, buildReport } from '../../../../test/fixtures';
import { buildErrorResponse } from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import {
  listNearbyIds,
  listRequests,
  startAcceptingReports,
  startServices,
  startSignedIn,
} from '../../../../test/testServices';

const NOT_COVERED = buildErrorResponse('not_covered', {
  message: 'Not yet covered here',
});

/** Queues `reports` offline, then reconnects to a server that refuses cameras. */
async function replayReports(response, reports = [buildReport()]) {
  const app = await startAcceptingReports();
  app.platform.server.stubRoute('POST /cameras', response);
  app.platform.network.setConnected(false);
  for (const report of reports) await app.contributions.submitReport(report);
  app.platform.network.setConnected(true);
  await flushPromises();
  return app;
}

test('a refusal on the first attempt goes to the caller only', async () => {
  const { platform, contributions, toasts } = await startSignedIn();
  platform.server.stubRoute('POST /cameras', NOT_COVERED);

  const outcome = await contributions.submitReport(buildReport());

  expect(outcome).toMatchObject({
    status: 'refused',
    error: { message: 'Not yet covered here' },
  });
  expect(contributions.store.getState().failedWrites).toEqual([]);
  expect(toasts.store.getState().toast).toBeNull();
});

test('a refused report leaves the map', async () => {
  expect(listNearbyIds(await replayReports(NOT_COVERED))).toEqual([]);
});

test('a refusal on replay shows a toast with the reason', async () => {
  const { toasts } = await replayReports(NOT_COVERED);
  expect(toasts.store.getState().toast.message).toBe(
    'Speed camera report not sent. Not yet covered here'
  );
});

test('the reason survives a restart', async () => {
  const { platform } = await replayReports(NOT_COVERED);
  const { contributions } = await startServices(platform.restartApp());
  expect(contributions.store.getState().failedWrites).toMatchObject([
    { title: 'Speed camera report', reason: 'Not yet covered here' },
  ]);
});

test('a dismissed failure stays dismissed', async () => {
  const { platform, contributions } = await replayReports(NOT_COVERED);
  contributions.dismissFailedWrite(
    contributions.store.getState().failedWrites[0].id
  );
  await flushPromises();

  const app = await startServices(platform.restartApp());

  expect(app.contributions.store.getState().failedWrites).toEqual([]);
});

test('a refusal does not block the writes behind it', async () => {
  const { contributions } = await replayReports(NOT_COVERED, [
    buildReport(),
    buildReport({ type: 'crash' }),
  ]);
  expect(contributions.store.getState().reports).toMatchObject([
    { type: 'crash', status: 'live' },
  ]);
});

describe('a queued duplicate', () => {
  const camera = buildCamera({ directionDeg: 0 });
  const DUPLICATE = buildErrorResponse('duplicate_camera', { camera });

  test('keeps the existing camera and the reported direction', async () => {
    const { contributions } = await replayReports(DUPLICATE, [
      buildReport({ directionDeg: 180 }),
    ]);
    expect(contributions.store.getState().failedWrites[0].duplicate).toEqual({
      camera,
      reportedDirectionDeg: 180,
    });
  });

  test('offers an up-vote on the existing camera', async () => {
    const { platform, contributions, toasts } = await replayReports(DUPLICATE);
    platform.server.stubRoute('POST /votes', { status: 200, body: { camera } });

    toasts.store.getState().toast.action.onPress();
    await flushPromises();

    expect(listRequests(platform, 'POST /votes')).toMatchObject([
      { body: { targetId: camera.id, value: 1 } },
    ]);
    expect(contributions.store.getState().failedWrites).toEqual([]);
  });
});

test('invalid input is refused offline, with its field', async () => {
  const { platform, contributions } = await startSignedIn();
  platform.network.setConnected(false);

  const outcome = await contributions.submitReport(
    buildReport({ limitKmh: 52 })
  );

  expect(outcome).toMatchObject({
    status: 'refused',
    error: { code: 'invalid', field: 'limitKmh' },
  });
});

test('a write is refused while signed out', async () => {
  const { contributions } = await startServices();
  expect(await contributions.submitReport(buildReport())).toMatchObject({
    error: { code: 'signed_out' },
  });
});
