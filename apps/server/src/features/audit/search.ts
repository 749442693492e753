import { contract } from '@finlit/shared/api/contract';
import { matchesText, searchWords } from '@finlit/shared/text/search';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import { hasRow, idsIfFew, isAmong, type Narrowing } from '../../db/narrowing';
import { matchesSearch } from '../../db/search';
import type { Database, Tables } from '../../db/tables';
import { findPeopleWith } from '../people/public';

type Test = Expression<SqlBool>;

const eb = expressionBuilder<Tables, 'auditEntries'>();
const subject = 'auditSubjects.subjectId';

function routesWith(word: string): string[] {
  return Object.entries(contract)
    .filter(([, { summary }]) => matchesText(summary, word))
    .map(([key]) => key);
}

function isFiledUnder(db: Database, test: Test): Test {
  const ofEntry = db
    .selectFrom('auditSubjects')
    .select('entryId')
    .where('entryId', '=', sql.ref<string>('auditEntries.id'));
  return hasRow(ofEntry.where(test));
}

/** An import keeps the names of only a few of its records, so those are looked for in their own tables too. */
function selectRecordsWith(db: Database, word: string) {
  return (['auditNames', 'schools', 'programs', 'postings'] as const)
    .map((table) => db.selectFrom(table).select('id').where(matchesSearch('searchText', word)))
    .reduce((all, part) => all.unionAll(part));
}

/** Entries hold no names, so a word is also looked for in the people and records that they are filed under. */
async function findMentions(db: Database, word: string) {
  const people = await findPeopleWith(db, word);
  const recordIds = await idsIfFew(selectRecordsWith(db, word));
  const isRecord = recordIds
    ? isAmong(subject, recordIds)
    : sql<SqlBool>`${sql.ref(subject)} in (select id from ${selectRecordsWith(db, word)} as named)`;
  const inEntry = [
    isAmong('auditEntries.route', routesWith(word)),
    sql<SqlBool>`(auditEntries.searchText is not null and ${matchesSearch('auditEntries.searchText', word)})`,
    people.include('auditEntries.actorId'),
  ];
  const isPerson = people.include(subject);
  const eachOnItsIndex = [
    ...inEntry.map((test) => db.selectFrom('auditEntries').select('id').where(test)),
    ...[isPerson, isRecord].map((test) => db.selectFrom('auditSubjects').select('entryId as id').where(test)),
  ].reduce((all, part) => all.unionAll(part as typeof all));
  return {
    isPerson,
    besidesPeople: eb.or([...inEntry, isFiledUnder(db, isRecord)]),
    entryIds: people.areFew && recordIds ? await idsIfFew(eachOnItsIndex) : null,
  };
}

/** Words that match people must all match one person, or an import of thousands would match every name. */
export async function searchEntries(db: Database, search: string | undefined): Promise<Narrowing> {
  const mentions = [];
  for (const word of searchWords(search)) mentions.push(await findMentions(db, word));
  if (mentions.length === 0) return { condition: eb.and([]), isNarrow: false };
  const few = mentions.flatMap(({ entryIds }) => (entryIds ? isAmong('auditEntries.id', entryIds) : []));
  const matches = eb.or([
    eb.and(mentions.map(({ besidesPeople }) => besidesPeople)),
    isFiledUnder(
      db,
      eb.and([
        eb.or(mentions.map(({ isPerson }) => isPerson)),
        ...mentions.map(({ isPerson, besidesPeople }) => eb.or([isPerson, besidesPeople])),
      ]),
    ),
  ]);
  return { condition: eb.and([...few, matches]), isNarrow: few.length > 0 };
}
