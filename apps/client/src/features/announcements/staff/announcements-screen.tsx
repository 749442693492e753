import type { SentAnnouncement } from '@finlit/shared/announcements/contract';
import { countOf, formatCount } from '@finlit/shared/text/counts';
import { formatMoment } from '@finlit/shared/time/format';
import { second } from '@finlit/shared/time/units';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { ExportButton } from '#/features/exports/public/export-button';
import { EmailsButton, UnsentBadges } from '#/features/mail/public/emails-button';
import { useSendsMail } from '#/features/mail/public/hooks';
import { deviceTimeZone } from '#/platform/time-zone';
import { EmptyState } from '#/ui/empty-state';
import { Columns, Stack } from '#/ui/layout';
import { ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';
import { Composer } from './composer';

function SentRow({
  id,
  title,
  audienceLabel,
  headCount,
  reached,
  finished,
  createdAt,
  unsentEmails,
}: SentAnnouncement): ReactNode {
  const sendsMail = useSendsMail();
  return (
    <ListRow
      title={title}
      detail={audienceLabel}
      href={`/announcements/${id}`}
      actions={sendsMail && <EmailsButton sourceId={id} about={title} />}
    >
      {finished ? (
        <Text variant="caption" color="muted">
          Sent to {countOf(reached, 'person', 'people')} · {formatMoment(createdAt, deviceTimeZone())}
        </Text>
      ) : (
        <Badge status="info" label={`Sending: ${formatCount(reached)} of ${formatCount(headCount)}`} />
      )}
      <UnsentBadges unsent={unsentEmails} />
    </ListRow>
  );
}

function Sent(): ReactNode {
  const [search, setSearch] = useState('');
  const sent = useList(
    'GET /announcements',
    { query: { search } },
    { keepPrevious: true, refetchInterval: 3 * second },
  );
  const empty = search ? (
    <Text color="muted">Nothing matches. Try fewer words.</Text>
  ) : (
    <EmptyState
      icon={Megaphone}
      title="Nothing sent yet"
      message="What you send is listed here, with how many people it reached."
    />
  );
  return (
    <Section
      title="Sent"
      padded
      action={<ExportButton route="POST /exports/announcements" query={{ search }} />}
    >
      {(search !== '' || Boolean(sent.data?.length)) && (
        <SearchBox label="Search announcements" onSearch={setSearch} />
      )}
      <QueryView query={sent} empty={empty}>
        {(items) => (
          <Stack gap="none">
            {items.map((item) => (
              <SentRow key={item.id} {...item} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}

export function AnnouncementsScreen(): ReactNode {
  // A new key gives an empty form.
  const [draft, setDraft] = useState(0);
  return (
    <Screen title="Announcements" width="wide" back="/console">
      <Columns shares={[6, 5]}>
        <Composer key={draft} onSent={() => setDraft(draft + 1)} />
        <Sent />
      </Columns>
    </Screen>
  );
}
