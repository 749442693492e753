import type { School } from '@finlit/shared/schools/contract';
import { mergeInput } from '@finlit/shared/schools/inputs';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { SchoolField } from '../school-field';
import { ClockTimesField } from './clock-times-field';
import { describeUsage } from './use-remove-school';

export function MergeDialog({ school, onClose }: { school: School; onClose(): void }): ReactNode {
  const params = { id: school.id };
  const usage = useRead('GET /schools/:id/usage', { params });
  const merge = useWrite('POST /schools/:id/merge');
  const form = useForm({
    schema: mergeInput,
    initial: { intoId: '' },
    async onSubmit(body) {
      toast(`Merged into ${(await merge({ params, body })).label}`);
      onClose();
    },
  });
  const { intoId = '' } = form.values;
  const kept = useRead('GET /schools/:id', { params: { id: intoId } }, { enabled: intoId !== '' }).data;
  return (
    <FormDialog title={`Merge ${school.label}`} form={form} submitLabel="Merge schools" onClose={onClose}>
      <SchoolField {...form.field('intoId')} label="School to keep" />
      {kept && kept.timeZone !== school.timeZone && <ClockTimesField {...form.field('keepClockTimes')} />}
      <QueryView query={usage} skeletonRows={1}>
        {(counts) => (
          <Notice status="warning" title="This can't be undone">
            {`${describeUsage(counts)} will move to the school that you keep, and take its time zone. ${school.label} will be removed.`}
          </Notice>
        )}
      </QueryView>
    </FormDialog>
  );
}
