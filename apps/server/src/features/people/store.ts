import { isMinor } from '@finlit/shared/people/age';
import type { User } from '@finlit/shared/profile/contract';
import { toInstant } from '@finlit/shared/time/units';
import type { Selectable } from 'kysely';
import { forUpdate } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { UsersTable } from '../../db/tables/people';
import type { Work } from '../../db/transact';
import type { Bit } from '../../db/values';
import { found } from '../../http/problem';

export type UserRow = Selectable<UsersTable>;

/** Reads her newest row and holds it, so that two changes to one person take turns. */
export async function lockUser({ tx }: Work, id: string): Promise<UserRow> {
  return found(
    await forUpdate(tx, tx.selectFrom('users').selectAll().where('id', '=', id)).executeTakeFirst(),
    'person',
  );
}

export const schoolColumns = ['schools.label as schoolName', 'schools.active as schoolActive'] as const;

export function selectUsers(db: Database) {
  return db
    .selectFrom('users')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .selectAll('users')
    .select(schoolColumns);
}

export function toUser(
  row: UserRow & { schoolName: string | null; schoolActive: Bit | null },
  now: number,
): User {
  return {
    ...row,
    acceptedName: row.acceptedName === row.name ? null : row.acceptedName,
    schoolUnconfirmed: row.schoolActive === 0,
    minor: isMinor(row.birthMonth, now),
    verified: row.verifiedAt !== null,
    suspended: row.suspendedAt !== null,
    sharePhone: row.sharePhone === 1,
    shareEmail: row.shareEmail === 1,
    notifyReminders: row.notifyReminders === 1,
    notifyEnrollment: row.notifyEnrollment === 1,
    notifyByEmail: row.notifyByEmail === 1,
    createdAt: toInstant(row.createdAt),
  };
}

export async function readUser(db: Database, id: string, now: number): Promise<User> {
  return toUser(found(await selectUsers(db).where('users.id', '=', id).executeTakeFirst(), 'person'), now);
}
