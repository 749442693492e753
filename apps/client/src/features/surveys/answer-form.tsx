import { smallestGroup } from '@finlit/shared/impact/rules';
import type { SurveyForm } from '@finlit/shared/surveys/contract';
import { type AnswersInput, answersInput } from '@finlit/shared/surveys/inputs';
import {
  interestNames,
  interestPrompt,
  notSure,
  privateQuestions,
  type Round,
} from '@finlit/shared/surveys/names';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { optionsOf } from '#/ui/chips';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { Question } from './question';

const numbered = (labels: string[], first: number) =>
  labels.map((label, index) => ({ value: String(first + index), label }));

export function AnswerForm({ survey, round }: { survey: SurveyForm; round: Round }): ReactNode {
  const send = useWrite('POST /me/surveys/:id/answers');
  const isForStudents = survey.audience === 'students';
  // A blank fails the check for a number, which marks each question that she skipped.
  const blank = '' as never;
  const form = useForm<AnswersInput>({
    schema: answersInput,
    initial: { round, ...(isForStudents && { choices: survey.questions.map(() => blank), interest: blank }) },
    async onSubmit(body) {
      await send({ params: { id: survey.id }, body });
      toast('Answers sent');
    },
  });
  const required = ['interest', ...survey.questions.map((_, index) => `choices.${index}` as const)] as const;
  const hasSkipped = required.some((name) => form.field(name).error);

  return (
    <Stack gap="xl">
      {isForStudents && (
        <>
          <Text color="muted">
            This is not a test, and staff see only totals. If you don't know, just say so.
          </Text>
          {survey.questions.map(({ prompt, choices }, index) => (
            <Question
              key={`${index + 1}. ${prompt}`}
              number={index + 1}
              prompt={prompt}
              options={[...numbered(choices, 0), { value: String(notSure), label: "I'm not sure" }]}
              {...form.field(`choices.${index}`)}
            />
          ))}
          <Question
            number={survey.questions.length + 1}
            prompt={interestPrompt}
            options={numbered(interestNames, 1)}
            {...form.field('interest')}
          />
        </>
      )}
      {survey.privateQuestions.length > 0 && (
        <Section title="About you (optional)" padded>
          <Stack gap="xl">
            <Text color="muted">
              Skip any of this. What you choose is added to a count and is never saved with your name. Groups
              of under {smallestGroup} are not shown to anyone.
            </Text>
            {survey.privateQuestions.map((name) => (
              <Question
                key={name}
                prompt={privateQuestions[name].prompt}
                options={[
                  ...optionsOf<string>(privateQuestions[name].groups),
                  { value: '', label: 'Skip this one' },
                ]}
                {...form.field(name)}
              />
            ))}
          </Stack>
        </Section>
      )}
      {hasSkipped ? (
        <Notice status="danger">Some questions above still need an answer.</Notice>
      ) : (
        <FormFailure form={form} />
      )}
      <SubmitButton form={form} label="Send my answers" />
    </Stack>
  );
}
