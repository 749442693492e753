import type { QueueEntry } from '@finlit/shared/enrollment/contract';
import type { EnrollmentStatus } from '@finlit/shared/enrollment/statuses';
import { cautionNames } from '@finlit/shared/safeguarding/cautions';
import { joinDetails } from '@finlit/shared/text/details';
import { formatDay } from '@finlit/shared/time/format';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import type { Loaded } from '#/api/hooks';
import { VerifyButton } from '#/features/people/public/verify-button';
import { deviceDay } from '#/platform/time-zone';
import type { Column } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { QueryTable } from '#/ui/query-table';
import { Badge } from '#/ui/status';
import { Tap } from '#/ui/tap';
import { Text } from '#/ui/text';
import { touchTarget } from '#/ui/theme';
import { DecisionButtons } from './decision-buttons';
import { noteOn } from './notes';
import { useDecide } from './use-decide';

const dayOf = (moment: string): string => formatDay(deviceDay(moment), 'short', deviceDay());

const program: Column<QueueEntry> = {
  title: 'Program',
  share: 2,
  cell: ({ programId, programTitle, schoolName, term }) => (
    <Tap
      href={`/console/programs/${programId}`}
      style={{ width: '100%', minHeight: touchTarget, justifyContent: 'center' }}
    >
      <Text variant="label" color="primary">
        {programTitle}
      </Text>
      <Text variant="small" color="muted">
        {`${schoolName}\n${term}`}
      </Text>
    </Tap>
  ),
};
const seats: Column<QueueEntry> = {
  title: 'Seats left',
  share: 0.8,
  cell: ({ seatsLeft }) => (seatsLeft > 0 ? seatsLeft : <Badge label="Full" status="warning" />),
};
const changed: Column<QueueEntry> = { title: 'Since', share: 0.7, cell: ({ updatedAt }) => dayOf(updatedAt) };
const place: Column<QueueEntry> = { title: 'Place', share: 0.6, cell: ({ placeInLine }) => placeInLine };
const verifyWidth = 80;

const layouts: Record<EnrollmentStatus, { columns: Column<QueueEntry>[]; actionsWidth: number }> = {
  pending: { columns: [program, place, seats, changed], actionsWidth: 268 },
  waitlisted: {
    columns: [program, place, seats],
    actionsWidth: 180,
  },
  approved: {
    columns: [program, { title: 'Cohort', cell: ({ cohortName }) => cohortName }, changed],
    actionsWidth: 170,
  },
  declined: { columns: [program, seats, changed], actionsWidth: 100 },
  withdrawn: { columns: [program, changed], actionsWidth: 100 },
};

const emptyWords: Record<EnrollmentStatus, { title: string; message: string }> = {
  pending: {
    title: 'Nobody is waiting for you',
    message: "New registrations land here. Share a program's join link to bring students in.",
  },
  waitlisted: {
    title: 'Nobody is in line',
    message: 'A seat that frees goes to the first student here, unless a pending one registered before her.',
  },
  approved: { title: 'Nobody has a seat yet', message: 'Approve a pending registration to give her one.' },
  declined: { title: 'Nobody was declined', message: 'Registrations that you decline can be reopened here.' },
  withdrawn: { title: 'Nobody has withdrawn', message: 'Students who leave a program are listed here.' },
};

function describeStudent(entry: QueueEntry): string {
  const { email, gradYear, verified } = entry;
  const facts = joinDetails(gradYear !== null && `Class of ${gradYear}`, !verified && 'Not verified');
  return [email, facts, noteOn(entry)].filter(Boolean).join('\n');
}

interface Props {
  status: EnrollmentStatus;
  entries: Loaded<QueueEntry[]>;
  isFiltered: boolean;
}

export function QueueTable({ status, entries, isFiltered }: Props): ReactNode {
  const { columns, actionsWidth } = layouts[status];
  const { decide, dialog } = useDecide();

  const canVerify = status === 'approved' && entries.data?.some(({ verified }) => !verified);
  const rowActions = (entry: QueueEntry): ReactNode => (
    <>
      {canVerify && !entry.verified && <VerifyButton id={entry.userId} name={entry.name} />}
      <DecisionButtons entries={[entry]} name={entry.name} decide={decide} />
    </>
  );

  return (
    <>
      <QueryTable<QueueEntry>
        label="Registrations"
        query={entries}
        isFiltered={isFiltered}
        empty={<EmptyState icon={Inbox} {...emptyWords[status]} />}
        lead={{
          title: 'Student',
          share: 2.3,
          name: ({ name }) => name,
          detail: describeStudent,
          warning: ({ cautions }) => cautions.map((caution) => cautionNames[caution]).join('\n'),
          href: ({ userId }) => `/console/people/${userId}`,
        }}
        columns={columns}
        bulkActions={
          status === 'withdrawn'
            ? undefined
            : ({ selected }) => <DecisionButtons entries={selected} name="selected" decide={decide} />
        }
        actions={{ width: actionsWidth + (canVerify ? verifyWidth : 0), cell: rowActions }}
      />
      {dialog}
    </>
  );
}
