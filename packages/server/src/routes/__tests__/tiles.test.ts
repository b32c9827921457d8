import { roadEventSchema } from '@highbeam/shared';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import {
  allocateTile,
  insertCamera,
  insertEvent,
} from '../../../test/tileFixtures';

let server, writer, tile, position;
beforeAll(async () => {
  server = await startTestServer();
  writer = server.context.tiles;
});
beforeEach(() => {
  ({ tile, position } = allocateTile());
});
afterAll(() => server.close());

function getCameras(geohash) {
  return request(server.url).get('/cameras').query({ geohash });
}

async function listCameraIds(geohash) {
  const { body } = await getCameras(geohash).expect(200);
  return body.cameras.map(camera => camera.id);
}

test('an empty tile has an empty list', async () => {
  await getCameras(tile).expect(200, { cameras: [] });
});

test('a camera has only its public fields, confirmed to the hour', async () => {
  const { id } = await insertCamera(writer, {
    ...position,
    limitKmh: 50,
    note: 'By the school',
    lastConfirmedAt: new Date('2026-03-04T10:17:23.456Z'),
  });

  const { body } = await getCameras(tile);
  expect(body.cameras).toEqual([
    {
      id,
      type: 'fixed',
      ...position,
      countryCode: 'NL',
      limitKmh: 50,
      directionDeg: null,
      status: 'pending',
      lastConfirmedAt: '2026-03-04T10:00:00.000Z',
    },
  ]);
});

test('a hidden camera is left out', async () => {
  await insertCamera(writer, { ...position, status: 'hidden' });
  expect(await listCameraIds(tile)).toEqual([]);
});

test('only live events are listed, without their author', async () => {
  await insertEvent(writer, { ...position, expiresAt: new Date() });
  const { id } = await insertEvent(writer, position);

  const { body } = await request(server.url).get(`/events?geohash=${tile}`);
  expect(roadEventSchema.strict().array().parse(body.events)).toMatchObject([
    { id },
  ]);
});

test.each([5, 6, 7])(
  'a prefix of %i characters narrows a tile',
  async length => {
    const camera = await insertCamera(writer, {
      ...position,
      geohash: `${tile}yzz`,
    });
    await insertCamera(writer, { ...position, geohash: `${tile}z00` });

    expect(await listCameraIds(camera.geohash.slice(0, length))).toEqual([
      camera.id,
    ]);
  }
);

test('several tiles, some of them empty, make one list', async () => {
  const other = allocateTile();
  const first = await insertCamera(writer, position);
  const second = await insertCamera(writer, other.position);
  const ids = await listCameraIds(`zzzz,${other.tile},0000,${tile}`);
  expect(ids.sort()).toEqual([first.id, second.id].sort());
});

test('overlapping and repeated prefixes list a camera once', async () => {
  const { id, geohash } = await insertCamera(writer, position);
  expect(await listCameraIds(`${tile},${geohash},${tile}`)).toEqual([id]);
});

test('upper case and spaces in the list are accepted', async () => {
  const { id } = await insertCamera(writer, position);
  expect(await listCameraIds(` zzzz, ${tile.toUpperCase()} `)).toEqual([id]);
});

test('64 prefixes are accepted', async () => {
  await getCameras(Array(64).fill(tile).join()).expect(200);
});

test('an invalid token is ignored', async () => {
  await getCameras(tile).auth('expired', { type: 'bearer' }).expect(200);
});

test.each([
  ['', 'geohash is required'],
  ['geohash=u173&geohash=u176', 'geohash is required once'],
  ['geohash=', '4 to 7 characters'],
  ['geohash=u17', '4 to 7 characters'],
  ['geohash=u173zzzz', '4 to 7 characters'],
  ['geohash=u173,,u176', '4 to 7 characters'],
  ['geohash=u17a', 'letters other than a, i, l and o'],
  ['geohash=u17%00', 'letters other than a, i, l and o'],
  ['geohash=u17%', 'letters other than a, i, l and o'],
  [`geohash=${Array(65).fill('u173')}`, 'at most 64 tiles'],
])('the query "%s" gets a 400 that names the cause', async (query, cause) => {
  const { body } = await request(server.url)
    .get(`/events?${query}`)
    .expect(400);
  expect(body).toEqual({
    code: 'invalid',
    field: 'geohash',
    message: expect.stringContaining(cause),
  });
});

test('the response is gzipped only for a client that accepts it', async () => {
  for (let index = 0; index < 3; index++) await insertCamera(writer, position);

  const gzipped = await getCameras(tile).set('Accept-Encoding', 'br, gzip');
  const plain = await getCameras(tile).set('Accept-Encoding', 'gzip;q=0');
  expect(gzipped.headers['content-encoding']).toBe('gzip');
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(gzipped.body).toEqual(plain.body);
});

test('a shared cache may store a tile but must revalidate it', async () => {
  await getCameras(tile)
    .expect('Cache-Control', 'public, no-cache')
    .expect('Vary', 'Accept-Encoding');
});

test('an unchanged tile gets a 304, also through fetch()', async () => {
  const { headers } = await getCameras(tile);
  const response = await fetch(`${server.url}/cameras?geohash=${tile}`, {
    headers: { 'If-None-Match': `"other", ${headers.etag}` },
  });
  expect(response.status).toBe(304);
});

test('a changed tile gets a 200 for its old ETag', async () => {
  const { headers } = await getCameras(tile);
  await insertCamera(writer, position);
  await getCameras(tile).set('If-None-Match', headers.etag).expect(200);
});
