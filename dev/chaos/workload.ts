// A bounded mix of reports, votes, tile reads, searches and routes. Like the
// app, it sends a write again until an instance acknowledges it.

import {
  getGeohashBounds,
  getTileId,
  TILE_KINDS,
  type TileChange,
  type VoteValue,
} from '@highbeam/shared';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LISTENER_LEASE_MS } from '../../packages/server/src/services/tiles/tileListener';
import type { InsertedUser } from '../insertUsers';
import { createRandom } from '../random';
import { NO_RESPONSE, type HttpClient } from './httpClient';

const MAX_WRITE_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 200;

/** An 8 by 8 block of tiles in central France. */
export const WORKLOAD_TILES = Array.from({ length: 64 }, (_, index) =>
  getTileId({ lat: 46 + Math.floor(index / 8) * 0.2, lng: (index % 8) * 0.4 })
);

export interface AcknowledgedReport extends TileChange {
  id: string;
  acknowledgedAtMs: number;
}

export interface WorkloadResults {
  reports: AcknowledgedReport[];
  votes: { userId: string; targetId: string; value: VoteValue }[];
  staleReadCount: number;
}

interface WorkloadOptions {
  http: HttpClient;
  serverUrls: string[];
  /** Each user makes one write, and is then removed from this list. */
  users: InsertedUser[];
  /** Paths of the other reads in the mix. */
  readPaths: string[];
  /** Accumulates over successive workloads. */
  results: WorkloadResults;
}

const random = createRandom(8);

/** Returns the ids in a tile, or null if the read failed. */
export async function readTileIds(
  http: HttpClient,
  serverUrl: string,
  { tile, kind }: TileChange
): Promise<Set<string> | null> {
  const { status, text } = await http.sendRequest(
    `${serverUrl}/${kind}?geohash=${tile}`
  );
  if (status !== 200) return null;
  return new Set(JSON.parse(text)[kind].map((item: { id: string }) => item.id));
}

/** Returns a function that stops the load once every write has been answered. */
export function startWorkload({
  http,
  serverUrls,
  users,
  readPaths,
  results,
}: WorkloadOptions): () => Promise<void> {
  let isRunning = true;

  function takeUser(): InsertedUser {
    const user = users.pop();
    if (!user) throw new Error('The workload has used every user');
    return user;
  }

  /** Returns true if the write was accepted, and false if it was refused. */
  async function sendWrite(path: string, token: string, body: object) {
    for (let attempt = 0; attempt < MAX_WRITE_ATTEMPT_COUNT; attempt++) {
      const url = random.pickItem(serverUrls) + path;
      const { status } = await http.sendRequest(url, { token, body });
      if (status !== NO_RESPONSE && status < 500) return status < 300;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`No instance answered POST ${path}`);
  }

  async function sendReport(): Promise<void> {
    const id = randomUUID();
    const tile = random.pickItem(WORKLOAD_TILES);
    const kind = random.pickItem(TILE_KINDS);
    const { south, west } = getGeohashBounds(tile);
    const isAccepted = await sendWrite(`/${kind}`, takeUser().token, {
      id,
      type: kind === 'cameras' ? 'fixed' : 'hazard',
      lat: south + random.nextFloat(0.01, 0.17),
      lng: west + random.nextFloat(0.01, 0.34),
    });
    const acknowledgedAtMs = performance.now();
    if (isAccepted) results.reports.push({ id, tile, kind, acknowledgedAtMs });
  }

  async function sendVote(): Promise<void> {
    // The newest camera, so that concurrent votes contend for one row.
    const camera = results.reports.findLast(({ kind }) => kind === 'cameras');
    if (!camera) return;
    const { id: userId, token } = takeUser();
    const value = random.pickItem<VoteValue>([1, -1]);
    const body = { targetId: camera.id, targetKind: 'camera', value };
    if (await sendWrite('/votes', token, body)) {
      results.votes.push({ userId, targetId: camera.id, value });
    }
  }

  async function readTile(): Promise<void> {
    const tile = random.pickItem(WORKLOAD_TILES);
    const kind = random.pickItem(TILE_KINDS);
    const cutoffMs = performance.now() - LISTENER_LEASE_MS;
    const serverUrl = random.pickItem(serverUrls);
    const ids = await readTileIds(http, serverUrl, { tile, kind });
    if (!ids) return;
    const isStale = results.reports
      .filter(report => report.tile === tile && report.kind === kind)
      .some(
        report => report.acknowledgedAtMs < cutoffMs && !ids.has(report.id)
      );
    if (isStale) results.staleReadCount += 1;
  }

  const readOtherPath = () =>
    http.sendRequest(random.pickItem(serverUrls) + random.pickItem(readPaths));

  const clients = [
    { runAction: sendReport, clientCount: 4, delayMs: 100 },
    { runAction: sendVote, clientCount: 4, delayMs: 100 },
    { runAction: readTile, clientCount: 8, delayMs: 20 },
    { runAction: readOtherPath, clientCount: 4, delayMs: 100 },
  ].flatMap(({ runAction, clientCount, delayMs }) =>
    Array.from({ length: clientCount }, async () => {
      while (isRunning) {
        await runAction();
        await sleep(random.nextFloat(0, 2 * delayMs));
      }
    })
  );
  const outcomes = Promise.allSettled(clients);

  return async () => {
    isRunning = false;
    for (const outcome of await outcomes) {
      if (outcome.status === 'rejected') throw outcome.reason;
    }
  };
}
