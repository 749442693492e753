import { mailboxOf } from '@finlit/shared/people/mailbox';
import { searchWords } from '@finlit/shared/text/search';
import { type Expression, expressionBuilder, type SqlBool, sql } from 'kysely';
import { hasRow, idsIfFew, isAmong, type Narrowing } from '../../db/narrowing';
import { matchesSearch, searchColumn, toKeyColumn } from '../../db/search';
import type { Database, Tables } from '../../db/tables';
import { inBatches } from '../../db/values';

interface Searchable {
  id: string;
  searchText: string;
}

const wordLength = 40;
const clip = (text: string, length: number): string => [...text].slice(0, length).join('');

/** What is worked out from her name and address, to find her and her likely duplicates by. */
export function toLookupColumns({ name, email }: { name: string; email: string }) {
  return { searchText: searchColumn(name, email), nameKey: toKeyColumn(name), mailbox: mailboxOf(email) };
}

function toWordRows({ id, searchText }: Searchable): Tables['userWords'][] {
  const words = searchText.split(' ');
  const sorted = [...new Set(words.filter(Boolean).map((word) => clip(word, wordLength)))].sort();
  const position = clip(searchText, 24) + id;
  return sorted.map((word, index) => ({ word, position, previous: sorted[index - 1] ?? '', userId: id }));
}

export async function indexPeople(db: Database, people: readonly Searchable[]): Promise<void> {
  for (const batch of inBatches(people.flatMap(toWordRows), 2000))
    await db.insertInto('userWords').values(batch).execute();
}

export async function unindexPeople(db: Database, userIds: readonly string[]): Promise<void> {
  for (const batch of inBatches(userIds))
    await db.deleteFrom('userWords').where('userId', 'in', batch).execute();
}

/** One row for each person who has a word that starts with the longest typed word, which is likely the rarest. */
export function selectWordMatches(db: Database, search: string) {
  const longest = searchWords(search).reduce((best, word) => (word.length >= best.length ? word : best), '');
  const prefix = clip(longest, wordLength);
  return db
    .selectFrom('userWords')
    .where('userWords.word', '>=', prefix)
    .where('userWords.word', '<', `${prefix}\u{10FFFF}`)
    .where('userWords.previous', '<', prefix);
}

/** Gives a test of whether a column holds the id of someone with a word that starts this way. */
async function findPeopleWith(
  db: Database,
  word: string,
): Promise<{ areFew: boolean; include(column: string): Expression<SqlBool> }> {
  const people = selectWordMatches(db, word).select('userWords.userId as id');
  const ids = await idsIfFew(people);
  return {
    areFew: ids !== null,
    include: (column) =>
      ids ? isAmong(column, ids) : hasRow(people.where('userWords.userId', '=', sql.ref<string>(column))),
  };
}

/** For a list that joins `users`: each typed word must start a word of her name or her address. */
export async function searchPeople(db: Database, search: string | undefined): Promise<Narrowing> {
  const tests: Expression<SqlBool>[] = [];
  let isNarrow = false;
  for (const word of searchWords(search)) {
    tests.push(matchesSearch('users.searchText', word));

    const people = await findPeopleWith(db, word);
    tests.push(people.include('users.id'));
    isNarrow ||= people.areFew;
  }
  return { condition: expressionBuilder().and(tests), isNarrow };
}
