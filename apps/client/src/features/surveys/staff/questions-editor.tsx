import type { SurveyInput } from '@finlit/shared/surveys/inputs';
import { surveyLimits } from '@finlit/shared/surveys/names';
import { starterQuestions } from '@finlit/shared/surveys/starter';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { ChoiceField } from '#/ui/form/choice-fields';
import { TextField } from '#/ui/form/text-field';
import type { Form } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Notice } from '#/ui/status';

function QuestionFields({ form, index }: { form: Form<SurveyInput>; index: number }): ReactNode {
  const number = index + 1;
  const prompt = form.field(`questions.${index}.prompt`);
  const choices = form.field(`questions.${index}.choices`);
  const typed = new Set(choices.value?.map((choice) => choice.trim()).filter(Boolean));
  const others = form.values.questions?.filter((_, other) => other !== index);
  return (
    <Section
      title={`Question ${number}`}
      padded
      action={
        <Button
          kind="quiet"
          compact
          label="Remove"
          fullLabel={`Remove question ${number}`}
          onPress={() => form.set('questions', others)}
        />
      }
    >
      <Stack>
        <TextField
          label={`Wording of question ${number}`}
          lines={2}
          {...prompt}
          onChange={(text) => prompt.onChange(text.replace(/\n/g, ' '))}
        />
        <TextField
          label={`Choices for question ${number}`}
          hint={`One to a line, up to ${surveyLimits.choices}. "I'm not sure" is added for you.`}
          lines={3}
          error={choices.error}
          value={choices.value?.join('\n')}
          onChange={(text) => choices.onChange(text.split('\n'))}
        />
        <ChoiceField
          label={`Right answer to question ${number}`}
          options={[...typed].map((choice) => ({ value: choice, label: choice }))}
          {...form.field(`questions.${index}.answer`)}
        />
      </Stack>
    </Section>
  );
}

export function QuestionsEditor({ form }: { form: Form<SurveyInput> }): ReactNode {
  const questions = form.values.questions ?? [];
  // Bound only while empty, or it would claim the errors of the questions' own fields.
  const error = questions.length === 0 && form.field('questions').error;
  return (
    <Stack>
      {[...questions.keys()].map((index) => (
        <QuestionFields key={index} form={form} index={index} />
      ))}
      {error && <Notice status="danger">{error}</Notice>}
      <Row wrap>
        <Button
          kind="secondary"
          compact
          icon={Plus}
          label="Add question"
          disabled={questions.length >= surveyLimits.questions}
          onPress={() => form.set('questions', [...questions, { prompt: '', choices: [], answer: '' }])}
        />
        {questions.length === 0 && (
          <Button
            kind="quiet"
            compact
            label="Use starter questions"
            onPress={() => form.set('questions', starterQuestions)}
          />
        )}
      </Row>
    </Stack>
  );
}
