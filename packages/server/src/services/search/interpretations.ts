// Turns the words of a query into its possible readings: a name, an address,
// or either of them followed by a country.

import { COUNTRY_NAMES, MIN_SEARCH_LENGTH } from '@highbeam/shared';
import { isNumeric, splitWords } from './searchText';

export interface WordPattern {
  text: string;
  isPrefix: boolean;
  isCorrection: boolean;
}

/** The alternatives for one word of the query. The first is the word as typed. */
export type Token = WordPattern[];

export interface Interpretation {
  /** A place must match every token, and at least one by its name. */
  tokens: Token[];
  /** When set, only addresses with this number match. */
  houseNumber: string | null;
  /** When set, only places in this country match. */
  countryCode: string | null;
  /** Subtracted from the score of each match. */
  penalty: number;
}

const OMITTED_WORD_PENALTY = 6;
/** Ranks a street below its own addresses, and above far-away ones. */
const OMITTED_NUMBER_PENALTY = 18;
const MAX_TRUNCATED_WORD_COUNT = 6;
const MAX_HOUSE_NUMBER_CANDIDATES = 2;
const MIN_STREET_WORD_LENGTH = 3;
const OPTIONAL_WORDS = ['the', 'and', 'und', 'et', 'in'];

// Each abbreviation matches its full words, and each full word its abbreviation.
const ABBREVIATIONS = Object.entries({
  st: ['street', 'saint', 'sankt', 'sant', 'sint'],
  ste: ['sainte'],
  rd: ['road'],
  ln: ['lane'],
  ct: ['court'],
  ave: ['avenue'],
  avda: ['avenida', 'avinguda'],
  bd: ['boulevard'],
  blvd: ['boulevard'],
  hwy: ['highway'],
  pkwy: ['parkway'],
  mt: ['mount'],
  ft: ['fort'],
  hbf: ['hauptbahnhof'],
});

const COUNTRY_SUFFIXES = [
  // The first match wins, and these two end in another country's name.
  ['GB', 'Northern Ireland'],
  ['US', 'New Mexico'],
  ...Object.entries(COUNTRY_NAMES),
  ['GB', 'UK'],
  ['GB', 'England'],
  ['GB', 'Scotland'],
  ['US', 'USA'],
].map(([code, name]) => ({ code, words: splitWords(name) }));

function createToken(word: string, isLast: boolean): Token {
  const synonyms = ABBREVIATIONS.flatMap(([abbreviation, fullWords]) => {
    if (word === abbreviation) return fullWords;
    return fullWords.includes(word) ? [abbreviation] : [];
  });
  return [
    { text: word, isPrefix: isLast || !isNumeric(word), isCorrection: false },
    ...synonyms.map(text => ({ text, isPrefix: false, isCorrection: false })),
  ];
}

function createInterpretation(
  words: string[],
  penalty: number,
  houseNumber: string | null = null
): Interpretation {
  const tokens = words.map((word, index) =>
    createToken(word, index === words.length - 1)
  );
  return { tokens, houseNumber, countryCode: null, penalty };
}

/** "12a High Street" falls back to "12 High Street", then to the street. */
function interpretAsAddress(words: string[]): Interpretation[] {
  const numbers = words.filter(isNumeric).slice(0, MAX_HOUSE_NUMBER_CANDIDATES);
  const unsuffixedWords = words.filter(
    (word, index) =>
      !(/^[a-z]$/.test(word) && isNumeric(words[index - 1] ?? ''))
  );
  const streetWords = unsuffixedWords.filter(word => !isNumeric(word));
  if (!streetWords.some(word => word.length >= MIN_STREET_WORD_LENGTH)) {
    return [];
  }
  return numbers.flatMap(number => [
    createInterpretation(words, 0, number),
    createInterpretation(
      [number, ...streetWords],
      OMITTED_WORD_PENALTY,
      number
    ),
    createInterpretation(
      unsuffixedWords.toSpliced(unsuffixedWords.indexOf(number), 1),
      OMITTED_NUMBER_PENALTY
    ),
    createInterpretation(streetWords, OMITTED_NUMBER_PENALTY),
  ]);
}

function interpretAsPlace(words: string[]): Interpretation[] {
  const requiredWords = words.filter(
    (word, index) =>
      index === words.length - 1 || !OPTIONAL_WORDS.includes(word)
  );
  return [
    createInterpretation(words, 0),
    createInterpretation(requiredWords, OMITTED_WORD_PENALTY),
    ...interpretAsAddress(words),
  ];
}

/** Separates a trailing country name from the words before it. */
export function splitCountry(words: string[]) {
  const text = words.join(' ');
  const country = COUNTRY_SUFFIXES.find(suffix =>
    text.endsWith(` ${suffix.words.join(' ')}`)
  );
  return {
    placeWords: country ? words.slice(0, -country.words.length) : words,
    countryCode: country?.code ?? null,
  };
}

export function interpretInCountry(
  placeWords: string[],
  countryCode: string | null
): Interpretation[] {
  return interpretAsPlace(placeWords).map(interpretation => ({
    ...interpretation,
    countryCode,
  }));
}

/**
 * Reads `words` without their last word, then without the last two, and so on,
 * because counties, states and kinds of place are not indexed. A trailing
 * country still applies. Returns one group of readings for each length.
 */
export function listTruncatedInterpretations(
  words: string[]
): Interpretation[][] {
  const { placeWords, countryCode } = splitCountry(words);
  return Array.from({ length: MAX_TRUNCATED_WORD_COUNT }, (_, index) =>
    placeWords.slice(0, -1 - index)
  )
    .filter(
      leadingWords =>
        leadingWords.join('').length >= MIN_SEARCH_LENGTH &&
        !leadingWords.every(isNumeric)
    )
    .map(leadingWords => interpretInCountry(leadingWords, countryCode));
}

/** `words` must not be empty. Of equivalent readings, the first is kept. */
export function listInterpretations(words: string[]): Interpretation[] {
  const { placeWords, countryCode } = splitCountry(words);
  const all = [
    ...interpretAsPlace(words),
    ...(countryCode ? interpretInCountry(placeWords, countryCode) : []),
  ];
  const keys = all.map(({ tokens, houseNumber }) =>
    [houseNumber, ...tokens.map(([typed]) => typed.text).sort()].join(' ')
  );
  return all.filter((_, index) => keys.indexOf(keys[index]) === index);
}
