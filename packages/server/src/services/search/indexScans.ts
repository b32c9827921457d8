// Plans the index scans that find the candidates for one interpretation.

import { listTilesAround, type LatLng } from '@highbeam/shared';
import type { Dictionary } from './dictionary';
import type { Interpretation, Token } from './interpretations';
import {
  buildCellLexeme,
  buildLocalityLexeme,
  buildNameLexeme,
  buildWholeNameLexeme,
  getAddressScope,
  GLOBAL_SCOPE,
  LOCAL_CELL_LENGTH,
  MAJOR_SCOPE,
  REGIONAL_CELL_LENGTH,
} from './lexemes';

/** Each stage costs more, and runs only if those before it found too little. */
export const SCAN_STAGES = ['initial', 'regional', 'global'] as const;

type ScanStage = (typeof SCAN_STAGES)[number];

export interface IndexScan {
  interpretation: Interpretation;
  /** The tsquery that the GIN index evaluates. */
  indexQuery: string;
  /** The tsquery, over every token, that each scanned row must also match. */
  filterQuery: string;
  stage: ScanStage;
}

/** A scan stops after this many rows, which are its most important matches. */
export const MAX_ROWS_PER_SCAN = 1000;

const LOCAL_RADIUS_M = 10_000;
const REGIONAL_RADIUS_M = 75_000;
/** Nearer to a pole, those radii span hundreds of cells. */
const MAX_CELL_LATITUDE = 80;
const MAX_INDEXED_TOKENS = 3;
const MIN_INDEXED_WORD_LENGTH = 3;
/** Reading one table row costs about as much as this many index entries. */
const ROW_COST_IN_INDEX_ENTRIES = 20;
/** A penalised reading whose every word is commoner than this is not widened. */
const MAX_PENALIZED_SCAN_ROW_COUNT = 20_000;

const joinAll = (queries: string[]) => `(${queries.join(' & ')})`;
const joinAny = (queries: string[]) => `(${queries.join(' | ')})`;

function buildTokenQuery(
  token: Token,
  scope: string,
  buildLexeme: typeof buildNameLexeme
): string {
  return joinAny(
    token.map(
      ({ text, isPrefix }) =>
        `'${buildLexeme(scope, text)}'${isPrefix ? ':*' : ''}`
    )
  );
}

/** Matches places whose name has any of `tokens`. */
function buildNameQuery(tokens: Token[], scope: string): string {
  return joinAny(
    tokens.map(token => buildTokenQuery(token, scope, buildNameLexeme))
  );
}

/** Matches places whose name and locality together have all of `tokens`. */
function buildWordsQuery(tokens: Token[], scope: string): string {
  return joinAll(
    tokens.map(token =>
      joinAny([
        buildTokenQuery(token, scope, buildNameLexeme),
        buildTokenQuery(token, scope, buildLocalityLexeme),
      ])
    )
  );
}

/** Matches names equal to the typed words, with at most one of them replaced. */
function buildWholeNameQuery(tokens: Token[]): string {
  const typedWords = tokens.map(([typed]) => typed.text);
  const lexemes = tokens.flatMap((token, index) =>
    token.map(({ text }) => buildWholeNameLexeme(typedWords.with(index, text)))
  );
  return joinAny([...new Set(lexemes)].map(lexeme => `'${lexeme}'`));
}

function listCellsAround(near: LatLng | null) {
  if (!near || Math.abs(near.lat) > MAX_CELL_LATITUDE) return null;
  return {
    local: listTilesAround(near, LOCAL_RADIUS_M, LOCAL_CELL_LENGTH),
    regional: listTilesAround(near, REGIONAL_RADIUS_M, REGIONAL_CELL_LENGTH),
  };
}

/** Returns `query` restricted to `cells`, or no query without them. */
function restrictToCells(query: string, cells?: string[]): string[] {
  if (!cells) return [];
  const cellQueries = cells.map(cell => `'${buildCellLexeme(cell)}'`);
  return [joinAll([query, joinAny(cellQueries)])];
}

/** Leaves a common word, such as "street", to the filter when that is cheaper. */
function selectIndexedTokens(tokens: Token[], { countPlaces }: Dictionary) {
  const [rarest, ...others] = tokens.toSorted(
    (first, second) =>
      countPlaces(...first) - countPlaces(...second) ||
      second[0].text.length - first[0].text.length
  );
  const maxRowCount = countPlaces(...rarest);
  const selectiveTokens = others.filter(
    token =>
      token[0].text.length >= MIN_INDEXED_WORD_LENGTH &&
      countPlaces(...token) <= maxRowCount * ROW_COST_IN_INDEX_ENTRIES
  );
  return {
    indexedTokens: [rarest, ...selectiveTokens].slice(0, MAX_INDEXED_TOKENS),
    maxRowCount,
  };
}

export function planIndexScans(
  interpretation: Interpretation,
  near: LatLng | null,
  dictionary: Dictionary
): IndexScan[] {
  const { tokens, houseNumber } = interpretation;
  const { indexedTokens, maxRowCount } = selectIndexedTokens(
    tokens,
    dictionary
  );
  if (maxRowCount === 0) return [];

  const baseScope = houseNumber ? getAddressScope(houseNumber) : GLOBAL_SCOPE;
  const filterQuery = joinAll([
    buildWordsQuery(tokens, baseScope),
    buildNameQuery(tokens, baseScope),
  ]);
  const createScans = (stage: ScanStage, indexQueries: string[]) =>
    indexQueries.map(indexQuery => ({
      interpretation,
      indexQuery,
      filterQuery,
      stage,
    }));
  const buildScopeQuery = (scope: string) =>
    tokens.length === 1
      ? buildNameQuery(tokens, scope)
      : buildWordsQuery(indexedTokens, scope);

  const wholeNameQuery = buildWholeNameQuery(tokens);
  const baseQuery = buildScopeQuery(baseScope);
  if (maxRowCount <= MAX_ROWS_PER_SCAN) {
    return createScans('initial', [wholeNameQuery, baseQuery]);
  }

  const cells = listCellsAround(near);
  const localQueries = houseNumber
    ? restrictToCells(baseQuery, cells?.local)
    : [MAJOR_SCOPE, ...(cells?.local ?? [])].map(buildScopeQuery);
  const initialScans = createScans('initial', [
    ...restrictToCells(wholeNameQuery, cells?.regional),
    wholeNameQuery,
    ...localQueries,
  ]);
  if (
    interpretation.penalty > 0 &&
    maxRowCount > MAX_PENALIZED_SCAN_ROW_COUNT
  ) {
    return initialScans;
  }
  return [
    ...initialScans,
    ...createScans('regional', restrictToCells(baseQuery, cells?.regional)),
    ...createScans('global', [baseQuery]),
  ];
}
