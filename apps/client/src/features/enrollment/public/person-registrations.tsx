import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import { joinDetails } from '@finlit/shared/text/details';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Text } from '#/ui/text';
import { DecisionButtons } from '../staff/decision-buttons';
import { canReopen } from '../staff/decisions';
import { noteOn } from '../staff/notes';
import { useDecide } from '../staff/use-decide';
import { StatusBadge } from './status';

/** For her page in the console. */
export function PersonRegistrations({ userId }: { userId: string }): ReactNode {
  const entries = useList('GET /enrollments', { query: { userId } });
  const { decide, dialog } = useDecide();
  if (entries.data?.length === 0) return null;

  function row(entry: QueueEntry): ReactNode {
    const { id, programId, programTitle, schoolName, term, cohortName, placeInLine, status } = entry;
    const note = noteOn(entry);
    const needsDecision = canReopen(entry) || (status === 'pending' && !entry.programEnded);
    return (
      <ListRow
        key={id}
        title={programTitle}
        detail={joinDetails(
          schoolName,
          term,
          cohortName,
          placeInLine !== null && `Number ${placeInLine} in line`,
        )}
        href={`/console/programs/${programId}`}
        actions={needsDecision && <DecisionButtons entries={[entry]} name={programTitle} decide={decide} />}
      >
        <StatusBadge status={status} />
        {note && <Text variant="small">{note}</Text>}
      </ListRow>
    );
  }

  return (
    <Section title="Programs">
      <QueryView query={entries} skeletonRows={1}>
        {(items) => items.map(row)}
      </QueryView>
      {dialog}
    </Section>
  );
}
