import { expect, test } from 'vitest';
import { guessFileType, isOnSite } from './links';

test.each([
  ['https://example.org/other', true],
  ['http://learn.example.org:8080/?a=1', true],
  ['https://notexample.org/', false],
  ['https://example.org.other.example/', false],
  ['https://example.org@other.example/', false],
  ['https://other.example\\.example.org/', false],
  ['https://other.example/?example.org', false],
  ['intent://example.org/', false],
])('%s on the site of www.example.org: %s', (url, expected) => {
  expect(isOnSite(url, 'https://www.Example.org/guide')).toBe(expected);
});

test.each([
  ['https://example.org/a.PDF?download=1', 'pdf'],
  ['https://example.org/?file=a.pdf', 'link'],
  ['https://www.youtube.com/watch?v=1', 'video'],
])('%s is taken for a %s', (url, expected) => {
  expect(guessFileType(url)).toBe(expected);
});
