import { day } from '@finlit/shared/time/units';
import type { Database } from '../../db/tables';
import { hashToken, newToken } from '../../db/tokens';
import type { Work } from '../../db/transact';
import { forbidden } from '../../http/access';
import type { Context } from '../../ports/context';

export async function hasStaff(db: Database): Promise<boolean> {
  return (
    (await db.selectFrom('users').select('id').where('role', '=', 'staff').limit(1).executeTakeFirst()) !==
    undefined
  );
}

/** While there is no staff member, prints a link that makes whoever opens it the first. */
export async function printSetupLink({ db, clock, config, print }: Context): Promise<void> {
  if (await hasStaff(db)) return;
  const key = newToken();
  await db
    .insertInto('setupLinks')
    .values({ keyHash: hashToken(key), expiresAt: clock.now() + 7 * day })
    .execute();
  print(`To become the first staff member, open ${config.publicUrl}/setup?key=${key}`);
}

export async function useUpSetupLink({ tx, now }: Work, key: string): Promise<void> {
  const { numDeletedRows } = await tx
    .deleteFrom('setupLinks')
    .where('keyHash', '=', hashToken(key))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  await tx.deleteFrom('setupLinks').execute();
  if (numDeletedRows === 0n || (await hasStaff(tx))) {
    throw forbidden(
      'This set-up link no longer works. Ask a staff member to add you, or restart the server for a new link.',
    );
  }
}
