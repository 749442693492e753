import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string | undefined;
  notes: string;
}

/** Opens the system's own "new event" form. False where there is none to open. */
export async function openCalendarForm(entry: CalendarEntry): Promise<boolean> {
  try {
    // Before iOS 17 the form needs access to the whole calendar, and does not ask for it.
    if (Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17)
      await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync(entry);
    return true;
  } catch {
    // She may have said no, and an Android phone may have no calendar app.
    return false;
  }
}
