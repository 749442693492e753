import type { StudentConsent } from '@finlit/shared/consent/contract';
import { type PaperFormInput, paperFormInput } from '@finlit/shared/consent/inputs';
import { consentDecisions } from '@finlit/shared/consent/rules';
import type { ReactNode } from 'react';
import { useList, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { optionsOf } from '#/ui/chips';
import { Dialog } from '#/ui/dialog';
import { ChoiceField } from '#/ui/form/choice-fields';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { formatWhen } from '#/ui/format-when';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { consentNames } from './names';

interface Props {
  student: StudentConsent;
  onClose(): void;
}

export function PaperFormDialog({ subjectId, student, onClose }: Props & { subjectId: string }): ReactNode {
  const save = useWrite('POST /consents/paper');
  const form = useForm<PaperFormInput>({
    schema: paperFormInput,
    initial: {
      subjectId,
      userId: student.id,
      decision: student.status === 'signed' ? 'withdrawn' : 'signed',
      guardianName: '',
    },
    async onSubmit(body) {
      await save({ body });
      toast('Paper form recorded');
      onClose();
    },
  });
  return (
    <FormDialog
      title={`Paper form for ${student.name}`}
      form={form}
      submitLabel="Record form"
      onClose={onClose}
    >
      <ChoiceField
        {...form.field('decision')}
        label="Guardian's answer"
        options={optionsOf(consentNames, consentDecisions)}
      />
      <TextField
        {...form.field('guardianName')}
        label="Guardian's full name"
        hint="Keep the paper on file. Any emailed link stops working."
      />
    </FormDialog>
  );
}

export function HistoryDialog({ student, onClose }: Props): ReactNode {
  const decisions = useList('GET /consents/:id/decisions', { params: { id: student.consentId ?? '' } });
  return (
    <Dialog title={`Consent record for ${student.name}`} onClose={onClose}>
      <QueryView
        query={decisions}
        skeletonRows={2}
        empty={<Text color="muted">No guardian has answered yet.</Text>}
      >
        {(items) =>
          items.map(({ id, decision, method, guardianName, guardianEmail, text, createdAt }) => (
            <Section key={id} title={`${consentNames[decision]} by ${guardianName}`} padded>
              <Text variant="small" color="muted">
                {formatWhen(createdAt)} ·{' '}
                {method === 'paper' ? 'On paper, recorded by staff' : `By the link sent to ${guardianEmail}`}
              </Text>
              {decision !== 'withdrawn' && <Text selectable>{text}</Text>}
            </Section>
          ))
        }
      </QueryView>
    </Dialog>
  );
}
