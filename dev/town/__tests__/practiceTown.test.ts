import { isDeepStrictEqual } from 'node:util';
import {
  findCountryCode,
  findSpeedUnit,
  getDistanceM,
  isSupportedCountry,
  RESTRICTED_COUNTRY_CODES,
} from '@highbeam/shared';
import polyline from '@mapbox/polyline';
import { expect, onTestFinished, test } from 'vitest';
import { startTemporaryRouting } from '../../../bench/support/routing';
import { getRoutingSkipReason } from '../../../packages/server/test/routingSupport';
import { createRandom } from '../../random';
import { writeExtract } from '../../region/__tests__/extractFixture';
import { readExtract } from '../../region/extract';
import { buildRoadNetwork } from '../../region/roadNetwork';
import { buildTown } from '../buildTown';
import { PRACTICE_TOWN_PATH } from '../practiceTown';

const extract = await readExtract(PRACTICE_TOWN_PATH);
const network = buildRoadNetwork(extract);
const roadNodes = [
  ...new Set(network.edges.flatMap(edge => [edge.from, edge.to])),
];

function countReachableNodes(end) {
  const reachedNodes = new Set([roadNodes[0]]);
  for (const node of reachedNodes) {
    for (const edge of network.listEdgesAt(node)) reachedNodes.add(edge[end]);
  }
  return reachedNodes.size;
}

function doEdgesCross(first, second) {
  const getSide = ({ from, to }, point) =>
    (to.lng - from.lng) * (point.lat - from.lat) -
    (to.lat - from.lat) * (point.lng - from.lng);
  const areEndsOnOppositeSides = (edge, other) =>
    getSide(edge, other.from) * getSide(edge, other.to) < 0;
  return (
    areEndsOnOppositeSides(first, second) &&
    areEndsOnOppositeSides(second, first)
  );
}

test('the committed extract is what the generator produces', async () => {
  // The entities are compared because compressed bytes vary between zlib builds.
  const generated = await readExtract(await writeExtract(buildTown()));
  expect(
    isDeepStrictEqual(generated, extract),
    'run "npm run town:generate"'
  ).toBe(true);
});

test('the town lies in a covered km/h country with no legal notice', () => {
  const countryCode = findCountryCode(roadNodes[0]);
  expect(isSupportedCountry(countryCode)).toBe(true);
  expect(RESTRICTED_COUNTRY_CODES).not.toContain(countryCode);
  expect(findSpeedUnit(roadNodes[0])).toBe('kmh');
});

test('every road can be reached and left again', () => {
  expect(countReachableNodes('to')).toBe(roadNodes.length);
  expect(countReachableNodes('from')).toBe(roadNodes.length);
});

test('roads on the same level cross only at junctions', () => {
  const crossings = network.edges.flatMap(edge =>
    network
      .findNearbyPositions(edge.from, edge.lengthM)
      .map(position => position.edge)
      .filter(
        other =>
          other.tags.layer === edge.tags.layer && doEdgesCross(edge, other)
      )
      .map(other => `${edge.tags.name} / ${other.tags.name}`)
  );
  expect([...new Set(crossings)]).toEqual([]);
});

test('every road has a speed limit', () => {
  expect(network.edges.filter(edge => !edge.tags.maxspeed)).toEqual([]);
});

test('no two buildings have the same address', () => {
  const addresses = [...extract.waysById.values()]
    .filter(({ tags }) => tags['addr:street'])
    .map(({ tags }) => `${tags['addr:housenumber']} ${tags['addr:street']}`);
  expect(addresses).toContain('12 High Street');
  expect(new Set(addresses).size).toBe(addresses.length);
});

test('the routing engine reaches random road positions', async ({ skip }) => {
  const skipReason = await getRoutingSkipReason();
  if (skipReason) skip(skipReason);
  const routing = await startTemporaryRouting(PRACTICE_TOWN_PATH);
  onTestFinished(routing.close);
  const random = createRandom(1);
  for (let count = 0; count < 100; count += 1) {
    const to = random.pickItem(roadNodes);
    const route = await routing.engine.findRoute({
      from: random.pickItem(roadNodes),
      to,
    });
    const [lat, lng] = polyline.decode(route.polyline).at(-1);
    expect(getDistanceM({ lat, lng }, to)).toBeLessThan(10);
  }
});
