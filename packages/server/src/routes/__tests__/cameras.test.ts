import { getGeohashBounds, getTileId, movePoint } from '@highbeam/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  allocatePosition,
  startCommunityApi,
  UNCOVERED_POSITION,
  type CommunityApi,
} from '../../../test/communityApi';
import { hideCamera } from '../../services/moderation/actions';

let api: CommunityApi;

beforeAll(async () => {
  api = await startCommunityApi();
});
afterAll(() => api.close());

describe('reporting', () => {
  test('a new camera is pending and visible to all', async () => {
    const { camera } = await api.createCamera({
      limitKmh: 50,
      directionDeg: 0,
    });

    expect(await api.findInTile(camera)).toMatchObject({
      status: 'pending',
      countryCode: 'PL',
      limitKmh: 50,
      directionDeg: 0,
    });
  });

  test('own reports are listed newest first', async () => {
    const { owner, camera } = await api.createCamera();
    const { body } = await api.postCamera(owner);
    await api.createCamera();

    expect((await api.send('GET /account/reports', owner)).body).toEqual({
      cameras: [body.camera, camera],
      events: [],
    });
  });

  test('the detail names the submitter', async () => {
    const { owner, camera } = await api.createCamera();

    expect((await api.getCamera(camera)).submitter).toBe(owner.nickname);
  });

  test('the geohash is that of the rounded position', async () => {
    const { camera } = await api.createCamera({
      lat: 45.0000004,
      lng: 5.1234567,
    });

    expect(camera).toMatchObject({ lat: 45, lng: 5.123457 });
    expect(await api.findInTile(camera)).toBeDefined();
  });

  test.each([
    ['Switzerland', UNCOVERED_POSITION],
    ['the Atlantic', { lat: 30, lng: -40 }],
    ['the North Pole', { lat: 90, lng: 180 }],
  ])('%s is not covered', async (_name, position) => {
    expect(
      await api.postCamera(await api.createUser(), position)
    ).toMatchObject({
      status: 422,
      body: { code: 'not_covered', message: 'Not yet covered here' },
    });
  });

  test('a territory counts as its sovereign state', async () => {
    const { camera } = await api.createCamera({ lat: 18.4, lng: -66.06 });

    expect(camera.countryCode).toBe('US');
  });

  test.each([
    '👨‍👩‍👧‍👦'.repeat(140),
    'كاميرا خلف الجسر',
    '橋の後ろ',
    "'); drop table cameras; --",
  ])('note %# is preserved', async note => {
    const { camera } = await api.createCamera({ note });

    expect((await api.getCamera(camera)).note).toBe(note);
  });

  test('links are stripped from the note', async () => {
    const { camera } = await api.createCamera({
      note: 'See example.com for more',
    });

    expect(camera.note).toBe('See for more');
  });
});

describe('duplicates', () => {
  test('the refusal carries the existing camera, whatever its direction', async () => {
    const { camera } = await api.createCamera({ directionDeg: 0 });

    const response = await api.postCamera(await api.createUser(), {
      ...movePoint(camera, 90, 30),
      directionDeg: 180,
    });

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'duplicate_camera',
        camera: { id: camera.id, directionDeg: 0 },
      },
    });
  });

  test.each([
    [49.8, 409],
    [50.2, 201],
  ])('a camera %f m away gets %i', async (distanceM, expectedStatus) => {
    const { owner, camera } = await api.createCamera();

    const response = await api.postCamera(
      owner,
      movePoint(camera, 45, distanceM)
    );

    expect(response.status).toBe(expectedStatus);
  });

  test('the nearest of several cameras is returned', async () => {
    const { owner, camera } = await api.createCamera();
    const nearer = await api.createCamera(movePoint(camera, 90, 70));

    const { body } = await api.postCamera(owner, movePoint(camera, 90, 45));

    expect(body.camera.id).toBe(nearer.camera.id);
  });

  test('the rule holds across a tile corner at latitude 70', async () => {
    const { north, east } = getGeohashBounds(getTileId({ lat: 70, lng: 24 }));
    const corner = { lat: north, lng: east };
    const { owner } = await api.createCamera(movePoint(corner, 45, 20));

    const { body } = await api.postCamera(owner, movePoint(corner, 225, 20));

    expect(body.code).toBe('duplicate_camera');
  });

  test('another type at the same position is accepted', async () => {
    const position = allocatePosition();
    const { owner } = await api.createCamera(position);

    const response = await api.postCamera(owner, {
      ...position,
      type: 'redlight',
    });

    expect(response.status).toBe(201);
  });

  test('a hidden camera is ignored', async () => {
    const position = allocatePosition();
    const { owner, camera } = await api.createCamera(position);
    await hideCamera(api.context, camera.id);

    expect((await api.postCamera(owner, position)).status).toBe(201);
  });
});

describe('editing', () => {
  test('a move changes the tile and the country', async () => {
    const { owner, camera } = await api.createCamera();
    expect(await api.findInTile(camera)).toBeDefined();

    const { body } = await api.send(`PATCH /cameras/${camera.id}`, owner, {
      lat: 52.1,
      lng: 5.1,
    });

    expect(await api.findInTile(camera)).toBeUndefined();
    expect((await api.findInTile(body.camera)).countryCode).toBe('NL');
  });

  test.each([
    { type: 'radar' },
    { lng: 19.5001 },
    { limitKmh: null },
    { directionDeg: 0 },
  ])('changing %o clears only the up-votes', async changes => {
    const { owner, camera } = await api.createCamera({ limitKmh: 50 });
    await api.addVotes(camera, [1, -1]);

    const { body } = await api.send(
      `PATCH /cameras/${camera.id}`,
      owner,
      changes
    );

    expect(body.camera).toMatchObject({ ...changes, upVotes: 0, downVotes: 1 });
  });

  test('changing the note keeps the up-votes', async () => {
    const { owner, camera } = await api.createCamera();
    await api.addVotes(camera, [1]);

    const { body } = await api.send(`PATCH /cameras/${camera.id}`, owner, {
      note: 'Grey box',
    });

    expect(body.camera).toMatchObject({ note: 'Grey box', upVotes: 1 });
  });

  test.each([
    [{ note: 'New https://example.com/a' }, 'New'],
    [{ note: '' }, null],
    [{ limitKmh: 30 }, 'Old'],
  ])('%o leaves the note %s', async (changes, expectedNote) => {
    const { owner, camera } = await api.createCamera({ note: 'Old' });

    const { body } = await api.send(
      `PATCH /cameras/${camera.id}`,
      owner,
      changes
    );

    expect(body.camera.note).toBe(expectedNote);
  });

  test('a move out of coverage is refused', async () => {
    const { owner, camera } = await api.createCamera();

    const { body } = await api.send(
      `PATCH /cameras/${camera.id}`,
      owner,
      UNCOVERED_POSITION
    );

    expect(body.code).toBe('not_covered');
  });

  test('an edit that makes a duplicate is refused whole', async () => {
    const position = allocatePosition();
    await api.createCamera({ ...position, type: 'radar' });
    const { owner, camera } = await api.createCamera(position);
    await api.addVotes(camera, [1]);

    const { body } = await api.send(`PATCH /cameras/${camera.id}`, owner, {
      type: 'radar',
    });

    expect(body.code).toBe('duplicate_camera');
    expect(await api.getCamera(camera)).toMatchObject({
      type: 'fixed',
      upVotes: 1,
    });
  });
});

test('deleting removes the camera and its votes', async () => {
  const { owner, camera } = await api.createCamera();
  const [voter] = await api.addVotes(camera, [1]);
  expect(await api.findInTile(camera)).toBeDefined();

  await api.send(`DELETE /cameras/${camera.id}`, owner);

  expect(await api.findInTile(camera)).toBeUndefined();
  expect((await api.send('GET /account/votes', voter)).body.votes).toEqual([]);
});

test.each(['PATCH', 'DELETE'])(
  '%s of an active camera is refused',
  async method => {
    const { owner, camera } = await api.createCamera();
    await api.addVotes(camera, [1, 1]);

    const response = await api.send(`${method} /cameras/${camera.id}`, owner, {
      limitKmh: 30,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'not_pending' },
    });
  }
);
