import { DateTime } from 'luxon';

/** The moment at which clocks in a zone show `time` (HH:mm) on `day`. */
export function momentAt(day: string, time: string, timeZone: string): number {
  return DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).toMillis();
}

export function wallClockAt(moment: number | string, timeZone: string): { day: string; time: string } {
  const local = DateTime.fromJSDate(new Date(moment), { zone: timeZone }).setLocale('en-US');
  return { day: local.toFormat('yyyy-MM-dd'), time: local.toFormat('HH:mm') };
}
