import type { SignIn } from '@finlit/shared/sign-in/contract';
import { hour } from '@finlit/shared/time/units';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { useMe } from '#/api/me';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { Button } from '#/ui/button';
import { formatDayOf, formatWhen } from '#/ui/format-when';
import { Row } from '#/ui/layout';
import { ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';
import { space } from '#/ui/theme';
import { SecondStepSection } from './staff/second-step-section';

function confirmSignOut(title: string): Promise<boolean> {
  return ask({
    title,
    message: 'Notifications stop there. What the app saved there is wiped when it is next opened online.',
    action: 'Sign out there',
    destructive: true,
  });
}

/** The server knows it only to the hour. */
function describeLastUse(lastUsedAt: string): string {
  return Date.now() - Date.parse(lastUsedAt) < hour
    ? 'Used in the last hour'
    : `Last used around ${formatWhen(lastUsedAt)}`;
}

function SignInRow({ signIn }: { signIn: SignIn }): ReactNode {
  const { id, byCard, isCurrent, createdAt, lastUsedAt } = signIn;
  const device = signIn.device ?? 'Unknown device';
  const end = useWrite('DELETE /me/sign-ins/:id');
  async function endThis(): Promise<void> {
    if (!(await confirmSignOut(`Sign out of this one: ${device}?`))) return;
    await end({ params: { id } });
    toast('Signed out there');
  }
  return (
    <ListRow
      title={device}
      detail={`Signed in ${byCard ? 'with a card ' : ''}on ${formatDayOf(createdAt)}`}
      trailing={isCurrent && <Badge label="This device" status="info" />}
      actions={
        !isCurrent && (
          <Button
            kind="secondary"
            compact
            label="Sign out"
            fullLabel={`Sign out ${device}`}
            needsNetwork
            onPress={endThis}
          />
        )
      }
    >
      {!isCurrent && (
        <Text variant="small" color="muted">
          {describeLastUse(lastUsedAt)}
        </Text>
      )}
    </ListRow>
  );
}

export function SecurityScreen(): ReactNode {
  const query = useRead('GET /me/sign-ins');
  const endOthers = useWrite('DELETE /me/sign-ins');
  async function endAllOthers(): Promise<void> {
    if (!(await confirmSignOut('Sign out everywhere else?'))) return;
    await endOthers();
    toast('Signed out everywhere else');
  }
  return (
    <Screen title="Sign-in and security" back="/profile">
      {useMe().role === 'staff' && <SecondStepSection />}
      <Section title="Where you're signed in">
        <QueryView query={{ ...query, data: query.data?.signIns }} skeletonRows={2}>
          {(signIns) => (
            <>
              {signIns.map((signIn) => (
                <SignInRow key={signIn.id} signIn={signIn} />
              ))}
              {signIns.length > 2 && (
                <Row style={{ paddingTop: space.lg }}>
                  <Button
                    kind="danger"
                    compact
                    label="Sign out everywhere else"
                    needsNetwork
                    onPress={endAllOthers}
                  />
                </Row>
              )}
            </>
          )}
        </QueryView>
      </Section>
    </Screen>
  );
}
