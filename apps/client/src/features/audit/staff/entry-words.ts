import type { AuditEntry } from '@finlit/shared/audit/contract';
import { formatWhen } from '#/features/safeguarding/format-when';

export function actorOf({ actorName }: AuditEntry): string {
  return actorName ?? 'A deleted account';
}

/** With its year, since the log is read long afterwards. */
export function whenOf({ createdAt }: AuditEntry): string {
  return formatWhen(createdAt);
}
