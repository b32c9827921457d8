// Two instances share a database. `reader` reaches it through a faulty network.

import { HOUR_MS } from '@highbeam/shared';
import { sql } from 'drizzle-orm';
import request from 'supertest';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { openLiveSocket } from '../../../../../../dev/liveSocket';
import { startDatabaseProxy } from '../../../../test/databaseProxy';
import { startTestServer } from '../../../../test/testServer';
import {
  allocateTile,
  insertCamera,
  insertEvent,
  POLL_OPTIONS,
} from '../../../../test/tileFixtures';
import { createTileWriter } from '../tileWriter';

let peer, reader, proxy, tile, position;
beforeAll(async () => {
  peer = await startTestServer();
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(peer.databaseUrl);
  reader = await startTestServer({ databaseUrl: proxy.url });
  ({ tile, position } = allocateTile());
});
afterEach(async () => {
  proxy.clearFaults();
  await reader.close();
  await proxy.close();
});
afterAll(() => peer.close());

async function readIds(kind = 'cameras') {
  const { body } = await request(reader.url)
    .get(`/${kind}?geohash=0000,${tile}`)
    .expect(200);
  return body[kind].map(item => item.id);
}

async function collectLiveMessages() {
  const messages = [];
  await openLiveSocket(reader.url, [tile], message => messages.push(message));
  return messages;
}

function waitForChange(messages, kind = 'cameras') {
  return vi.waitFor(
    () => expect(messages).toContainEqual({ tile, kind }),
    POLL_OPTIONS
  );
}

function waitForLog(text) {
  return vi.waitUntil(
    () => reader.logLines.some(line => line.includes(text)),
    POLL_OPTIONS
  );
}

test('a repeated read is served from the cache', async () => {
  const query = { kind: 'cameras', prefixes: [tile], acceptsGzip: true };
  const { readTiles } = reader.context.tiles;
  await vi.waitFor(async () => {
    expect(await readTiles(query)).toBe(await readTiles(query));
  }, POLL_OPTIONS);
});

test('a new combination of cached tiles needs no query', async () => {
  await readIds();
  proxy.refuseConnections('pool');
  await vi.waitFor(
    () => request(reader.url).get(`/cameras?geohash=${tile}`).expect(200),
    POLL_OPTIONS
  );
});

test('the uncached tiles of a request share one query', async () => {
  const onAcquire = vi.fn();
  reader.context.database.$client.on('acquire', onAcquire);
  await readIds();
  expect(onAcquire).toHaveBeenCalledTimes(1);
});

test('both instances give a tile the same ETag', async () => {
  await insertCamera(peer.context.tiles, position);
  await insertCamera(peer.context.tiles, position);
  const path = `/cameras?geohash=${tile}`;
  const { headers } = await request(peer.url).get(path);
  await request(reader.url)
    .get(path)
    .set('If-None-Match', headers.etag)
    .expect(304);
});

test('an instance reads its own write before the notification arrives', async () => {
  await readIds();
  proxy.stallResponses('listener');
  const { id } = await insertCamera(reader.context.tiles, position);
  expect(await readIds()).toEqual([id]);
});

test('an instance reads its own write when the COMMIT response is lost', async () => {
  const { id, geohash } = await insertCamera(reader.context.tiles, position);
  proxy.stallResponses('listener');
  expect(await readIds()).toEqual([id]);

  const deletion = reader.context.tiles.runTileTransaction(
    async (transaction, markTileChanged) => {
      await transaction.execute(sql`delete from cameras where id = ${id}`);
      markTileChanged('cameras', geohash);
      proxy.dropNextCommitResponse();
    }
  );
  await expect(deletion).rejects.toThrow();
  expect(await readIds()).toEqual([]);
});

test("another instance's write is readable once /live announces it", async () => {
  const messages = await collectLiveMessages();
  await readIds();
  const { id } = await insertCamera(peer.context.tiles, position);
  await waitForChange(messages);
  expect(await readIds()).toEqual([id]);
});

test('a write by a script with no listener is announced', async () => {
  const messages = await collectLiveMessages();
  await readIds('events');
  const writer = createTileWriter(peer.context.database);
  const { id } = await insertEvent(writer, position);
  await waitForChange(messages, 'events');
  expect(await readIds('events')).toEqual([id]);
});

test('a rolled-back write is not announced', async () => {
  const messages = await collectLiveMessages();
  const write = peer.context.tiles.runTileTransaction(
    async (_transaction, markTileChanged) => {
      markTileChanged('cameras', tile);
      throw new Error('refused');
    }
  );
  await expect(write).rejects.toThrow('refused');
  // Notifications arrive in commit order, so this one would arrive second.
  await insertEvent(peer.context.tiles, position);
  await waitForChange(messages, 'events');
  expect(messages).not.toContainEqual({ tile, kind: 'cameras' });
});

test('a fill that a write overtakes is not served afterwards', async () => {
  const messages = await collectLiveMessages();
  // Opens the pooled connection that the fill will use.
  await readIds('events');
  proxy.stallResponses('pool');
  const overtakenRead = readIds();
  await vi.waitUntil(
    () => proxy.hasStalledResponse('country_code'),
    POLL_OPTIONS
  );
  const { id } = await insertCamera(peer.context.tiles, position);
  await waitForChange(messages);
  proxy.clearFaults();

  expect(await overtakenRead).toEqual([]);
  expect(await readIds()).toEqual([id]);
});

test('an event leaves a cached tile when it expires', async () => {
  const messages = await collectLiveMessages();
  const { id } = await insertEvent(peer.context.tiles, position);
  await waitForChange(messages, 'events');
  expect(await readIds('events')).toEqual([id]);

  reader.clock.advanceTime(HOUR_MS);
  expect(await readIds('events')).toEqual([]);
});

test('a listener that stalls without closing loses its lease', async () => {
  await readIds();
  proxy.stallResponses('listener');
  const { id } = await insertCamera(peer.context.tiles, position);
  await expect.poll(readIds, POLL_OPTIONS).toEqual([id]);
});

test('a NOTIFY with no payload refreshes every tile', async () => {
  const { database, tiles } = peer.context;
  const messages = await collectLiveMessages();
  const { id } = await insertCamera(tiles, position);
  await waitForChange(messages);
  await readIds();
  await database.execute(sql`delete from cameras where id = ${id}`);
  await database.execute(sql`notify tile_changed`);
  await expect.poll(readIds, POLL_OPTIONS).toEqual([]);
});

describe('after a write while the listening connection is down', () => {
  let messages, camera;
  beforeEach(async () => {
    messages = await collectLiveMessages();
    await readIds();
    proxy.refuseConnections('listener');
    await waitForLog('Tile listener disconnected');
    camera = await insertCamera(peer.context.tiles, position);
  });

  test('a read during the outage shows the write', async () => {
    expect(await readIds()).toEqual([camera.id]);
  });

  test('a read after the reconnect shows the write', async () => {
    proxy.clearFaults();
    await waitForLog('Tile listener reconnected');
    expect(await readIds()).toEqual([camera.id]);
  });

  test('subscribers are told after the reconnect', async () => {
    proxy.clearFaults();
    await waitForChange(messages);
  });
});
