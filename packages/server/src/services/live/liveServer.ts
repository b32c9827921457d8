// The /live WebSocket: tells each phone when a tile that it follows has changed.

import {
  LIVE_PING_INTERVAL_MS,
  liveClientMessageSchema,
  TILE_KINDS,
  type LiveServerMessage,
  type TileChange,
} from '@highbeam/shared';
import type { Server } from 'node:http';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import type { TileChangeEmitter } from '../tiles/tileService';
import { createSubscriptions } from './subscriptions';

const CLOSE_CODE_GOING_AWAY = 1001;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_TIMEOUT_MS = 1000;

export const LIVE_LIMITS = {
  maxSocketCount: 20_000,
  maxMessageBytes: 2048,
  /** Unsent bytes per socket, beyond the kernel's buffer. */
  maxBufferedBytes: 16 * 1024,
  /** Frames that one client may send between two heartbeats. */
  maxFramesPerInterval: 250,
  pingIntervalMs: LIVE_PING_INTERVAL_MS,
};

export interface LiveServer {
  stop(): Promise<void>;
}

function parseMessage(data: RawData) {
  try {
    return liveClientMessageSchema.safeParse(JSON.parse(data.toString()));
  } catch {
    return liveClientMessageSchema.safeParse(undefined);
  }
}

export function startLiveServer(
  httpServer: Server,
  changes: TileChangeEmitter,
  limits = LIVE_LIMITS
): LiveServer {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: limits.maxMessageBytes,
  });
  const subscriptions = createSubscriptions<WebSocket>();
  /** Frames received since the last heartbeat; unset before the first one. */
  const frameCounts = new WeakMap<WebSocket, number>();

  function sendMessage(
    sockets: Iterable<WebSocket>,
    message: LiveServerMessage
  ): void {
    const text = JSON.stringify(message);
    for (const socket of sockets) {
      // A slow reader loses nothing: it revalidates its tiles on reconnecting.
      if (socket.bufferedAmount > limits.maxBufferedBytes) socket.terminate();
      else if (socket.readyState === WebSocket.OPEN) socket.send(text);
    }
  }

  function publishChange(change: TileChange): void {
    sendMessage(subscriptions.listSubscribers(change.tile), change);
  }

  async function publishAllTiles(): Promise<void> {
    for (const tile of subscriptions.listTiles()) {
      for (const kind of TILE_KINDS) publishChange({ tile, kind });
      await yieldToEventLoop();
    }
  }

  // The protocol ping detects a dead client. The JSON ping lets the client detect
  // a dead server, since its WebSocket API does not expose protocol pings.
  function sendHeartbeats(): void {
    for (const socket of socketServer.clients) {
      if (frameCounts.get(socket) === 0) socket.terminate();
      else socket.ping();
      frameCounts.set(socket, 0);
    }
    sendMessage(socketServer.clients, { ping: true });
  }

  function countFrame(socket: WebSocket): void {
    const frameCount = (frameCounts.get(socket) ?? 0) + 1;
    frameCounts.set(socket, frameCount);
    if (frameCount > limits.maxFramesPerInterval) socket.terminate();
  }

  function handleMessage(socket: WebSocket, data: RawData): void {
    if (socket.readyState !== WebSocket.OPEN) return;
    const result = parseMessage(data);
    if (!result.success) {
      socket.close(CLOSE_CODE_POLICY_VIOLATION, result.error.issues[0].message);
      return;
    }
    const tiles = [...new Set(result.data.subscribe)];
    subscriptions.setTiles(socket, tiles);
    sendMessage([socket], { subscribed: tiles });
  }

  function handleConnection(socket: WebSocket): void {
    for (const eventName of ['message', 'ping', 'pong']) {
      socket.on(eventName, () => countFrame(socket));
    }
    socket.on('message', data => handleMessage(socket, data));
    socket.on('close', () => subscriptions.setTiles(socket, []));
    // On a protocol error, ws closes the socket itself with the matching code.
    socket.on('error', () => {});
  }

  httpServer.on('upgrade', (request, stream, head) => {
    if (socketServer.clients.size >= limits.maxSocketCount) stream.destroy();
    else socketServer.handleUpgrade(request, stream, head, handleConnection);
  });
  changes.on('change', publishChange).on('reset', publishAllTiles);
  const heartbeatTimer = setInterval(sendHeartbeats, limits.pingIntervalMs);

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      changes.off('change', publishChange).off('reset', publishAllTiles);
      for (const socket of socketServer.clients) {
        socket.close(CLOSE_CODE_GOING_AWAY);
      }
      const closeTimer = setTimeout(() => {
        for (const socket of socketServer.clients) socket.terminate();
      }, CLOSE_TIMEOUT_MS);
      await new Promise(resolve => socketServer.close(resolve));
      clearTimeout(closeTimer);
    },
  };
}
