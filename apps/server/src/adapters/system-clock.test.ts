import { hour, second } from '@finlit/shared/time/units';
import { expect, test } from 'vitest';
import { createSystemClock } from './system-clock';

function startComputer() {
  const start = Date.parse('2027-01-11T15:00:00Z');
  const time = { wall: start, running: 0, sinceBoot: hour };
  const warnings = [];
  const clock = createSystemClock(
    { warn: (details) => warnings.push(details) },
    { wall: () => time.wall, running: () => time.running, sinceBoot: () => time.sinceBoot },
  );
  /** Moves these sources on, and gives how far the clock then is from the start. */
  function move(milliseconds: number, sources = Object.keys(time)): number {
    for (const source of sources) time[source] += milliseconds;
    return clock.now() - start;
  }
  return { move, warnings };
}

test.each([8, -8])('a jump of %i hours that lasts three seconds is logged, and otherwise unseen', (hours) => {
  const { move, warnings } = startComputer();
  expect(move(hours * hour, ['wall'])).toBe(0);
  expect(move(3 * second)).toBe(3 * second);
  expect(move(-hours * hour, ['wall'])).toBe(3 * second);
  expect(move(hour)).toBe(hour + 3 * second);
  expect(warnings).toEqual([{ seconds: hours * 3600 }]);
  // The earlier jump is no proof of this one.
  expect(move(hours * hour, ['wall'])).toBe(hour + 3 * second);
});

test('a clock that was set is believed after 30 seconds', () => {
  const { move } = startComputer();
  move(8 * hour, ['wall']);
  expect(move(29 * second)).toBe(29 * second);
  expect(move(second)).toBe(8 * hour + 30 * second);
});

test('a small correction, and the time that the computer slept, count at once', () => {
  const { move, warnings } = startComputer();
  expect(move(2 * second, ['wall'])).toBe(2 * second);
  expect(move(8 * hour, ['wall', 'sinceBoot'])).toBe(8 * hour + 2 * second);
  expect(warnings).toEqual([]);
});
