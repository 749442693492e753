import { cardInput } from '@finlit/shared/sign-in/inputs';
import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useConfig, useProfile } from '#/api/me';
import { sessionAtom } from '#/api/session';
import { Button } from '#/ui/button';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { FrontDoor } from '#/ui/front-door';
import { signInWithCode } from './built-in';
import { useNext, withNext } from './public/next';
import { signOut } from './public/sign-out';

const title = 'Sign in with your card';

function CardForm({ scanned }: { scanned: string }): ReactNode {
  const next = useNext();
  const form = useForm({
    schema: cardInput,
    initial: { code: scanned },
    leavesFreely: true,
    async onSubmit({ code }) {
      await signInWithCode(code);
      router.replace(next);
    },
  });
  return (
    <FrontDoor
      title={title}
      subtitle={
        scanned ? 'Your code is filled in.' : 'Type the code on the card that program staff gave you.'
      }
    >
      <TextField
        {...form.field('code')}
        label="Card code"
        kind="code"
        hint="A card works once, so use it on the phone or computer that you use most."
        autoFocus={!scanned}
      />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Sign in" />
      <Button kind="quiet" compact label="Use my email instead" href={withNext('/sign-in', next)} />
    </FrontDoor>
  );
}

function AlreadySignedIn(): ReactNode {
  const name = useProfile().data?.name;
  return (
    <FrontDoor
      title={title}
      subtitle={`${name ?? 'Someone'} is signed in on this device. To use a card here, sign out first.`}
    >
      <Button label="Stay signed in" href="/" />
      <Button kind="secondary" label="Sign out" onPress={signOut} />
    </FrontDoor>
  );
}

/** A card's QR code leads here, with its code in the fragment, which no server is sent. Only a press uses it up. */
export function CardScreen(): ReactNode {
  const { '#': scanned = '' } = useLocalSearchParams<{ '#'?: string }>();
  const isSignedIn = useAtomValue(sessionAtom)?.signedIn;
  if (useConfig().data?.clerkPublishableKey)
    return (
      <FrontDoor title="Cards don't work here" subtitle="This program signs people in by email only.">
        <Button label="Use my email" href="/sign-in" />
      </FrontDoor>
    );
  return isSignedIn ? <AlreadySignedIn /> : <CardForm key={scanned} scanned={scanned} />;
}
