// HTTP and WebSocket transport that obeys the simulator's network switch.

import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import type {
  Network,
  Socket,
  SocketHandlers,
} from '../../../packages/mobile/src/platform/types';
import { openWebSocket } from '../../../packages/mobile/src/platform/webSocket';
import type { PhoneStore } from '../phone/phoneState';

/** A request that takes longer no longer holds up `waitForIdle`. */
const STALLED_REQUEST_TIMEOUT_MS = 10_000;

export interface SimulatedNetwork extends Network {
  /** Resolves once no request or connection attempt is in flight. */
  waitForIdle(): Promise<void>;
}

export function createNetwork(store: PhoneStore): SimulatedNetwork {
  const sendRequest = getAdapter('xhr');
  const pendingOperations = new Set<Promise<void>>();
  const canOpenSockets = () => store.getState().network === 'online';
  const canSendRequests = () =>
    canOpenSockets() || store.getState().network === 'socketsBlocked';

  /** Returns the function that marks the operation as finished. */
  function startOperation(): () => void {
    let finishOperation = () => {};
    const operation = new Promise<void>(resolve => {
      finishOperation = resolve;
      setTimeout(resolve, STALLED_REQUEST_TIMEOUT_MS);
    }).then(() => void pendingOperations.delete(operation));
    pendingOperations.add(operation);
    return finishOperation;
  }

  const httpAdapter: AxiosAdapter = async config => {
    if (canSendRequests()) {
      const response = await sendRequest(config).finally(startOperation());
      // The response is lost when the network went down in the meantime.
      if (canSendRequests()) return response;
    }
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  function connectSocket(url: string, handlers: SocketHandlers): Socket {
    const finishConnecting = startOperation();
    let isOpen = false;
    let isCloseRequested = false;

    // Closing a socket that is still connecting logs a browser warning.
    function closeSocket() {
      isCloseRequested = true;
      if (isOpen) socket.close();
    }

    const unsubscribe = store.subscribe(() => {
      if (!canOpenSockets()) closeSocket();
    });
    store.setState(state => ({ openSocketCount: state.openSocketCount + 1 }));
    const socket = openWebSocket(url, {
      onOpen() {
        isOpen = true;
        finishConnecting();
        if (isCloseRequested) socket.close();
        else handlers.onOpen();
      },
      onMessage: data => handlers.onMessage(data),
      onClose() {
        unsubscribe();
        finishConnecting();
        store.setState(state => ({
          openSocketCount: state.openSocketCount - 1,
        }));
        handlers.onClose();
      },
    });

    return {
      send(data) {
        if (!isCloseRequested) socket.send(data);
      },
      close: closeSocket,
    };
  }

  return {
    serverUrl: location.origin,
    httpAdapter,
    openSocket(url, handlers) {
      if (canOpenSockets()) return connectSocket(url, handlers);
      queueMicrotask(() => handlers.onClose());
      return { send() {}, close() {} };
    },
    async waitForIdle() {
      do {
        await Promise.all(pendingOperations);
        // Resumes after the promise chains that may start another request.
        await scheduler.yield();
      } while (pendingOperations.size > 0);
    },
  };
}
