import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../packages/server/test/testServer';
import { createRandom } from '../../random';
import { FAULTS } from '../faultInjector';
import { runWithFaults } from '../faultRun';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_TIMEOUT_MS = 300_000;

const countOccurrences = (names, name) =>
  names.filter(other => other === name).length;

describe('1,000 actions through a faulty network', () => {
  let server;
  let run;

  beforeAll(async () => {
    // Seeds the jitter of the back-off.
    vi.spyOn(Math, 'random').mockImplementation(createRandom(SEED).nextFloat);
    server = await startTestServer();
    run = await runWithFaults(server, SEED, 1000);
  }, RUN_TIMEOUT_MS);

  afterAll(() => server.close());

  test('every queue ends empty', () => {
    expect(run.unsentWriteCount).toBe(0);
  });

  test('no action is refused', () => {
    expect(run.refusalReasons).toEqual([]);
  });

  test.each(['reports', 'votes', 'problems'])(
    'the stored %s are exactly those that each user made',
    table => {
      expect(Object.keys(run.expectedState[table]).length).toBeGreaterThan(50);
      expect(run.storedState[table]).toEqual(run.expectedState[table]);
    }
  );

  test.each(FAULTS)('writes met the fault $name', ({ name }) => {
    expect(countOccurrences(run.writeFaultNames, name)).toBeGreaterThan(10);
  });

  test.each(['signalChange', 'signOut', 'tokenExpiry', 'restart'])(
    'the run included %s',
    name => {
      expect(countOccurrences(run.disruptionNames, name)).toBeGreaterThan(10);
    }
  );
});
