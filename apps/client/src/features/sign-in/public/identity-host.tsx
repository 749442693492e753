import { useAtomValue } from 'jotai';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { clerkIsAwaitedAtom, clerkKeyAtom } from '#/api/clerk-link';

type Bridge = ComponentType<{ publishableKey: string }>;

/** For the root. It loads Clerk only where Clerk is on, and beside the screens, so that they never wait for it. */
export function IdentityHost(): ReactNode {
  const publishableKey = useAtomValue(clerkKeyAtom);
  const isAwaited = useAtomValue(clerkIsAwaitedAtom);
  const [loaded, setLoaded] = useState<{ ClerkBridge: Bridge } | null>(null);

  // A new wait retries a download that failed, which React.lazy cannot do.
  useEffect(() => {
    if (publishableKey) import('../clerk-bridge').then(setLoaded, () => {});
  }, [publishableKey, isAwaited]);

  return publishableKey && loaded && <loaded.ClerkBridge publishableKey={publishableKey} />;
}
