// The faults that the chaos command injects, in order.

import { setTimeout as sleep } from 'node:timers/promises';
import { queryRows } from '../database';
import type { ServerProcess } from '../serverProcess';
import type { Cluster } from './cluster';

const OUTAGE_MS = 3000;
// Longer than any request may take, so a request that waits it out is detected.
const SUSPENSION_MS = 10_000;

export interface Deployment {
  cluster: Cluster;
  databaseUrl: string;
  servers: ServerProcess[];
  /** Starts an instance again on its port, as a process supervisor would. */
  restartServer(index: number): Promise<void>;
}

export interface Fault {
  name: string;
  needsRouting?: boolean;
  inject(deployment: Deployment): Promise<unknown>;
}

export const FAULTS: Fault[] = [
  {
    name: 'An instance is killed with SIGKILL',
    async inject({ servers, restartServer }) {
      await servers[0].kill();
      await sleep(OUTAGE_MS);
      await restartServer(0);
    },
  },
  {
    name: 'The listening connections are terminated',
    inject: ({ databaseUrl }) =>
      queryRows(
        databaseUrl,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where application_name = 'highbeam-listener'`
      ),
  },
  {
    name: 'PostgreSQL restarts',
    async inject({ cluster }) {
      await cluster.stop('fast');
      await cluster.start();
    },
  },
  {
    name: 'PostgreSQL crashes and recovers from its log',
    async inject({ cluster }) {
      await cluster.stop('immediate');
      await sleep(OUTAGE_MS);
      await cluster.start();
    },
  },
  {
    name: 'PostgreSQL hangs with its connections open',
    inject: ({ cluster }) => cluster.suspend(SUSPENSION_MS),
  },
  {
    name: 'The routing process is killed with SIGKILL',
    needsRouting: true,
    async inject({ servers }) {
      const line = servers[1].logLines.findLast(logLine =>
        logLine.includes('Routing process started')
      );
      if (!line) throw new Error('The server logged no routingPid');
      process.kill(JSON.parse(line).routingPid, 'SIGKILL');
    },
  },
];
