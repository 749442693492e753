import { ClerkProvider, useAuth, useClerk, useSignIn, useSignUp } from '@clerk/expo';
import { tokenCache } from '@clerk/expo/token-cache';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { clerkLinkAtom, clerkMissesAtom } from '#/api/clerk-link';
import { emailCodeSteps } from './clerk-steps';

function Link({ onFailure }: { onFailure(): void }): ReactNode {
  const clerk = useClerk();
  const { isLoaded } = useAuth();
  const setLink = useSetAtom(clerkLinkAtom);
  const attempts = { signIn: useSignIn().signIn, signUp: useSignUp().signUp };
  const latest = useRef(attempts);
  latest.current = attempts;

  useEffect(() => {
    // "Degraded" means that Clerk did not answer, so its having no session proves nothing.
    const watch = (status: string): void => void (['error', 'degraded'].includes(status) && onFailure());
    clerk.on('status', watch, { notify: true });
    return () => clerk.off('status', watch);
  }, [clerk, onFailure]);

  useEffect(() => {
    if (!isLoaded || clerk.status !== 'ready') return;
    setLink({
      ...emailCodeSteps(() => latest.current),
      getToken: async ({ fresh }) => (await clerk.session?.getToken({ skipCache: fresh })) ?? null,
      // With no callback, Clerk would send the browser to an address of its own choosing.
      signOut: () => clerk.signOut(() => {}),
    });
    return () => setLink(null);
  }, [clerk, isLoaded, setLink]);

  return null;
}

/** Clerk's library does not try again once it has failed to load, so it is started afresh when it is next missed. */
export function ClerkBridge({ publishableKey }: { publishableKey: string }): ReactNode {
  const misses = useAtomValue(clerkMissesAtom);
  const [failedAtMiss, setFailedAtMiss] = useState<number | null>(null);
  if (failedAtMiss === misses) return null;
  return (
    <ClerkProvider
      publishableKey={publishableKey}
      tokenCache={tokenCache}
      prefetchUI={false}
      telemetry={false}
    >
      <Link onFailure={() => setFailedAtMiss(misses)} />
    </ClerkProvider>
  );
}
