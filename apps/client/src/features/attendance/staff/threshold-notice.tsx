import { type ThresholdInput, thresholdInput } from '@finlit/shared/attendance/inputs';
import Award from 'lucide-react-native/icons/award';
import { type ReactNode, useState } from 'react';
import { request } from '#/api/client';
import { useRead } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { FormDialog } from '#/ui/form/form-parts';
import { TextField } from '#/ui/form/text-field';
import { useForm } from '#/ui/form/use-form';
import { Notice } from '#/ui/status';
import { useChange } from '#/ui/use-change';

interface DialogProps {
  programId: string;
  initial: ThresholdInput;
  onClose(): void;
}

function ThresholdDialog({ programId, initial, onClose }: DialogProps): ReactNode {
  const save = useChange('PUT /programs/:id/attendance-threshold');
  const form = useForm({
    schema: thresholdInput,
    initial,
    readNewest: () => request('GET /programs/:id/attendance-threshold', { params: { id: programId } }),
    async onSubmit(body) {
      await save(
        { params: { id: programId }, body },
        { title: `Ask for ${body.percent}% attendance?`, action: 'Save threshold', cancel: 'Go back' },
      );
      toast('Threshold saved');
      onClose();
    },
  });
  return (
    <FormDialog title="Certificate threshold" form={form} submitLabel="Save" onClose={onClose}>
      <TextField {...form.field('percent')} label="Attendance needed (%)" kind="number" />
    </FormDialog>
  );
}

export function ThresholdNotice({ programId }: { programId: string }): ReactNode {
  const { data } = useRead('GET /programs/:id/attendance-threshold', { params: { id: programId } });
  const [isEditing, setEditing] = useState(false);
  if (!data) return null;
  return (
    <>
      <Notice
        icon={Award}
        title={`A certificate needs ${data.percent}% attendance`}
        action={
          <Button
            kind="secondary"
            compact
            label="Change threshold"
            onPress={() => setEditing(true)}
            needsNetwork
          />
        }
      />
      {isEditing && (
        <ThresholdDialog programId={programId} initial={data} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
