// A /live client for tests, benchmarks and the chaos command.

import type { LiveServerMessage } from '@highbeam/shared';
import { once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';

/** Resolves when the server has confirmed the subscription to `tiles`. */
export async function openLiveSocket(
  serverUrl: string,
  tiles: readonly string[],
  onMessage: (message: LiveServerMessage) => void,
  options?: ClientOptions
): Promise<WebSocket> {
  const socket = new WebSocket(`${serverUrl}/live`, options);
  await once(socket, 'open');
  socket.send(JSON.stringify({ subscribe: tiles }));
  return new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.on('close', code => reject(new Error(`/live closed with ${code}`)));
    socket.on('message', data => {
      const message: LiveServerMessage = JSON.parse(data.toString());
      if ('subscribed' in message) resolve(socket);
      onMessage(message);
    });
  });
}
