import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string | undefined;
  notes: string;
}

/** Opens the system's own "new event" form, which needs no permission. False where there is none to open. */
export async function openCalendarForm(entry: CalendarEntry): Promise<boolean> {
  try {
    await createEventInCalendarAsync(entry);
    return true;
  } catch {
    // Before iOS 17 the form wants access to the whole calendar, and an Android phone may have no calendar app.
    return false;
  }
}
