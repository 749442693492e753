import { contract } from '@finlit/shared/api/contract';
import { expressionBuilder, type SqlBool, sql } from 'kysely';
import { hasRow, idsIfFew, isAmong, type Narrowing } from '../../db/narrowing';
import { matchesSearch } from '../../db/search';
import type { Database, Tables } from '../../db/tables';
import { findPeopleWith } from '../people/public';

function routesWith(word: string): string[] {
  return Object.entries(contract)
    .filter(([, { summary }]) => summary.toLowerCase().includes(word))
    .map(([key]) => key);
}

/** The entries that have the word. They hold no names, so it is also looked for in the records that they point to. */
export async function findMentions(db: Database, word: string): Promise<Narrowing> {
  const eb = expressionBuilder<Tables, 'auditEntries'>();
  const people = await findPeopleWith(db, word);
  const named = (table: 'schools' | 'programs') =>
    db.selectFrom(table).select('id').where(matchesSearch('searchText', word));
  const enrollments = db.selectFrom('enrollments').select('id').where(people.include('enrollments.userId'));
  const tests = [
    isAmong('auditEntries.route', routesWith(word)),
    sql<SqlBool>`(auditEntries.detail is not null and instr(lower(auditEntries.detail), ${word}) > 0)`,
    people.include('auditEntries.actorId'),
    people.include('auditEntries.targetId'),
    people.areFew
      ? eb('targetId', 'in', enrollments)
      : hasRow(enrollments.where('enrollments.id', '=', sql.ref<string>('auditEntries.targetId'))),
    eb('targetId', 'in', named('schools')),
    eb('targetId', 'in', named('programs')),
  ];
  const eachOnItsIndex = tests
    .map((test) => db.selectFrom('auditEntries').select('id').where(test))
    .reduce((all, part) => all.unionAll(part));
  const ids = people.areFew ? await idsIfFew(eachOnItsIndex) : null;
  return { condition: ids ? isAmong('auditEntries.id', ids) : eb.or(tests), isNarrow: ids !== null };
}
