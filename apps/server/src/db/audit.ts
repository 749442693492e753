import { contract } from '@finlit/shared/api/contract';
import type { RouteKey } from '@finlit/shared/api/types';
import { newId } from './tokens';
import type { Work } from './transact';
import { inBatches } from './values';

export interface AuditNote {
  actorId: string;
  route: RouteKey;
  targetId?: string;
  /** A few words, such as "approved" or "120 rows". Never a person's details. */
  detail?: string | null;
}

/** The last step of a staff member's change. The entry is also filed under whatever the change touched. */
export async function writeAuditEntry({ tx, now, effects }: Work, note: AuditNote): Promise<void> {
  const id = newId();
  await tx
    .insertInto('auditEntries')
    .values({
      id,
      actorId: note.actorId,
      route: note.route,
      action: contract[note.route].summary,
      targetId: note.targetId?.slice(0, 64),
      detail: note.detail?.slice(0, 400),
      createdAt: now,
    })
    .execute();
  const subjects = [...effects.touchedIds]
    .filter((subjectId) => subjectId !== note.targetId)
    .map((subjectId) => ({ subjectId, entryId: id }));
  for (const batch of inBatches(subjects, 2000)) await tx.insertInto('auditSubjects').values(batch).execute();
}
