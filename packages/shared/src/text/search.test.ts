import { expect, test } from 'vitest';
import { matchesText, toNameKey } from './search';

test.each([
  ["St. Mary's Academy", ['St. Mary’s', 'st marys', 'saint mary', 'academy st', 'Sain']],
  ['Saint Mary’s Academy', ["St. Mary's", 'st mary']],
  ['P.S. 123', ['ps 123', 'P.S.123']],
  [
    'Ana Núñez-O’Brien ana.n+club@school.org',
    ['nunez', "o'brien", 'obrien', 'brien', 'ana.n', '@school.org', 'ANA.N+club@sch'],
  ],
  ['Łucja Søndergaard', ['lucja sondergaard']],
  ['王小明', ['小明', '王']],
  ['Stocks & bonds 100%', ['stocks and bonds', '100%']],
])('%s is found', (text, searches) => {
  expect(searches.filter((search) => !matchesText(text, search))).toEqual([]);
});

test.each(['art', '%', '_', 'start west east'])('"Start West" is not found by %s', (search) => {
  expect(matchesText('Start West', search)).toBe(false);
});

test('spellings of one name share a key, and other names do not', () => {
  expect(toNameKey(' Saint  Marys ')).toBe(toNameKey('St. Mary’s'));
  expect(new Set(['C++ intern', 'C# intern', 'C intern', '!', '?'].map(toNameKey)).size).toBe(5);
});
