import type { Insertable } from 'kysely';
import type { UsersTable } from '../../db/tables/people';
import { newId } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { inBatches, searchColumn } from '../../db/values';

export type NewUser = Omit<Insertable<UsersTable>, 'id' | 'searchText' | 'createdAt'>;

export async function createUser({ tx, now }: Work, user: NewUser): Promise<string> {
  const id = newId();
  await tx
    .insertInto('users')
    .values({ ...user, id, searchText: searchColumn(user.name, user.email), createdAt: now })
    .execute();
  return id;
}

/** Records that staff have vouched for these people. */
export async function verifyPeople({ tx, now }: Work, userIds: readonly string[]): Promise<void> {
  for (const batch of inBatches(userIds)) {
    await tx
      .updateTable('users')
      .set({ verifiedAt: now })
      .where('id', 'in', batch)
      .where('verifiedAt', 'is', null)
      .execute();
  }
}

/** Adds a staff member, or gives the role to the person who has the address. */
export async function makeStaff(
  work: Work,
  person: Pick<NewUser, 'email' | 'name' | 'clerkId'>,
): Promise<string> {
  const { tx, now } = work;
  const existing = await tx
    .selectFrom('users')
    .select('id')
    .where('email', '=', person.email)
    .executeTakeFirst();
  if (!existing) return createUser(work, { ...person, role: 'staff', verifiedAt: now });
  await tx
    .updateTable('users')
    .set({ role: 'staff', verifiedAt: now, suspendedAt: null })
    .where('id', '=', existing.id)
    .execute();
  return existing.id;
}
