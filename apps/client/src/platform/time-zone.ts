import { dayAt } from '@finlit/shared/time/days';

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The calendar day where she is: today's, or that of a moment. */
export function deviceDay(moment: number | string = Date.now()): string {
  return dayAt(moment, deviceTimeZone());
}
