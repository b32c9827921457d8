// An in-memory backend that serves tiles and live messages. A test stubs the other routes.

import {
  getTileId,
  tileCameraSchema,
  type Camera,
  type LatLng,
  type RoadEvent,
} from '@highbeam/shared';
import { createHash } from 'node:crypto';
import type { Socket, SocketHandlers } from '../src/platform/types';
import { buildCamera, buildEvent } from './fixtures';
import type {
  Backend,
  RequestHandler,
  TestRequest,
  TestResponse,
} from './testNetwork';

export interface FakeServer extends Backend {
  /** Stores or replaces a camera, and tells its tile's subscribers. */
  addCamera(overrides?: Partial<Camera>): Camera;
  addEvent(overrides?: Partial<RoadEvent>): RoadEvent;
  removeTarget(id: string): void;
  /** `route` is "METHOD /path", or "*" for every request. The returned function undoes the stub. */
  stubRoute(route: string, response: TestResponse | RequestHandler): () => void;
  /** While true, every socket fails to open. */
  areSocketsBlocked: boolean;
  broadcastMessage(message: object): void;
  closeSockets(): void;
}

type Item = LatLng & { id: string };

function createTileTable() {
  const itemsByTileId = new Map<string, Item[]>();
  const tileIdsByItemId = new Map<string, string>();

  /** Returns the id of the tile that held the item, if any. */
  function removeItem(id: string): string[] {
    const tileId = tileIdsByItemId.get(id);
    if (!tileId) return [];
    tileIdsByItemId.delete(id);
    itemsByTileId.set(
      tileId,
      listItems(tileId).filter(item => item.id !== id)
    );
    return [tileId];
  }

  /** Returns the ids of the tiles that changed. */
  function putItem(item: Item): string[] {
    const previousTileIds = removeItem(item.id);
    const tileId = getTileId(item);
    tileIdsByItemId.set(item.id, tileId);
    itemsByTileId.set(tileId, [...listItems(tileId), item]);
    return [...new Set([...previousTileIds, tileId])];
  }

  function listItems(tileId: string): Item[] {
    return itemsByTileId.get(tileId) ?? [];
  }

  return { putItem, removeItem, listItems };
}

export function createFakeServer(): FakeServer {
  const tables = { cameras: createTileTable(), events: createTileTable() };
  const stubs = new Map<string, TestResponse | RequestHandler | undefined>();
  const subscriptions = new Map<SocketHandlers, string[]>();

  function sendMessage(handlers: SocketHandlers, message: object): void {
    queueMicrotask(() => handlers.onMessage(JSON.stringify(message)));
  }

  function announceTiles(kind: keyof typeof tables, tileIds: string[]): void {
    for (const [handlers, subscribedTileIds] of subscriptions) {
      for (const tile of tileIds.filter(id => subscribedTileIds.includes(id))) {
        sendMessage(handlers, { tile, kind });
      }
    }
  }

  function readTiles(
    kind: keyof typeof tables,
    request: TestRequest
  ): TestResponse {
    const tileIds = request.query.geohash.split(',');
    const body = JSON.stringify({
      [kind]: tileIds.flatMap(tables[kind].listItems),
    });
    const etag = `"${createHash('sha1').update(body).digest('base64url')}"`;
    return request.headers['if-none-match'] === etag
      ? { status: 304, headers: { etag } }
      : { status: 200, headers: { etag }, body };
  }

  function handleRequest(request: TestRequest) {
    const route = `${request.method} ${request.path}`;
    const stub = stubs.get('*') ?? stubs.get(route);
    if (stub) return typeof stub === 'function' ? stub(request) : stub;
    if (route === 'GET /cameras') return readTiles('cameras', request);
    if (route === 'GET /events') return readTiles('events', request);
    if (route === 'GET /health') return { status: 200, body: { status: 'ok' } };
    return { status: 404, body: { code: 'not_found', message: 'Not found.' } };
  }

  function acceptSocket(handlers: SocketHandlers): Socket {
    if (server.areSocketsBlocked) {
      queueMicrotask(handlers.onClose);
    } else {
      subscriptions.set(handlers, []);
      queueMicrotask(handlers.onOpen);
    }
    return {
      send(data) {
        const tileIds: string[] = JSON.parse(data).subscribe;
        subscriptions.set(handlers, tileIds);
        sendMessage(handlers, { subscribed: tileIds });
      },
      close: () => void subscriptions.delete(handlers),
    };
  }

  const server: FakeServer = {
    areSocketsBlocked: false,
    handleRequest,
    acceptSocket,
    addCamera(overrides) {
      const camera = buildCamera(overrides);
      const tileCamera = tileCameraSchema.parse(camera);
      announceTiles('cameras', tables.cameras.putItem(tileCamera));
      return camera;
    },
    addEvent(overrides) {
      const event = buildEvent(overrides);
      announceTiles('events', tables.events.putItem(event));
      return event;
    },
    removeTarget(id) {
      announceTiles('cameras', tables.cameras.removeItem(id));
      announceTiles('events', tables.events.removeItem(id));
    },
    stubRoute(route, response) {
      const previousStub = stubs.get(route);
      stubs.set(route, response);
      return () => void stubs.set(route, previousStub);
    },
    broadcastMessage(message) {
      for (const handlers of subscriptions.keys())
        sendMessage(handlers, message);
    },
    closeSockets() {
      for (const handlers of [...subscriptions.keys()]) handlers.onClose();
    },
  };
  return server;
}
