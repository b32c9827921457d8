// Turns features into the rows that the import loads: each gets its locality,
// country and search lexemes.

import {
  encodeGeohash,
  findCountryCode,
  roundCoordinate,
} from '@highbeam/shared';
import { LRUCache } from 'lru-cache';
import type { places } from '../../db/schema';
import { listLexemes } from '../search/lexemes';
import {
  isNumeric,
  listDistinctWords,
  listSpellings,
  splitWords,
} from '../search/searchText';
import { createLocalityFinder } from './localityIndex';
import type { Locality, LocatedFeature } from './scanExtract';

export type PlaceRecord = typeof places.$inferSelect & {
  /** Of the records that share a key, only the most central one is kept. */
  duplicateKey: string;
  /** The words that the record adds to the dictionary. */
  words: string[];
};

const NUMBER_FIRST_COUNTRY_CODES: unknown[] =
  'AU CA FR GB IE LU MT NZ US ZA'.split(' ');
const MAX_NUMBERS_PER_ADDRESS = 8;
const MAX_CACHED_LOCALITIES = 50_000;
/** About 150 m: a shop's node and its building, but not two branches. */
const POI_CELL_LENGTH = 7;
/** About 30 km, which stands in for the locality where there is none. */
const RURAL_CELL_LENGTH = 4;

function formatName(feature: LocatedFeature, countryCode: string | null) {
  const { name, houseNumber } = feature;
  if (!houseNumber) return name;
  return NUMBER_FIRST_COUNTRY_CODES.includes(countryCode)
    ? `${houseNumber} ${name}`
    : `${name} ${houseNumber}`;
}

/** Returns the area in which features of one name and kind are the same place. */
function getDuplicateArea(
  feature: LocatedFeature,
  settlement: Locality | null
): string {
  return feature.kind === 'street'
    ? (settlement?.id ?? encodeGeohash(feature, RURAL_CELL_LENGTH))
    : encodeGeohash(feature, POI_CELL_LENGTH);
}

function getLocalityName(
  { kind, city }: LocatedFeature,
  settlement: Locality | null,
  countryCode: string | null
): string {
  // A British address names its post town, which also serves the villages around it.
  const isCityReliable =
    (kind === 'address' || kind === 'poi') && countryCode !== 'GB';
  return (isCityReliable ? city : undefined) ?? settlement?.name ?? '';
}

/** Skips features whose name has no letter or digit. */
export function* buildPlaceRecords(
  features: Iterable<LocatedFeature>,
  localities: Locality[]
): Generator<PlaceRecord> {
  const findSettlement = createLocalityFinder(
    localities.filter(locality => !locality.isDistrict)
  );
  const findDistrict = createLocalityFinder(
    localities.filter(locality => locality.isDistrict)
  );

  const wordsByLocalityText = new LRUCache<string, string[]>({
    max: MAX_CACHED_LOCALITIES,
    memoMethod: text => listDistinctWords(listSpellings([text])),
  });

  for (const feature of features) {
    const { id, kind, importance } = feature;
    const lat = roundCoordinate(feature.lat);
    const lng = roundCoordinate(feature.lng);
    const countryCode = findCountryCode(feature);
    const name = formatName(feature, countryCode);
    const spellings = listSpellings([name, ...(feature.aliases ?? [])]);
    if (spellings.length === 0) continue;

    const [settlement, district] = [findSettlement, findDistrict].map(find =>
      kind === 'settlement' ? null : find(feature, countryCode)
    );
    const { city, addressParts = [] } = feature;
    const localityWords = wordsByLocalityText.memo(
      [settlement?.name, district?.name, city, ...addressParts].join(' ')
    );
    const houseNumbers = splitWords(feature.houseNumber ?? '')
      .filter(isNumeric)
      .slice(0, MAX_NUMBERS_PER_ADDRESS);
    const lexemes = listLexemes({
      lat,
      lng,
      importance,
      spellings,
      localityWords,
      houseNumbers,
    });

    yield {
      id,
      name,
      locality: getLocalityName(feature, settlement, countryCode),
      countryCode,
      lat,
      lng,
      importance,
      spellings,
      lexemes: lexemes.join(' '),
      duplicateKey: `${getDuplicateArea(feature, settlement)} ${kind} ${spellings[0]}`,
      words: listDistinctWords([...spellings, ...localityWords]),
    };
  }
}
