import type { CalendarEntry } from './calendar';

/** A browser has no calendar of its own. */
export async function openCalendarForm(_entry: CalendarEntry): Promise<boolean> {
  return false;
}
