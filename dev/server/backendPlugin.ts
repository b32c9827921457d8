// A Vite plugin that puts the API, /live and /dev/ on the preview's own origin.

import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import type { BaseMap } from '../region/types';
import { DEV_PATHS, type PreviewRegion } from './devResources';
import type { Inbox } from './inbox';

const API_RESOURCES = [
  'account',
  'auth',
  'cameras',
  'countries',
  'events',
  'health',
  'live',
  'moderation',
  'route',
  'search',
  'votes',
];
const API_PATH_PATTERN = `^/(${API_RESOURCES.join('|')})([/?]|$)`;

interface BackendOptions {
  apiUrl: string;
  region: PreviewRegion;
  baseMap: BaseMap;
  inbox: Inbox;
}

export function createBackendPlugin({
  apiUrl,
  region,
  baseMap,
  inbox,
}: BackendOptions): Plugin {
  const proxy = { [API_PATH_PATTERN]: { target: apiUrl, ws: true } };
  const resourceGetters: Record<string, () => unknown> = {
    [DEV_PATHS.region]: () => region,
    [DEV_PATHS.baseMap]: () => baseMap,
    [DEV_PATHS.inbox]: inbox.listMessages,
  };

  function serveResources({ middlewares }: ViteDevServer | PreviewServer) {
    for (const [path, getResource] of Object.entries(resourceGetters)) {
      middlewares.use(path, (_request, response) => {
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(getResource()));
      });
    }
  }

  return {
    name: 'highbeam-backend',
    config: () => ({ server: { proxy } }),
    configureServer: serveResources,
    configurePreviewServer: serveResources,
  };
}
