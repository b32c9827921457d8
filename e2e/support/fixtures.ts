// The `test` that specs import. Each test gets a new server and no users or reports.

import { readFile } from 'node:fs/promises';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { Region } from '../../dev/region/types';
import { getRoutingSkipReason } from '../../packages/server/test/routingSupport';
import { createApi, type Api } from './api';
import { createBrowserMonitor, type BrowserMonitor } from './browserMonitor';
import { loadPhone, type Phone } from './phone';
import { createPhoneContext, type PhoneOptions } from './phoneContext';
import { MANIFEST_PATH, type RunManifest } from './runDirectory';
import {
  startPrimaryServer,
  startSecondaryServer,
  type AppServer,
  type PrimaryServer,
} from './servers';

interface WorkerFixtures {
  manifest: RunManifest;
  /** The practice town, with its drives and the cameras that the dev seed would add. */
  town: Region;
}

interface TestFixtures {
  server: PrimaryServer;
  /** Another server process on the same database. */
  secondServer: AppServer;
  api: Api;
  /** Opens the app on a new phone, in a browser context of its own. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Opens a blank page whose storage holds a phone with these options. */
  openPage(options?: PhoneOptions): Promise<Page>;
  /** Declares that the test provokes responses with this 4xx or 5xx status. */
  allowHttpError(status: number): void;
  browserMonitor: BrowserMonitor;
  /** Closed after the pages, which would otherwise log the lost connections. */
  runningServers: AppServer[];
}

// Playwright reads a fixture's dependencies from its destructuring pattern.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  manifest: [
    async ({}, use) => use(JSON.parse(await readFile(MANIFEST_PATH, 'utf8'))),
    { scope: 'worker' },
  ],
  town: [({ manifest }, use) => use(manifest.town), { scope: 'worker' }],

  async runningServers({}, use) {
    const servers: AppServer[] = [];
    await use(servers);
    await Promise.all(servers.map(server => server.close()));
  },

  async server({ manifest, runningServers }, use, { parallelIndex }) {
    const databaseUrl = manifest.databaseUrls[parallelIndex];
    const server = await startPrimaryServer(databaseUrl, manifest.town);
    runningServers.push(server);
    await use(server);
  },

  async secondServer({ server, town, runningServers }, use) {
    const { databaseUrl } = server.context.settings;
    const secondServer = await startSecondaryServer(databaseUrl, town);
    runningServers.push(secondServer);
    await use(secondServer);
  },

  api: ({ server }, use) => use(createApi(server)),
  browserMonitor: ({}, use) => use(createBrowserMonitor()),
  allowHttpError: ({ browserMonitor }, use) =>
    use(browserMonitor.allowHttpError),

  async openPage({ browser, browserMonitor, server: primaryServer }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ server = primaryServer, ...options } = {}) => {
      const context = await createPhoneContext(browser, server.url, options);
      contexts.push(context);
      browserMonitor.watchContext(context);
      return context.newPage();
    });
    expect.soft(browserMonitor.listViolations(), 'browser output').toEqual([]);
    await Promise.all(contexts.map(context => context.close()));
  },

  openPhone: ({ openPage }, use) =>
    use(async ({ isDriveModeOn = false, ...options } = {}) =>
      loadPhone(await openPage(options), isDriveModeOn)
    ),
});

/** Skips the running test where Valhalla cannot load; with CI=true it fails instead. */
export async function requireRouting(): Promise<void> {
  const reason = await getRoutingSkipReason();
  test.skip(reason !== null, reason ?? undefined);
}

export { expect };
