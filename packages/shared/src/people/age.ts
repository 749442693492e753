import { dayAt, lastTimeZone } from '../time/days';

/** Only the month of birth is known, so an age is reached once the birthday's whole month has passed everywhere. */
function firstMonthUnder(age: number, now: number): string {
  const today = dayAt(now, lastTimeZone);
  return `${Number(today.slice(0, 4)) - age}${today.slice(4, 7)}`;
}

export function hasReachedAge(birthMonth: string | null, age: number, now: number): boolean {
  return birthMonth !== null && birthMonth < firstMonthUnder(age, now);
}

/** Whoever was born in this month or later counts as under 18. */
export function minorsBornSince(now: number): string {
  return firstMonthUnder(18, now);
}

export function isMinor(birthMonth: string | null, now: number): boolean {
  return !hasReachedAge(birthMonth, 18, now);
}

export function isOldEnoughToJoin(birthMonth: string, now: number): boolean {
  return hasReachedAge(birthMonth, 13, now);
}
