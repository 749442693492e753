import { countOf } from '../text/counts';
import { addDays, daysBetween } from '../time/days';
import { day, hour, minute } from '../time/units';
import type { SessionKind } from './kinds';

/** A schedule looks back only this far for what is still under way, which keeps its query short. */
export const longestDuration: Record<SessionKind, number> = { session: day, career_event: 31 * day };
export const mostSessionsInSeries = 104;
export const mostVolunteers = 50;

/** How long before the start each reminder is due, nearest first. */
export const reminderOffsets = [hour, 24 * hour] as const;

export function durationProblem(kind: SessionKind, startsAt: number, endsAt: number): string | null {
  if (endsAt <= startsAt) return 'The end must be after the start.';
  if (endsAt - startsAt <= longestDuration[kind]) return null;
  return kind === 'session' ? 'A session can last at most 24 hours.' : 'An event can last at most 31 days.';
}

/** The latest threshold that has been reached, unless it had passed when the start was set. */
export function dueReminderOffset(
  { startsAt, scheduledAt }: { startsAt: number; scheduledAt: number },
  now: number,
): number | null {
  if (now >= startsAt) return null;
  const latest = reminderOffsets.find((offset) => startsAt - offset <= now);
  return latest !== undefined && startsAt - latest >= scheduledAt ? latest : null;
}

/** Someone who joins a session now will be reminded of it. A threshold is served once, to the people it has then. */
export function hasReminderAhead(startsAt: number, now: number): boolean {
  return reminderOffsets.some((offset) => startsAt - offset > now);
}

/** "40 minutes", "1 hour 20 minutes", "24 hours". Further off, people count calendar days: see `formatDaysAhead`. */
export function formatTimeLeft(milliseconds: number): string {
  const minutes = Math.max(1, Math.round(milliseconds / minute));
  if (minutes < 60) return countOf(minutes, 'minute');
  if (minutes < 180 && minutes % 60 > 0)
    return `${countOf(Math.floor(minutes / 60), 'hour')} ${countOf(minutes % 60, 'minute')}`;
  return countOf(Math.round(minutes / 60), 'hour');
}

export interface SeriesPattern {
  firstDate: string;
  lastDate: string;
  everyWeeks?: number;
  skipDates?: readonly string[];
}

export function seriesDays({ firstDate, lastDate, everyWeeks = 1, skipDates = [] }: SeriesPattern): string[] {
  const step = 7 * everyWeeks;
  const length = Math.floor(daysBetween(firstDate, lastDate) / step) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index * step)).filter(
    (date) => !skipDates.includes(date),
  );
}
