import { contract } from '@finlit/shared/api/contract';
import type { PageOf, RouteKey } from '@finlit/shared/api/types';
import type { AuditEntry, AuditFilters } from '@finlit/shared/audit/contract';
import type { PageQuery } from '@finlit/shared/input/fields';
import { toSearchText } from '@finlit/shared/text/search';
import { toInstant } from '@finlit/shared/time/units';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import type { Database, Tables } from '../../db/tables';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { matchesSearch } from '../../db/values';
import { readPage } from '../../http/paging';
import { selectWordMatches } from '../people/search';
import { findTargets } from './targets';

const mostSearchWords = 6;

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

/** Entries hold no names, so a word is first turned into the ids of the records that it names. */
function mentions(db: Database, word: string): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'auditEntries'>();
  const people = selectWordMatches(db, word).select('userWords.userId');
  const named = (table: 'schools' | 'programs') =>
    db.selectFrom(table).select('id').where(matchesSearch('searchText', word));
  return eb.or([
    sql<SqlBool>`instr(lower(auditEntries.action), ${word}) > 0`,
    sql<SqlBool>`instr(lower(auditEntries.detail), ${word}) > 0`,
    eb('actorId', 'in', people),
    eb('targetId', 'in', people),
    eb('targetId', 'in', db.selectFrom('enrollments').select('id').where('userId', 'in', people)),
    eb('targetId', 'in', named('schools')),
    eb('targetId', 'in', named('programs')),
  ]);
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
  for (const word of toSearchText(query.search).split(' ').filter(Boolean).slice(0, mostSearchWords))
    entries = entries.where(mentions(db, word));

  const order = { by: 'auditEntries.createdAt', id: 'auditEntries.id', descending: true } as const;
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
