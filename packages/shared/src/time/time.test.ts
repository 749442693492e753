import { expect, test } from 'vitest';
import { dayAt, mondayOf } from './days';
import { formatDay, formatDaysAhead, formatMoment, formatZonedTime } from './format';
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

test('a date names its year unless it is this one', () => {
  expect(formatDay('2027-03-01', 'short', '2027-01-05')).toBe('Mar 1');
  expect(formatDay('2028-03-01', 'short', '2027-01-05')).toBe('Mar 1, 2028');
  expect(formatDay('2026-12-29', 'weekday', '2027-01-05')).toBe('Tuesday, December 29, 2026');
  const now = Date.parse('2027-01-05T12:00:00Z');
  expect(formatMoment('2027-01-01T03:00:00Z', 'America/New_York', now)).toBe('Dec 31, 2026, 10:00 PM');
  expect(formatMoment('2027-01-01T03:00:00Z', 'UTC', now)).toBe('Jan 1, 3:00 AM');
});

test.each([
  ['2027-01-05T00:30-05:00', '2027-01-12', 'America/New_York', 'Starts in 7 days'],
  ['2027-01-05T23:30-05:00', '2027-01-12', 'America/New_York', 'Starts in 7 days'],
  ['2027-01-05T23:30-05:00', '2027-01-07', 'America/New_York', 'Starts in 2 days'],
  ['2027-01-05T00:30-05:00', '2027-01-06', 'America/New_York', 'Tomorrow, 3:30 PM'],
  ['2027-01-05T08:00-05:00', '2027-01-05', 'America/New_York', 'Today, 3:30 PM'],
  ['2027-01-05T22:00-08:00', '2027-01-06', 'America/Los_Angeles', 'Tomorrow, 12:30 PM your time'],
  ['2027-03-13T23:30-05:00', '2027-03-15', 'America/New_York', 'Starts in 2 days'],
])('at %s, a New York class on %s, seen from %s, reads "%s"', (now, day, viewerZone, words) => {
  const timeZone = 'America/New_York';
  const startsAt = toInstant(momentAt(day, '15:30', timeZone));
  expect(formatDaysAhead({ startsAt, timeZone }, Date.parse(now), viewerZone)).toBe(words);
});
