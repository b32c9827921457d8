import path from 'node:path';
import { expect, it } from 'vitest';
import { getDatabaseName, getRegionId } from '../regionId';

it('is the same for a relative and an absolute path', () => {
  expect(getRegionId('maps/malta.osm.pbf', true)).toBe(
    getRegionId(path.resolve('maps/malta.osm.pbf'), true)
  );
});

it('differs for files of one name in different directories', () => {
  expect(getRegionId('north/map.osm.pbf', true)).not.toBe(
    getRegionId('south/map.osm.pbf', true)
  );
});

it('differs between a seeded and an empty region', () => {
  expect(getRegionId('map.osm.pbf', true)).not.toBe(
    getRegionId('map.osm.pbf', false)
  );
});

it('makes a valid database name from any file name', () => {
  const id = getRegionId(`${'Île-de-France '.repeat(9)}.osm.pbf`, false);
  expect(getDatabaseName(id)).toMatch(/^[a-z0-9_]{1,63}$/);
});
