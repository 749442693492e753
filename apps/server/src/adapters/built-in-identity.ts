import { hour } from '@finlit/shared/time/units';
import { preparedQuery } from '../db/prepared';
import type { Database } from '../db/tables';
import type { SignInMethod } from '../db/tables/sign-in';
import { hashToken } from '../db/tokens';
import { toViewer, type Viewer, viewerColumns } from '../db/viewers';
import type { Clock } from '../ports/clock';
import type { Identity } from '../ports/identity';

const findSignIn = preparedQuery((db, given: { tokenHash: string; now: number }) =>
  db
    .selectFrom('signIns')
    .leftJoin('users', 'users.email', 'signIns.email')
    .select(['signIns.email as signInEmail', 'method', 'lastUsedAt', ...viewerColumns])
    .where('signIns.tokenHash', '=', given.tokenHash)
    .where('signIns.expiresAt', '>', given.now),
);

/** A card or a review code has passed through other hands, so its sign-in does not rise with the account. */
function mayOpen(method: SignInMethod, viewer: Viewer | null): boolean {
  if (method === 'email' || !viewer) return true;
  return viewer.role !== 'staff' && !(method === 'review' && viewer.verified);
}

/** `noteUse` is called only when the last use on record is an hour old. */
export function createBuiltInIdentity(
  db: Database,
  clock: Clock,
  noteUse: (signInHash: string) => void,
): Identity {
  return {
    async authenticate(token) {
      const signInHash = hashToken(token);
      const now = clock.now();
      const [row] = await findSignIn(db, { tokenHash: signInHash, now });
      if (!row) return null;
      const viewer = toViewer(row);
      if (!mayOpen(row.method, viewer)) return null;
      if (now >= (row.lastUsedAt ?? 0) + hour) noteUse(signInHash);
      return { email: row.signInEmail, externalId: null, signInHash, viewer };
    },
  };
}
