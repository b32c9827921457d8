// Runs the server inside the test process, with a clock that tests can advance.

import { createTemporaryDatabase } from '../../../dev/database';
import { readSettings } from '../src/config/settings';
import type { Clock } from '../src/context';
import { createLogger } from '../src/logger';
import type { Mailer } from '../src/services/mail/mailer';
import { startServer, type RunningServer } from '../src/startServer';

export interface TestServerOptions {
  mailer?: Mailer | null;
  env?: Record<string, string>;
  /** An existing database to use; by default the server gets its own. */
  databaseUrl?: string;
}

export interface TestClock extends Clock {
  advanceTime(durationMs: number): void;
}

export interface TestServer extends RunningServer {
  databaseUrl: string;
  clock: TestClock;
  logLines: string[];
}

function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export async function startTestServer({
  mailer = null,
  env,
  databaseUrl,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => {} }
    : await createTemporaryDatabase('test');
  const clock = createTestClock();
  const logLines: string[] = [];
  try {
    const server = await startServer({
      settings: readSettings({
        DATABASE_URL: database.url,
        // Longer than the default, so that a loaded machine causes no 503.
        DATABASE_TIMEOUT_MS: '30000',
        DATABASE_POOL_SIZE: '5',
        PORT: '0',
        ...env,
      }),
      mailer,
      clock,
      logger: createLogger('info', { write: line => logLines.push(line) }),
    });
    return {
      ...server,
      databaseUrl: database.url,
      clock,
      logLines,
      async close() {
        await server.close();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
