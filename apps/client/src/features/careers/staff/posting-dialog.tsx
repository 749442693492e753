import type { Posting } from '@finlit/shared/careers/contract';
import { type PostingInput, postingInput } from '@finlit/shared/careers/inputs';
import { isPastDeadline } from '@finlit/shared/careers/rules';
import { version } from '@finlit/shared/input/fields';
import type { ReactNode } from 'react';
import { ApiFailure } from '#/api/failure';
import { useWrite } from '#/api/hooks';
import { deviceDay, deviceTimeZone } from '#/platform/time-zone';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { blankPosting, DeadlineFields, PostingFields } from '../posting-fields';

type Values = PostingInput & { version?: number };

const schema = postingInput.append<Values>({ version });

function valuesOf(posting: Posting): Values {
  const editable = Object.entries(posting).filter(([name]) => name in blankPosting);
  return { ...blankPosting, ...Object.fromEntries(editable), version: posting.version };
}

interface Props {
  /** Left out to add one. */
  posting?: Posting;
  /** Why it could not be published. It is shown at the deadline, and saving then publishes it. */
  refusal?: string;
  onClose(): void;
}

function describeSave({ listed, suggested }: { listed: boolean; suggested: boolean }, verb: string): string {
  return listed || suggested ? `Posting ${verb}` : `Posting ${verb} under Past. It is not in Careers.`;
}

export function PostingDialog({ posting, refusal, onClose }: Props): ReactNode {
  const create = useWrite('POST /postings');
  const update = useWrite('PATCH /postings/:id');
  const publish = useWrite('POST /postings/:id/publish');
  const query = { timeZone: deviceTimeZone() };

  async function save(body: Values, changes: Partial<Values>): Promise<string> {
    if (!posting) return describeSave(await create({ query, body }), 'added');
    const params = { id: posting.id };
    const saved = await update({ params, query, body: changes });
    if (!refusal) return describeSave(saved, 'saved');
    await publish({ params, query });
    return 'Published';
  }

  const form = useForm({
    schema,
    initial: posting ? valuesOf(posting) : blankPosting,
    async onSubmit(body, changes) {
      // Nothing is saved until it can be published, or a second try would start from a stale copy.
      if (refusal && isPastDeadline(body.deadline ?? null, deviceDay()))
        throw new ApiFailure({
          status: 400,
          detail: '',
          fields: { deadline: 'Choose a day that has not passed.' },
        });
      toast(await save(body, changes));
      onClose();
    },
  });
  return (
    <FormDialog
      title={posting ? `${refusal ? 'Publish' : 'Edit'} posting` : 'Add a posting'}
      form={form}
      submitLabel={refusal ? 'Save and publish' : 'Save posting'}
      onClose={onClose}
    >
      {refusal ? (
        <DeadlineFields
          form={form}
          error={form.values.deadline === posting?.deadline ? refusal : undefined}
        />
      ) : (
        <PostingFields form={form} />
      )}
    </FormDialog>
  );
}
