import { postingInput } from '@finlit/shared/careers/inputs';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { deviceTimeZone } from '#/platform/time-zone';
import { toast } from '#/platform/toast';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { useForm } from '#/ui/form/use-form';
import { Stack } from '#/ui/layout';
import { goBack, Screen } from '#/ui/screen';
import { blankPosting, PostingFields } from './posting-fields';

const back = '/careers?view=suggestions';

export function SuggestScreen(): ReactNode {
  const suggest = useWrite('POST /me/suggested-postings');
  const form = useForm({
    schema: postingInput,
    initial: blankPosting,
    async onSubmit(body) {
      await suggest({ body, query: { timeZone: deviceTimeZone() } });
      toast('Sent to staff. Thank you!');
      goBack(back);
    },
  });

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
