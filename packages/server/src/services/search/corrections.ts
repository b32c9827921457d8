// Reads a query as mistyped: a wrong, missing, extra or swapped letter in a
// word, or a missing, extra or misplaced space.

import type { Dictionary } from './dictionary';
import {
  listInterpretations,
  splitCountry,
  type Interpretation,
  type Token,
  type WordPattern,
} from './interpretations';
import { isNumeric } from './searchText';

interface Respacing {
  words: string[];
  /** The patterns of the words that the change of spacing produced. */
  addedPatterns: WordPattern[];
}

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const TYPO_PENALTY = 12;
const SPACING_PENALTY = 8;
/** A shorter word with one edit is a prefix of too many unrelated words. */
const MIN_CORRECTED_PREFIX_LENGTH = 5;
// These bound the work of one search.
const MAX_SUSPECT_WORDS = 8;
const MAX_SUSPECT_LETTERS = 64;
const MAX_CORRECTIONS_PER_WORD = 40;
const MAX_RESPACINGS = 4;

/** Lists the strings at a Damerau-Levenshtein distance of 1 from `word`. */
function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  edits.delete('');
  return [...edits];
}

function listCorrectionPatterns(word: string, isLast: boolean): WordPattern[] {
  return listSingleEdits(word).map(text => ({
    text,
    isPrefix: isLast && text.length >= MIN_CORRECTED_PREFIX_LENGTH,
    isCorrection: true,
  }));
}

/** Lists the queries that add a space to `words[index]`, or drop or move one beside it. */
function listRespacings(words: string[], index: number): Respacing[] {
  const respacings: Respacing[] = [];

  function addRespacing(start: number, count: number, addedWords: string[]) {
    if (addedWords.includes('')) return;
    const respacedWords = words.toSpliced(start, count, ...addedWords);
    const addedPatterns = addedWords.map((text, offset) => ({
      text,
      // Parts of a word are prefixes of almost anything, so they must be whole.
      isPrefix:
        addedWords.length === 1 || start + offset === respacedWords.length - 1,
      isCorrection: false,
    }));
    respacings.push({ words: respacedWords, addedPatterns });
  }

  for (const start of [index - 1, index]) {
    if (start < 0 || start + 1 >= words.length) continue;
    const joined = words[start] + words[start + 1];
    addRespacing(start, 2, [joined]);
    for (const end of [words[start].length - 1, words[start].length + 1]) {
      addRespacing(start, 2, [joined.slice(0, end), joined.slice(end)]);
    }
  }

  const word = words[index];
  // A skipped letter is one that was hit in place of the space bar.
  for (const skipCount of [0, 1]) {
    for (let end = word.length - skipCount - 2; end >= 2; end -= 1) {
      addRespacing(index, 1, [word.slice(0, end), word.slice(end + skipCount)]);
    }
  }
  return respacings;
}

/** Interprets `words` with each token mapped, at an extra penalty. */
function reinterpretWords(
  words: string[],
  extraPenalty: number,
  mapToken: (token: Token) => Token
): Interpretation[] {
  return listInterpretations(words).map(interpretation => ({
    ...interpretation,
    tokens: interpretation.tokens.map(mapToken),
    penalty: interpretation.penalty + extraPenalty,
  }));
}

async function correctSpacing(
  words: string[],
  suspectWords: string[],
  { loadCounts, countPlaces }: Dictionary
): Promise<Interpretation[]> {
  const respacingsByText = new Map(
    suspectWords
      .flatMap(word => listRespacings(words, words.indexOf(word)))
      .map(respacing => [respacing.words.join(' '), respacing])
  );
  const respacings = [...respacingsByText.values()];
  await loadCounts(respacings.flatMap(respacing => respacing.addedPatterns));
  return respacings
    .filter(({ addedPatterns }) =>
      addedPatterns.every(pattern => countPlaces(pattern) > 0)
    )
    .slice(0, MAX_RESPACINGS)
    .flatMap(({ words: respacedWords, addedPatterns }) =>
      reinterpretWords(respacedWords, SPACING_PENALTY, ([typed, ...others]) => [
        addedPatterns.find(({ text }) => text === typed.text) ?? typed,
        ...others,
      ])
    );
}

/** Each of `wordGroups` is a set of words that are corrected together. */
async function correctLetters(
  words: string[],
  wordGroups: string[][],
  { loadCounts, countPlaces }: Dictionary
): Promise<Interpretation[]> {
  const patternsByWord = new Map(
    wordGroups
      .flat()
      .map(word => [word, listCorrectionPatterns(word, word === words.at(-1))])
  );
  await loadCounts([...patternsByWord.values()].flat());

  const listCorrections = (word: string) =>
    (patternsByWord.get(word) ?? [])
      .filter(pattern => countPlaces(pattern) > 0)
      .sort((first, second) => countPlaces(second) - countPlaces(first))
      .slice(0, MAX_CORRECTIONS_PER_WORD);
  return wordGroups.flatMap(group =>
    reinterpretWords(words, TYPO_PENALTY, token =>
      group.includes(token[0].text)
        ? [...token, ...listCorrections(token[0].text)]
        : token
    )
  );
}

/**
 * Corrects every word that matches no place or, when there is none, one word at
 * a time. `dictionary` must already hold the count of each word as a prefix.
 */
export async function listCorrectedInterpretations(
  words: string[],
  dictionary: Dictionary
): Promise<Interpretation[]> {
  const { placeWords } = splitCountry(words);
  const alphabeticWords = [...new Set(placeWords)].filter(
    word => !isNumeric(word)
  );
  const unknownWords = alphabeticWords.filter(
    text => dictionary.countPlaces({ text, isPrefix: true }) === 0
  );
  const wordGroups =
    unknownWords.length > 0
      ? [unknownWords]
      : alphabeticWords.map(word => [word]);
  const suspectWords = wordGroups.flat();
  if (
    suspectWords.length > MAX_SUSPECT_WORDS ||
    suspectWords.join('').length > MAX_SUSPECT_LETTERS
  ) {
    return [];
  }
  return [
    ...(await correctLetters(words, wordGroups, dictionary)),
    ...(await correctSpacing(words, suspectWords, dictionary)),
  ];
}
