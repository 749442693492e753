import { postingInput } from '@finlit/shared/careers/inputs';
import { type ReactNode, useEffect, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { FormFailure, SubmitButton, useLeaveGuard } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { Stack } from '#/ui/layout';
import { goBack, Screen } from '#/ui/screen';
import { blankPosting, PostingFields } from './posting-fields';

const back = '/careers?view=suggestions';

export function SuggestScreen(): ReactNode {
  const suggest = useWrite('POST /me/suggested-postings');
  const [isSent, setSent] = useState(false);
  const form = useForm({
    schema: postingInput,
    initial: blankPosting,
    async onSubmit(body) {
      await suggest({ body });
      toast('Sent to staff. Thank you!');
      setSent(true);
    },
  });
  useLeaveGuard({ ...form, isDirty: form.isDirty && !isSent });
  // She leaves only after the guard has seen that there is nothing left to lose.
  useEffect(() => {
    if (isSent) goBack(back);
  }, [isSent]);

  return (
    <Screen
      title="Suggest a posting"
      subtitle="Staff check each one before it is listed."
      back={back}
      width="form"
    >
      <Stack gap="lg">
        <PostingFields form={form} />
        <FormFailure form={form} />
        <SubmitButton form={form} label="Send to staff" />
      </Stack>
    </Screen>
  );
}
