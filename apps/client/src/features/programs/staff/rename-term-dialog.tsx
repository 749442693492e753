import { termRename } from '@finlit/shared/programs/inputs';
import type { ReactNode } from 'react';
import { TermField } from '#/pickers/term-field';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { useChange } from '#/ui/use-change';

export function RenameTermDialog({ onClose }: { onClose(): void }): ReactNode {
  const rename = useChange('POST /terms/rename');
  const form = useForm({
    schema: termRename,
    initial: { term: '', name: '' },
    async onSubmit(body) {
      const { name } = await rename({ body }, { title: `Rename ${body.term}?`, action: 'Rename term' });
      toast(`The term is now ${name}`);
      onClose();
    },
  });
  return (
    <FormDialog title="Rename a term" form={form} submitLabel="Continue" onClose={onClose}>
      <TermField {...form.field('term')} />
      <TextField
        {...form.field('name')}
        label="New name"
        hint="Its programs and its survey all change. Type another term's name to join the two."
      />
    </FormDialog>
  );
}
