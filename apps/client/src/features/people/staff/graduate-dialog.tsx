import { classInput } from '@finlit/shared/people/inputs';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '#/api/hooks';
import { SchoolField } from '#/features/schools/school-field';
import { toast } from '#/platform/toast';
import { Figure } from '#/ui/figures';
import { ChoiceField } from '#/ui/form/choice-fields';
import { FormDialog } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { QueryView } from '#/ui/query-view';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { actionWords } from './action-words';

export function GraduateDialog({ onClose }: { onClose(): void }): ReactNode {
  const thisYear = new Date().getFullYear();
  const years = [2, 1, 0].map((ago) => String(thisYear - ago)).map((year) => ({ value: year, label: year }));
  const graduate = useWrite('POST /graduations');
  const form = useForm({
    schema: classInput,
    initial: { gradYear: thisYear },
    async onSubmit(body) {
      toast(`${countOf((await graduate({ body })).count, 'student')} graduated`);
      onClose();
    },
  });
  const { gradYear, schoolId } = form.values;
  const preview = useRead('GET /graduations/preview', { query: { gradYear, schoolId } });

  return (
    <FormDialog title="Graduate a class" form={form} submitLabel="Graduate" onClose={onClose}>
      <ChoiceField {...form.field('gradYear')} value={String(gradYear)} label="Class of" options={years} />
      <SchoolField
        {...form.field('schoolId')}
        placeholder="Every school"
        otherwise={{ label: 'Every school', onPress: () => form.set('schoolId', null) }}
      />
      <QueryView query={preview} skeletonRows={1}>
        {({ count, stillEnrolled }) => (
          <>
            <Figure
              value={formatCount(count)}
              label={count === 1 ? 'student will become an alumna' : 'students will become alumnae'}
            />
            {stillEnrolled > 0 && (
              <Notice status="warning" title={`${countOf(stillEnrolled, 'student')} still in a program`}>
                If you graduate them before it ends, they are withdrawn, and it won't count as finished.
              </Notice>
            )}
          </>
        )}
      </QueryView>
      <Text variant="small" color="muted">
        {actionWords.graduate.effect} We remind her to move off her school email.
      </Text>
    </FormDialog>
  );
}
