import type { Posting } from '@finlit/shared/careers/contract';
import { type PostingInput, postingInput } from '@finlit/shared/careers/inputs';
import { version } from '@finlit/shared/input/fields';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { blankPosting, PostingFields } from '../posting-fields';

type Values = PostingInput & { version?: number };

const schema = postingInput.append<Values>({ version });

function valuesOf(posting: Posting): Values {
  const editable = Object.entries(posting).filter(([name]) => name in blankPosting);
  return { ...blankPosting, ...Object.fromEntries(editable), version: posting.version };
}

/** Edits a posting, or adds one if none is given. */
export function PostingDialog({ posting, onClose }: { posting?: Posting; onClose(): void }): ReactNode {
  const create = useWrite('POST /postings');
  const update = useWrite('PATCH /postings/:id');
  const form = useForm({
    schema,
    initial: posting ? valuesOf(posting) : blankPosting,
    async onSubmit(body, changes) {
      await (posting ? update({ params: { id: posting.id }, body: changes }) : create({ body }));
      toast(posting ? 'Posting saved' : 'Posting added');
      onClose();
    },
  });
  return (
    <FormDialog
      title={posting ? 'Edit posting' : 'Add a posting'}
      form={form}
      submitLabel="Save posting"
      onClose={onClose}
    >
      <PostingFields form={form} />
    </FormDialog>
  );
}
