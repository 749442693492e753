import { type QuestionInput, questionInput } from '@finlit/shared/learning/inputs';
import { lessonLimits } from '@finlit/shared/learning/names';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from '#/ui/button';
import { ChoiceField } from '#/ui/form/choice-fields';
import { Field } from '#/ui/form/field';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Row, Stack } from '#/ui/layout';

const letters = [...'ABCDEF'];

interface Props {
  question?: QuestionInput;
  /** Null removes it. Nothing is stored until the lesson is saved. */
  onDone(question: QuestionInput | null): void;
  onClose(): void;
}

export function QuestionDialog({ question, onDone, onClose }: Props): ReactNode {
  const form = useForm<QuestionInput>({
    schema: questionInput,
    initial: question ?? { prompt: '', choices: ['', '', ''], explanation: '' },
    onSubmit: async (values) => onDone(values),
  });
  const { choices = [], answer } = form.values;
  const used = letters.slice(0, choices.length);
  const choicesField = form.field('choices');

  function removeChoice(index: number): void {
    choicesField.onChange(choices.filter((_, other) => other !== index));
    if (answer !== undefined && answer >= index)
      form.set('answer', answer === index ? undefined : answer - 1);
  }

  return (
    <FormDialog
      title={question ? 'Edit question' : 'Add a question'}
      form={form}
      submitLabel="Done"
      onClose={onClose}
      extra={question && <Button kind="danger" label="Remove question" onPress={() => onDone(null)} />}
    >
      <TextField label="Question" lines={2} {...form.field('prompt')} />
      <Field
        label={`Give 2 to ${lessonLimits.choices} choices`}
        error={choicesField.error}
        hint={question?.id && 'Changing the choices or the right answer clears the answers given so far.'}
      >
        {used.map((letter, index) => (
          <Row key={letter} align="flex-end" gap="xs">
            <Stack grow>
              <TextField
                label={`Choice ${letter}`}
                value={choices[index]}
                onChange={(text) =>
                  choicesField.onChange(choices.map((old, other) => (other === index ? text : old)))
                }
              />
            </Stack>
            <Button
              kind="quiet"
              iconOnly
              icon={X}
              label={`Remove choice ${letter}`}
              disabled={choices.length <= 2}
              onPress={() => removeChoice(index)}
            />
          </Row>
        ))}
        {choices.length < lessonLimits.choices && (
          <Row>
            <Button
              kind="quiet"
              compact
              icon={Plus}
              label="Add a choice"
              onPress={() => choicesField.onChange([...choices, ''])}
            />
          </Row>
        )}
      </Field>
      <ChoiceField
        label="Right answer"
        options={used.map((letter) => ({ value: letter, label: letter }))}
        error={form.field('answer').error}
        value={answer === undefined ? null : letters[answer]}
        onChange={(letter) => form.set('answer', letters.indexOf(letter))}
      />
      <TextField
        label="Explanation"
        hint="Shown once she has answered, right or wrong."
        lines={3}
        {...form.field('explanation')}
      />
    </FormDialog>
  );
}
