import { getDistanceM } from '@highbeam/shared';
import { describe, expect, test } from 'vitest';
import { convertToLatLng } from '../../town/plane';
import { createNode, loadFixtureRegion } from './extractFixture';

const ROAD_NODES = [
  createNode(1, 0, -2000),
  createNode(2, 0, 0),
  createNode(3, 0, 100),
];
const NODES_WITH_CAMERA = ROAD_NODES.with(
  1,
  createNode(2, 0, 0, { highway: 'speed_camera' })
);

function createRoad(id, nodeIds, tags = {}) {
  return {
    id,
    nodeIds,
    tags: { highway: 'primary', name: 'Main Road', ...tags },
  };
}

const ROAD = createRoad(1, [1, 2, 3]);

function expectPosition(actual, expectedPoint) {
  expect(getDistanceM(actual, convertToLatLng(expectedPoint))).toBeLessThan(1);
}

describe('overview', () => {
  test('the most populous town names and centres the region', async () => {
    const smallTown = createNode(4, 500, 0, {
      place: 'town',
      name: 'Small',
      population: '900',
    });
    const largeTown = createNode(5, 0, 500, {
      place: 'town',
      name: 'Large',
      population: '10000',
    });
    const region = await loadFixtureRegion({
      nodes: [...ROAD_NODES, smallTown, largeTown],
      ways: [ROAD],
    });
    expect(region.name).toBe('Large');
    expectPosition(region.center, [0, 500]);
  });

  test('a region with no settlement is named after its file', async () => {
    const region = await loadFixtureRegion({ nodes: ROAD_NODES, ways: [ROAD] });
    expect(region.name).toBe('sample');
  });

  test('the bounds ignore nodes that are not on a road', async () => {
    const region = await loadFixtureRegion({
      nodes: [...ROAD_NODES, createNode(4, 0, 90_000)],
      ways: [ROAD],
    });
    expect(region.bounds).toMatchObject({
      south: ROAD_NODES[0].lat,
      north: ROAD_NODES[2].lat,
    });
  });

  test('an extract with no roads is refused', async () => {
    await expect(loadFixtureRegion({ nodes: ROAD_NODES })).rejects.toThrow(
      'contains no roads'
    );
  });
});

describe('drives', () => {
  test('a camera’s drive starts 600 m upstream on a one-way road', async () => {
    const { drives } = await loadFixtureRegion({
      nodes: NODES_WITH_CAMERA,
      ways: [createRoad(1, [3, 2, 1], { oneway: '-1' })],
    });
    expectPosition(drives[0].points[0], [0, -600]);
  });

  test('a drive follows its road round a bend where a side street goes straight on', async () => {
    const { drives } = await loadFixtureRegion({
      nodes: [
        ...NODES_WITH_CAMERA,
        createNode(4, 600, 900),
        createNode(5, 0, 900),
      ],
      ways: [
        createRoad(1, [1, 2, 3, 4], { oneway: 'yes' }),
        createRoad(2, [3, 5], { highway: 'residential', name: 'Side Street' }),
      ],
    });
    expectPosition(drives[0].points.at(-1), [90, 220]);
  });

  test('a region with no cameras still has a drive', async () => {
    const { drives } = await loadFixtureRegion({
      nodes: ROAD_NODES,
      ways: [ROAD],
    });
    expect(drives.map(drive => drive.id)).toEqual(['through-town']);
  });

  test('the drive through town prefers a long road to a nearer stub', async () => {
    const town = createNode(4, 300, 0, { place: 'town', name: 'Town' });
    const { drives } = await loadFixtureRegion({
      nodes: [...ROAD_NODES, town, createNode(5, 330, 0)],
      ways: [ROAD, createRoad(2, [4, 5])],
    });
    const { points } = drives[0];
    expect(getDistanceM(points[0], points.at(-1))).toBeGreaterThan(1000);
  });
});
