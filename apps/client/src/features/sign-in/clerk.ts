import { minute, second } from '@finlit/shared/time/units';
import { atom, getDefaultStore } from 'jotai';
import { type ClerkLink, clerkHeaders, type SignInMethod, withClerk } from '#/api/clerk-link';
import { ApiFailure, hasCode } from '#/api/failure';
import { beginSession, finishSigningOut } from '#/api/session';
import { send } from '#/api/transport';

/** True while she waits for a turn that Clerk has put off. */
export const waitingInLineAtom = atom(false);

const longestWait = 3 * minute;

/** Clerk takes only a few sign-ins from one network every 10 seconds, and a class shares one. */
async function inTurn(step: (link: ClerkLink) => Promise<void>): Promise<void> {
  const store = getDefaultStore();
  const giveUpAt = Date.now() + longestWait;
  try {
    while (Date.now() < giveUpAt) {
      try {
        // The check for bots may ask her to tick a box, so a step is given time.
        return await withClerk(step, { load: 12 * second, task: minute });
      } catch (error) {
        if (!(error instanceof ApiFailure && error.status === 429)) throw error;
      }
      store.set(waitingInLineAtom, true);
      // Pauses of different lengths keep a class from trying again all at once.
      await new Promise((resolve) => setTimeout(resolve, (3 + Math.random() * 9) * second));
    }
    throw new ApiFailure({
      status: 429,
      detail: 'Lots of people are signing in from this network. Try again in a minute.',
    });
  } finally {
    store.set(waitingInLineAtom, false);
  }
}

/** Clerk knows nothing of suspensions. Without this she would be let in, then signed out with no reason given. */
async function refuseIfSuspended(): Promise<void> {
  try {
    await send('GET /me', {}, await clerkHeaders({ fresh: false }));
  } catch (error) {
    if (!hasCode(error, 'suspended')) return;
    await withClerk((link) => link.signOut());
    throw error;
  }
}

export const clerkSignIn: SignInMethod = {
  async sendCode(email) {
    await finishSigningOut();
    await inTurn(async (link) => {
      // Clerk starts no sign-in while it still holds an earlier one.
      if (await link.getToken({ fresh: false })) await link.signOut();
      await link.sendCode(email);
    });
  },
  async verifyCode(email, code) {
    await inTurn((link) => link.verifyCode(email, code));
    await refuseIfSuspended();
    await beginSession(null);
  },
};
