import { expect, test } from 'vitest';
import { buildBaseMap } from '../baseMap';
import { readExtract } from '../extract';
import { createNode, writeExtract } from './extractFixture';

const SQUARE = [
  createNode(1, 0, 0),
  createNode(2, 90, 0),
  createNode(3, 90, 90),
  createNode(4, 0, 90),
];
const INNER_TRIANGLE = [
  createNode(5, 30, 30),
  createNode(6, 60, 30),
  createNode(7, 45, 60),
];

async function listFeatures(data) {
  const filePath = await writeExtract({
    nodes: [...SQUARE, ...INNER_TRIANGLE],
    ...data,
  });
  return buildBaseMap(await readExtract(filePath)).features;
}

function createLake(roles) {
  const members = roles.map((role, index) => ({
    type: 'way',
    id: index + 1,
    role,
  }));
  return { id: 1, members, tags: { type: 'multipolygon', natural: 'water' } };
}

test.each([
  [
    { highway: 'motorway_link', bridge: 'viaduct' },
    { layer: 'road', class: 'motorway', link: true, bridge: true },
  ],
  [
    { highway: 'trunk', tunnel: 'yes', bridge: 'no' },
    { layer: 'road', class: 'primary', tunnel: true },
  ],
  [{ railway: 'rail' }, { layer: 'rail' }],
  [
    { leisure: 'park', name: 'Parc Central' },
    { layer: 'green', class: 'park', name: 'Parc Central' },
  ],
  [{ building: 'house', 'addr:housenumber': '4' }, { layer: 'building' }],
])(
  'a way tagged %j gets the properties %j',
  async (tags, expectedProperties) => {
    const [feature] = await listFeatures({
      ways: [{ id: 1, nodeIds: [1, 2, 3, 4, 1], tags }],
    });
    expect(feature.properties).toEqual(expectedProperties);
  }
);

test('labels a settlement at its node', async () => {
  const node = createNode(1, 0, 0, { place: 'village', name: 'Ordino' });
  const [feature] = await listFeatures({ nodes: [node] });
  expect(feature.properties).toEqual({
    layer: 'place',
    class: 'village',
    name: 'Ordino',
  });
  expect(feature.geometry.coordinates).toEqual([node.lng, node.lat]);
});

test('a closed road stays a line', async () => {
  const [feature] = await listFeatures({
    ways: [{ id: 1, nodeIds: [1, 2, 3, 1], tags: { highway: 'primary' } }],
  });
  expect(feature.geometry.type).toBe('LineString');
});

test('joins the ways of a multipolygon whatever their direction', async () => {
  const [lake] = await listFeatures({
    ways: [
      { id: 1, nodeIds: [1, 2, 3] },
      { id: 2, nodeIds: [1, 4, 3] },
    ],
    relations: [createLake(['outer', 'outer'])],
  });
  expect(lake.geometry.coordinates).toEqual([
    [...SQUARE, SQUARE[0]].map(node => [node.lng, node.lat]),
  ]);
});

test('an inner ring becomes a hole', async () => {
  const [lake] = await listFeatures({
    ways: [
      { id: 1, nodeIds: [1, 2, 3, 4, 1] },
      { id: 2, nodeIds: [5, 6, 7, 5] },
    ],
    relations: [createLake(['outer', 'inner'])],
  });
  expect(lake.geometry.coordinates.map(ring => ring.length)).toEqual([5, 4]);
});

test('omits a multipolygon that the extract has cut open', async () => {
  const features = await listFeatures({
    ways: [{ id: 1, nodeIds: [1, 2, 3, 4] }],
    relations: [createLake(['outer', 'outer'])],
  });
  expect(features).toEqual([]);
});
