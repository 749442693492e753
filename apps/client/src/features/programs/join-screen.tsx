import { registrationRefusals } from '@finlit/shared/enrollment/rules';
import { hasSetUp } from '@finlit/shared/people/account-status';
import type { Invitation } from '@finlit/shared/programs/contract';
import type { Closure } from '@finlit/shared/programs/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '#/api/hooks';
import { useProfile } from '#/api/me';
import { sessionAtom } from '#/api/session';
import { useProfileCheck } from '#/features/schools/public/own-school';
import { withNext } from '#/features/sign-in/public/next';
import { Button } from '#/ui/button';
import { FrontDoor } from '#/ui/front-door';
import { LinkedText } from '#/ui/linked-text';
import { Fact } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { formatDates } from './wording';

/** Sends someone who has signed in to her next step: her profile with the school filled in, or the program. */
function Onward({ invitation: { id, schoolId, schoolName } }: { invitation: Invitation }): ReactNode {
  const next = `/programs/${id}`;
  const profile = useProfile();
  useProfileCheck(profile.data?.schoolId, schoolId);
  return (
    <QueryView query={profile} skeletonRows={1}>
      {(me) => {
        if (!me)
          return (
            <Redirect
              href={`${withNext('/welcome', next)}&${new URLSearchParams({ schoolId, schoolName })}`}
            />
          );
        if (!hasSetUp(me) || me.schoolId === schoolId || me.role === 'staff') return <Redirect href={next} />;
        return (
          <Notice
            title={`This program is for students at ${schoolName}`}
            action={<Button kind="secondary" compact label="Go to Home" href="/" />}
          >
            If that is your school,{' '}
            {me.verified
              ? 'ask program staff to correct your profile'
              : 'correct it in Profile, under Edit details'}
            .
          </Notice>
        );
      }}
    </QueryView>
  );
}

/** For a poster that has outlived its program's registration. */
function Closed({ closure, openProgram }: { closure: Closure } & Pick<Invitation, 'openProgram'>): ReactNode {
  const title = registrationRefusals[closure];
  if (!openProgram)
    return (
      <Notice status="neutral" title={title}>
        No program at this school is open right now.
      </Notice>
    );
  return (
    <>
      <Notice title={title}>{`${openProgram.title} (${openProgram.term}) is open at this school.`}</Notice>
      <Button label="See the open program" href={`/join/${openProgram.id}`} />
    </>
  );
}

function NextStep({ invitation }: { invitation: Invitation }): ReactNode {
  const isSignedIn = useAtomValue(sessionAtom)?.signedIn;
  const { id, closure, openProgram } = invitation;
  // She may have registered before it closed, and its own page then tells her where she stands.
  if (closure === null || (closure === 'closed' && isSignedIn && !openProgram))
    return isSignedIn ? (
      <Onward invitation={invitation} />
    ) : (
      <Button label="Get started" href={withNext('/sign-in', `/join/${id}`)} />
    );
  return (
    <>
      <Closed closure={closure} openProgram={openProgram} />
      <Button kind="secondary" label={isSignedIn ? 'Go to Home' : 'Sign in'} href="/" />
    </>
  );
}

export function JoinScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('GET /join/:id', { params: { id } });
  return (
    <FrontDoor pitch title={query.data?.title ?? 'Join a program'} subtitle={query.data?.schoolName}>
      <QueryView query={query}>
        {(invitation) => (
          <>
            {invitation.description !== '' && <LinkedText>{invitation.description}</LinkedText>}
            <View>
              <Fact label="Term">{invitation.term}</Fact>
              <Fact label="Dates">{formatDates(invitation)}</Fact>
            </View>
            <NextStep invitation={invitation} />
          </>
        )}
      </QueryView>
      {query.error && !query.data && <Button kind="secondary" label="Go to Home" href="/" />}
    </FrontDoor>
  );
}
