import type { Program } from '@finlit/shared/programs/contract';
import { countOf } from '@finlit/shared/text/counts';
import { formatDay } from '@finlit/shared/time/format';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { type Loaded, orFromList, useList, useRead } from '#/api/hooks';
import { useMe } from '#/api/me';
import { ConsentNotice } from '#/features/consent/public/consent-notice';
import { useMyEnrollments } from '#/features/enrollment/public/queries';
import { RegistrationPanel, WithdrawButton } from '#/features/enrollment/public/registration-panel';
import { Button } from '#/ui/button';
import { LinkedText } from '#/ui/linked-text';
import { Fact, Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';

/** Only the program's own answer counts its sessions. */
function useProgram(id: string): Loaded<Program & { sessionCount?: number }> {
  const own = useRead('GET /programs/:id', { params: { id } }, { keepOffline: true });
  return orFromList(own, useList('GET /programs', {}, { keepOffline: true, enabled: false }), id);
}

export function ProgramScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useMe();
  const query = useProgram(id);
  const enrollments = useMyEnrollments();
  const mine = enrollments.data?.find(({ programId }) => programId === id);
  // The program that a link names may have been joined into another.
  if (query.data && query.data.id !== id) return <Redirect href={`/programs/${query.data.id}`} />;

  return (
    <Screen
      title={query.data?.title ?? 'Program'}
      subtitle={query.data && `${query.data.schoolName} · ${query.data.term}`}
      back="/programs"
      actions={
        role === 'staff' && (
          <Button kind="secondary" compact label="Manage" href={`/console/programs/${id}`} />
        )
      }
    >
      <ConsentNotice programId={id} />
      <QueryView query={query}>
        {(program) => (
          <>
            {/* The key makes Register a new request, and no retry, once she has seen her status change. */}
            <QueryView query={enrollments} skeletonRows={1}>
              {() => <RegistrationPanel key={mine?.status} program={program} mine={mine} />}
            </QueryView>
            {program.description !== '' && <LinkedText>{program.description}</LinkedText>}
            <Section title="Details">
              <Fact label="Starts">{formatDay(program.startDate)}</Fact>
              <Fact label="Ends">{formatDay(program.endDate)}</Fact>
              {program.sessionCount !== undefined && (
                <Fact label="Sessions">
                  {program.sessionCount === 0
                    ? 'None scheduled yet'
                    : countOf(program.sessionCount, 'session')}
                </Fact>
              )}
              <Fact label="Class size">{`Up to ${countOf(program.capacity, 'student')}`}</Fact>
            </Section>
            {mine && <WithdrawButton enrollment={mine} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
