import { second } from '@finlit/shared/time/units';
import { atom, getDefaultStore } from 'jotai';
import { ApiFailure } from './failure';

/** A way of signing in by emailed code. Both steps throw an ApiFailure that is fit to show. */
export interface SignInMethod {
  sendCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
}

/** What the app needs of Clerk's library, which is loaded apart and may never arrive. */
export interface ClerkLink extends SignInMethod {
  /** Null where Clerk no longer has her signed in. */
  getToken(options: { fresh: boolean }): Promise<string | null>;
  signOut(): Promise<void>;
}

/** Clerk's publishable key, where this device signs in through Clerk. Setting it loads the library. */
export const clerkKeyAtom = atom<string | null>(null);
export const clerkLinkAtom = atom<ClerkLink | null>(null);
const clerkWaitersAtom = atom(0);
/** Something is waiting for the library, which is the cue to load it afresh after a failure. */
export const clerkIsAwaitedAtom = atom((get) => get(clerkWaitersAtom) > 0);

const store = getDefaultStore();

export function signInIsDown(): ApiFailure {
  return new ApiFailure({ status: 0, code: 'offline', detail: "Can't reach sign-in, try again" });
}

function within<Value>(limit: number, work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(signInIsDown()), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function awaitLink(limit: number): Promise<ClerkLink> {
  let stopWatching = (): void => {};
  const loaded = new Promise<ClerkLink>((resolve) => {
    stopWatching = store.sub(clerkLinkAtom, () => {
      const link = store.get(clerkLinkAtom);
      if (link) resolve(link);
    });
  });
  store.set(clerkWaitersAtom, (count) => count + 1);
  return within(limit, loaded).finally(() => {
    stopWatching();
    store.set(clerkWaitersAtom, (count) => count - 1);
  });
}

/** Gives up if the library does not load, or the task does not finish, in time. */
export async function withClerk<Result>(
  task: (link: ClerkLink) => Promise<Result>,
  patience = { load: 6 * second, task: 6 * second },
): Promise<Result> {
  try {
    return await within(patience.task, task(store.get(clerkLinkAtom) ?? (await awaitLink(patience.load))));
  } catch (error) {
    throw error instanceof ApiFailure ? error : signInIsDown();
  }
}

export async function clerkHeaders(options: { fresh: boolean }): Promise<Record<string, string>> {
  const token = await withClerk((link) => link.getToken(options));
  return token ? { authorization: `Bearer ${token}` } : {};
}
