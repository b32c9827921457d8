// Orders candidates by how well the query covers their name and by prominence.

import { getDistanceM } from '@highbeam/shared';
import type { Candidate } from './candidates';
import type { Token } from './interpretations';

export interface RankedPlace extends Candidate {
  score: number;
  /** True when the query has every word of the name, in full. */
  isWholeName: boolean;
}

export const MAX_RESULT_COUNT = 10;

// Weights are in the unit of `importance`, where a street has 20 and a town 44.
const COVERAGE_WEIGHT = 14;
const WHOLE_WORDS_BONUS = 6;
const WHOLE_NAME_BONUS = 12;
const LOCALITY_WORD_PENALTY = 5;
const CORRECTED_WORD_PENALTY = 8;
const ALIAS_PENALTY = 2;
/** Places of one name within this distance are shown as one result. */
const DUPLICATE_RADIUS_M = 250;

/** Returns the first pattern that matches a word, preferring a whole word. */
function matchToken(token: Token, words: string[]) {
  for (const pattern of token) {
    const word = words.includes(pattern.text)
      ? pattern.text
      : words.find(other => pattern.isPrefix && other.startsWith(pattern.text));
    if (word === undefined) continue;
    const isWholeWord = token.some(
      ({ text, isCorrection }) =>
        text === word && isCorrection === pattern.isCorrection
    );
    return { pattern, word, isWholeWord };
  }
  return null;
}

function scoreSpelling(spelling: string, tokens: Token[]) {
  const unmatchedWords = spelling.split(' ');
  const letterCount = unmatchedWords.join('').length;
  let matchedLetterCount = 0;
  let hasOnlyWholeWords = true;
  let penalty = 0;
  for (const token of tokens) {
    const match = matchToken(token, unmatchedWords);
    if (!match) {
      penalty += LOCALITY_WORD_PENALTY;
      continue;
    }
    const { pattern, word, isWholeWord } = match;
    unmatchedWords.splice(unmatchedWords.indexOf(word), 1);
    matchedLetterCount += isWholeWord ? word.length : pattern.text.length;
    hasOnlyWholeWords &&= isWholeWord;
    if (pattern.isCorrection) penalty += CORRECTED_WORD_PENALTY;
  }
  const isWholeName = matchedLetterCount === letterCount;
  const score =
    (COVERAGE_WEIGHT * matchedLetterCount) / letterCount +
    (hasOnlyWholeWords && matchedLetterCount > 0 ? WHOLE_WORDS_BONUS : 0) +
    (isWholeName ? WHOLE_NAME_BONUS : 0) -
    penalty;
  return { score, isWholeName };
}

function scoreCandidate(candidate: Candidate): RankedPlace {
  const { spellings, prominence, interpretation } = candidate;
  // Long words are matched first, so that "s" does not take "street".
  const tokens = interpretation.tokens.toSorted(
    ([first], [second]) => second.text.length - first.text.length
  );
  const best = spellings
    .map((spelling, index) => {
      const { score, isWholeName } = scoreSpelling(spelling, tokens);
      return {
        score: index === 0 ? score : score - ALIAS_PENALTY,
        isWholeName,
      };
    })
    .reduce((first, second) => (second.score > first.score ? second : first));
  return {
    ...candidate,
    score: prominence + best.score - interpretation.penalty,
    isWholeName: best.isWholeName,
  };
}

/** Returns the best distinct places, best first. */
export function rankCandidates(candidates: Candidate[]): RankedPlace[] {
  const scoredPlaces = candidates
    .map(scoreCandidate)
    .sort((first, second) => second.score - first.score);
  const results: RankedPlace[] = [];
  for (const place of scoredPlaces) {
    const isDuplicate = results.some(
      other =>
        other.spellings[0] === place.spellings[0] &&
        getDistanceM(other, place) <= DUPLICATE_RADIUS_M
    );
    if (!isDuplicate) results.push(place);
    if (results.length === MAX_RESULT_COUNT) break;
  }
  return results;
}
