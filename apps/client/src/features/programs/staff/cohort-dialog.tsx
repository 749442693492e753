import type { Program } from '@finlit/shared/programs/contract';
import { cohortInput } from '@finlit/shared/programs/inputs';
import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { useChange } from '#/ui/use-change';

export type CohortSummary = Program['cohorts'][number];

interface Props {
  program: Program;
  /** Left out to add one. */
  cohort?: CohortSummary;
  onClose(): void;
}

export function CohortDialog({ program, cohort, onClose }: Props): ReactNode {
  const add = useWrite('POST /programs/:id/cohorts');
  const rename = useWrite('PATCH /cohorts/:id');
  const remove = useChange('DELETE /cohorts/:id');
  const form = useForm({
    schema: cohortInput,
    initial: { name: cohort?.name ?? `Cohort ${program.cohorts.length + 1}`, version: cohort?.version },
    readNewest: cohort && (() => request('GET /cohorts/:id', { params: { id: cohort.id } })),
    async onSubmit(body) {
      await (cohort
        ? rename({ params: { id: cohort.id }, body })
        : add({ params: { id: program.id }, body }));
      toast(cohort ? 'Cohort saved' : 'Cohort added');
      onClose();
    },
  });

  async function archive({ id, name }: CohortSummary): Promise<void> {
    const message = "Past attendance is kept. This can't be undone.";
    await remove(
      { params: { id } },
      { title: `Archive ${name}?`, message, action: 'Archive cohort', destructive: true },
    );
    toast('Cohort archived');
    onClose();
  }

  return (
    <FormDialog
      title={cohort ? 'Edit cohort' : 'Add a cohort'}
      form={form}
      submitLabel="Save cohort"
      onClose={onClose}
      extra={
        cohort &&
        program.cohorts.length > 1 && (
          <Button kind="danger" label="Archive" onPress={() => archive(cohort)} needsNetwork />
        )
      }
    >
      <TextField {...form.field('name')} label="Name" hint="Students see this name." autoFocus />
    </FormDialog>
  );
}
