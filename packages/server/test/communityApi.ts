// A test server with shortcuts for the requests that community tests repeat.

import { getTileId, type LatLng } from '@highbeam/shared';
import { expect } from 'vitest';
import { sendRequest } from '../../../dev/api/sendRequest';
import { insertUsers, type InsertedUser } from '../../../dev/insertUsers';
import { setModerator } from '../src/services/accounts/operatorActions';
import { startTestServer, type TestServerOptions } from './testServer';

type TokenHolder = { token: string } | null;
type Report = LatLng & { id: string };

export const UNCOVERED_POSITION = { lat: 47.3769, lng: 8.5417 };

const USER_DATA_TABLES = [
  'users',
  'tokens',
  'reset_codes',
  'cameras',
  'problems',
  'events',
  'votes',
  'submissions',
];

let allocatedPositionCount = 0;

/** Returns a position in Poland at least 200 m from every earlier one. */
export function allocatePosition(): LatLng {
  return { lat: (51_000 + 2 * allocatedPositionCount++) / 1000, lng: 19.5 };
}

export async function startCommunityApi(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const { database } = server.context;

  /** `requestLine` is a method and a path, such as "POST /votes". */
  function send(requestLine: string, user: TokenHolder = null, body?: unknown) {
    return sendRequest(server.url, requestLine, { token: user?.token, body });
  }

  async function createUser(): Promise<InsertedUser> {
    const [user] = await insertUsers(database, 1);
    return user;
  }

  function postCamera(user: TokenHolder, fields = {}) {
    const body = { type: 'fixed', ...allocatePosition(), ...fields };
    return send('POST /cameras', user, body);
  }

  function postEvent(user: TokenHolder, fields = {}) {
    const body = { type: 'police', ...allocatePosition(), ...fields };
    return send('POST /events', user, body);
  }

  function postVote(user: TokenHolder, target: Report, value: number) {
    const targetKind = 'expiresAt' in target ? 'event' : 'camera';
    return send('POST /votes', user, {
      targetId: target.id,
      targetKind,
      value,
    });
  }

  return {
    ...server,
    database,
    send,
    createUser,
    postCamera,
    postEvent,
    postVote,
    async createModerator() {
      const user = await createUser();
      await setModerator(server.context, user.email, true);
      return user;
    },
    /** Reports a camera as a new user. */
    async createCamera(fields = {}) {
      const owner = await createUser();
      const response = await postCamera(owner, fields);
      expect(response.status).toBe(201);
      return { owner, camera: response.body.camera };
    },
    /** Reports an event as a new user. */
    async createEvent(fields = {}) {
      const owner = await createUser();
      const response = await postEvent(owner, fields);
      expect(response.status).toBe(201);
      return { owner, event: response.body.event };
    },
    /** Casts each of `values` as a new user, and returns those users. */
    async addVotes(target: Report, values: number[]) {
      const voters = await insertUsers(database, values.length);
      for (const [index, voter] of voters.entries()) {
        const response = await postVote(voter, target, values[index]);
        expect(response.status).toBe(200);
      }
      return voters;
    },
    async getCamera({ id }: Report) {
      const response = await send(`GET /cameras/${id}`);
      return response.body.camera;
    },
    /** Returns the report as its tile lists it, or undefined if it is absent. */
    async findInTile(report: Report) {
      const kind = 'expiresAt' in report ? 'events' : 'cameras';
      const response = await send(`GET /${kind}?geohash=${getTileId(report)}`);
      return response.body[kind].find(({ id }: Report) => id === report.id);
    },
    async queryRows(text: string, values?: unknown[]) {
      const { rows } = await database.$client.query(text, values);
      return rows;
    },
    /** Returns every row of the tables that hold users' data, as sorted text. */
    async dumpTables() {
      const selects = USER_DATA_TABLES.map(
        table => `select ${table}::text as line from ${table}`
      );
      const { rows } = await database.$client.query(
        `${selects.join(' union all ')} order by line`
      );
      return rows.map(row => row.line).join('\n');
    },
  };
}

export type CommunityApi = Awaited<ReturnType<typeof startCommunityApi>>;
