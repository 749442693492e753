import type { Posting, PostingForMe } from '@finlit/shared/careers/contract';
import { postingTypeNames, stageNames } from '@finlit/shared/careers/names';
import { describeDue, describeEligibility, isPastDeadline } from '@finlit/shared/careers/rules';
import { joinDetails } from '@finlit/shared/text/details';
import { daysBetween } from '@finlit/shared/time/days';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { deviceDay } from '#/platform/time-zone';
import { DateBlock } from '#/ui/figures';
import { Icon } from '#/ui/icon';
import { Row, Stack } from '#/ui/layout';
import { ListRow } from '#/ui/list';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';
import { space, touchTarget } from '#/ui/theme';

export function describePay({ paid }: Pick<Posting, 'paid'>): string | null {
  if (paid === null) return null;
  return paid ? 'Paid' : 'Unpaid';
}

/** What she must know at a glance: that it is gone, or is about to be. */
function warningFor({ deadline, removed, suggested }: Posting): ReactNode {
  if (removed) return <Badge label={suggested ? 'Not published' : 'No longer listed'} />;
  if (suggested) return <Badge label="Waiting for staff" status="warning" />;
  if (isPastDeadline(deadline, deviceDay())) return <Badge label="Closed" />;
  if (deadline === null || daysBetween(deviceDay(), deadline) > 7) return null;
  return <Badge label={`Closes ${describeDue(deadline, deviceDay())}`} status="warning" />;
}

function Deadline({ deadline }: Pick<Posting, 'deadline'>): ReactNode {
  if (deadline) return <DateBlock day={deadline} above="monthOnly" />;
  return (
    <Stack gap="xs" align="center" style={{ minWidth: touchTarget }}>
      <Text variant="caption" color="muted">
        Rolling
      </Text>
      <Icon glyph={CalendarClock} color="primary" size={26} />
    </Stack>
  );
}

export function PostingRow({
  posting,
  actions,
}: {
  posting: Posting & Partial<PostingForMe>;
  actions?: ReactNode;
}): ReactNode {
  const { id, title, employer, location, type, remote, stage } = posting;
  const terms = [
    postingTypeNames[type],
    describePay(posting),
    remote && 'Remote',
    ...describeEligibility(posting),
  ];
  const warning = warningFor(posting);
  const progress = stage && stage !== 'saved' && (
    <Badge label={stageNames[stage]} status={stage === 'offer' ? 'success' : 'info'} />
  );
  return (
    <ListRow
      href={`/postings/${id}`}
      leading={<Deadline {...posting} />}
      title={title}
      detail={`${employer} · ${location}`}
      actions={actions}
    >
      <Text variant="small">{joinDetails(...terms)}</Text>
      {(warning || progress) && (
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {progress}
          {warning}
        </Row>
      )}
    </ListRow>
  );
}
