import { HOUR_MS, movePoint } from '@highbeam/shared';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { buildReport } from '../../../packages/mobile/test/fixtures';
import { startServices } from '../../../packages/mobile/test/testServices';
import { setModerator } from '../../../packages/server/src/services/accounts/operatorActions';
import { startTestServer } from '../../../packages/server/test/testServer';
import { startPhone, startSignedInPhone } from '../testPhone';

let server;
let position = { lat: 47, lng: -1 };

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

// Each test gets a tile of its own, in France.
beforeEach(() => {
  position = { lat: position.lat, lng: position.lng + 0.375 };
});

const listTargets = ({ targets }) => targets.findInRadius(position, 1000);
const getContributions = ({ contributions }) => contributions.store.getState();

async function loadArea(phone) {
  phone.targets.setUserPosition(position);
  await phone.backend.waitUntilIdle();
  return phone;
}

async function submitReport({ contributions, platform }, overrides = {}) {
  const report = buildReport({
    ...position,
    seenAtMs: platform.clock.now(),
    ...overrides,
  });
  return { id: report.id, outcome: await contributions.submitReport(report) };
}

async function reportAsAnotherUser(overrides) {
  return (await submitReport(await startSignedInPhone(server), overrides)).id;
}

/** Queues a report offline, and reconnects after `delayMs`. */
async function submitAfterDelay(overrides, delayMs) {
  const phone = await startSignedInPhone(server);
  phone.platform.network.setConnected(false);
  await submitReport(phone, overrides);
  await phone.platform.clock.advanceTime(delayMs);
  server.clock.advanceTime(delayMs);
  phone.platform.network.setConnected(true);
  return loadArea(phone);
}

test('police reported on one phone reaches another by the socket', async () => {
  const driver = await loadArea(await startPhone(server));
  const id = await reportAsAnotherUser({ type: 'police' });
  await expect
    .poll(() => listTargets(driver), { timeout: 30_000 })
    .toMatchObject([{ id }]);
});

test('the saved area revalidates with 304s after a restart', async () => {
  await reportAsAnotherUser();
  const { backend, platform } = await loadArea(await startPhone(server));
  backend.exchanges.length = 0;

  await loadArea({ ...(await startServices(platform.restartApp())), backend });

  const statuses = backend.exchanges
    .filter(({ path }) => path === '/cameras')
    .map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([304]));
});

test('police queued for three hours is dropped with its reason', async () => {
  const phone = await submitAfterDelay({ type: 'police' }, 3 * HOUR_MS);

  expect(listTargets(phone)).toEqual([]);
  expect(getContributions(phone)).toMatchObject({
    reports: [],
    failedWrites: [
      { title: 'Police report', reason: expect.stringContaining('too old') },
    ],
  });
});

test('police queued for one hour has one hour left', async () => {
  const [police] = listTargets(
    await submitAfterDelay({ type: 'police' }, HOUR_MS)
  );
  expect(
    (police.expiresAtMs - server.clock.now().getTime()) / HOUR_MS
  ).toBeCloseTo(1, 1);
});

test('a queued duplicate names the existing camera', async () => {
  const id = await reportAsAnotherUser();
  const phone = await submitAfterDelay(movePoint(position, 0, 30), 0);
  expect(getContributions(phone).failedWrites).toMatchObject([
    { duplicate: { camera: { id } } },
  ]);
});

test('a report outside the covered countries is refused', async () => {
  const { outcome } = await submitReport(await startSignedInPhone(server), {
    lat: 46.95,
    lng: 7.45,
  });
  expect(outcome.error.message).toBe('Not yet covered here');
});

describe.each([
  ['camera', 'fixed'],
  ['event', 'hazard'],
])('a target of kind %s', (kind, type) => {
  test('can be edited', async () => {
    const phone = await startSignedInPhone(server);
    const { id } = await submitReport(phone, { type });

    await phone.contributions.editReport(id, {
      type,
      limitKmh: null,
      directionDeg: 90,
    });

    expect(listTargets(await loadArea(await startPhone(server)))).toMatchObject(
      [{ id, directionDeg: 90 }]
    );
  });

  test('can be voted on', async () => {
    const id = await reportAsAnotherUser({ type });
    const voter = await startSignedInPhone(server);

    await voter.contributions.castVote({ id, kind }, 1);
    await voter.contributions.refreshContributions();

    expect(getContributions(voter)).toMatchObject({
      votesByTargetId: { [id]: 1 },
      queuedWriteCount: 0,
    });
  });
});

test('the detail of a camera names its submitter', async () => {
  const phone = await startSignedInPhone(server);
  const { id } = await submitReport(phone);
  expect((await phone.targets.fetchCameraDetail(id)).submitter).toBe(
    phone.user.nickname
  );
});

describe('moderation', () => {
  async function startModerating() {
    const id = await reportAsAnotherUser();
    const phone = await loadArea(await startSignedInPhone(server));
    await setModerator(server.context, phone.user.email, true);
    return { ...phone, id };
  }

  test('is refused without the flag', async () => {
    const { moderation } = await startSignedInPhone(server);
    await expect(moderation.fetchQueue()).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('lists a reported problem', async () => {
    const { contributions, moderation, id } = await startModerating();
    await contributions.reportProblem(id, {
      kind: 'wrong_limit',
      limitKmh: 70,
    });
    const camera = (await moderation.fetchQueue()).find(
      entry => entry.id === id
    );
    expect(camera.problems).toEqual([
      { kind: 'wrong_limit', limitKmh: 70, count: 1 },
    ]);
  });

  test('hiding takes the camera off the map at once', async () => {
    const phone = await startModerating();
    await phone.moderation.hideCamera(phone.id);
    expect(listTargets(phone)).toEqual([]);
  });

  test('restoring puts the camera back as active', async () => {
    const phone = await startModerating();
    await phone.moderation.hideCamera(phone.id);
    await phone.moderation.restoreCamera(phone.id);
    expect(listTargets(phone)).toMatchObject([{ status: 'active' }]);
  });

  test('a correction shows on the map at once', async () => {
    const phone = await startModerating();
    await phone.moderation.correctCamera(phone.id, { limitKmh: 70 });
    expect(listTargets(phone)).toMatchObject([{ limitKmh: 70 }]);
  });
});
