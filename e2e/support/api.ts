// Arranges and reads a test's server data. Reports and votes go through the HTTP API.

import {
  CAMERA_ACTIVATION_NET_VOTES,
  isCameraType,
  listTilesAround,
  type Camera,
  type CameraDetail,
  type CreateCameraRequest,
  type CreateEventRequest,
  type RoadEvent,
  type TileCamera,
  type VoteValue,
} from '@highbeam/shared';
import { sendRequest as sendApiRequest } from '../../dev/api/sendRequest';
import {
  INSERTED_USER_PASSWORD,
  insertUsers,
  type InsertedUser,
} from '../../dev/insertUsers';
import { setModerator } from '../../packages/server/src/services/accounts/operatorActions';
import { START } from './positions';
import type { PrimaryServer } from './servers';

const TOWN_TILE_QUERY = `geohash=${listTilesAround(START, 20_000)}`;

export interface TestUser extends InsertedUser {
  password: string;
}

/** A report is made at START by a new user, unless these say otherwise. */
type ReportOptions<Request> = Partial<Request> & { user?: TestUser };

export type Api = ReturnType<typeof createApi>;

export function createApi({ url, context }: PrimaryServer) {
  /** `requestLine` is a method and a path, such as "GET /health". Throws unless the status is 2xx. */
  async function sendRequest(
    requestLine: string,
    { user, body }: { user?: TestUser; body?: object } = {}
  ) {
    const response = await sendApiRequest(url, requestLine, {
      token: user?.token,
      body,
    });
    if (response.status >= 300) {
      throw new Error(
        `${requestLine} returned ${response.status}: ${JSON.stringify(response.body)}`
      );
    }
    return response.body;
  }

  async function createUser(): Promise<TestUser> {
    const [user] = await insertUsers(context.database, 1);
    return { ...user, password: INSERTED_USER_PASSWORD };
  }

  async function createModerator(): Promise<TestUser> {
    const user = await createUser();
    await setModerator(context, user.email, true);
    return user;
  }

  async function postAsUser(path: string, body: object, user?: TestUser) {
    return sendRequest(`POST ${path}`, {
      user: user ?? (await createUser()),
      body,
    });
  }

  async function castVote(
    target: Camera | RoadEvent,
    value: VoteValue,
    user?: TestUser
  ) {
    const targetKind = isCameraType(target.type) ? 'camera' : 'event';
    await postAsUser(
      '/votes',
      { targetId: target.id, targetKind, value },
      user
    );
  }

  /** Adds `netVotes` from new users: up-votes if positive, down-votes if negative. */
  async function addVotes(target: Camera | RoadEvent, netVotes: number) {
    for (let voteIndex = 0; voteIndex < Math.abs(netVotes); voteIndex++) {
      await castVote(target, netVotes > 0 ? 1 : -1);
    }
  }

  /** Creates a pending camera; by default fixed, limit 50, for both directions. */
  async function createCamera({
    user,
    ...fields
  }: ReportOptions<CreateCameraRequest> = {}): Promise<Camera> {
    const body = { type: 'fixed', limitKmh: 50, ...START, ...fields };
    return (await postAsUser('/cameras', body, user)).camera;
  }

  async function createActiveCamera(
    options?: ReportOptions<CreateCameraRequest>
  ): Promise<CameraDetail> {
    const camera = await createCamera(options);
    await addVotes(camera, CAMERA_ACTIVATION_NET_VOTES);
    return getCamera(camera.id);
  }

  /** Creates an event; by default police. */
  async function createEvent({
    user,
    ...fields
  }: ReportOptions<CreateEventRequest> = {}): Promise<RoadEvent> {
    const body = { type: 'police', ...START, ...fields };
    return (await postAsUser('/events', body, user)).event;
  }

  async function getCamera(id: string): Promise<CameraDetail> {
    return (await sendRequest(`GET /cameras/${id}`)).camera;
  }

  async function listCameras(): Promise<TileCamera[]> {
    return (await sendRequest(`GET /cameras?${TOWN_TILE_QUERY}`)).cameras;
  }

  async function listEvents(): Promise<RoadEvent[]> {
    return (await sendRequest(`GET /events?${TOWN_TILE_QUERY}`)).events;
  }

  return {
    sendRequest,
    createUser,
    createModerator,
    createCamera,
    createActiveCamera,
    createEvent,
    castVote,
    addVotes,
    getCamera,
    listCameras,
    listEvents,
  };
}
