import { expect, test } from 'vitest';
import { dayAt, mondayOf } from './days';
import { formatDay, formatZonedTime } from './format';
import { toInstant } from './units';
import { momentAt, wallClockAt } from './wall-clock';

test('15:30 in New York follows the clock change', () => {
  expect(toInstant(momentAt('2026-10-27', '15:30', 'America/New_York'))).toBe('2026-10-27T19:30:00.000Z');
  expect(toInstant(momentAt('2026-11-03', '15:30', 'America/New_York'))).toBe('2026-11-03T20:30:00.000Z');
  expect(wallClockAt('2026-11-03T20:30:00Z', 'America/New_York')).toEqual({
    day: '2026-11-03',
    time: '15:30',
  });
});

test.each([
  ['America/Chicago', '3:30 PM ET (2:30 PM your time)'],
  ['America/Detroit', '3:30 PM ET'],
  ['Asia/Tokyo', '3:30 PM ET (Wed 4:30 AM your time)'],
])('a New York session seen from %s', (viewerZone, shown) => {
  expect(formatZonedTime('2026-10-27T19:30:00Z', 'America/New_York', viewerZone)).toBe(shown);
});

test('a calendar day is shown as itself', () => {
  expect(formatDay('2026-10-06')).toBe('October 6, 2026');
});

test('the day depends on the zone, and weeks start on Monday', () => {
  expect(dayAt('2027-01-16T07:30:00Z', 'America/Los_Angeles')).toBe('2027-01-15');
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});
