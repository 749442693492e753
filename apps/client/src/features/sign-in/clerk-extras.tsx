import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clerkKeyAtom } from '#/api/clerk-link';
import { Notice } from '#/ui/status';
import { waitingInLineAtom } from './clerk';

/** Goes under each sign-in form: why it is taking a while, and the spot where Clerk puts its check for bots. */
export function ClerkExtras(): ReactNode {
  const isWaiting = useAtomValue(waitingInLineAtom);
  if (!useAtomValue(clerkKeyAtom)) return null;
  return (
    <View aria-live="polite">
      {isWaiting && (
        <Notice title="You're in line">
          Lots of people are signing in from this network. Stay here, and we'll keep trying for you.
        </Notice>
      )}
      <View nativeID="clerk-captcha" />
    </View>
  );
}
