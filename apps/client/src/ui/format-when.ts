import { formatDay, formatTime } from '@finlit/shared/time/format';
import { deviceDay, deviceTimeZone } from '#/platform/time-zone';

/** "Oct 6, 2026". For records that are read years later, so the year is always there. */
export function formatDayOf(instant: string): string {
  return formatDay(deviceDay(instant), 'medium');
}

/** "Oct 6, 2026, 3:30 PM" */
export function formatWhen(instant: string): string {
  return `${formatDayOf(instant)}, ${formatTime(instant, deviceTimeZone())}`;
}
