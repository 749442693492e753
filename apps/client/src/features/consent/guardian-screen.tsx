import type { GuardianForm } from '@finlit/shared/consent/contract';
import { guardianAnswer } from '@finlit/shared/consent/inputs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { ask } from '#/ui/ask';
import { Button } from '#/ui/button';
import { optionsOf } from '#/ui/chips';
import { BrandPanel, DoubleRule } from '#/ui/figures';
import { ChoiceField } from '#/ui/form/choice-fields';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { formatWhen } from '#/ui/format-when';
import { Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Logo } from '#/ui/logo';
import { QueryView } from '#/ui/query-view';
import { backFromPublicLink, Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';

interface Props {
  token: string;
  consent: GuardianForm;
}

const answerNames = { signed: 'I give consent', refused: 'I do not give consent' };

function AnswerForm({ token, consent }: Props): ReactNode {
  const answer = useWrite('POST /consent-links/:token/answer');
  const form = useForm({
    schema: guardianAnswer,
    initial: { guardianName: '' },
    onSubmit: (values) => answer({ params: { token }, body: { ...values, textId: consent.textId } }),
  });
  return (
    <>
      <ChoiceField {...form.field('decision')} label="Do you agree?" options={optionsOf(answerNames)} />
      <TextField
        {...form.field('guardianName')}
        label="Your full name"
        kind="name"
        hint={`Typing your name is your signature, as the parent or guardian of ${consent.studentName}.`}
      />
      <FormFailure form={form} />
      <SubmitButton form={form} label="Send my answer" />
    </>
  );
}

function Outcome({ token, consent: { status, guardianName, decidedAt, studentName } }: Props): ReactNode {
  const withdraw = useWrite('POST /consent-links/:token/withdrawal');
  const signature = `${guardianName}, ${decidedAt && formatWhen(decidedAt)}.`;

  async function askToWithdraw(): Promise<void> {
    const message = `We will tell ${studentName} and program staff. To give consent again, you will need a new form from staff.`;
    if (await ask({ title: 'Withdraw your consent?', message, action: 'Withdraw', destructive: true }))
      await withdraw({ params: { token } });
  }

  if (status !== 'signed') {
    return (
      <Notice
        status="neutral"
        title={status === 'refused' ? 'You did not give consent' : 'You withdrew your consent'}
      >
        {signature} If you change your mind, ask program staff for a new form.
      </Notice>
    );
  }
  return (
    <>
      <Notice status="success" title="Thank you. You gave consent">
        {signature} Keep our email: its link lets you withdraw at any time.
      </Notice>
      <Row>
        <Button kind="danger" label="Withdraw consent" onPress={askToWithdraw} needsNetwork />
      </Row>
    </>
  );
}

export function GuardianScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  // The words must not change under her while she reads. If they have, her answer is refused and they are fetched again.
  const form = useRead(
    'GET /consent-links/:token',
    { params: { token } },
    { refetchInterval: false, staleTime: Number.POSITIVE_INFINITY },
  );
  return (
    <Screen
      title="Guardian consent"
      subtitle={
        form.data?.status === 'requested' ? 'Please read the form and answer. You need no account.' : null
      }
      back={backFromPublicLink}
    >
      <QueryView query={form}>
        {(consent) => (
          <>
            <BrandPanel>
              <Row gap="md">
                <Logo />
                <Text variant="strong" color="onBrand">
                  {consent.organizationName}
                </Text>
              </Row>
              <Stack gap="sm">
                <Text variant="lead" color="onBrand">
                  {consent.studentName}
                </Text>
                <DoubleRule onBrand />
                <Text color="onBrandMuted">{consent.title}</Text>
              </Stack>
            </BrandPanel>
            <Section title="The form" padded>
              <Text selectable>{consent.text}</Text>
            </Section>
            <Section title="Your answer" padded>
              {consent.status === 'requested' ? (
                <AnswerForm token={token} consent={consent} />
              ) : (
                <Outcome token={token} consent={consent} />
              )}
            </Section>
          </>
        )}
      </QueryView>
      <Row>
        <Button kind="quiet" compact flush="start" label="How we look after your data" href="/privacy" />
      </Row>
    </Screen>
  );
}
