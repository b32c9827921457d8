import { movePoint, searchQuerySchema } from '@highbeam/shared';
import fc from 'fast-check';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  createExtractBuilder,
  importPlaces,
  requestPlaces,
} from '../../../test/regionFixtures';
import { startTestServer } from '../../../test/testServer';
import { MAX_ROWS_PER_SCAN } from '../../services/search/indexScans';

const OAKHAM = { lat: 52.67, lng: -0.73 };
const UPPINGHAM = { lat: 52.59, lng: -0.72 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const BAKERY_COUNT = MAX_ROWS_PER_SCAN + 200;

const getBakeryPosition = index => ({ lat: 35 + index / 100, lng: -100 });

function buildExtract() {
  const extract = createExtractBuilder();
  const addTown = (name, position, tags = {}) =>
    extract.addNode(position, { place: 'town', name, ...tags });
  const addAddress = (position, street, number, tags = {}) =>
    extract.addNode(position, {
      'addr:street': street,
      'addr:housenumber': number,
      ...tags,
    });

  addTown('Oakham', OAKHAM);
  addTown('Uppingham', UPPINGHAM);
  addTown('Berlin', BERLIN);
  addTown('Sant Julià de Lòria', { lat: 42.466, lng: 1.492 });
  addTown('Ordino', { lat: 42.556, lng: 1.533 });
  addTown('München', { lat: 48.14, lng: 11.58 }, { 'name:en': 'Munich' });
  addTown('Tromsø', { lat: 69.65, lng: 18.96 });
  addTown('Łódź', { lat: 51.77, lng: 19.46 });
  addTown('Βόλος', { lat: 39.36, lng: 22.94 });
  addTown('Київ', { lat: 50.45, lng: 30.52 });
  addTown('Bern', { lat: 46.95, lng: 7.45 });
  addTown('Paris', { lat: 48.86, lng: 2.35 }, { place: 'city' });
  addTown('Paris', { lat: 33.66, lng: -95.56 });

  extract.addStreet(movePoint(OAKHAM, 0, 100), { name: 'High Street' });
  extract.addStreet(movePoint(OAKHAM, 0, 300), { name: "St Mary's Road" });
  extract.addStreet(movePoint(OAKHAM, 0, 500), { name: 'Uppingham Road' });
  extract.addStreet(movePoint(OAKHAM, 0, 700), { ref: 'A606' });
  extract.addStreet(UPPINGHAM, { name: 'High Street' });
  extract.addStreet(BERLIN, { name: 'Hauptstraße' });
  extract.addNode(OAKHAM, { amenity: 'pub', name: 'Fox & Hounds' });
  extract.addNode(OAKHAM, { office: 'company', name: 'Rutland Radio' });
  addAddress(OAKHAM, 'High Street', '12', { 'addr:postcode': 'LE15 6AL' });
  addAddress(OAKHAM, 'High Street', '12A');
  addAddress(OAKHAM, 'High Street', '120');
  addAddress(BERLIN, 'Hauptstraße', '7');

  for (let index = 0; index < BAKERY_COUNT; index += 1) {
    extract.addNode(getBakeryPosition(index), {
      shop: 'bakery',
      name: 'Crumb Bakery',
    });
  }
  for (const lng of [-179.9, 175]) {
    extract.addNode({ lat: -17, lng }, { shop: 'kiosk', name: 'Date Kiosk' });
  }
  return extract;
}

let server;

beforeAll(async () => {
  server = await startTestServer();
  await importPlaces(server.databaseUrl, buildExtract());
});

afterAll(() => server.close());

async function findFirstPlace(text, near?) {
  const [place] = await requestPlaces(server.url, text, near);
  return place;
}

describe('matching', () => {
  test.each([
    ['a prefix', 'ord', 'Ordino'],
    ['a prefix of each word', 'upp ro', 'Uppingham Road'],
    ['no accents', 'sant julia', 'Sant Julià de Lòria'],
    ['upper case', 'SANT JULIÀ', 'Sant Julià de Lòria'],
    ['decomposed accents', 'Julià'.normalize('NFD'), 'Sant Julià de Lòria'],
    ['another word order', 'loria julia sant', 'Sant Julià de Lòria'],
    ['stray punctuation', ' sant-julia,\t de. ', 'Sant Julià de Lòria'],
    ['ss for ß', 'HAUPTSTRASSE', 'Hauptstraße'],
    ['o for ø', 'tromso', 'Tromsø'],
    ['l for ł', 'lodz', 'Łódź'],
    ['ue for ü', 'muen', 'München'],
    ['upper-case Greek', 'ΒΟΛΟΣ', 'Βόλος'],
    ['transliterated Greek', 'volos', 'Βόλος'],
    ['upper-case Cyrillic', 'КИЇВ', 'Київ'],
    ['the English name', 'munich', 'München'],
    ['no apostrophe', 'st marys road', "St Mary's Road"],
    ['a curly apostrophe', 'St. Mary’s', "St Mary's Road"],
    ['other abbreviations', 'saint marys rd', "St Mary's Road"],
    ['an article and "and" for &', 'the fox and hounds', 'Fox & Hounds'],
    ['a road number', 'a 606', 'A606'],
    ['a missing letter', 'ordno', 'Ordino'],
    ['an extra letter', 'orddino', 'Ordino'],
    ['a wrong first letter', 'prdino', 'Ordino'],
    ['swapped letters', 'odrino', 'Ordino'],
    ['a typo in an unfinished word', 'uppimgh', 'Uppingham'],
    ['a missing space', 'highstreet', 'High Street'],
    ['a letter in place of a space', 'highbstreet', 'High Street'],
    ['a misplaced space', 'hig hstreet', 'High Street'],
    ['an extra space', 'haupt strasse', 'Hauptstraße'],
    ['the number first', '7 hauptstr', 'Hauptstraße 7'],
    ['the number last', 'high street 12', '12 High Street'],
    ['a number with a letter', '12a high street', '12A High Street'],
    ['a number and a typo', '120 hihg street', '120 High Street'],
    ['a full address', '12 High St, Oakham, LE15 6AL, UK', '12 High Street'],
    ['a county', 'Oakham, Rutland', 'Oakham'],
    [
      'a county inside an address',
      '12 High St Oakham Leics LE15 6AL',
      '12 High Street',
    ],
    ['its kind', 'fox and hounds pub', 'Fox & Hounds'],
    ['a number that is not mapped', '99 high street', 'High Street'],
  ])('finds a place typed with %s', async (_description, text, name) => {
    expect(await findFirstPlace(text)).toMatchObject({ name });
  });

  test('returns the name, locality, country and position', async () => {
    expect(await requestPlaces(server.url, 'hounds')).toEqual([
      {
        id: expect.any(String),
        name: 'Fox & Hounds',
        locality: 'Oakham',
        country: 'United Kingdom',
        ...OAKHAM,
      },
    ]);
  });

  test('names a country that is not covered', async () => {
    expect((await findFirstPlace('bern')).country).toBe('Switzerland');
  });

  test('lists no addresses for a street name alone', async () => {
    const places = await requestPlaces(server.url, 'high street');
    expect(places.map(place => place.name)).toEqual([
      'High Street',
      'High Street',
    ]);
  });

  test.each(['qqqzzz', '!!!', '🚗🚗🚗'])('finds nothing for %s', async text => {
    expect(await requestPlaces(server.url, text)).toEqual([]);
  });
});

describe('ranking', () => {
  test.each([
    ['Oakham', OAKHAM],
    ['Uppingham', UPPINGHAM],
  ])('puts the nearest namesake first in %s', async (locality, near) => {
    expect(await findFirstPlace('high st', near)).toMatchObject({ locality });
  });

  test.each(['high street uppingham', 'high street in uppingham'])(
    'prefers the town in %j to the nearest one',
    async text => {
      const place = await findFirstPlace(text, OAKHAM);
      expect(place.locality).toBe('Uppingham');
    }
  );

  test('puts a town before a nearer street named after it', async () => {
    expect((await findFirstPlace('upping', OAKHAM)).name).toBe('Uppingham');
  });

  test('puts a city before a town of the same name', async () => {
    expect((await findFirstPlace('paris')).country).toBe('France');
  });

  test.each(['Paris, United States', 'Paris, Texas, USA'])(
    'keeps to the country in %j',
    async text => {
      const places = await requestPlaces(server.url, text);
      expect(places.map(place => place.country)).toEqual(['United States']);
    }
  );

  test.each([0, BAKERY_COUNT - 1])(
    'finds the nearest of more namesakes than one scan reads (index %i)',
    async index => {
      const near = getBakeryPosition(index);
      expect((await findFirstPlace('cru', near)).lat).toBeCloseTo(near.lat, 5);
    }
  );

  test('finds a common name when none is nearby', async () => {
    expect(await requestPlaces(server.url, 'cru', OAKHAM)).toHaveLength(10);
  });

  test('measures distance across the 180th meridian', async () => {
    const place = await findFirstPlace('date kiosk', { lat: -17, lng: 179.9 });
    expect(place.lng).toBe(-179.9);
  });
});

describe('input', () => {
  test.each([
    "ordino':* & !(",
    'ordino\\',
    '%ordino_',
    'ordino\0',
    '"ordino" <-> |',
  ])('treats the operators in %j as punctuation', async text => {
    expect((await findFirstPlace(text)).name).toBe('Ordino');
  });

  test('answers any text at any position with 200', async () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 4 }),
      fc.constantFrom('high', 'st', '12', 'a', 'the', 'uk', 'crumb', 'okham')
    );
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(word, { maxLength: 6 }),
        position,
        async (words, near) => {
          await requestPlaces(server.url, `${words.join(' ')}...`, near);
        }
      ),
      { seed: 5, numRuns: 150 }
    );
  });

  test.each([
    ['', 'q'],
    ['q=+ab+', 'q'],
    [`q=${'a'.repeat(201)}`, 'q'],
    ['q=abc&q=def', 'q'],
    ['q=abc&near=52', 'near'],
    ['q=abc&near=,', 'near'],
    ['q=abc&near=91,0', 'near'],
  ])('refuses ?%s and names %s', async (query, field) => {
    const { body } = await request(server.url)
      .get(`/search?${query}`)
      .expect(400);
    expect(body).toMatchObject({ code: 'invalid', field });
  });

  test('rounds near to two decimals', () => {
    const { near } = searchQuerySchema.parse({
      q: 'abc',
      near: ' 52.67891, -0.73123',
    });
    expect(near).toEqual({ lat: 52.68, lng: -0.73 });
  });

  test('logs neither the text nor the position', async () => {
    server.logLines.length = 0;
    await requestPlaces(server.url, 'uppingham', OAKHAM);
    await expect.poll(() => server.logLines.join()).toContain('/search');
    expect(server.logLines.join()).not.toMatch(/uppingham|52\.67|-0\.73/);
  });
});
