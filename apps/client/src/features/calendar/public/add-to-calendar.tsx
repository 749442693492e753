import { calendarNotes } from '@finlit/shared/calendar/notes';
import type { ScheduleItem } from '@finlit/shared/schedule/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { requestFile } from '#/api/client';
import { openCalendarForm } from '#/platform/calendar';
import { saveFile } from '#/platform/save-file';
import { Button, type ButtonProps } from '#/ui/button';

async function addToCalendar(item: ScheduleItem): Promise<void> {
  const wasOpened = await openCalendarForm({
    title: item.title,
    startDate: new Date(item.startsAt),
    endDate: new Date(item.endsAt),
    timeZone: item.timeZone,
    location: item.location ?? undefined,
    notes: calendarNotes(item),
  });
  if (wasOpened) return;
  const content = await requestFile('GET /sessions/:id/calendar.ics', { params: { id: item.id } });
  await saveFile({ name: `${item.title.slice(0, 60)}.ics`, mediaType: 'text/calendar', content });
}

export function AddToCalendar({ item, kind }: { item: ScheduleItem; kind: ButtonProps['kind'] }): ReactNode {
  return (
    <Button
      kind={kind}
      icon={CalendarPlus}
      label="Add to calendar"
      onPress={() => addToCalendar(item)}
      needsNetwork={process.env.EXPO_OS === 'web'}
    />
  );
}
