// A client that keeps its tiles current as the app does: it reads a tile only
// after connecting to /live, or when /live announces a change.

import { TILE_KINDS, type TileChange } from '@highbeam/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { openLiveSocket } from '../liveSocket';
import type { HttpClient } from './httpClient';
import { readTileIds, WORKLOAD_TILES } from './workload';

const POLL_INTERVAL_MS = 100;

export interface LiveMirror {
  /** The id of every camera and event that it has read. */
  ids: Set<string>;
  stop(): Promise<void>;
}

export function startLiveMirror(
  http: HttpClient,
  serverUrl: string
): LiveMirror {
  const ids = new Set<string>();
  const pendingChanges: TileChange[] = [];
  let isRunning = true;

  const openSocket = () =>
    openLiveSocket(serverUrl, WORKLOAD_TILES, message => {
      if ('tile' in message) pendingChanges.push(message);
      if (!('subscribed' in message)) return;
      for (const tile of message.subscribed) {
        for (const kind of TILE_KINDS) pendingChanges.push({ tile, kind });
      }
    });

  async function readChangedTiles(): Promise<void> {
    while (pendingChanges.length > 0) {
      const tileIds = await readTileIds(http, serverUrl, pendingChanges[0]);
      if (!tileIds) return;
      pendingChanges.shift();
      for (const id of tileIds) ids.add(id);
    }
  }

  async function runLoop(): Promise<void> {
    let socket: WebSocket | null = null;
    while (isRunning) {
      if (socket?.readyState !== WebSocket.OPEN) {
        socket = await openSocket().catch(() => null);
      }
      await readChangedTiles();
      await sleep(POLL_INTERVAL_MS);
    }
    socket?.terminate();
  }

  const loop = runLoop();
  return {
    ids,
    stop() {
      isRunning = false;
      return loop;
    },
  };
}
