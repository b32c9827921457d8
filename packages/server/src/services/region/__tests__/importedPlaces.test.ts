import { getDistanceM, movePoint } from '@highbeam/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createExtractBuilder,
  importPlaces,
} from '../../../../test/regionFixtures';
import { startTestServer } from '../../../../test/testServer';
import { cameras, places } from '../../../db/schema';

const TOWN = { lat: 52.1, lng: 5.1 };
const VILLAGE = movePoint(TOWN, 90, 5000);
const BRITISH_VILLAGE = { lat: 52.69, lng: -0.63 };
const moveNorth = distanceM => movePoint(TOWN, 0, distanceM);

function buildExtract() {
  const extract = createExtractBuilder();
  const { addNode, addWay, addSquare, addStreet } = extract;
  const addShop = (position, name, tags = {}) =>
    addNode(position, { shop: 'yes', name, ...tags });

  addNode(TOWN, { place: 'town', name: 'Aldstad' });
  addSquare(TOWN, 2000, { place: 'town', name: 'Aldstad' });
  addNode(VILLAGE, { place: 'village', name: 'Bosdorp' });
  addNode(moveNorth(1500), { place: 'suburb', name: 'Noord' });
  addNode({ lat: 48.58, lng: 7.75 }, { place: 'city', name: 'Strasbourg' });
  addNode(BRITISH_VILLAGE, { place: 'village', name: 'Exton' });

  for (const eastM of [-200, 0, 200, 5000]) {
    addStreet(movePoint(TOWN, 90, eastM), { name: 'Kerkstraat' });
  }
  addWay([9001, 9002, addNode(moveNorth(900))], {
    highway: 'primary',
    name: 'Clipped Road',
  });
  addStreet(moveNorth(100), { highway: 'footway', name: 'Footpath' });
  addNode(TOWN, { highway: 'speed_camera', name: 'Camera', maxspeed: '50' });

  addSquare(moveNorth(300), 100, { amenity: 'school', name: 'School' });
  extract.data.relations.push({
    id: 1,
    members: [
      { type: 'way', id: addSquare(moveNorth(600), 100), role: 'outer' },
    ],
    tags: { type: 'multipolygon', amenity: 'hospital', name: 'Hospital' },
  });

  addShop(movePoint(TOWN, 90, 3000), 'Edge Shop');
  addShop(VILLAGE, 'Tagged Shop', { 'addr:city': 'Aldstad' });
  addShop(BRITISH_VILLAGE, 'British Shop', { 'addr:city': 'Oakham' });
  addShop({ lat: 48.57, lng: 7.87 }, 'Border Shop');
  addShop(TOWN, ' Two\r\nLines\0 ');
  addNode(moveNorth(1200), { natural: 'peak', name: 'Roadside Peak' });
  addNode(moveNorth(9000), { natural: 'peak', name: 'Remote Peak' });
  return extract;
}

let server;
let rows;

beforeAll(async () => {
  server = await startTestServer();
  await importPlaces(server.databaseUrl, buildExtract());
  rows = await server.context.database.select().from(places);
});

afterAll(() => server.close());

const findRows = name => rows.filter(row => row.name === name);

test('stores one row for each street and locality', () => {
  const localities = findRows('Kerkstraat').map(row => row.locality);
  expect(localities.sort()).toEqual(['Aldstad', 'Bosdorp']);
});

test('positions a street on its central segment', () => {
  const street = findRows('Kerkstraat').find(row => row.locality === 'Aldstad');
  expect(getDistanceM(street, TOWN)).toBeLessThan(1);
});

test('positions a clipped street on a node that the extract has', () => {
  const [street] = findRows('Clipped Road');
  expect(getDistanceM(street, moveNorth(900))).toBeLessThan(1);
});

test.each([
  ['a closed way', 'School', 300],
  ['a multipolygon', 'Hospital', 600],
])('positions %s at its centre', (_description, name, cornerNorthM) => {
  const center = movePoint(moveNorth(cornerNorthM + 50), 90, 50);
  expect(getDistanceM(findRows(name)[0], center)).toBeLessThan(1);
});

test('stores a town once when it has both a node and an outline', () => {
  expect(findRows('Aldstad')).toMatchObject([{ ...TOWN, locality: '' }]);
});

test.each([
  ['a suburb', 'Noord', 'Aldstad'],
  ['a place on the edge of the larger settlement', 'Edge Shop', 'Aldstad'],
  ['a place with a city in its address', 'Tagged Shop', 'Aldstad'],
  ['a place with a British post town', 'British Shop', 'Exton'],
  ['a place across the border from a city', 'Border Shop', ''],
])('finds the locality of %s', (_description, name, locality) => {
  expect(findRows(name)).toMatchObject([{ locality }]);
});

test('removes line ends and control characters from a name', () => {
  expect(findRows('Two Lines')).toHaveLength(1);
});

test('keeps a peak only when a road passes near it', () => {
  expect(findRows('Roadside Peak')).toHaveLength(1);
  expect(findRows('Remote Peak')).toEqual([]);
});

test('skips footpaths', () => {
  expect(findRows('Footpath')).toEqual([]);
});

test('imports no cameras', async () => {
  expect(findRows('Camera')).toEqual([]);
  expect(await server.context.database.$count(cameras)).toBe(0);
});
