// Adapts the global WebSocket to the `Socket` interface.

import type { Socket, SocketHandlers } from './types';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  let isCloseRequested = false;

  socket.onopen = () => {
    // On Android, React Native ignores `close` on a socket that is still connecting.
    if (isCloseRequested) socket.close();
    else handlers.onOpen();
  };
  socket.onmessage = event => handlers.onMessage(String(event.data));
  // A `close` event follows every `error` event.
  socket.onclose = () => handlers.onClose();

  return {
    send: data => socket.send(data),
    close() {
      isCloseRequested = true;
      socket.close();
    },
  };
}
