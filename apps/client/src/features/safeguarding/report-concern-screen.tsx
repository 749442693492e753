import { concernInput } from '@finlit/shared/safeguarding/inputs';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { FormFailure, SubmitButton } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Stack } from '#/ui/layout';
import { Fact } from '#/ui/list';
import { goBack, Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { useConcernSubject } from './concern-subject';

function ConcernForm({ onSent }: { onSent(): void }): ReactNode {
  const subject = useConcernSubject();
  const report = useWrite('POST /concerns');
  const form = useForm({
    schema: concernInput,
    initial: { aboutUserId: subject?.id, aboutName: subject?.name ?? '', description: '' },
    async onSubmit(body) {
      await report({ body });
      onSent();
    },
  });
  return (
    <Stack gap="lg">
      {subject ? (
        <Fact label="About">{subject.name}</Fact>
      ) : (
        <TextField {...form.field('aboutName')} label="Who is it about?" hint="Optional." />
      )}
      <TextField
        {...form.field('description')}
        label="What happened?"
        lines={6}
        hint="Use your own words. Say when and where, if you can."
      />
      <Text variant="small" color="muted">
        Only program staff can read this. They will see your name, so that they can check on you. The app
        tells nobody else.
      </Text>
      <FormFailure form={form} />
      <SubmitButton form={form} label="Send to staff" />
    </Stack>
  );
}

export function ReportConcernScreen(): ReactNode {
  const [isSent, setSent] = useState(false);
  return (
    <Screen
      title="Report a concern"
      subtitle="If something doesn't feel right, tell us. You don't need to be sure."
      back="/profile"
    >
      <Notice status="warning" title="If someone is in danger now, call 911">
        Staff may not see this right away. You can also call or text 988 at any hour.
      </Notice>
      {isSent ? (
        <EmptyState
          icon={ShieldCheck}
          title="Thank you for telling us"
          message="Program staff have your report, and may get in touch by email."
          action={<Button label="Done" onPress={() => goBack('/')} />}
        />
      ) : (
        <ConcernForm onSent={() => setSent(true)} />
      )}
    </Screen>
  );
}
