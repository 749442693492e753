import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useConfig, useProfile } from '#/api/me';
import { sessionAtom } from '#/api/session';
import { withNext } from '#/features/sign-in/public/next';
import { Button } from '#/ui/button';
import { Row } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { DeleteAccountButton } from './delete-account-button';
import { DeletionTerms } from './deletion-terms';

function SignedIn(): ReactNode {
  return (
    <QueryView query={useProfile()} skeletonRows={1}>
      {(user) => (
        <Notice
          status="warning"
          title={user ? `You are signed in as ${user.email}` : 'This email has no profile'}
          action={<DeleteAccountButton />}
        >
          {user
            ? "Deleting happens at once, and can't be undone."
            : 'Deleting removes the sign-in that you just made.'}
        </Notice>
      )}
    </QueryView>
  );
}

/** The stores require a web page where an account can be deleted without the app. */
export function DeleteAccountScreen(): ReactNode {
  const signIn = (
    <Button compact label="Sign in to continue" href={withNext('/sign-in', '/delete-account')} />
  );
  return (
    <Screen title="Delete your account" subtitle={useConfig().data?.organizationName} back="/">
      {useAtomValue(sessionAtom)?.signedIn ? (
        <SignedIn />
      ) : (
        <Notice title="First, show that it is yours" action={signIn}>
          Sign in here with an emailed code. You don't need the app. If you can no longer read that email, ask
          program staff to delete the account for you.
        </Notice>
      )}
      <DeletionTerms />
      <Row>
        <Button kind="secondary" label="Read the privacy page" href="/privacy" />
      </Row>
    </Screen>
  );
}
