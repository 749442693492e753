import { roleGroupNames } from '@finlit/shared/people/roles';
import type { SessionSummary } from '@finlit/shared/schedule/contract';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { joinDetails } from '@finlit/shared/text/details';
import { formatDay } from '@finlit/shared/time/format';
import { type ReactNode, useState } from 'react';
import { type Loaded, useWrite } from '#/api/hooks';
import { idsInParts } from '#/api/send-in-parts';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { Button } from '#/ui/button';
import type { Column } from '#/ui/data-table';
import { Stack } from '#/ui/layout';
import { QueryTable, type Selected } from '#/ui/query-table';
import { Text } from '#/ui/text';
import { KindBadge } from '../kind-badge';
import { dayOf, describePlace, describeStartTime } from '../wording';
import { SessionDialog } from './session-dialog';

function describeGroup({ kind, schoolName, cohortName, audience, rsvpCount }: SessionSummary): string {
  if (kind === 'session') return joinDetails(schoolName, cohortName);
  return joinDetails(
    audience.map((role) => roleGroupNames[role]).join(', '),
    `${formatCount(rsvpCount)} going`,
  );
}

const columns: Column<SessionSummary>[] = [
  {
    title: 'When',
    share: 1.4,
    cell: (session) => (
      <Stack gap="none">
        <Text variant="label">
          {formatDay(dayOf(session), 'weekdayOnly')}, {formatDay(dayOf(session), 'medium')}
        </Text>
        <Text variant="small" color="muted">
          {describeStartTime(session)}
        </Text>
      </Stack>
    ),
  },
  { title: 'Type', cell: ({ kind }) => <KindBadge kind={kind} /> },
  { title: 'Place', share: 1.2, wideOnly: true, cell: (session) => describePlace(session) ?? '' },
  {
    title: 'Volunteers',
    share: 1.3,
    wideOnly: true,
    cell: ({ volunteerNames }) => volunteerNames.join(', '),
  },
];

interface Props {
  sessions: Loaded<SessionSummary[]>;
  empty: ReactNode;
  isFiltered: boolean;
}

export function SessionsTable({ sessions, ...whenEmpty }: Props): ReactNode {
  const [editing, setEditing] = useState<SessionSummary>();
  const cancel = useWrite('POST /sessions/cancel');
  const isEditable = sessions.data?.every(({ cancelledAt }) => cancelledAt === null);

  async function cancelAll(selected: SessionSummary[]): Promise<void> {
    const agreed = await ask({
      title: `Cancel ${countOf(selected.length, 'session or event', 'sessions and events')}?`,
      message:
        "They will leave every schedule, along with anything attached. Each person who was coming gets one notice. This can't be undone.",
      action: 'Yes, cancel',
      cancel: 'Keep them',
      destructive: true,
    });
    if (!agreed) return;
    for (const ids of idsInParts(selected)) await cancel({ body: { ids } });
    toast('Cancelled');
  }

  const edit = (session: SessionSummary): ReactNode => (
    <Button
      kind="quiet"
      compact
      label="Edit"
      fullLabel={`Edit ${session.title}, ${formatDay(dayOf(session), 'short')}`}
      onPress={() => setEditing(session)}
      needsNetwork
    />
  );

  const cancelButton = ({ selected }: Selected<SessionSummary>): ReactNode => (
    <Button kind="danger" compact label="Cancel selected" onPress={() => cancelAll(selected)} needsNetwork />
  );

  return (
    <>
      <QueryTable
        label="Sessions and events"
        query={sessions}
        {...whenEmpty}
        lead={{
          title: 'Title',
          share: 2.6,
          name: ({ title }) => title,
          detail: describeGroup,
          href: ({ id }) => `/sessions/${id}`,
        }}
        columns={columns}
        actions={isEditable ? { width: 64, cell: edit } : undefined}
        bulkActions={isEditable ? cancelButton : undefined}
      />
      {editing && (
        <SessionDialog kind={editing.kind} session={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
