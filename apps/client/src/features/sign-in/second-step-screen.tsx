import { useQueryClient } from '@tanstack/react-query';
import { Redirect, router, useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useCallback, useState } from 'react';
import { isWithdrawn } from '#/api/failure';
import { useRead, useWrite } from '#/api/hooks';
import { profileKey } from '#/api/saved-queries';
import { sessionAtom } from '#/api/session';
import { Button } from '#/ui/button';
import { FrontDoor } from '#/ui/front-door';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { useNext } from './public/next';
import { signOut } from './public/sign-out';
import { AppCodeForm, eitherCode, RecoveryCodes, SetUpAuthenticator } from './staff/authenticator';

const signOutButton = <Button kind="quiet" compact label="Sign out" onPress={signOut} />;

function GoOn(): ReactNode {
  const next = useNext();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // Both are out of date: her profile holds a refusal, and this answer would wave her on if she owed the step again.
      for (const queryKey of [profileKey, ['GET /me/second-step']]) queryClient.removeQueries({ queryKey });
      router.replace(next);
    }, [queryClient, next]),
  );
  return null;
}

function OwedStep(): ReactNode {
  const query = useRead('GET /me/second-step');
  const takeStep = useWrite('POST /auth/second-step');
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  if (recoveryCodes)
    return (
      <FrontDoor title="Save your recovery codes">
        <RecoveryCodes codes={recoveryCodes} onDone={() => setRecoveryCodes(null)} />
      </FrontDoor>
    );
  if (query.data?.isOwed === false || isWithdrawn(query.error)) return <GoOn />;
  if (query.data?.isOn === false)
    return (
      <FrontDoor
        title="Set up your second step"
        subtitle="Your organization asks this of all staff, since they can read every student's record."
      >
        <SetUpAuthenticator onDone={setRecoveryCodes} />
        {signOutButton}
      </FrontDoor>
    );
  return (
    <FrontDoor title="One more step">
      <QueryView query={query} skeletonRows={1}>
        {() => <AppCodeForm hint={eitherCode} action="Continue" autoFocus send={takeStep} />}
      </QueryView>
      <Text variant="small" color="muted">
        Lost your phone and your recovery codes? Ask whoever runs your server to reset your second step.
      </Text>
      {signOutButton}
    </FrontDoor>
  );
}

/** Where a staff member is held until this sign-in has taken the second step, or she has set one up. */
export function SecondStepScreen(): ReactNode {
  return useAtomValue(sessionAtom)?.signedIn ? <OwedStep /> : <Redirect href="/sign-in" />;
}
