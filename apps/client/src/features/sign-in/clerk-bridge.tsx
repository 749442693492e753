import { ClerkProvider, useAuth, useClerk, useSignIn, useSignUp } from '@clerk/expo';
import { tokenCache } from '@clerk/expo/token-cache';
import { second } from '@finlit/shared/time/units';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { clerkIsAwaitedAtom, clerkLinkAtom } from '#/api/clerk-link';
import { emailCodeSteps } from './clerk-steps';

const longestLoad = 30 * second;

async function getToken(clerk: ReturnType<typeof useClerk>, fresh: boolean): Promise<string | null> {
  // Loaded during an outage, the library may not know of her sign-in. Only Clerk's own answer can end it.
  if (!clerk.session && clerk.status === 'degraded') {
    const [session] = (await clerk.client.reload()).signedInSessions;
    if (session) await clerk.setActive({ session });
  }
  return (await clerk.session?.getToken({ skipCache: fresh })) ?? null;
}

function Link({ onFailure }: { onFailure(): void }): ReactNode {
  const clerk = useClerk();
  const { isLoaded } = useAuth();
  const setLink = useSetAtom(clerkLinkAtom);
  const current = { signIn: useSignIn().signIn, signUp: useSignUp().signUp, onFailure };
  const latest = useRef(current);
  latest.current = current;

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => latest.current.onFailure(), longestLoad);
    const watch = (status: string): void => {
      if (status === 'error') latest.current.onFailure();
    };
    clerk.on('status', watch, { notify: true });
    return () => {
      clearTimeout(timer);
      clerk.off('status', watch);
    };
  }, [clerk, isLoaded]);

  useEffect(() => {
    if (!isLoaded) return;
    setLink({
      ...emailCodeSteps(() => latest.current),
      getToken: ({ fresh }) => getToken(clerk, fresh),
      // With no callback, Clerk would send the browser to an address of its own choosing.
      signOut: () => clerk.signOut(() => {}),
    });
    return () => setLink(null);
  }, [clerk, isLoaded, setLink]);

  return null;
}

/** Clerk's library does not try again once it has failed to load, so it is started afresh when it is next needed. */
export function ClerkBridge({ publishableKey }: { publishableKey: string }): ReactNode {
  const isAwaited = useAtomValue(clerkIsAwaitedAtom);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed || !isAwaited) return;
    const timer = setTimeout(() => setFailed(false), second);
    return () => clearTimeout(timer);
  }, [hasFailed, isAwaited]);

  if (hasFailed) return null;
  return (
    <ClerkProvider
      publishableKey={publishableKey}
      tokenCache={tokenCache}
      prefetchUI={false}
      telemetry={false}
    >
      <Link onFailure={() => setFailed(true)} />
    </ClerkProvider>
  );
}
