import { mailboxOf } from '@finlit/shared/people/mailbox';
import { toNameKey, toWords } from '@finlit/shared/text/search';
import { isAmong } from '../../db/narrowing';
import type { Database } from '../../db/tables';
import type { UserRow } from './store';

/** The people whose names begin with the words of one of these. Compare with `toNameKey` for those that end there too. */
export function selectNamesakes(db: Database, names: readonly string[]) {
  const starts = [...new Set(names.map((name) => toWords(name).join(' ')))];
  return db
    .selectFrom('users')
    .select(['id', 'name', 'schoolId'])
    .where((eb) =>
      eb.or(starts.map((start) => eb('searchText', '>=', `${start} `).and('searchText', '<', `${start}!`))),
    );
}

export interface LikelyDuplicate {
  id: string;
  name: string;
  schoolId: string | null;
  reason: 'same-mailbox' | 'same-name';
}

type Person = Pick<UserRow, 'id' | 'name' | 'email' | 'schoolId'>;

/** Gives, for each of the people, the other accounts of her mailbox, and those with her name at her school. */
export async function findLikelyDuplicates(
  db: Database,
  people: readonly Person[],
): Promise<(person: Person) => LikelyDuplicate[]> {
  const sharers = await db
    .selectFrom('users')
    .select(['id', 'name', 'schoolId', 'mailbox'])
    .where(
      isAmong(
        'mailbox',
        people.map(({ email }) => mailboxOf(email)),
      ),
    )
    .execute();
  const namesakes = await selectNamesakes(
    db,
    people.map(({ name }) => name),
  ).execute();
  return ({ id, name, email, schoolId }) => {
    const byMailbox = sharers.filter((other) => other.id !== id && other.mailbox === mailboxOf(email));
    const byName = namesakes.filter(
      (other) =>
        other.id !== id &&
        other.schoolId === schoolId &&
        !byMailbox.some((one) => one.id === other.id) &&
        toNameKey(other.name) === toNameKey(name),
    );
    return [
      ...byMailbox.map((other) => ({ ...other, reason: 'same-mailbox' as const })),
      ...byName.map((other) => ({ ...other, reason: 'same-name' as const })),
    ];
  };
}
