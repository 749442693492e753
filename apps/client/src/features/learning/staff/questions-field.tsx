import type { Direction, QuestionInput } from '@finlit/shared/learning/inputs';
import { lessonLimits } from '@finlit/shared/learning/names';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '#/ui/button';
import { EmptyNote } from '#/ui/empty-state';
import type { Binding } from '#/ui/form/field';
import { ListRow, Section } from '#/ui/list';
import { Notice } from '#/ui/status';
import { MoveButtons } from './move-buttons';
import { QuestionDialog } from './question-dialog';

export function QuestionsField({ value, onChange, error }: Binding<QuestionInput[]>): ReactNode {
  const questions = value ?? [];
  const [editing, setEditing] = useState<number>();

  function put(index: number, question: QuestionInput | null): void {
    onChange([...questions.slice(0, index), ...(question ? [question] : []), ...questions.slice(index + 1)]);
    setEditing(undefined);
  }

  function move(index: number, direction: Direction): void {
    const order = [...questions];
    order.splice(index + (direction === 'up' ? -1 : 1), 0, ...order.splice(index, 1));
    onChange(order);
  }

  const rows = questions.map((question, index) => ({ ...question, index, name: `question ${index + 1}` }));
  return (
    <Section
      title="Questions"
      action={
        <Button
          kind="quiet"
          compact
          icon={Plus}
          label="Add question"
          disabled={questions.length >= lessonLimits.questions}
          onPress={() => setEditing(questions.length)}
        />
      }
    >
      {rows.map(({ prompt, choices, answer, index, name }) => (
        <ListRow
          key={name}
          title={prompt}
          detail={`Right answer: ${choices[answer]}`}
          onPress={() => setEditing(index)}
          actions={
            <MoveButtons
              name={name}
              index={index}
              count={rows.length}
              onMove={(direction) => move(index, direction)}
            />
          }
        />
      ))}
      {rows.length === 0 && (
        <EmptyNote>
          Add a few short checks. A student sees the right answer only after giving her own.
        </EmptyNote>
      )}
      {error && <Notice status="danger">{error}</Notice>}
      {editing !== undefined && (
        <QuestionDialog
          question={questions[editing]}
          onDone={(question) => put(editing, question)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
