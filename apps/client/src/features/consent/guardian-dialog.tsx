import { type ConsentRequestInput, consentRequestInput } from '@finlit/shared/consent/inputs';
import { linkLifeDays } from '@finlit/shared/consent/rules';
import type { ReactNode } from 'react';
import { useWrite } from '#/api/hooks';
import { useSendsMail } from '#/features/mail/public/hooks';
import { toast } from '#/platform/toast';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';

interface Props {
  initial: ConsentRequestInput;
  /** Given when staff ask on her behalf. */
  studentName?: string;
  /** A guardian has said no before. */
  followsRefusal?: boolean;
  onClose(): void;
}

export function GuardianDialog({ initial, studentName, followsRefusal, onClose }: Props): ReactNode {
  const send = useWrite('POST /consents');
  const sendsMail = useSendsMail();
  const form = useForm({
    schema: consentRequestInput,
    initial,
    async onSubmit(body) {
      await send({ body });
      if (sendsMail) toast('Sending the form');
      onClose();
    },
  });
  return (
    <FormDialog
      title={studentName ? `Ask the guardian of ${studentName}` : 'Ask your guardian'}
      form={form}
      submitLabel="Send the form"
      onClose={onClose}
    >
      <Text>
        {sendsMail ? "We'll email" : "We'll make"} a link where a parent or guardian can read the form and
        sign it, with no account. It is good for {linkLifeDays} days, and replaces any earlier link.
      </Text>
      {!sendsMail && (
        <Notice status="warning" title="This server has no email set up">
          The link is only printed in the server's terminal. A paper form works too.
        </Notice>
      )}
      {followsRefusal && (
        <Notice status="warning" title="A guardian has said no before">
          Only staff can choose this address now. Check it against the school's records, and don't take it
          from the student.
        </Notice>
      )}
      <TextField {...form.field('guardianEmail')} label="Guardian's email" kind="email" autoComplete="off" />
    </FormDialog>
  );
}
