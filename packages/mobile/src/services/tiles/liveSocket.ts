// The WebSocket on which the server announces changes to subscribed tiles.

import {
  LIVE_PING_INTERVAL_MS,
  liveServerMessageSchema,
  type LiveClientMessage,
  type TileChange,
} from '@highbeam/shared';
import { shallow } from 'zustand/vanilla/shallow';
import type { Socket } from '../../platform/types';
import { REQUEST_TIMEOUT_MS } from '../http/apiClient';
import { parseJson } from '../parseJson';
import type { ServiceContext } from '../serviceContext';
import { getBackoffDelayMs } from '../sync/backoff';
import { createTimer } from '../sync/timer';

const HEARTBEAT_TIMEOUT_MS = LIVE_PING_INTERVAL_MS + REQUEST_TIMEOUT_MS;
const MAX_RECONNECT_DELAY_MS = 120_000;

interface LiveSocketListeners {
  onTileChanged(change: TileChange): void;
  /** Receives newly subscribed tiles, whose earlier changes went unannounced. */
  onTilesSubscribed(tileIds: string[]): void;
}

export interface LiveSocket {
  setTiles(tileIds: string[]): void;
  /** Tells whether the server has acknowledged a subscription to the tile. */
  isSubscribed(tileId: string): boolean;
}

export function createLiveSocket(
  { networkGate, platform: { clock, network } }: ServiceContext,
  listeners: LiveSocketListeners
): LiveSocket {
  const url = `${network.serverUrl.replace(/^http/, 'ws')}/live`;
  const heartbeatTimer = createTimer(clock, handleFailure);
  const reconnectTimer = createTimer(clock, updateConnection);
  let socket: Socket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let requestedTileIds: string[] = [];
  let subscribedTileIds = new Set<string>();

  function sendSubscription(): void {
    const message: LiveClientMessage = { subscribe: requestedTileIds };
    if (isOpen) socket?.send(JSON.stringify(message));
  }

  function handleOpen(): void {
    isOpen = true;
    sendSubscription();
  }

  function handleMessage(data: string): void {
    const message = liveServerMessageSchema.safeParse(parseJson(data)).data;
    if (!message) return;
    heartbeatTimer.start(HEARTBEAT_TIMEOUT_MS);
    if ('tile' in message) {
      listeners.onTileChanged(message);
    } else if ('subscribed' in message) {
      const addedTileIds = message.subscribed.filter(
        tileId => !subscribedTileIds.has(tileId)
      );
      subscribedTileIds = new Set(message.subscribed);
      listeners.onTilesSubscribed(addedTileIds);
    } else {
      // Only a connection that lasts until a ping resets the back-off.
      failureCount = 0;
    }
  }

  function handleFailure(): void {
    closeSocket();
    failureCount += 1;
    reconnectTimer.start(
      getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS)
    );
  }

  function openSocket(): void {
    // A socket that was replaced can still deliver events, which are ignored.
    const newSocket: Socket = network.openSocket(url, {
      onOpen: () => socket === newSocket && handleOpen(),
      onMessage: data => socket === newSocket && handleMessage(data),
      onClose: () => socket === newSocket && handleFailure(),
    });
    socket = newSocket;
    heartbeatTimer.start(REQUEST_TIMEOUT_MS);
  }

  function closeSocket(): void {
    const closingSocket = socket;
    socket = null;
    isOpen = false;
    subscribedTileIds = new Set();
    heartbeatTimer.stop();
    reconnectTimer.stop();
    closingSocket?.close();
  }

  function updateConnection(): void {
    if (!networkGate.isOpen() || requestedTileIds.length === 0) closeSocket();
    else if (!socket && !reconnectTimer.isPending()) openSocket();
  }

  networkGate.onChange(updateConnection);

  return {
    setTiles(tileIds) {
      const sortedTileIds = [...tileIds].sort();
      if (shallow(sortedTileIds, requestedTileIds)) return;
      requestedTileIds = sortedTileIds;
      updateConnection();
      sendSubscription();
    },
    isSubscribed: tileId => subscribedTileIds.has(tileId),
  };
}
