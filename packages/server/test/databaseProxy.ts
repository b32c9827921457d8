// A loopback TCP proxy in front of a test database that injects network faults.

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

type ConnectionRole = 'listener' | 'pool';

interface ProxiedConnection {
  role: ConnectionRole;
  client: Socket;
  heldChunks: Buffer[];
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const connections = new Set<ProxiedConnection>();
  const faults = new Map<ConnectionRole, 'refuse' | 'stall'>();
  let shouldDropCommitResponse = false;

  function forwardConnection(client: Socket, startupMessage: Buffer) {
    const role: ConnectionRole = startupMessage.includes('highbeam-listener')
      ? 'listener'
      : 'pool';
    if (faults.get(role) === 'refuse') {
      client.destroy();
      return;
    }
    const connection: ProxiedConnection = { role, client, heldChunks: [] };
    connections.add(connection);
    const upstream = connect(upstreamAddress);
    upstream.write(startupMessage);
    client.pipe(upstream);
    upstream.on('data', chunk => {
      if (shouldDropCommitResponse && chunk.includes('COMMIT\0')) {
        shouldDropCommitResponse = false;
        client.destroy();
      } else if (faults.get(role) === 'stall') {
        connection.heldChunks.push(chunk);
      } else {
        client.write(chunk);
      }
    });
    upstream.on('error', () => {}).on('close', () => client.end());
    client.on('close', () => {
      connections.delete(connection);
      upstream.destroy();
    });
  }

  const server = createServer({ noDelay: true }, client => {
    client.on('error', () => {});
    client.once('data', message => forwardConnection(client, message));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));

  return {
    url: url.href,
    /** Closes the connections of `role` and refuses new ones. */
    refuseConnections(role: ConnectionRole) {
      faults.set(role, 'refuse');
      for (const connection of connections) {
        if (connection.role === role) connection.client.destroy();
      }
    },
    /** Lets the queries of `role` run, but withholds their responses. */
    stallResponses(role: ConnectionRole) {
      faults.set(role, 'stall');
    },
    hasStalledResponse: (text: string) =>
      [...connections].some(({ heldChunks }) =>
        Buffer.concat(heldChunks).includes(text)
      ),
    dropNextCommitResponse() {
      shouldDropCommitResponse = true;
    },
    clearFaults() {
      faults.clear();
      for (const { client, heldChunks } of connections) {
        client.write(Buffer.concat(heldChunks.splice(0)));
      }
    },
    async close() {
      for (const { client } of connections) client.destroy();
      await once(server.close(), 'close');
    },
  };
}
