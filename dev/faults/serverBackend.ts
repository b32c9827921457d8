// Connects a test platform to a real server over HTTP and WebSocket.

import axios from 'axios';
import { Agent } from 'node:http';
import type { Socket as TcpSocket } from 'node:net';
import { WebSocket } from 'ws';
import type {
  Socket,
  SocketHandlers,
} from '../../packages/mobile/src/platform/types';
import { flushPromises } from '../../packages/mobile/test/testClock';
import type {
  Backend,
  TestRequest,
  TestResponse,
} from '../../packages/mobile/test/testNetwork';

export interface ServerBackend extends Backend {
  /** Every completed request, in order. */
  exchanges: { path: string; status: number }[];
  /** Resolves once no request or subscription awaits its answer. */
  waitUntilIdle(): Promise<void>;
  /** Counts the TCP payload in both directions, so HTTP headers are included. */
  countWireBytes(): number;
  close(): void;
}

class CountingAgent extends Agent {
  readonly connections: TcpSocket[] = [];

  override createConnection(...args: Parameters<Agent['createConnection']>) {
    const connection = super.createConnection(...args) as TcpSocket;
    this.connections.push(connection);
    return connection;
  }
}

export function createServerBackend(serverUrl: string): ServerBackend {
  const agent = new CountingAgent({ keepAlive: true });
  const http = axios.create({
    baseURL: serverUrl,
    httpAgent: agent,
    proxy: false,
    responseType: 'text',
    validateStatus: () => true,
    // Android's HTTP client offers no other encoding.
    headers: { 'Accept-Encoding': 'gzip' },
  });
  const exchanges: ServerBackend['exchanges'] = [];
  const pendingOperations = new Set<Promise<unknown>>();

  function trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    pendingOperations.add(operation);
    return operation.finally(() => pendingOperations.delete(operation));
  }

  async function forwardRequest({
    method,
    path,
    query,
    headers,
    body,
  }: TestRequest): Promise<TestResponse> {
    const response = await http.request({
      method,
      url: path,
      params: query,
      headers,
      data: body,
    });
    exchanges.push({ path, status: response.status });
    return {
      status: response.status,
      body: response.data,
      headers: Object.fromEntries(
        Object.entries(response.headers).map(([name, value]) => [
          name,
          String(value),
        ])
      ),
    };
  }

  function acceptSocket(handlers: SocketHandlers): Socket {
    const socket = new WebSocket(`${serverUrl}/live`, { agent });
    socket.on('open', handlers.onOpen);
    socket.on('message', data => handlers.onMessage(String(data)));
    socket.on('close', handlers.onClose);
    // A close event follows every error.
    socket.on('error', () => {});

    const closed = new Promise(resolve => socket.once('close', resolve));
    const expectEvent = (name: 'open' | 'message') =>
      void trackOperation(
        Promise.race([
          closed,
          new Promise(resolve => socket.once(name, resolve)),
        ])
      );

    expectEvent('open');
    return {
      send(data) {
        expectEvent('message');
        socket.send(data);
      },
      close: () => socket.terminate(),
    };
  }

  return {
    exchanges,
    acceptSocket,
    handleRequest: request => trackOperation(forwardRequest(request)),
    async waitUntilIdle() {
      do {
        await Promise.allSettled(pendingOperations);
        await flushPromises();
      } while (pendingOperations.size > 0);
    },
    countWireBytes: () =>
      agent.connections.reduce(
        (total, { bytesRead, bytesWritten }) =>
          total + bytesRead + bytesWritten,
        0
      ),
    close: () => agent.connections.forEach(connection => connection.destroy()),
  };
}
