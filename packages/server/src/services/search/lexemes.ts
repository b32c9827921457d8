// The lexemes of the search index. Each word is stored under several scopes,
// so that a prefix scan reads the matches of one scope, not of the whole region.
//
//   _high  u173_high  !_high  #12_high   a word of the name, in each scope
//   ~oakham  u173~oakham                 a word of the locality or postcode
//   =high-street                         the whole name, in any word order
//   @u173  @u17                          the geohash cells of the position

import { encodeGeohash, type LatLng } from '@highbeam/shared';
import { listDistinctWords } from './searchText';

export const GLOBAL_SCOPE = '';
/** Holds the places that rank well from far away, such as towns and airports. */
export const MAJOR_SCOPE = '!';
export const LOCAL_CELL_LENGTH = 4;
export const REGIONAL_CELL_LENGTH = 3;

const MIN_MAJOR_IMPORTANCE = 30;

export interface IndexedPlace extends LatLng {
  importance: number;
  spellings: readonly string[];
  localityWords: readonly string[];
  /** Empty unless the place is an address. */
  houseNumbers: readonly string[];
}

/** An address is in no other scope, so only a query with its number finds it. */
export function getAddressScope(houseNumber: string): string {
  return `#${houseNumber}`;
}

export function buildNameLexeme(scope: string, word: string): string {
  return `${scope}_${word}`;
}

export function buildLocalityLexeme(scope: string, word: string): string {
  return `${scope}~${word}`;
}

export function buildWholeNameLexeme(words: readonly string[]): string {
  return `=${words.toSorted().join('-')}`;
}

export function buildCellLexeme(cell: string): string {
  return `@${cell}`;
}

function listScopes(place: IndexedPlace, cell: string): string[] {
  if (place.houseNumbers.length > 0) {
    return place.houseNumbers.map(getAddressScope);
  }
  return place.importance >= MIN_MAJOR_IMPORTANCE
    ? [GLOBAL_SCOPE, cell, MAJOR_SCOPE]
    : [GLOBAL_SCOPE, cell];
}

export function listLexemes(place: IndexedPlace): string[] {
  const cell = encodeGeohash(place, LOCAL_CELL_LENGTH);
  const nameWords = listDistinctWords(place.spellings);
  const lexemes = [
    buildCellLexeme(cell),
    buildCellLexeme(cell.slice(0, REGIONAL_CELL_LENGTH)),
  ];
  for (const spelling of place.spellings) {
    lexemes.push(buildWholeNameLexeme(spelling.split(' ')));
  }
  for (const scope of listScopes(place, cell)) {
    for (const word of nameWords) lexemes.push(buildNameLexeme(scope, word));
    for (const word of place.localityWords) {
      lexemes.push(buildLocalityLexeme(scope, word));
    }
  }
  return lexemes;
}
