// The servers of one test, each behind its own copy of the built preview.

import { sql } from 'drizzle-orm';
import { preview } from 'vite';
import type { Region } from '../../dev/region/types';
import { createBackendPlugin } from '../../dev/server/backendPlugin';
import { createInbox, type Inbox } from '../../dev/server/inbox';
import { createPreviewRegion } from '../../dev/server/previewRegion';
import { startServerProcess } from '../../dev/serverProcess';
import { readSettings } from '../../packages/server/src/config/settings';
import type { ServerContext } from '../../packages/server/src/context';
import { createDatabase } from '../../packages/server/src/db/client';
import { throttleCounters, users } from '../../packages/server/src/db/schema';
import { startTestServer } from '../../packages/server/test/testServer';
import { BUILD_DIRECTORY, REGION_DIRECTORY } from './runDirectory';

export const TEST_REGION_ID = 'test';

export interface AppServer {
  /** The origin of both the preview and the API. */
  url: string;
  close(): Promise<void>;
}

export interface PrimaryServer extends AppServer {
  context: ServerContext;
  inbox: Inbox;
  advanceClock(durationMs: number): void;
}

/** Every table that holds users' data references `users`, so the cascade empties it. */
async function deleteUserData(databaseUrl: string): Promise<void> {
  const settings = readSettings({ DATABASE_URL: databaseUrl });
  const database = createDatabase(settings, { timeoutMs: 0 });
  await database.execute(sql`truncate ${users}, ${throttleCounters} cascade`);
  await database.$client.end();
}

async function servePreview(
  apiServer: AppServer,
  town: Region,
  inbox: Inbox
): Promise<AppServer> {
  const backendPlugin = createBackendPlugin({
    apiUrl: apiServer.url,
    region: createPreviewRegion(town, { id: TEST_REGION_ID, isSeeded: true }),
    baseMap: town.baseMap,
    inbox,
  });
  const previewServer = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    plugins: [backendPlugin],
    build: { outDir: BUILD_DIRECTORY },
    preview: {
      host: '127.0.0.1',
      port: 0,
      // Stops Vite from compressing the bundle again for every phone.
      headers: { 'Content-Encoding': 'identity' },
    },
  });
  return {
    url: new URL(previewServer.resolvedUrls!.local[0]).origin,
    async close() {
      await previewServer.close();
      await apiServer.close();
    },
  };
}

/** Runs in the worker's process, on a database with places and nothing else. */
export async function startPrimaryServer(
  databaseUrl: string,
  town: Region
): Promise<PrimaryServer> {
  await deleteUserData(databaseUrl);
  const inbox = createInbox();
  const apiServer = await startTestServer({
    databaseUrl,
    mailer: inbox,
    env: { REGION_DIR: REGION_DIRECTORY },
  });
  return {
    ...(await servePreview(apiServer, town, inbox)),
    context: apiServer.context,
    inbox,
    advanceClock: apiServer.clock.advanceTime,
  };
}

/** Runs the production entry in another process, on the real clock and with no mail. */
export async function startSecondaryServer(
  databaseUrl: string,
  town: Region
): Promise<AppServer> {
  const { url, stop } = await startServerProcess({
    databaseUrl,
    env: { REGION_DIR: REGION_DIRECTORY },
  });
  const close = async () => void (await stop());
  return servePreview({ url, close }, town, createInbox());
}
