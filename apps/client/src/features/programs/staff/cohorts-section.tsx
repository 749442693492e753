import type { Program } from '@finlit/shared/programs/contract';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useFilters } from '#/ui/address';
import { Button } from '#/ui/button';
import { Chips } from '#/ui/chips';
import { Section } from '#/ui/list';
import { CohortDialog } from './cohort-dialog';
import { CohortMembers } from './cohort-members';

export function CohortsSection({ program }: { program: Program }): ReactNode {
  const { cohorts } = program;
  const chosen = useFilters({ cohortId: 'text' }).field('cohortId');
  const [dialog, setDialog] = useState<'add' | 'edit'>();
  const cohort = cohorts.find(({ id }) => id === chosen.value) ?? cohorts[0];
  return (
    <Section
      title="Cohorts"
      padded
      action={<Button kind="quiet" compact icon={Plus} label="Add cohort" onPress={() => setDialog('add')} />}
    >
      {cohorts.length > 1 && (
        <Chips
          label="Cohort"
          options={cohorts.map(({ id, name }) => ({ value: id, label: name }))}
          value={cohort?.id}
          onChange={chosen.onChange}
        />
      )}
      {cohort && (
        <CohortMembers key={cohort.id} program={program} cohort={cohort} onEdit={() => setDialog('edit')} />
      )}
      {dialog && (
        <CohortDialog
          program={program}
          cohort={dialog === 'edit' ? cohort : undefined}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Section>
  );
}
