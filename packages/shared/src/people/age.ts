import { dayAt } from '../time/days';

// The last place where a month ends, so that nobody counts as older than she is.
const latestZone = 'Etc/GMT+12';

/** Only the month of birth is known, so an age is reached once the birthday's whole month has passed. */
export function hasReachedAge(birthMonth: string | null, age: number, now: number): boolean {
  if (birthMonth === null) return false;
  const birthdayMonth = `${Number(birthMonth.slice(0, 4)) + age}${birthMonth.slice(4)}`;
  return dayAt(now, latestZone).slice(0, 7) > birthdayMonth;
}

export function isMinor(birthMonth: string | null, now: number): boolean {
  return !hasReachedAge(birthMonth, 18, now);
}

export function isOldEnoughToJoin(birthMonth: string, now: number): boolean {
  return hasReachedAge(birthMonth, 13, now);
}
