import type { Program } from './records';

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

const formats = new Map<string, Intl.DateTimeFormat>();

/** "2026-09-15 15:30" */
export function clockAt(instant: number, timeZone: string): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formats.set(timeZone, format);
  return format.format(instant);
}

export function dayAt(instant: number, zone: string): string {
  return clockAt(instant, zone).slice(0, 10);
}

/** The instant at which a zone's clocks read "2026-09-15 15:30". The second pass allows for a change of clocks. */
export function instantOf(clock: string, zone: string): number {
  const asUtc = (text: string): number => Date.parse(`${text.replace(' ', 'T')}Z`);
  const correct = (guess: number): number => guess + asUtc(clock) - asUtc(clockAt(guess, zone));
  return correct(correct(asUtc(clock)));
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * day).toISOString().slice(0, 10);
}

const midnights = new Map<string, number>();

/** A program ends when its last day does, in its school's zone. */
export function endOf({ endDate, school }: Program): number {
  const key = `${endDate} ${school.zone}`;
  const end = midnights.get(key) ?? instantOf(`${addDays(endDate, 1)} 00:00`, school.zone);
  midnights.set(key, end);
  return end;
}
