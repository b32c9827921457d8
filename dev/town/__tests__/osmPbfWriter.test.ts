import { expect, test } from 'vitest';
import { readOsmElements } from '../../../packages/server/src/services/region/osmReader';
import { writeExtract } from '../../region/__tests__/extractFixture';

async function writeAndRead(data) {
  const elements = [];
  for await (const block of readOsmElements(
    await writeExtract({ nodes: [], ...data })
  ))
    elements.push(...block);
  return elements;
}

test('keeps coordinates to seven decimals', async () => {
  const [node] = await writeAndRead({
    nodes: [{ id: 1, lat: -43.1234567, lng: 179.7654321 }],
  });
  expect(node.lat).toBeCloseTo(-43.1234567, 7);
  expect(node.lon).toBeCloseTo(179.7654321, 7);
});

test('keeps tags with the node that has them', async () => {
  const tags = { name: 'Café Étoile' };
  const nodes = await writeAndRead({
    nodes: [
      { id: 1, lat: 0, lng: 0 },
      { id: 2, lat: 0, lng: 0, tags },
    ],
  });
  expect(nodes.map(node => node.tags)).toEqual([undefined, tags]);
});

test('keeps the node order of a way, with ids beyond 32 bits', async () => {
  const nodeIds = [10_920_170_678, 3, 7];
  const [way] = await writeAndRead({ ways: [{ id: 1, nodeIds }] });
  expect(way.refs).toEqual(nodeIds);
});

test('keeps the types and roles of relation members', async () => {
  const members = [
    { type: 'way', id: 9, role: 'section' },
    { type: 'node', id: 4, role: 'device' },
  ];
  const [relation] = await writeAndRead({ relations: [{ id: 1, members }] });
  expect(relation.members).toEqual([
    { type: 'way', ref: 9, role: 'section' },
    { type: 'node', ref: 4, role: 'device' },
  ]);
});

test('sorts entities by id across several blocks', async () => {
  const ids = Array.from({ length: 17_000 }, (_, index) => index + 1);
  const nodes = await writeAndRead({
    nodes: ids.toReversed().map(id => ({ id, lat: 0, lng: 0 })),
  });
  expect(nodes.map(node => node.id)).toEqual(ids);
});
