import { findSignedIn } from '../../belonging/standing';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { notify } from '../notifications/public';

interface Person {
  id: string;
  birthMonth: string | null;
}

export async function tellOfConfirmation(work: Work, schoolIds: readonly string[]): Promise<void> {
  const people: Person[] = [];
  for (const batch of inBatches(schoolIds))
    people.push(
      ...(await work.tx
        .selectFrom('users')
        .select(['id', 'birthMonth'])
        .where('schoolId', 'in', batch)
        .execute()),
    );
  work.effects.touch(people.map(({ id }) => id));
  await notify(work, findSignedIn(people), {
    kind: 'essential',
    title: 'Your school is confirmed',
    body: 'Program staff added it to the list. Its programs will show here once they open.',
    targetType: 'programs',
    targetId: 'mine',
  });
}

export function tellOfMerge(work: Work, people: readonly Person[], label: string): Promise<void> {
  return notify(work, findSignedIn(people), {
    kind: 'essential',
    title: `Your school is listed as ${label}`,
    body: "Program staff joined two listings for one school. If this isn't your school, please tell them.",
    targetType: 'programs',
    targetId: 'mine',
  });
}
