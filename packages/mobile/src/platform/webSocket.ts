// Adapts the global WebSocket to the `Socket` interface.

import type { Socket, SocketHandlers } from './types';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  // A `close` event follows every `error` event.
  socket.onclose = () => handlers.onClose();
  return socket;
}
