// Entries hold no names, so words are also looked for in the people and records that they are filed under. No subquery
// here depends on the entry: one that did would be run over an import's thousands of subjects, again and again.

import { contract } from '@finlit/shared/api/contract';
import { matchesText, searchWords } from '@finlit/shared/text/search';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import { idsIfFew, isAmong } from '../../db/narrowing';
import { matchesSearch } from '../../db/search';
import type { Database, Tables } from '../../db/tables';

type Test = Expression<SqlBool>;

const eb = expressionBuilder<Tables, 'auditEntries'>();

function routesWith(word: string): string[] {
  return Object.entries(contract)
    .filter(([, { summary }]) => matchesText(summary, word))
    .map(([key]) => key);
}

/** An import keeps the names of only a few of its records, so those are looked for in their own tables too. */
function selectEntriesOfRecords(db: Database, word: string) {
  const records = (['auditNames', 'schools', 'programs', 'postings'] as const)
    .map((table) => db.selectFrom(table).select('id').where(matchesSearch('searchText', word)))
    .reduce((all, part) => all.union(part));
  return (
    db
      .selectFrom(records.as('named'))
      // A cross join keeps SQLite from starting at the subjects.
      .crossJoin('auditSubjects')
      .whereRef('auditSubjects.subjectId', '=', 'named.id')
      .select('entryId as id')
      .distinct()
  );
}

const isEntryOf = (entries: Expression<unknown>): Test =>
  sql`auditEntries.id in (select id from ${entries} as filed)`;

/** The word is in the entry's action or detail, or in the name of its staff member or of one of its records. */
async function mentionsBesidesPeople(db: Database, word: string): Promise<Test> {
  const actors = await db
    .selectFrom(db.selectFrom('auditEntries').select('actorId').distinct().as('actors'))
    .crossJoin('users')
    .whereRef('users.id', '=', 'actors.actorId')
    .where(matchesSearch('users.searchText', word))
    .select('users.id')
    .execute();
  const ofRecords = selectEntriesOfRecords(db, word);
  const fewOfRecords = await idsIfFew(ofRecords);
  return eb.or([
    isAmong('auditEntries.route', routesWith(word)),
    sql<SqlBool>`(auditEntries.searchText is not null and ${matchesSearch('auditEntries.searchText', word)})`,
    isAmong(
      'auditEntries.actorId',
      actors.map(({ id }) => id),
    ),
    fewOfRecords ? isAmong('auditEntries.id', fewOfRecords) : isEntryOf(ofRecords),
  ]);
}

/** Words that match people must all match one person, or an import of thousands would match every name. */
export async function searchEntries(db: Database, search: string | undefined): Promise<Test> {
  const words = [];
  for (const word of searchWords(search))
    words.push({
      inPerson: matchesSearch('users.searchText', word),
      elsewhere: await mentionsBesidesPeople(db, word),
    });
  if (words.length === 0) return eb.and([]);
  const ofOnePerson = db
    .selectFrom('users')
    .crossJoin('auditSubjects')
    .crossJoin('auditEntries')
    .whereRef('auditSubjects.subjectId', '=', 'users.id')
    .whereRef('auditEntries.id', '=', 'auditSubjects.entryId')
    .where(eb.or(words.map(({ inPerson }) => inPerson)))
    .where(eb.and(words.map(({ inPerson, elsewhere }) => eb.or([inPerson, elsewhere]))))
    .select('auditEntries.id')
    .distinct();
  return eb.or([eb.and(words.map(({ elsewhere }) => elsewhere)), isEntryOf(ofOnePerson)]);
}
