import { preparedQuery } from '../db/prepared';
import type { Database } from '../db/tables';
import { hashToken } from '../db/tokens';
import { toViewer, viewerColumns } from '../db/viewers';
import type { Clock } from '../ports/clock';
import type { Identity } from '../ports/identity';

const findSignIn = preparedQuery((db, given: { tokenHash: string; now: number }) =>
  db
    .selectFrom('signIns')
    .leftJoin('users', 'users.email', 'signIns.email')
    .select(['signIns.email as signInEmail', ...viewerColumns])
    .where('signIns.tokenHash', '=', given.tokenHash)
    .where('signIns.expiresAt', '>', given.now),
);

export function createBuiltInIdentity(db: Database, clock: Clock): Identity {
  return {
    async authenticate(token) {
      const signInHash = hashToken(token);
      const [row] = await findSignIn(db, { tokenHash: signInHash, now: clock.now() });
      return row ? { email: row.signInEmail, externalId: null, signInHash, viewer: toViewer(row) } : null;
    },
  };
}
