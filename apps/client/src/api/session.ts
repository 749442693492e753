import type { User } from '@finlit/shared/profile/contract';
import { minute, second } from '@finlit/shared/time/units';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { atom, getDefaultStore } from 'jotai';
import { credentials } from '#/platform/credentials';
import { lifecycle } from '#/platform/lifecycle';
import { otherTabs } from '#/platform/other-tabs';
import { push } from '#/platform/push';
import { releases } from '#/platform/releases';
import { deviceStore } from '#/platform/storage';
import { clerkHeaders, clerkKeyAtom, withClerk } from './clerk-link';
import { hasNetworkAtom } from './connection';
import { isWithdrawn } from './failure';
import { dropOthersLessons, holdLessonsFor, wipeAccount } from './held-lessons';
import { forgetIfWithdrawn, keepSavingQueries, profileKey, restoreQueries } from './saved-queries';
import { send } from './transport';

/** Each sign-in gets its own caches, so a late reply has nowhere to land once she has left. */
export interface Session {
  signedIn: boolean;
  /** Set when she pressed Sign out, so that the next person does not land on her last screen. */
  leftByChoice: boolean;
  queryClient: QueryClient;
  /** The last answer at each address, to stand in for a 304. */
  answers: Map<string, { etag: string; data: unknown }>;
  stopSaving(): void;
}

/** `leaving` is signed out here, while the server has yet to be told. */
type SignInState = 'signed-in' | 'leaving' | 'signed-out';

/** Devices already hold it under this name. With another, everyone would be signed out. */
const signInKey = 'standing';

/** Null until what was saved has been read, and in a tab whose sign-in ended in another. */
export const sessionAtom = atom<Session | null>(null);
const store = getDefaultStore();

/** For code outside the screens. Undefined until her profile has been read. */
export function userIdOf(session: Session | null): string | undefined {
  return session?.queryClient.getQueryData<User | null>(profileKey)?.id;
}

function createSession(signedIn: boolean, leftByChoice = false): Session {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: forgetIfWithdrawn }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        refetchInterval: ({ state }) => (state.error && !isWithdrawn(state.error) ? 5 * second : minute / 2),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return {
    signedIn,
    leftByChoice,
    queryClient,
    answers: new Map(),
    stopSaving: signedIn ? keepSavingQueries(queryClient) : () => {},
  };
}

async function switchTo(session: Session, state: SignInState): Promise<void> {
  const previous = store.get(sessionAtom);
  previous?.stopSaving();
  await Promise.all([deviceStore.set(signInKey, state), wipeAccount()]);
  if (session.signedIn) await restoreQueries(session.queryClient);
  store.set(sessionAtom, session);
  previous?.queryClient.clear();
  otherTabs.tellOfSwitch();
}

/** The cookie is shared, so a tab that missed a switch would show her data, and act as the next person. */
export function isCurrent(session: Session | null): boolean {
  return store.get(sessionAtom) === session && !(session?.signedIn && otherTabs.haveSwitched());
}

function followOtherTab(): void {
  const session = store.get(sessionAtom);
  // A public page holds nothing of hers, so a guardian who is filling in a form may stay.
  if (!session?.signedIn) {
    releases.restart();
    return;
  }
  session.stopSaving();
  store.set(sessionAtom, null);
  otherTabs.discardThisTab();
}

async function readSignInState(): Promise<SignInState | null> {
  const saved = await deviceStore.get<SignInState>(signInKey);
  if (saved) return saved;
  const recalled = credentials.recall();
  if (recalled) await deviceStore.set(signInKey, recalled);
  return recalled;
}

export async function restoreSession(): Promise<void> {
  lifecycle.watchForeground((isInFront) => focusManager.setFocused(isInFront));
  lifecycle.watchConnection((isOnline) => {
    store.set(hasNetworkAtom, isOnline);
    onlineManager.setOnline(isOnline);
    if (isOnline && store.get(sessionAtom)) finishSigningOut().catch(() => {});
  });
  otherTabs.watchForSwitch(followOtherTab);

  // Saved with the sign-in, so that a first request need not wait to learn how to prove who she is.
  store.set(clerkKeyAtom, await deviceStore.get<string>('clerk-key'));
  const session = createSession((await readSignInState()) === 'signed-in');
  // Signed out, the wipe is repeated in case the app was closed in the middle of it.
  await (session.signedIn ? restoreQueries(session.queryClient) : wipeAccount());
  store.set(sessionAtom, session);
  if (!session.signedIn) leaveInBackground();
}

/** The parts of a sign-out that nothing on screen waits for. */
function leaveInBackground(): void {
  push.forget().catch(() => {});
  finishSigningOut().catch(() => {});
}

export async function beginSession(token: string | null): Promise<void> {
  await credentials.save(token);
  await deviceStore.set('clerk-key', store.get(clerkKeyAtom));
  await dropOthersLessons();
  await switchTo(createSession(true), 'signed-in');
}

let revoking: Promise<void> | null = null;

/** Tells the server of a sign-out that it has not heard of yet. Every other request waits for this. */
export function finishSigningOut(): Promise<void> {
  revoking ??= (async () => {
    if ((await deviceStore.get<SignInState>(signInKey)) !== 'leaving') return;
    const token = await deviceStore.get<string>('push-token');
    if (token) await send('POST /devices/release', { body: { token } });
    await deviceStore.remove('push-token');
    const usesClerk = store.get(clerkKeyAtom) !== null;
    await send('DELETE /auth/session', {}, usesClerk ? await clerkHeaders({ fresh: false }) : {});
    if (usesClerk) await withClerk((link) => link.signOut());
    await credentials.save(null);
    await deviceStore.set(signInKey, 'signed-out');
  })().finally(() => {
    revoking = null;
  });
  return revoking;
}

interface Ending {
  byChoice: boolean;
  /** Clerk let the sign-in go. Our own server did not refuse her. */
  hasExpired?: boolean;
}

/** Wipes the device at once, with or without a connection. */
export async function endSession({ byChoice, hasExpired }: Ending): Promise<void> {
  credentials.disown();
  await holdLessonsFor(hasExpired ? userIdOf(store.get(sessionAtom)) : undefined);
  await switchTo(createSession(false, byChoice), 'leaving');
  leaveInBackground();
}
