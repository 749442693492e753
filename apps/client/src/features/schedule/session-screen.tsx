import type { ScheduleItem, Session } from '@finlit/shared/schedule/contract';
import { sessionKindNames } from '@finlit/shared/schedule/kinds';
import { formatDay } from '@finlit/shared/time/format';
import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { lazy, type ReactNode, Suspense } from 'react';
import { useMe } from '#/api/me';
import { ConsentNotice } from '#/features/consent/consent-notice';
import { UnverifiedNotice } from '#/features/profile/unverified-notice';
import { ResourceRow } from '#/features/resources/resource-row';
import { Button } from '#/ui/button';
import { Avatar, IconTile, ListRow, Section } from '#/ui/list';
import { QueryView, Skeleton } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { type OpenedSession, useSession } from './queries';
import { Rsvp } from './rsvp';
import { SessionPanel } from './session-panel';
import { useNow } from './use-now';
import { dayOf, describeStartTime, isOver, joinDetails } from './wording';

// Staff's forms are large, and a student never needs them.
const StaffActions = lazy(async () => ({ default: (await import('./staff/session-tools')).StaffActions }));
const StaffSections = lazy(async () => ({ default: (await import('./staff/session-tools')).StaffSections }));

function isWhole(session: OpenedSession): session is Session {
  return session.version !== undefined;
}

function Volunteers({ item }: { item: ScheduleItem }): ReactNode {
  if (item.volunteerIds.length === 0) return null;
  return (
    <Section title="Volunteers">
      {item.volunteerNames.map((name, index) => (
        <ListRow key={item.volunteerIds[index]} leading={<Avatar name={name} />} title={name} />
      ))}
    </Section>
  );
}

function Resources({ item }: { item: ScheduleItem }): ReactNode {
  const isEmpty = item.resources.length === 0;
  if (isEmpty && item.kind === 'career_event') return null;
  return (
    <Section title="Resources" padded={isEmpty}>
      {isEmpty && <Text color="muted">Nothing is attached to this session yet.</Text>}
      {item.resources.map((resource) => (
        <ResourceRow key={resource.id} resource={resource} />
      ))}
    </Section>
  );
}

function Details({ session }: { session: OpenedSession }): ReactNode {
  const now = useNow();
  const { role } = useMe();
  const isStaff = role === 'staff';
  if (session.cancelledAt) {
    return (
      <Notice
        status="warning"
        title="Cancelled"
        action={<Button kind="secondary" compact label="See your schedule" href="/schedule" />}
      >
        {`This was planned for ${formatDay(dayOf(session), 'weekday')} at ${describeStartTime(session)}. It will not take place.`}
      </Notice>
    );
  }
  return (
    <>
      <SessionPanel item={session} now={now} />
      {isStaff && session.warnings?.length ? (
        <Notice status="warning" title="Double-booked">
          {session.warnings.join('\n')}
        </Notice>
      ) : null}
      {session.withheld === 'unverified' && <UnverifiedNotice />}
      {role === 'student' && <ConsentNotice sessionId={session.id} />}
      {session.description && <Text>{session.description}</Text>}
      {session.kind === 'career_event' && !isStaff && !isOver(session, now) && <Rsvp event={session} />}
      {session.lessonId && (
        <Section title="Lesson">
          <ListRow
            leading={<IconTile glyph={BookOpen} />}
            title="Open the lesson"
            detail="Read ahead, or go over it afterwards."
            href={`/lessons/${session.lessonId}`}
          />
        </Section>
      )}
      <Volunteers item={session} />
      {isStaff && isWhole(session) ? (
        <Suspense fallback={<Skeleton rows={1} />}>
          <StaffSections session={session} />
        </Suspense>
      ) : (
        <Resources item={session} />
      )}
    </>
  );
}

export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSession(id);
  const session = query.data;
  const canEdit = useMe().role === 'staff' && session && isWhole(session) && !session.cancelledAt;
  return (
    <Screen
      title={session?.title ?? 'Session'}
      subtitle={
        session && joinDetails(sessionKindNames[session.kind], session.programTitle, session.cohortName)
      }
      back="/schedule"
      actions={
        canEdit && (
          <Suspense>
            <StaffActions session={session} />
          </Suspense>
        )
      }
    >
      <QueryView query={query}>{(loaded) => <Details session={loaded} />}</QueryView>
    </Screen>
  );
}
