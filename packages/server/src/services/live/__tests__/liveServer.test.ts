import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { openLiveSocket } from '../../../../../../dev/liveSocket';
import { POLL_OPTIONS } from '../../../../test/tileFixtures';
import { startListening } from '../../../httpServer';
import { LIVE_LIMITS, startLiveServer } from '../liveServer';

async function startFixture(limits = {}) {
  const httpServer = createServer();
  const changes = new EventEmitter();
  const liveServer = startLiveServer(httpServer, changes, {
    ...LIVE_LIMITS,
    ...limits,
  });
  const { url } = await startListening(httpServer, {
    host: '127.0.0.1',
    port: 0,
  });
  onTestFinished(async () => {
    await liveServer.stop();
    httpServer.close();
  });

  async function connectClient(tiles, options) {
    const messages = [];
    const socket = await openLiveSocket(
      url,
      tiles,
      message => messages.push(message),
      options
    );
    // Frames are ordered, so a pong follows everything sent before the ping.
    async function completeRoundTrip() {
      socket.ping();
      await once(socket, 'pong');
    }
    return {
      socket,
      messages,
      completeRoundTrip,
      closed: once(socket, 'close'),
    };
  }
  return { url, httpServer, liveServer, changes, connectClient };
}

function useFakeHeartbeatTimer() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
}

test('confirms a subscription in canonical form', async () => {
  const { connectClient } = await startFixture();
  const { messages } = await connectClient([' U173', 'u173', 'u176']);
  expect(messages).toEqual([{ subscribed: ['u173', 'u176'] }]);
});

test('sends a change only to the subscribers of its tile', async () => {
  const { changes, connectClient } = await startFixture();
  const subscriber = await connectClient(['u173']);
  const other = await connectClient(['u176']);
  changes.emit('change', { tile: 'u173', kind: 'events' });
  await subscriber.completeRoundTrip();
  await other.completeRoundTrip();

  expect(subscriber.messages.slice(1)).toEqual([
    { tile: 'u173', kind: 'events' },
  ]);
  expect(other.messages.slice(1)).toEqual([]);
});

test('a subscription replaces the previous one', async () => {
  const { changes, connectClient } = await startFixture();
  const { socket, messages, completeRoundTrip } = await connectClient(['u173']);
  socket.send(JSON.stringify({ subscribe: ['u176'] }));
  await completeRoundTrip();
  changes.emit('change', { tile: 'u173', kind: 'events' });
  changes.emit('change', { tile: 'u176', kind: 'events' });
  await completeRoundTrip();

  expect(messages.slice(2)).toEqual([{ tile: 'u176', kind: 'events' }]);
});

test.each([
  ['{"subscribe":', 'must be a JSON object'],
  ['{"subscribe":"u173"}', 'must be a list of tiles'],
  ['{"subscribe":[173]}', 'must be a list of tiles'],
  ['{"subscribe":["u173z"]}', 'must have 4 characters'],
  ['{"subscribe":["u17a"]}', 'letters other than'],
  [JSON.stringify({ subscribe: Array(65).fill('u173') }), 'at most 64 tiles'],
])('closes with the cause after the message %s', async (text, cause) => {
  const { connectClient } = await startFixture();
  const { socket, closed } = await connectClient([]);
  socket.send(text);
  const [code, reason] = await closed;
  expect(code).toBe(1008);
  expect(reason.toString()).toContain(cause);
});

test('closes after a message over maxMessageBytes', async () => {
  const { connectClient } = await startFixture();
  const { socket, closed } = await connectClient([]);
  socket.send('{"subscribe":[]}'.padEnd(LIVE_LIMITS.maxMessageBytes + 1));
  expect((await closed)[0]).toBe(1009);
});

test('disconnects a client over maxFramesPerInterval', async () => {
  const { connectClient } = await startFixture({ maxFramesPerInterval: 5 });
  const { socket, messages, closed } = await connectClient([]);
  for (let index = 0; index < 10; index++) socket.send('{"subscribe":[]}');
  await closed;
  expect(messages.length).toBeLessThanOrEqual(5);
});

test('disconnects a reader over maxBufferedBytes', async () => {
  const { httpServer, changes, connectClient } = await startFixture();
  const [[serverStream]] = await Promise.all([
    once(httpServer, 'connection'),
    connectClient(['u173']),
  ]);
  // A corked stream buffers its writes, as one with a full kernel buffer does.
  serverStream.cork();
  for (let index = 0; index < 1000; index++) {
    changes.emit('change', { tile: 'u173', kind: 'events' });
  }
  expect(serverStream.destroyed).toBe(true);
});

test('refuses sockets over maxSocketCount until one closes', async () => {
  const { connectClient } = await startFixture({ maxSocketCount: 1 });
  const { socket } = await connectClient([]);
  await expect(connectClient([])).rejects.toThrow();
  socket.close();
  await vi.waitFor(() => connectClient([]), POLL_OPTIONS);
});

test('refuses an upgrade on another path', async () => {
  const { url } = await startFixture();
  const [error] = await once(new WebSocket(`${url}/other`), 'error');
  expect(error.message).toContain('400');
});

test('pings a responsive client every 25 s', async () => {
  useFakeHeartbeatTimer();
  const { connectClient } = await startFixture();
  const { socket, messages, completeRoundTrip } = await connectClient([]);
  for (let index = 0; index < 3; index++) {
    vi.advanceTimersByTime(25_000);
    await once(socket, 'message');
    await completeRoundTrip();
  }
  expect(messages.slice(1)).toEqual(Array(3).fill({ ping: true }));
});

test('disconnects a client that does not answer a ping', async () => {
  useFakeHeartbeatTimer();
  const { connectClient } = await startFixture();
  const { closed } = await connectClient([], { autoPong: false });
  vi.advanceTimersByTime(2 * 25_000);
  expect((await closed)[0]).toBe(1006);
});

test('tells clients that it is going away at shutdown', async () => {
  const { liveServer, connectClient } = await startFixture();
  const { closed } = await connectClient([]);
  await liveServer.stop();
  expect((await closed)[0]).toBe(1001);
});
