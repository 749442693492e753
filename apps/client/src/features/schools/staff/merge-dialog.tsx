import type { School } from '@finlit/shared/schools/contract';
import { mergeInput } from '@finlit/shared/schools/inputs';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { SchoolField } from '#/pickers/school-field';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { Toggle } from '#/ui/form/toggles';
import { useForm } from '#/ui/form/use-form';
import { useChange } from '#/ui/use-change';
import { ClockTimesField } from '../public/clock-times-field';

export function MergeDialog({ school, onClose }: { school: School; onClose(): void }): ReactNode {
  const merge = useChange('POST /schools/:id/merge');
  const form = useForm({
    schema: mergeInput,
    initial: { intoId: '', joinPrograms: false },
    async onSubmit(body) {
      const question = { title: `Merge ${school.label}?`, action: 'Merge schools', destructive: true };
      toast(`Merged into ${(await merge({ params: { id: school.id }, body }, question)).label}`);
      onClose();
    },
  });
  const { intoId = '' } = form.values;
  const kept = useRead('GET /schools/:id', { params: { id: intoId } }, { enabled: intoId !== '' }).data;
  return (
    <FormDialog title={`Merge ${school.label}`} form={form} submitLabel="Continue" onClose={onClose}>
      <SchoolField
        {...form.field('intoId')}
        label="School to keep"
        hint="Its name and time zone stay. You'll see what moves before anything does."
      />
      {kept && kept.timeZone !== school.timeZone && <ClockTimesField {...form.field('keepClockTimes')} />}
      <Toggle
        {...form.field('joinPrograms')}
        label="Join matching programs"
        hint="If both schools run the same program in one term, make it one. Otherwise they stay apart, with different titles."
      />
    </FormDialog>
  );
}
