import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stripLinks } from '../links';

test.each([
  'https://example.com/a?b=c#d',
  'HTTP://EXAMPLE.COM',
  'tg://join?invite=abc',
  'www.example.De',
  'example.com',
  'Example.Com',
  'EXAMPLE.COM',
  'shop.Example.co.uk',
  'blitzer.de',
  'bit.ly/3abc',
  'Bit.Ly/3abc',
  'example.xyz:8080/path',
  'example.com/Page.Html',
  'пример.рф',
  '192.0.2.1/page',
  'name@example.com',
])('removes %s', link => {
  expect(stripLinks(`See ${link} today`)).toBe('See today');
});

test.each([
  'Slow down.It is icy',
  'Crash ahead.Drive slowly.Be careful',
  'Icy.No',
  'Achtung.Es ist glatt',
  'Near St.Mary’s at 8.30, about 1.5km on, e.g. lane 2',
  'Limit 50km/h...really',
  'First line\nsecond line',
])('keeps %j', note => {
  expect(stripLinks(note)).toBe(note);
});

test.each([
  ['slow down.it is icy', 'slow down it is icy'],
  ['SLOW DOWN.IT IS ICY', 'SLOW DOWN IT IS ICY'],
  ['see autovelox.it today', 'see autovelox it today'],
])('keeps the words of the ambiguous %j, but no link', (note, expected) => {
  expect(stripLinks(note)).toBe(expected);
});

test.each([
  'See example.xyz.Slow down',
  '(example.com)',
  '"example.com"',
  '詳細はhttps://example.com',
  'info:example.com',
  'icy,example.com',
  'icy...example.com',
  '🚨example.com🚨',
  '_example.com_',
  'example.com/a,example.org',
])('finds the link in %j', note => {
  expect(stripLinks(note) ?? '').not.toContain('example');
});

test('never lengthens a note or leaves a URL in it', () => {
  const fragment = fc.constantFrom(
    'https://',
    'example',
    '.com',
    '.',
    '.It',
    '.it',
    ' ',
    '/',
    'www',
    'é',
    '\n'
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 20 }), note => {
      const strippedNote = stripLinks(note) ?? '';
      expect(strippedNote.length).toBeLessThanOrEqual(note.length);
      expect(strippedNote).not.toMatch(/https:\/\/\S|(^|\s)example\.com(\s|$)/);
    }),
    { seed: 18, numRuns: 2000 }
  );
});
