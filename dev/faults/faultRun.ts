// Runs many users' actions through one phone's write queue and a real server,
// under request faults, lost signal, expired tokens, account switches and restarts.

import { eq, notInArray } from 'drizzle-orm';
import { TEST_POSITION } from '../../packages/mobile/test/fixtures';
import { flushPromises } from '../../packages/mobile/test/testClock';
import { createTestPlatform } from '../../packages/mobile/test/testPlatform';
import { startServices } from '../../packages/mobile/test/testServices';
import type { Database } from '../../packages/server/src/db/client';
import {
  cameras,
  events,
  problems,
  tokens,
  votes,
} from '../../packages/server/src/db/schema';
import type { TestServer } from '../../packages/server/test/testServer';
import { createCamera } from '../../packages/server/src/services/reports/cameras';
import {
  INSERTED_USER_PASSWORD,
  insertUsers,
  type InsertedUser,
} from '../insertUsers';
import { createRandom } from '../random';
import { createFaultInjector } from './faultInjector';
import { createRandomActions, type DatabaseState } from './randomActions';
import { createServerBackend } from './serverBackend';

const USER_COUNT = 16;
const PUBLIC_CAMERA_COUNT = 12;
const FAULT_RATE = 0.3;
const DISRUPTION_RATE = 0.2;
const STEP_MS = 4000;
const MAX_DRAIN_STEP_COUNT = 500;

async function insertPublicCameras({ context }: TestServer): Promise<string[]> {
  const [owner] = await insertUsers(context.database, 1);
  const cameraIds = [];
  for (let index = 1; index <= PUBLIC_CAMERA_COUNT; index++) {
    const position = { ...TEST_POSITION, lat: TEST_POSITION.lat + index / 100 };
    const { camera } = await createCamera(context, owner.id, {
      type: 'fixed',
      ...position,
    });
    cameraIds.push(camera.id);
  }
  return cameraIds;
}

async function readDatabaseState(
  database: Database,
  publicCameraIds: string[]
): Promise<DatabaseState> {
  const state: DatabaseState = { reports: {}, votes: {}, problems: {} };
  const cameraRows = await database
    .select()
    .from(cameras)
    .where(notInArray(cameras.id, publicCameraIds));
  const eventRows = await database.select().from(events);
  for (const row of [...cameraRows, ...eventRows]) {
    const { type, lat, lng, directionDeg, note, createdBy } = row;
    const limitKmh = 'limitKmh' in row ? row.limitKmh : null;
    state.reports[row.id] = {
      type,
      lat,
      lng,
      limitKmh,
      directionDeg,
      note,
      createdBy,
    };
  }
  for (const { userId, targetId, value } of await database
    .select()
    .from(votes)) {
    state.votes[`${userId} ${targetId}`] = value;
  }
  for (const { userId, cameraId, kind, limitKmh } of await database
    .select()
    .from(problems)) {
    state.problems[`${userId} ${cameraId}`] = { kind, limitKmh };
  }
  return state;
}

export async function runWithFaults(
  server: TestServer,
  seed: number,
  actionCount: number
) {
  const { database } = server.context;
  const random = createRandom(seed);
  const users = await insertUsers(database, USER_COUNT);
  const publicCameraIds = await insertPublicCameras(server);
  const { expectedState, performAction } = createRandomActions(
    random,
    publicCameraIds
  );
  const backend = createServerBackend(server.url);
  const injector = createFaultInjector(backend, seed, FAULT_RATE);
  const disruptionNames: string[] = [];
  const refusalReasons: string[] = [];
  let app = await startServices(
    createTestPlatform({ backend: injector, nowMs: Date.now() })
  );

  const getUserId = () => app.session.store.getState().user?.id;

  async function signIn({ id, email }: InsertedUser): Promise<string> {
    app.platform.network.setConnected(true);
    await app.session.signIn({ email, password: INSERTED_USER_PASSWORD });
    return id;
  }

  async function advanceOneStep(): Promise<void> {
    await backend.waitUntilIdle();
    await app.platform.clock.advanceTime(STEP_MS);
    server.clock.advanceTime(STEP_MS);
    await backend.waitUntilIdle();
  }

  const disruptions: Record<string, (userId: string) => unknown> = {
    signalChange: () =>
      app.platform.network.setConnected(!app.platform.network.isConnected()),
    signOut: () => app.session.signOut(),
    async tokenExpiry(userId) {
      await backend.waitUntilIdle();
      await database.delete(tokens).where(eq(tokens.userId, userId));
    },
    async restart() {
      const nextPlatform = app.platform.restartApp();
      await backend.waitUntilIdle();
      app = await startServices(nextPlatform);
    },
  };

  for (let actionIndex = 0; actionIndex < actionCount; actionIndex++) {
    const userId = getUserId() ?? (await signIn(random.pickItem(users)));
    await backend.waitUntilIdle();
    // Not awaited: an outcome never arrives when the app is killed first.
    void performAction(app, userId).then(outcome => {
      if (outcome.status === 'refused')
        refusalReasons.push(outcome.error.message);
    });
    await flushPromises();
    // The action's request, if it has made one, is now in transit.
    if (random.nextFloat() < DISRUPTION_RATE) {
      const name = random.pickItem(Object.keys(disruptions));
      disruptionNames.push(name);
      await disruptions[name](userId);
    }
    await advanceOneStep();
  }

  const getContributions = () => app.contributions.store.getState();
  let unsentWriteCount = 0;
  for (const user of users) {
    await signIn(user);
    for (let stepCount = 0; stepCount < MAX_DRAIN_STEP_COUNT; stepCount++) {
      await advanceOneStep();
      if (getContributions().queuedWriteCount === 0) break;
    }
    const { failedWrites, queuedWriteCount } = getContributions();
    refusalReasons.push(...failedWrites.map(({ reason }) => reason));
    unsentWriteCount += queuedWriteCount;
  }
  backend.close();

  return {
    expectedState,
    storedState: await readDatabaseState(database, publicCameraIds),
    unsentWriteCount,
    refusalReasons,
    disruptionNames,
    writeFaultNames: injector.writeFaultNames,
  };
}
