import { openWebSocket } from '../webSocket';

const originalWebSocket = globalThis.WebSocket;

afterEach(() => {
  globalThis.WebSocket = originalWebSocket;
});

/** Opens a socket that, as on Android, ignores `close` until it has connected. */
function openAndroidSocket() {
  const nativeSocket = {
    isOpen: false,
    onopen() {},
    close() {
      nativeSocket.isOpen = false;
    },
    completeHandshake() {
      nativeSocket.isOpen = true;
      nativeSocket.onopen();
    },
  };
  globalThis.WebSocket = jest.fn(() => nativeSocket);
  const handlers = { onOpen: jest.fn(), onMessage() {}, onClose() {} };
  const socket = openWebSocket('wss://example.com/live', handlers);
  return { nativeSocket, handlers, socket };
}

describe('openWebSocket', () => {
  it('reports a completed handshake', () => {
    const { nativeSocket, handlers } = openAndroidSocket();
    nativeSocket.completeHandshake();
    expect(handlers.onOpen).toHaveBeenCalledTimes(1);
  });

  it('closes a connection whose handshake completes after close', () => {
    const { nativeSocket, socket } = openAndroidSocket();
    socket.close();
    nativeSocket.completeHandshake();
    expect(nativeSocket.isOpen).toBe(false);
  });
});
