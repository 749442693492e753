import { expect, test } from 'vitest';
import { isMinor } from './age';

test.each([
  ['2009-05', '2027-05-31T23:00:00-10:00', true],
  ['2009-05', '2027-06-01T12:00:00Z', false],
  [null, '2060-01-01T00:00:00Z', true],
])('born %s, at %s, under 18: %s', (birthMonth, now, expected) => {
  expect(isMinor(birthMonth, Date.parse(now))).toBe(expected);
});
