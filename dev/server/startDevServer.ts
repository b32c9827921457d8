// Prepares a region's database, then starts the API server and Vite in front of it.

import path from 'node:path';
import { createLogger, createServer, mergeConfig, type Logger } from 'vite';
import { readSettings } from '../../packages/server/src/config/settings';
import { migrateDatabase } from '../../packages/server/src/db/migrate';
import { importRegion } from '../../packages/server/src/services/region/importRegion';
import { startServer } from '../../packages/server/src/startServer';
import { ensureDatabase, ensureDevelopmentDatabase } from '../database';
import { createViteConfig } from '../preview/viteConfig';
import { loadRegion } from '../region/loadRegion';
import { seedDatabase } from '../seed/seedDatabase';
import { createBackendPlugin } from './backendPlugin';
import { createInbox } from './inbox';
import { createPreviewRegion } from './previewRegion';
import {
  DEFAULT_REGION_ID,
  getDatabaseName,
  getRegionDirectory,
  getRegionId,
} from './regionId';

interface DevServerOptions {
  filePath: string;
  isSeeded: boolean;
  onStatus(message: string): void;
}

export interface DevServer {
  urls: string[];
  close(): Promise<void>;
}

/** Omits the proxy error that closing a page with an open WebSocket causes. */
function createViteLogger(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE|other party)/s.test(message))
      logError(message, options);
  };
  return logger;
}

export async function startDevServer({
  filePath,
  isSeeded,
  onStatus,
}: DevServerOptions): Promise<DevServer> {
  // Loading comes first, so that an invalid file leaves no database behind.
  const region = await loadRegion(filePath);
  const id = getRegionId(filePath, isSeeded);
  const databaseUrl =
    id === DEFAULT_REGION_ID
      ? await ensureDevelopmentDatabase()
      : await ensureDatabase(getDatabaseName(id));
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    REGION_DIR: process.env.VALHALLA_URL
      ? undefined
      : path.join(getRegionDirectory(id), 'routing'),
  });

  onStatus(`Preparing ${region.name}…`);
  await migrateDatabase(databaseUrl);
  const { routingUnavailableReason } = await importRegion({
    filePath,
    databaseUrl,
    regionDir: settings.regionDir,
    skipIfUnchanged: true,
  });
  if (routingUnavailableReason) onStatus(routingUnavailableReason);

  const inbox = createInbox();
  const apiServer = await startServer({
    settings: { ...settings, host: '127.0.0.1', port: 0 },
    mailer: inbox,
  });
  if (isSeeded) await seedDatabase(apiServer.context, region);

  const backendPlugin = createBackendPlugin({
    apiUrl: apiServer.url,
    region: createPreviewRegion(region, { id, isSeeded }),
    baseMap: region.baseMap,
    inbox,
  });
  const viteServer = await createServer(
    mergeConfig(createViteConfig(), {
      // Servers that share a cache invalidate each other's bundled dependencies.
      cacheDir: path.join(getRegionDirectory(id), 'vite'),
      customLogger: createViteLogger(),
      plugins: [backendPlugin],
      server: {
        host: settings.host,
        port: settings.port,
        // Only the default port falls back to the next free one.
        strictPort: Boolean(process.env.PORT),
        warmup: { clientFiles: ['./phone/main.tsx', './simulator/main.tsx'] },
      },
    })
  );
  await viteServer.listen();

  const { local, network } = viteServer.resolvedUrls!;
  return {
    urls: [...local, ...network],
    async close() {
      await viteServer.close();
      await apiServer.close();
    },
  };
}
