// Rules for free text that a user types: its length and permitted characters.

import { countGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Matches lone surrogates and control characters other than tab and line feed. */
const UNPRINTABLE_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Counts grapheme clusters. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Also bounds the code units, since one cluster can hold any number of marks. */
export function fitsLength(text: string, maxCharacterCount: number): boolean {
  return (
    text.length <= maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER &&
    countCharacters(text) <= maxCharacterCount
  );
}

export function isPrintable(text: string): boolean {
  return !UNPRINTABLE_PATTERN.test(text);
}
