import { profileChanges } from '@finlit/shared/profile/inputs';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { useMe } from '#/api/me';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Text } from '#/ui/text';

export function DetailsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { name, phone, employer, role, version } = useMe();
  const save = useWrite('PATCH /me');
  const form = useForm({
    schema: profileChanges,
    initial: { name, phone, employer, version },
    async onSubmit(_, changes) {
      await save({ body: changes });
      toast('Profile saved');
      onClose();
    },
  });
  return (
    <FormDialog title="Edit your details" form={form} submitLabel="Save" onClose={onClose}>
      <TextField {...form.field('name')} label="Name" kind="name" />
      <TextField
        {...form.field('phone')}
        label="Phone"
        kind="phone"
        hint="Optional. Only staff see it, unless you share it."
      />
      {role === 'volunteer' && (
        <TextField
          {...form.field('employer')}
          label="Employer"
          hint="Volunteer hours are totalled by employer."
        />
      )}
      {role !== 'staff' && (
        <Text variant="small" color="muted">
          To correct your school, graduation year or birth month, ask program staff.
        </Text>
      )}
    </FormDialog>
  );
}
