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
/** Counts the times that the library was waited for in vain. Each is a cue to load it afresh. */
export const clerkMissesAtom = atom(0);

const store = getDefaultStore();

export function signInIsDown(): ApiFailure {
  return new ApiFailure({ status: 0, code: 'offline', detail: "Can't reach sign-in, try again" });
}

/** Gives up if the library does not load, or the task does not finish, within `patience`. */
export async function withClerk<Result>(
  task: (link: ClerkLink) => Promise<Result>,
  patience = 6 * second,
): Promise<Result> {
  let stopWatching = (): void => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  const within = <Value>(limit: number, work: Promise<Value>): Promise<Value> => {
    clearTimeout(timer);
    const silence = new Promise<never>((_, reject) => {
      timer = setTimeout(reject, limit);
    });
    return Promise.race([work, silence]);
  };
  const loaded = new Promise<ClerkLink>((resolve) => {
    const look = (): void => {
      const link = store.get(clerkLinkAtom);
      if (link) resolve(link);
    };
    stopWatching = store.sub(clerkLinkAtom, look);
    look();
  });
  try {
    return await within(patience, task(await within(6 * second, loaded)));
  } catch (error) {
    if (!store.get(clerkLinkAtom)) store.set(clerkMissesAtom, (misses) => misses + 1);
    throw error instanceof ApiFailure ? error : signInIsDown();
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}

export async function clerkHeaders(options: { fresh: boolean }): Promise<Record<string, string>> {
  const token = await withClerk((link) => link.getToken(options));
  return token ? { authorization: `Bearer ${token}` } : {};
}
