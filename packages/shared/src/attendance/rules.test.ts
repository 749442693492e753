import { expect, test } from 'vitest';
import { hour, minute, second } from '../time/units';
import { attendancePercent, timeOfMark } from './rules';

const now = 1000 * hour;

test.each([
  ['a right clock is believed', now - hour, now - second, null, now - hour],
  ['a fast clock is set back', now + 4 * hour, now + 5 * hour, null, now - hour],
  ['a slow clock is set forward', now - 9 * hour, now - 8 * hour, null, now - hour],
  ['no mark comes from the future', now + hour, now, null, now],
  ['a correction follows what it corrects', now - minute, now, now - second, now - second + 1],
  ['a correction cannot claim the future', now, now, now + hour, now + 1],
])('%s', (_, tappedAt, sentAt, replacesMarkAt, expected) => {
  expect(timeOfMark({ tappedAt, sentAt, replacesMarkAt, now })).toBe(expected);
});

test('a rate is never rounded up to a threshold', () => {
  expect(attendancePercent({ attended: 2, counted: 3 })).toBe(66);
  expect(attendancePercent({ attended: 0, counted: 0 })).toBeNull();
});
