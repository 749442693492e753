import fc from 'fast-check';
import { expect, test } from 'vitest';
import { day, hour, minute } from '../time/units';
import { dueReminderOffset, formatTimeLeft } from './rules';

test('a reminder is never early, never after the start, never for a threshold before the start was set, and always the latest', () => {
  const moment = fc.integer({ min: 0, max: 100 }).map((halfHours) => halfHours * 30 * minute);
  fc.assert(
    fc.property(moment, moment, moment, (startsAt, scheduledAt, now) => {
      const latest = Math.max(...[startsAt - day, startsAt - hour].filter((threshold) => threshold <= now));
      const isDue = now < startsAt && latest >= scheduledAt;
      expect(dueReminderOffset({ startsAt, scheduledAt }, now)).toBe(isDue ? startsAt - latest : null);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [5000, '1 minute'],
  [40 * minute, '40 minutes'],
  [hour - 9000, '1 hour'],
  [80 * minute, '1 hour 20 minutes'],
  [day - 9000, '24 hours'],
])('%d milliseconds read as %s', (left, words) => {
  expect(formatTimeLeft(left)).toBe(words);
});
