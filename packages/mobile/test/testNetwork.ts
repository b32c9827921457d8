// HTTP, sockets and connectivity for tests, with one switch for all three.

import { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import type {
  Connectivity,
  Network,
  Socket,
  SocketHandlers,
} from '../src/platform/types';
import { createEmitter } from '../src/services/emitter';

export interface TestRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  /** Header names are in lower case. */
  headers: Record<string, string | undefined>;
  /** The parsed JSON body. */
  body?: Record<string, unknown>;
}

export interface TestResponse {
  status: number;
  /** A string is sent as it is; any other value is sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** A handler that throws or rejects produces a network error. */
export type RequestHandler = (
  request: TestRequest
) => TestResponse | Promise<TestResponse>;

/** The far end of the network. */
export interface Backend {
  handleRequest: RequestHandler;
  acceptSocket(handlers: SocketHandlers): Socket;
}

export interface TestNetwork extends Network, Connectivity {
  /** Every request that the app has attempted, in order. */
  requests: TestRequest[];
  isConnected(): boolean;
  /** While disconnected, requests fail and sockets close. */
  setConnected(isConnected: boolean): void;
  getOpenSocketCount(): number;
  /** Closes the sockets and stops all traffic, without telling the app. */
  shutDown(): void;
}

const SERVER_URL = 'https://highbeam.test';

function toTestRequest(config: Parameters<AxiosAdapter>[0]): TestRequest {
  const headerEntries = Object.entries(config.headers.toJSON(true));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: Object.fromEntries(
      Object.entries(config.params ?? {})
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, String(value)])
    ),
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)])
    ),
    body: config.data ? JSON.parse(config.data) : undefined,
  };
}

export function createTestNetwork(
  backend: Backend,
  isInitiallyConnected = true
): TestNetwork {
  const connectionChanges = createEmitter<boolean>();
  const openSockets = new Set<{ close(): void; onClose(): void }>();
  const requests: TestRequest[] = [];
  let isConnected = isInitiallyConnected;
  let isShutDown = false;

  async function deliverRequest(request: TestRequest): Promise<TestResponse> {
    requests.push(request);
    if (!isConnected) throw new Error('The test network is disconnected.');
    return backend.handleRequest(request);
  }

  const httpAdapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      if (isShutDown) return;
      config.signal?.addEventListener?.('abort', () =>
        reject(new CanceledError())
      );
      deliverRequest(toTestRequest(config)).then(
        ({ status, body = '', headers = {} }) => {
          if (isShutDown) return;
          const data = typeof body === 'string' ? body : JSON.stringify(body);
          resolve({ status, statusText: '', data, headers, config });
        },
        () => {
          if (isShutDown) return;
          reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
        }
      );
    });

  function openSocket(_url: string, handlers: SocketHandlers): Socket {
    let backendSocket: Socket | null = null;
    const socket = {
      send: (data: string) => backendSocket?.send(data),
      close() {
        if (openSockets.delete(socket)) backendSocket?.close();
      },
      onClose() {
        if (!openSockets.has(socket)) return;
        socket.close();
        handlers.onClose();
      },
    };
    if (isShutDown) return socket;
    openSockets.add(socket);
    if (isConnected) {
      backendSocket = backend.acceptSocket({
        onOpen: () => openSockets.has(socket) && handlers.onOpen(),
        onMessage: data => openSockets.has(socket) && handlers.onMessage(data),
        onClose: socket.onClose,
      });
    } else {
      queueMicrotask(socket.onClose);
    }
    return socket;
  }

  return {
    serverUrl: SERVER_URL,
    httpAdapter,
    openSocket,
    requests,
    onConnectionChange(listener) {
      listener(isConnected);
      return connectionChanges.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      if (!isConnected) openSockets.forEach(socket => socket.onClose());
      connectionChanges.emit(isConnected);
    },
    getOpenSocketCount: () => openSockets.size,
    shutDown() {
      isShutDown = true;
      openSockets.forEach(socket => socket.close());
    },
  };
}
