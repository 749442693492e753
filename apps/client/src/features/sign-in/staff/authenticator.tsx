import type { ResponseOf } from '@finlit/shared/api/types';
import { secondStepInput } from '@finlit/shared/sign-in/inputs';
import { inGroupsOfFour } from '@finlit/shared/sign-in/rules';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { saveFile } from '#/platform/save-file';
import { Button } from '#/ui/button';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';
import { QrCode } from '#/ui/qr-code';
import { Text } from '#/ui/text';

export const eitherCode = 'Six digits from your authenticator app, or one of your recovery codes.';

export function AppCodeForm({
  hint,
  action,
  autoFocus,
  send,
}: {
  hint: string;
  action: string;
  autoFocus?: boolean;
  send(call: { body: { code: string } }): Promise<unknown>;
}): ReactNode {
  const form = useForm({
    schema: secondStepInput,
    initial: { code: '' },
    leavesFreely: true,
    onSubmit: (body) => send({ body }),
  });
  return (
    <Stack gap="lg">
      <TextField {...form.field('code')} label="Code" kind="code" hint={hint} autoFocus={autoFocus} />
      <FormFailure form={form} />
      <SubmitButton form={form} label={action} />
    </Stack>
  );
}

export function SetUpAuthenticator({ onDone }: { onDone(recoveryCodes: string[]): void }): ReactNode {
  const start = useWrite('POST /me/second-step/key');
  const turnOn = useWrite('POST /me/second-step/on');
  const [secret, setSecret] = useState<ResponseOf<'POST /me/second-step/key'> | null>(null);
  if (!secret)
    return (
      <Stack gap="lg">
        <Text>
          You need an authenticator app on your phone, such as Google Authenticator or Microsoft
          Authenticator. Many password managers have one too.
        </Text>
        <Button label="I have an app" needsNetwork onPress={() => start().then(setSecret)} />
      </Stack>
    );
  return (
    <Stack gap="lg">
      <Text>In the app, add an account and scan this.</Text>
      <Row wrap gap="lg">
        <QrCode link={secret.link} label="QR code for your authenticator app" width={196} />
        <Stack gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 }}>
          <Text variant="small" color="muted">
            Can't scan it? Type this key:
          </Text>
          <Text variant="strong" tabular selectable>
            {inGroupsOfFour(secret.key, ' ')}
          </Text>
        </Stack>
      </Row>
      <AppCodeForm
        hint="The six digits that the app now shows."
        action="Turn on"
        send={async (call) => onDone((await turnOn(call)).recoveryCodes)}
      />
    </Stack>
  );
}

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone(): void }): ReactNode {
  const download = (): Promise<void> =>
    saveFile({ name: 'recovery-codes.txt', mediaType: 'text/plain', content: `${codes.join('\n')}\n` });
  return (
    <Stack gap="lg">
      <Text>
        If you lose your phone, each of these works once in place of the app. Keep them somewhere safe, and
        not in your email. We can't show them again.
      </Text>
      <Text variant="strong" tabular selectable style={{ lineHeight: 28 }}>
        {codes.join('\n')}
      </Text>
      <Row wrap>
        <Button kind="secondary" icon={Download} label="Download" onPress={download} />
        <Button label="I have saved them" onPress={onDone} />
      </Row>
    </Stack>
  );
}
