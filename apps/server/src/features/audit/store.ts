import { contract } from '@finlit/shared/api/contract';
import type { PageOf, RouteKey } from '@finlit/shared/api/types';
import type { AuditEntry, AuditFilters } from '@finlit/shared/audit/contract';
import type { PageQuery } from '@finlit/shared/input/fields';
import { toInstant } from '@finlit/shared/time/units';
import { searchWords } from '../../db/narrowing';
import type { Database } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { readPage } from '../../http/paging';
import { findMentions } from './search';
import { findTargets } from './targets';

/** For a bulk action, which logs each record as if its own route had been called. */
export async function recordAction(
  { tx, now }: Work,
  entry: { actorId: string; route: RouteKey; targetId: string },
): Promise<void> {
  await tx
    .insertInto('auditEntries')
    .values({ ...entry, id: newId(), action: contract[entry.route].summary, createdAt: now })
    .execute();
}

export async function listEntries(
  db: Database,
  query: PageQuery & AuditFilters,
): Promise<PageOf<AuditEntry>> {
  let entries = db
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'auditEntries.actorId')
    .selectAll('auditEntries')
    .select('actor.name as actorName');
  if (query.actorId) entries = entries.where('actorId', '=', query.actorId);
  if (query.targetId) {
    // What was done to a person includes what was done to her enrollments.
    const enrollments = await db
      .selectFrom('enrollments')
      .select('id')
      .where('userId', '=', query.targetId)
      .execute();
    entries = entries.where('targetId', 'in', [query.targetId, ...enrollments.map(({ id }) => id)]);
  }
  let isNarrow = Boolean(query.targetId);
  for (const word of searchWords(query.search)) {
    const mention = await findMentions(db, word);
    entries = entries.where(mention.condition);
    isNarrow ||= mention.isNarrow;
  }

  const order = { by: 'auditEntries.createdAt', id: 'auditEntries.id', descending: true, isNarrow } as const;
  const { items, nextCursor } = await readPage(entries, query, order, (row) => row);
  const targets = await findTargets(
    db,
    items.flatMap(({ targetId }) => targetId ?? []),
  );
  return {
    items: items.map((row) => ({
      ...row,
      target: targets.get(row.targetId ?? '') ?? null,
      createdAt: toInstant(row.createdAt),
    })),
    nextCursor,
  };
}
