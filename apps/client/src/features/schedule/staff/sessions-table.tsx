import { roleGroupNames } from '@finlit/shared/people/roles';
import type { SessionSummary } from '@finlit/shared/schedule/contract';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { formatDay } from '@finlit/shared/time/format';
import { type ReactNode, useState } from 'react';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { BulkBar } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { type Column, DataTable } from '#/ui/data-table';
import { Stack } from '#/ui/layout';
import { Text } from '#/ui/text';
import { KindBadge } from '../kind-badge';
import { dayOf, describePlace, describeStartTime, joinDetails } from '../wording';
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

export function SessionsTable({ sessions }: { sessions: SessionSummary[] }): ReactNode {
  const [editing, setEditing] = useState<SessionSummary>();
  const [picked, setPicked] = useState<string[]>([]);
  const cancel = useWrite('POST /sessions/cancel');
  const isEditable = sessions.every(({ cancelledAt }) => cancelledAt === null);
  // A filter or a search may have hidden some since she picked them.
  const ids = picked.filter((id) => sessions.some((session) => session.id === id));

  async function cancelPicked(): Promise<void> {
    const agreed = await ask({
      title: `Cancel ${countOf(ids.length, 'session or event', 'sessions and events')}?`,
      message:
        "They will leave every schedule, along with anything attached. Each person who was coming gets one notice. This can't be undone.",
      action: 'Yes, cancel',
      cancel: 'Keep them',
      destructive: true,
    });
    if (!agreed) return;
    await cancel({ body: { ids } });
    setPicked([]);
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

  return (
    <>
      <BulkBar count={ids.length}>
        <Button kind="danger" compact label="Cancel selected" onPress={cancelPicked} needsNetwork />
      </BulkBar>
      <DataTable
        label="Sessions and events"
        items={sessions}
        lead={{
          title: 'Title',
          share: 2.6,
          name: ({ title }) => title,
          detail: describeGroup,
          href: ({ id }) => `/sessions/${id}`,
        }}
        columns={columns}
        actions={isEditable ? { width: 64, cell: edit } : undefined}
        selection={isEditable ? { ids, onChange: setPicked } : undefined}
      />
      {editing && (
        <SessionDialog kind={editing.kind} session={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}
