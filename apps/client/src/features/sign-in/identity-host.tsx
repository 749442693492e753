import { useAtomValue } from 'jotai';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { clerkKeyAtom, clerkMissesAtom } from '#/api/clerk-link';

type Bridge = ComponentType<{ publishableKey: string }>;

/** For the root. It loads Clerk only where Clerk is on, and beside the screens, so that they never wait for it. */
export function IdentityHost(): ReactNode {
  const publishableKey = useAtomValue(clerkKeyAtom);
  const misses = useAtomValue(clerkMissesAtom);
  const [loaded, setLoaded] = useState<{ ClerkBridge: Bridge } | null>(null);

  // A miss retries a download that failed, which React.lazy cannot do.
  useEffect(() => {
    if (publishableKey) import('./clerk-bridge').then(setLoaded, () => {});
  }, [publishableKey, misses]);

  return publishableKey && loaded && <loaded.ClerkBridge publishableKey={publishableKey} />;
}
