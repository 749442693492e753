import type { Notification } from '@finlit/shared/notifications/contract';
import { type NotificationKind, targetPath } from '@finlit/shared/notifications/targets';
import { formatMoment } from '@finlit/shared/time/format';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useList, useWrite } from '#/api/hooks';
import { deviceTimeZone } from '#/platform/time-zone';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import type { Glyph } from '#/ui/icon';
import { IconTile, ListRow, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Text } from '#/ui/text';
import { radius, useColors } from '#/ui/theme';

const glyphs: Record<NotificationKind, Glyph> = {
  reminder: AlarmClock,
  enrollment: ClipboardCheck,
  announcement: Megaphone,
};

function UnreadDot(): ReactNode {
  const fill = useColors().primary;
  return (
    <View
      role="img"
      aria-label="Unread"
      style={{ width: 10, height: 10, borderRadius: radius.round, backgroundColor: fill }}
    />
  );
}

function Inbox({ notifications }: { notifications: Notification[] }): ReactNode {
  const markRead = useWrite('POST /me/notifications/read');
  const unread = notifications.filter(({ readAt }) => !readAt);
  const read = notifications.filter(({ readAt }) => readAt);

  async function markAllRead(): Promise<void> {
    await markRead({ body: {} });
    toast('All marked as read');
  }

  const toRow = ({
    id,
    kind,
    title,
    body,
    targetType,
    targetId,
    readAt,
    sentAt,
  }: Notification): ReactNode => (
    <ListRow
      key={id}
      title={title}
      detail={body}
      leading={<IconTile glyph={glyphs[kind]} />}
      trailing={!readAt && <UnreadDot />}
      href={targetPath(targetType, targetId)}
      // Offline the item still opens, and simply stays unread.
      onPress={readAt ? undefined : () => void markRead({ body: { ids: [id] } }).catch(() => {})}
    >
      <Text variant="caption" color="muted">
        {formatMoment(sentAt, deviceTimeZone())}
      </Text>
    </ListRow>
  );

  return (
    <>
      {unread.length > 0 && (
        <Section
          title="New"
          action={<Button kind="quiet" compact label="Mark all as read" onPress={markAllRead} needsNetwork />}
        >
          {unread.map(toRow)}
        </Section>
      )}
      {read.length > 0 && <Section title="Earlier">{read.map(toRow)}</Section>}
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const notifications = useList('GET /me/notifications', {}, { keepOffline: true });
  const empty = (
    <EmptyState
      icon={Bell}
      title="Nothing yet"
      message="Session reminders, enrollment news and announcements will show up here."
    />
  );
  return (
    <Screen title="Notifications" back="/">
      <QueryView query={notifications} empty={empty}>
        {(items) => <Inbox notifications={items} />}
      </QueryView>
    </Screen>
  );
}
