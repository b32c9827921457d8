// Removes links from notes, without mistaking run-on sentences for domains.

import { LinkifyIt } from 'linkify-it';
import topLevelDomains from 'tlds' with { type: 'json' };

const linkify = new LinkifyIt({
  fuzzyLink: true,
  fuzzyIP: true,
  tlds: topLevelDomains,
});

/** Covers what linkify-it skips: any scheme, and a URL joined to a word. */
const EXPLICIT_URL = /(?:[a-z][a-z\d+]*:\/\/|\bwww\.)\S+/gi;

/**
 * The position between a full stop and a capitalized word, as in "down.It is".
 * A word that continues as a host name, port or path is not a sentence start.
 */
const SENTENCE_START =
  /(?<=\.)(?!(?:Com|Net|Org)\b)(?=\p{Lu}\p{Ll}+(?![\p{L}\d/-]|[.:?#][\p{Ll}\d]))/u;

/** Words that are also top-level domains, where case gives no hint: "down.it is". */
const AMBIGUOUS_FULL_STOP =
  /(?<=(?:^|\s)[\p{L}\d]+)\.(?=(?:at|be|car|cars|do|drive|in|is|it|my|new|next|no|now|one|so|watch|you) [\p{L}\d])/giu;

function removeBareLinks(sentence: string): string {
  const link = linkify.match(sentence)?.[0];
  if (!link) return sentence;
  return removeBareLinks(
    `${sentence.slice(0, link.index)} ${sentence.slice(link.lastIndex)}`
  );
}

/** Returns null if nothing remains. The result is never longer than `note`. */
export function stripLinks(note: string): string | null {
  const strippedNote = note
    .replace(EXPLICIT_URL, ' ')
    // A space breaks the link, if it is one, and keeps the words, if it is not.
    .replace(AMBIGUOUS_FULL_STOP, ' ')
    .split(SENTENCE_START)
    .map(removeBareLinks)
    .join('');
  return strippedNote.replace(/ {2,}/g, ' ').trim() || null;
}
