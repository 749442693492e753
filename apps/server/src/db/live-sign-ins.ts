import type { Database } from './tables';

/**
 * The built-in sign-ins that still open an account, joined to it where there is one. A card or a review code has
 * passed through other hands, so its sign-in does not rise with the account.
 */
export function selectLiveSignIns(db: Database, now: number) {
  return db
    .selectFrom('signIns')
    .leftJoin('users', 'users.email', 'signIns.email')
    .where('signIns.expiresAt', '>', now)
    .where(({ eb, or }) =>
      or([
        eb('method', '=', 'email'),
        eb('users.id', 'is', null),
        eb('users.role', '!=', 'staff').and(eb('method', '=', 'card').or('users.verifiedAt', 'is', null)),
      ]),
    );
}
