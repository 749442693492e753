import type { PageOf } from '@finlit/shared/api/types';
import type { AuditEntry, AuditFilters } from '@finlit/shared/audit/contract';
import type { PageQuery } from '@finlit/shared/input/fields';
import { searchWords } from '@finlit/shared/text/search';
import { toInstant } from '@finlit/shared/time/units';
import { readConcernsAbout } from '../../belonging/concerns';
import type { Database } from '../../db/tables';
import { readPage } from '../../http/paging';
import { findMentions } from './search';
import { findTargets } from './targets';

export async function listEntries(
  db: Database,
  readerId: string,
  query: PageQuery & AuditFilters,
): Promise<PageOf<AuditEntry>> {
  const isConcernAboutHer = await readConcernsAbout(db, readerId);
  let entries = db
    .selectFrom('auditEntries')
    .leftJoin('users as actor', 'actor.id', 'auditEntries.actorId')
    .selectAll('auditEntries')
    .select('actor.name as actorName')
    .where((eb) => eb.not(isConcernAboutHer('auditEntries.targetId')));
  if (query.actorId) entries = entries.where('actorId', '=', query.actorId);
  if (query.targetId) {
    // What was done to a person includes what was done to her enrollments.
    const enrollments = await db
      .selectFrom('enrollments')
      .select('id')
      .where('userId', '=', query.targetId)
      .execute();
    const aimedAt = db
      .selectFrom('auditEntries')
      .select('id')
      .where('targetId', 'in', [query.targetId, ...enrollments.map(({ id }) => id)]);
    const touching = db
      .selectFrom('auditSubjects')
      .select('entryId as id')
      .where('subjectId', '=', query.targetId);
    entries = entries.where(
      'auditEntries.id',
      'in',
      db.selectFrom(aimedAt.union(touching).as('hers')).select('hers.id'),
    );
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
