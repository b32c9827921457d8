import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { movePoint } from '@highbeam/shared';
import express from 'express';
import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {
  createGridTown,
  createScratchDirectory,
} from '../../../../test/regionFixtures';
import { getRoutingSkipReason } from '../../../../test/routingSupport';
import { createLogger } from '../../../logger';
import { buildRoutingTiles } from '../../region/routingTiles';
import { createRoutingEngine } from '../routingEngine';
import { createValhallaConfig } from '../valhallaConfig';
import { loadValhalla } from '../valhallaPackage';

const CORNER = { lat: 52.1, lng: 5.1 };
const REQUEST = { from: CORNER, to: movePoint(CORNER, 90, 1000) };

// What valhalla_service sends for its error codes when the format is OSRM.
const OSRM_ERROR_CODES = {
  154: 'DistanceExceeded',
  170: 'NoRoute',
  171: 'NoSegment',
  442: 'NoRoute',
};

const skipReason = await getRoutingSkipReason();

/** Serves `handleRoute` on loopback, under a path prefix. */
async function startEngine(handleRoute, options = {}) {
  const service = express()
    .post('/valhalla/route', express.json(), handleRoute)
    .listen(0, '127.0.0.1');
  await once(service, 'listening');
  onTestFinished(() => service.close().closeAllConnections());
  const valhallaUrl = `http://app:p%40ss@127.0.0.1:${service.address().port}/valhalla/`;
  return createRoutingEngine(
    { regionDir: null, valhallaUrl },
    createLogger('silent'),
    options
  );
}

describe('in front of the real engine', () => {
  let actor;

  beforeAll(async () => {
    if (skipReason) return;
    const directory = await createScratchDirectory();
    const filePath = await createGridTown('Gridton', CORNER).writeExtract(
      path.join(directory, 'grid.osm.pbf')
    );
    const { Actor } = await loadValhalla();
    actor = new Actor(
      createValhallaConfig(await buildRoutingTiles(filePath, directory))
    );
    return () => rm(directory, { recursive: true });
  });
  beforeEach(context => context.skip(skipReason !== null, skipReason));

  async function forwardToActor(request, response) {
    try {
      response.json(await actor.route(request.body));
    } catch (error) {
      response
        .status(error.httpCode)
        .json({ code: OSRM_ERROR_CODES[error.code] });
    }
  }

  test('returns the route', async () => {
    const engine = await startEngine(forwardToActor);
    expect((await engine.findRoute(REQUEST)).distanceM).toBeCloseTo(1000, -1);
  });

  test('finds no route to a point far from any road', async () => {
    const engine = await startEngine(forwardToActor);
    const to = movePoint(CORNER, 180, 20_000);
    expect(await engine.findRoute({ from: CORNER, to })).toBeNull();
  });
});

test.each([
  ['a server error', response => response.sendStatus(502)],
  [
    'a rejected request',
    response => response.status(400).json({ code: 'InvalidValue' }),
  ],
  ['an HTML page', response => response.send('<h1>Welcome</h1>')],
  ['a body without routes', response => response.json({ routes: [] })],
  ['a dropped connection', response => response.destroy()],
  ['no response', () => {}],
])('is unavailable after %s', async (_description, sendResponse) => {
  const engine = await startEngine(
    (_request, response) => void sendResponse(response),
    { timeoutMs: 500 }
  );
  await expect(engine.findRoute(REQUEST)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('sends the user and password of the URL as basic authentication', async () => {
  let authorization;
  const engine = await startEngine((request, response) => {
    authorization = request.get('Authorization');
    response.status(400).json({ code: 'NoRoute' });
  });
  await engine.findRoute(REQUEST);
  expect(authorization).toBe(`Basic ${btoa('app:p@ss')}`);
});
