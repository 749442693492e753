import type { LessonDraft } from '@finlit/shared/learning/contract';
import { type LessonChanges, type LessonInput, lessonChanges } from '@finlit/shared/learning/inputs';
import { lessonKindNames } from '@finlit/shared/learning/names';
import { countOf } from '@finlit/shared/text/counts';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { SourceField } from '#/features/resources/public/source-field';
import { toast } from '#/platform/toast';
import type { Question } from '#/ui/ask';
import { optionsOf } from '#/ui/chips';
import { DeleteButton } from '#/ui/delete-button';
import { ChoiceField } from '#/ui/form/choice-fields';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { SelectField } from '#/ui/form/select-field';
import { TextField } from '#/ui/form/text-field';
import { Toggle } from '#/ui/form/toggles';
import { useForm } from '#/ui/form/use-form';
import { Columns, Row, Stack } from '#/ui/layout';
import { goBack } from '#/ui/screen';
import { useCurriculum } from '../public/queries';
import { MarkdownField } from './markdown-field';
import { QuestionsField } from './questions-field';

export const curriculumPath = '/console/curriculum';

function startingValues(draft: LessonDraft | undefined, moduleId = ''): LessonChanges {
  const blank = {
    title: '',
    kind: 'text',
    url: '',
    fileKey: '',
    body: '',
    facilitatorNotes: '',
    facilitatorOnly: false,
  } as const;
  if (!draft) return { ...blank, moduleId, questions: [] };
  const { title, kind, url, fileKey, body, facilitatorNotes, facilitatorOnly, questions, version } = draft;
  const source = { url: kind === 'text' || fileKey ? '' : url, fileKey: fileKey ?? '' };
  return {
    ...source,
    moduleId: draft.moduleId,
    title,
    kind,
    body,
    facilitatorNotes,
    facilitatorOnly,
    questions,
    version,
  };
}

function deleteQuestion({ title, readers }: LessonDraft): Question {
  const lost =
    readers > 0
      ? `Nobody will be able to open it. The progress and answers of ${countOf(readers, 'person', 'people')} are archived.`
      : 'Nobody has opened it.';
  const message = `${lost} Sessions that use it will have no lesson. It can't be undone.`;
  return { title: `Delete “${title}”?`, message, action: 'Delete lesson' };
}

interface Props {
  /** Left out for a new lesson. */
  draft?: LessonDraft;
  moduleId?: string;
}

export function LessonForm({ draft, moduleId }: Props): ReactNode {
  const create = useWrite('POST /lessons');
  const update = useWrite('PATCH /lessons/:id');
  const remove = useWrite('DELETE /lessons/:id');
  const modules = (useCurriculum().data ?? []).map(({ id, title }) => ({ value: id, label: title }));
  const form = useForm({
    schema: lessonChanges,
    initial: startingValues(draft, moduleId),
    async onSubmit(values, changes) {
      // Given a new link alone, the server would guess the format from it.
      const body = changes.url ? { ...changes, kind: values.kind } : changes;
      await (draft ? update({ params: { id: draft.id }, body }) : create({ body: values as LessonInput }));
      toast('Lesson saved');
      goBack(curriculumPath);
    },
  });
  const { kind } = form.values;

  function leaveDeleted(): void {
    form.discard();
    goBack(curriculumPath);
  }

  return (
    <Stack gap="xl">
      <Columns shares={[3, 2]} gap="xl">
        <TextField label="Title" {...form.field('title')} />
        <SelectField label="Module" options={modules} {...form.field('moduleId')} />
      </Columns>
      <Columns shares={[3, 2]} gap="xl">
        <Stack gap="xl">
          <ChoiceField label="Format" options={optionsOf(lessonKindNames)} {...form.field('kind')} />
          {kind === 'text' && (
            <MarkdownField
              label="Lesson text"
              hint="Markdown: ## Heading, **bold**, - list, > tip, [words](https://…) and tables."
              lines={18}
              offersTools
              {...form.field('body')}
            />
          )}
          {kind === 'pdf' && <SourceField form={form} savedName={draft?.fileName} />}
          {kind === 'page' && <TextField label="Link" kind="link" {...form.field('url')} />}
        </Stack>
        <Stack gap="xl">
          <Toggle
            label="For facilitators only"
            hint="Hides the whole lesson from students and alumnae."
            {...form.field('facilitatorOnly')}
          />
          <MarkdownField
            label="Facilitator notes"
            hint="Only volunteers and staff see these."
            lines={18}
            {...form.field('facilitatorNotes')}
          />
        </Stack>
      </Columns>
      <QuestionsField {...form.field('questions')} />
      <FormFailure form={form} />
      <Row wrap justify="space-between">
        <SubmitButton form={form} label="Save lesson" />
        {draft && (
          <DeleteButton
            question={deleteQuestion(draft)}
            remove={() => remove({ params: { id: draft.id } })}
            done="Lesson deleted"
            onDone={leaveDeleted}
          />
        )}
      </Row>
    </Stack>
  );
}
