import type { PageOf } from '@finlit/shared/api/types';
import type { AuditEntry, AuditFilters } from '@finlit/shared/audit/contract';
import type { PageQuery } from '@finlit/shared/input/fields';
import { toInstant } from '@finlit/shared/time/units';
import { readConcernsAbout } from '../../belonging/concerns';
import type { Touched } from '../../db/audit';
import { findRecordsEver } from '../../db/audit-records';
import type { Database } from '../../db/tables';
import { readPage } from '../../http/paging';
import { searchEntries } from './search';

/** 1.0.0 logged each preview of an import with these words. They stay stored, but record no change. */
const previewOnly = 'preview only, nothing saved';
const nothing: Touched = { people: { count: 0, ids: [] }, records: { count: 0, ids: [] } };
const namesShown = 3;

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
    .where((eb) => eb('detail', 'is', null).or('detail', '!=', previewOnly))
    .where((eb) => eb.not(isConcernAboutHer('auditEntries.targetId')))
    .where(await searchEntries(db, query.search));
  if (query.actorId) entries = entries.where('actorId', '=', query.actorId);
  if (query.targetId)
    entries = entries.where(
      'auditEntries.id',
      'in',
      db.selectFrom('auditSubjects').select('entryId').where('subjectId', '=', query.targetId),
    );

  const isNarrow = Boolean(query.targetId);
  const order = { by: 'auditEntries.createdAt', id: 'auditEntries.id', descending: true, isNarrow } as const;
  const { items, nextCursor } = await readPage(entries, query, order, ({ touched, ...row }) => ({
    ...row,
    ...(touched ? (JSON.parse(touched) as Touched) : nothing),
  }));
  const names = await findRecordsEver(
    db,
    items.flatMap(({ targetId, people, records }) => [
      ...(targetId ? [targetId] : []),
      ...people.ids,
      ...records.ids,
    ]),
  );
  const nameFirst = ({ count, ids }: Touched['people']): AuditEntry['people'] => ({
    count,
    first: ids.flatMap((id) => names.get(id) ?? []).slice(0, namesShown),
  });
  return {
    items: items.map((row) => ({
      ...row,
      target: names.get(row.targetId ?? '') ?? null,
      people: nameFirst(row.people),
      records: nameFirst(row.records),
      createdAt: toInstant(row.createdAt),
    })),
    nextCursor,
  };
}
