import type { ScheduleItem } from '../schedule/contract';

type Described = Pick<ScheduleItem, 'description' | 'videoUrl'>;

/** The notes of a calendar entry. The video link goes here because Android ignores an entry's own link. */
export function calendarNotes({ description, videoUrl }: Described): string {
  return [description, videoUrl && `Join by video: ${videoUrl}`].filter(Boolean).join('\n\n');
}
