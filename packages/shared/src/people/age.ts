import { dayAt, lastTimeZone } from '../time/days';

/** Only the month of birth is known, so an age is reached once the birthday's whole month has passed everywhere. */
export function hasReachedAge(birthMonth: string | null, age: number, now: number): boolean {
  if (birthMonth === null) return false;
  const birthdayMonth = `${Number(birthMonth.slice(0, 4)) + age}${birthMonth.slice(4)}`;
  return dayAt(now, lastTimeZone).slice(0, 7) > birthdayMonth;
}

export function isMinor(birthMonth: string | null, now: number): boolean {
  return !hasReachedAge(birthMonth, 18, now);
}

export function isOldEnoughToJoin(birthMonth: string, now: number): boolean {
  return hasReachedAge(birthMonth, 13, now);
}
