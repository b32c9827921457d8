import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listSpellings, splitWords } from '../searchText';

const europeanText = fc.string({
  unit: fc.constantFrom(...'aeszéàßøłđæșő άηςσΐйїёщ-’·1'),
});

test('any text becomes words of only letters or only digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text =>
      splitWords(text).every(word => /^([a-z]+|[0-9]+)$/.test(word))
    ),
    { seed: 1, numRuns: 500 }
  );
});

test.each([
  ['case', text => text.toUpperCase()],
  ['Unicode normal form', text => text.normalize('NFD')],
  ['accents', text => text.normalize('NFD').replace(/\p{M}/gu, '')],
])('words do not depend on %s', (_description, transform) => {
  fc.assert(
    fc.property(europeanText, text => {
      expect(splitWords(transform(text))).toEqual(splitWords(text));
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('an apostrophe gives a joined and a separated spelling', () => {
  expect(listSpellings(["l'Aldosa"])).toEqual(['laldosa', 'l aldosa']);
});
