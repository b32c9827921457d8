// Removes links from notes, without mistaking run-on sentences for domains.
//
// On running text, linkify-it skips links that touch a word, an emoji or some
// punctuation, so candidates are found here and it judges only their hosts.

import { LinkifyIt } from 'linkify-it';
import topLevelDomains from 'tlds' with { type: 'json' };

const linkify = new LinkifyIt({
  fuzzyLink: true,
  fuzzyIP: true,
  tlds: topLevelDomains,
});

const EXPLICIT_URL = /(?:[a-z][a-z\d+]*:\/\/|\bwww\.)\S+/gi;

// Scripts that put no space between words are left out, so that they end a host.
const WORD = String.raw`[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\d]+`;
const HOST = String.raw`(?:${WORD}(?:-+${WORD})*\.)+${WORD}`;
const MAILBOX = String.raw`[\w.+-]+@`;
const PORT_AND_PATH = String.raw`(?::\d+)?(?:/\S*|[?#]\w+=\S*)?`;
const LINK_CANDIDATE = new RegExp(
  `(?:${MAILBOX})?(${HOST})${PORT_AND_PATH}`,
  'gu'
);

/** A full stop before a capitalized word, as in "Slow down.It is icy". */
const SENTENCE_BREAK = /\.(?!(?:Com|Net|Org)$)(?=\p{Lu}\p{Ll}+(?:$|\.\p{Lu}))/u;

/** A full stop before a common word that is also a top-level domain. */
const AMBIGUOUS_FULL_STOP =
  /(?<=(?:^|\s)[\p{L}\d]+)\.(?:at|be|cars?|do|drive|in|is|it|my|new|next|now?|one|so|watch|you)(?=[ '’][\p{L}\d])/giu;

function removeIfLink(candidate: string, host: string): string {
  if (candidate !== host) return linkify.test(host) ? ' ' : candidate;
  return host
    .split(SENTENCE_BREAK)
    .map(part => (linkify.test(part) ? ' ' : part))
    .join('.');
}

/**
 * In "slow down.it is icy" the case gives no hint. A space breaks the link, if
 * it is one, and keeps the words, if it is not.
 */
function separateWords(fullStopAndWord: string): string {
  return SENTENCE_BREAK.test(fullStopAndWord)
    ? fullStopAndWord
    : fullStopAndWord.replace('.', ' ');
}

/** Returns null if nothing remains. The result is never longer than `note`. */
export function stripLinks(note: string): string | null {
  const strippedNote = note
    .replace(EXPLICIT_URL, ' ')
    .replace(AMBIGUOUS_FULL_STOP, separateWords)
    .replace(LINK_CANDIDATE, removeIfLink);
  return strippedNote.replace(/ {2,}/g, ' ').trim() || null;
}
