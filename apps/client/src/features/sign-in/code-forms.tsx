import { codeRequestInput, signInInput } from '@finlit/shared/sign-in/inputs';
import type { ReactNode } from 'react';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';
import type { AwaitedCode } from './awaited-code';
import { ClerkExtras } from './clerk-extras';
import { NoEmail } from './no-email';
import type { CodeSteps } from './use-sign-in-method';

interface Props {
  method: CodeSteps;
  email: string;
  onSent(awaited: AwaitedCode): Promise<void>;
}

export function EmailForm({ method, email, onSent }: Props): ReactNode {
  const form = useForm({
    schema: codeRequestInput,
    initial: { email },
    leavesFreely: true,
    async onSubmit(values) {
      await onSent({ email: values.email, warning: await method.sendCode(values.email) });
    },
  });
  return (
    <Stack gap="lg">
      <TextField {...form.field('email')} label="Email" kind="email" autoComplete="email" />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Send code" />
      <ClerkExtras />
    </Stack>
  );
}

export function CodeForm({
  method,
  email,
  onSent,
  onChangeEmail,
}: Props & { onChangeEmail(): void }): ReactNode {
  const form = useForm({
    schema: signInInput,
    initial: { email, code: '' },
    leavesFreely: true,
    onSubmit: ({ code }) => method.verifyCode(email, code),
  });

  async function resend(): Promise<void> {
    const warning = await method.sendCode(email);
    await onSent({ email, warning });
    if (!warning) toast('New code sent');
  }
  return (
    <Stack gap="lg">
      <TextField
        {...form.field('code')}
        label="Code"
        kind="code"
        hint="It works once, for 10 minutes."
        autoFocus
      />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Sign in" />
      <ClerkExtras />
      <Row wrap justify="space-between">
        <Button kind="quiet" compact flush="start" label="Send a new code" onPress={resend} />
        <Button kind="quiet" compact flush="end" label="Use another email" onPress={onChangeEmail} />
      </Row>
      <NoEmail email={email} />
    </Stack>
  );
}
