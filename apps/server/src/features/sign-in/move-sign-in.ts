import type { Work } from '../../db/transact';
import { forgetAddress } from './service';

/** Ends every sign-in of both addresses, but for the request's own, which follows her if it was the old address's. */
export async function moveSignIn(work: Work, from: string, to: string, signInHash: string): Promise<void> {
  await forgetAddress(work, to);
  await work.tx
    .updateTable('signIns')
    .set({ email: to })
    .where('tokenHash', '=', signInHash)
    .where('email', '=', from)
    .execute();
  await forgetAddress(work, from);
}
