import { HOUR_MS } from '@highbeam/shared';
import {
  buildCamera,
  buildEvent,
  buildReport,
} from '../../../../test/fixtures';
import { acceptReports, delayNextResponse } from '../../../../test/serverStubs';
import { flushPromises } from '../../../../test/testClock';
import { startServices, startSignedIn } from '../../../../test/testServices';

function stubOwnReports({ server }, { cameras = [], events = [] }) {
  server.stubRoute('GET /account/reports', {
    status: 200,
    body: { cameras, events },
  });
}

/** Loads the account's history, then restarts with no network. */
async function startOffline({ votes = [], ...reports } = {}) {
  const { platform, contributions } = await startSignedIn();
  stubOwnReports(platform, reports);
  platform.server.stubRoute('GET /account/votes', {
    status: 200,
    body: { votes },
  });
  await contributions.refreshContributions();
  return startServices(platform.restartApp({ isConnected: false }));
}

test('own reports are listed offline, newest first', async () => {
  const camera = buildCamera({ createdAt: '2026-05-01T10:00:00.000Z' });
  const event = buildEvent();
  const { contributions } = await startOffline({
    cameras: [camera],
    events: [event],
  });
  expect(contributions.store.getState().reports).toMatchObject([
    { id: event.id },
    { id: camera.id },
  ]);
});

test.each([
  ['pending', true],
  ['active', false],
  ['hidden', false],
])('whether a camera that is %s can be edited', async (status, isEditable) => {
  const { contributions } = await startOffline({
    cameras: [buildCamera({ status })],
  });
  expect(contributions.store.getState().reports).toMatchObject([
    { status, isEditable },
  ]);
});

test('an own event ends by the clock of the phone', async () => {
  const { platform, contributions } = await startOffline({
    events: [buildEvent({ type: 'traffic' })],
  });
  await platform.clock.advanceTime(HOUR_MS);
  expect(contributions.store.getState().reports).toMatchObject([
    { status: 'ended', isEditable: false },
  ]);
});

test('a queued report is listed as waiting', async () => {
  const { contributions } = await startOffline();
  await contributions.submitReport(buildReport());
  expect(contributions.store.getState().reports).toMatchObject([
    { status: 'waiting', isEditable: true },
  ]);
});

test('a queued edit changes only the fields that it names', async () => {
  const camera = buildCamera({ status: 'pending', note: 'Bridge' });
  const { contributions } = await startOffline({ cameras: [camera] });

  await contributions.editReport(camera.id, { limitKmh: 70, note: undefined });

  expect(contributions.store.getState().reports).toMatchObject([
    { limitKmh: 70, note: 'Bridge', hasQueuedEdit: true },
  ]);
});

test('a vote on an own report is refused offline', async () => {
  const camera = buildCamera();
  const { contributions } = await startOffline({ cameras: [camera] });
  const outcome = await contributions.castVote(
    { id: camera.id, kind: 'camera' },
    1
  );
  expect(outcome).toMatchObject({
    status: 'refused',
    error: { code: 'own_report' },
  });
});

test('a queued vote shows in place of the stored one', async () => {
  const buildVote = targetId => ({
    targetId,
    targetKind: 'camera',
    value: 1,
    createdAt: '2026-05-01T10:00:00.000Z',
  });
  const { contributions } = await startOffline({
    votes: [buildVote('a'), buildVote('b')],
  });

  await contributions.castVote({ id: 'b', kind: 'camera' }, -1);

  expect(contributions.store.getState().votesByTargetId).toEqual({
    a: 1,
    b: -1,
  });
});

test.each([
  ['gone', { a: -1 }],
  ['wrong_position', { a: -1 }],
  ['both_directions', {}],
])('the vote that the problem %s casts', async (kind, expectedVotes) => {
  const { contributions } = await startOffline();
  await contributions.reportProblem('a', { kind });
  expect(contributions.store.getState().votesByTargetId).toEqual(expectedVotes);
});

test('a problem with an own camera casts no vote', async () => {
  const camera = buildCamera();
  const { contributions } = await startOffline({ cameras: [camera] });
  await contributions.reportProblem(camera.id, { kind: 'gone' });
  expect(contributions.store.getState().votesByTargetId).toEqual({});
});

test('a slow refresh does not drop a report that was sent meanwhile', async () => {
  const { platform, contributions } = await startSignedIn();
  acceptReports(platform.server);
  const releaseResponse = delayNextResponse(
    platform.server,
    'GET /account/reports'
  );
  const refresh = contributions.refreshContributions();
  await flushPromises();
  const report = buildReport();
  await contributions.submitReport(report);
  stubOwnReports(platform, { cameras: [buildCamera({ id: report.id })] });

  releaseResponse();
  await refresh;

  expect(contributions.store.getState().reports).toMatchObject([
    { id: report.id },
  ]);
});
