// Normalises names and queries to words of [a-z] or [0-9]. No other character
// survives, which is what keeps a user's text inert inside a tsquery.

import anyAscii from 'any-ascii';

// Includes the Catalan middle dot, as in "Col·legi".
const APOSTROPHES = /['’‘ʼ`´·]/g;
const MAX_NORMALIZED_LENGTH = 255;

// How these letters are typed on a keyboard that lacks them.
const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  å: 'aa',
  ø: 'oe',
  đ: 'dj',
};

/** Ignores case, accents, punctuation and script; "A606" gives ["a", "606"]. */
export function splitWords(text: string): string[] {
  const unaccented = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}·]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
  const ascii = anyAscii(unaccented).toLowerCase().replace(APOSTROPHES, '');
  return ascii.slice(0, MAX_NORMALIZED_LENGTH).match(/[a-z]+|\d+/g) ?? [];
}

/** Lists the distinct normalised forms in which `names` may be typed. */
export function listSpellings(names: readonly string[]): string[] {
  const variants = names
    .map(name => name.normalize('NFC').toLowerCase())
    .flatMap(name => [
      name,
      name.replace(APOSTROPHES, ' '),
      name.replace(/[äöüåøđ]/g, letter => DIGRAPHS[letter]),
    ]);
  const spellings = [...new Set(variants)].map(variant =>
    splitWords(variant).join(' ')
  );
  return [...new Set(spellings)].filter(spelling => spelling !== '');
}

export function listDistinctWords(spellings: readonly string[]): string[] {
  return [...new Set(spellings.join(' ').match(/\S+/g))];
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}
