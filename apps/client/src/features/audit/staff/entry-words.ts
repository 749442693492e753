import type { AuditEntry } from '@finlit/shared/audit/contract';
import { dayAt } from '@finlit/shared/time/days';
import { formatDay, formatTime } from '@finlit/shared/time/format';
import { deviceTimeZone } from '#/platform/time-zone';

export function actorOf({ actorName }: AuditEntry): string {
  return actorName ?? 'A deleted account';
}

/** With its year, since the log is read long afterwards. */
export function whenOf({ createdAt }: AuditEntry): string {
  const zone = deviceTimeZone();
  return `${formatDay(dayAt(createdAt, zone), 'medium')}, ${formatTime(createdAt, zone)}`;
}
