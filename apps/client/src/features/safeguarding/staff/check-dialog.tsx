import type { Clearance } from '@finlit/shared/safeguarding/contract';
import { backgroundCheckInput } from '@finlit/shared/safeguarding/inputs';
import type { ReactNode } from 'react';
import { request } from '#/api/client';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { DeleteButton } from '#/ui/delete-button';
import { DateField } from '#/ui/form/date-field';
import { FieldRow, FormDialog } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { Text } from '#/ui/text';

const datesOf = ({ clearedOn, expiresOn }: Clearance) => ({
  clearedOn: clearedOn ?? '',
  expiresOn: expiresOn ?? '',
});

export function CheckDialog({ clearance, onClose }: { clearance: Clearance; onClose(): void }): ReactNode {
  const { id, name, expiresOn } = clearance;
  const save = useWrite('PUT /users/:id/background-check');
  const remove = useWrite('DELETE /users/:id/background-check');
  const form = useForm({
    schema: backgroundCheckInput,
    initial: datesOf(clearance),
    readNewest: () => request('GET /users/:id/background-check', { params: { id } }).then(datesOf),
    async onSubmit(body) {
      await save({ params: { id }, body });
      toast('Background check saved');
      onClose();
    },
  });

  const removeButton = (
    <DeleteButton
      label="Remove"
      question={{
        title: 'Remove this check?',
        message: `${name} will no longer count as a cleared adult, or see students' contact details.`,
        action: 'Remove check',
      }}
      remove={() => remove({ params: { id } })}
      done="Background check removed"
      onDone={onClose}
    />
  );
  return (
    <FormDialog
      title={`Background check for ${name}`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
      extra={expiresOn && removeButton}
    >
      <Text color="muted">Only the dates are kept here. Keep the report itself with your provider.</Text>
      <FieldRow>
        <DateField {...form.field('clearedOn')} label="Cleared on" />
        <DateField {...form.field('expiresOn')} label="Expires on" />
      </FieldRow>
    </FormDialog>
  );
}
