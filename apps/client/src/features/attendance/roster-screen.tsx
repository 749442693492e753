import type { RosterEntry } from '@finlit/shared/attendance/contract';
import type { MarkStatus } from '@finlit/shared/attendance/rules';
import { countOf } from '@finlit/shared/text/counts';
import { joinDetails } from '@finlit/shared/text/details';
import { dayAt } from '@finlit/shared/time/days';
import { formatDay, formatZonedTime } from '@finlit/shared/time/format';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { countMarks, queueMark, type Roster, sendUnsentMarks, unsentMarksAtom } from '#/api/outbox';
import { deviceDay, deviceTimeZone } from '#/platform/time-zone';
import { tell } from '#/ui/ask';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { BrandPanel, Figure } from '#/ui/figures';
import { Row } from '#/ui/layout';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { Text } from '#/ui/text';
import { rosterQuery } from './roster-query';
import { RosterRow } from './roster-row';

function describeSaving(unsentCount: number, hasMarks: boolean): string {
  if (unsentCount > 0) return `${countOf(unsentCount, 'mark')} saved on this device, waiting to be sent`;
  return hasMarks ? 'All marks sent' : 'You can mark students even with no signal';
}

function Register({ session, students }: Roster): ReactNode {
  const me = useMe();
  const unsent = useAtomValue(unsentMarksAtom).filter(({ sessionId }) => sessionId === session.id);
  const unsentStatuses = new Map(unsent.map(({ mark }) => [mark.userId, mark.status]));
  const statusOf = ({ id, mark }: RosterEntry): MarkStatus | undefined =>
    unsentStatuses.get(id) ?? mark?.status;
  const unmarked = students.filter((student) => !statusOf(student));
  const present = students.filter((student) => statusOf(student) === 'present');
  const withoutConsent = students.filter(({ lacksConsent }) => lacksConsent).length;

  async function mark(chosen: RosterEntry[], status: MarkStatus): Promise<void> {
    await Promise.all(
      chosen.map(({ id, mark }) =>
        queueMark(me.id, session.id, { userId: id, status, replacesMarkAt: mark?.markedAt }),
      ),
    ).catch(() =>
      tell('This device is out of space', 'Keep the app open until it says that all marks are sent.'),
    );
    void sendUnsentMarks();
  }

  return (
    <>
      <BrandPanel>
        <Figure onBrand value={`${present.length} of ${students.length}`} label="present" />
        {session.lessonId && (
          <Row wrap justify="space-between" gap="md">
            <Text variant="strong" color="onBrand">
              Lesson: {session.lessonTitle}
            </Text>
            <Button
              kind="accent"
              compact
              icon={BookOpen}
              label="Open the lesson"
              href={`/lessons/${session.lessonId}`}
            />
          </Row>
        )}
        <Text variant="small" color="onBrandMuted" aria-live="polite">
          {describeSaving(countMarks(unsent), unmarked.length < students.length)}
        </Text>
      </BrandPanel>
      {session.cancelled && (
        <Notice status="warning" title="This session was cancelled, so it has no attendance." />
      )}
      {withoutConsent > 0 && (
        <Notice status="warning" title={`${countOf(withoutConsent, 'student')} without guardian consent`}>
          They are flagged below. Check with program staff before they take part.
        </Notice>
      )}
      <Section
        title="Roster"
        action={
          unmarked.length > 0 &&
          !session.cancelled && (
            <Button
              kind="quiet"
              compact
              label={unmarked.length === students.length ? 'Mark all present' : 'Mark the rest present'}
              onPress={() => void mark(unmarked, 'present')}
            />
          )
        }
      >
        {students.length === 0 && (
          <EmptyState
            icon={Users}
            title="Nobody is on this roster yet"
            message="Students appear here once they are approved, or have an RSVP."
          />
        )}
        {students.map((student) => (
          <RosterRow
            key={student.id}
            student={student}
            unsent={unsentStatuses.get(student.id)}
            disabled={session.cancelled}
            onMark={(status) => void mark([student], status)}
          />
        ))}
      </Section>
      {students.length > 0 && (
        <Text variant="small" color="muted">
          Marks count once the session has started, and anyone left unmarked counts as absent. If two people
          mark the same student, the later tap stands.
        </Text>
      )}
    </>
  );
}

function describeSession({ startsAt, timeZone, location, cohortName }: Roster['session']): string {
  const when = `${formatDay(dayAt(startsAt, timeZone), 'weekday', deviceDay())}, ${formatZonedTime(startsAt, timeZone, deviceTimeZone())}`;
  return joinDetails(when, location, cohortName);
}

export function RosterScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: roster, error, refetch } = useQuery({ ...rosterQuery(id), subscribed: useIsFocused() });
  return (
    <Screen
      title={roster?.session.title ?? 'Attendance'}
      subtitle={roster && describeSession(roster.session)}
      back={`/sessions/${id}`}
    >
      <QueryView query={{ data: roster, error, refetch }}>{(loaded) => <Register {...loaded} />}</QueryView>
    </Screen>
  );
}
