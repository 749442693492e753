import type { SessionFilters } from '@finlit/shared/schedule/contract';
import type { SessionKind } from '@finlit/shared/schedule/kinds';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useList, useRead } from '#/api/hooks';
import { ProgramField, programOption } from '#/features/programs/program-field';
import { Button } from '#/ui/button';
import { Chips, optionsOf, Segments } from '#/ui/chips';
import { EmptyState } from '#/ui/empty-state';
import { Field } from '#/ui/form/field';
import { Columns, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { useWide } from '#/ui/theme';
import { SeriesDialog } from './series-dialog';
import { SessionDialog } from './session-dialog';
import { SessionsTable } from './sessions-table';

/** Filters and the open form live in the address, so that other pages can link to them. */
type Params = Pick<SessionFilters, keyof SessionFilters> & { add?: SessionKind | 'series' };

const periods = optionsOf({ coming: 'Coming up', past: 'Past', cancelled: 'Cancelled' });
const kinds = optionsOf({ all: 'All', session: 'Sessions', career_event: 'Events' });

function setParams(params: Params): void {
  router.setParams(params);
}

function Filters({ search, kind, programId }: Params): ReactNode {
  const program = useRead(
    'GET /programs/:id',
    { params: { id: programId ?? '' } },
    { enabled: Boolean(programId) },
  ).data;
  return (
    <Columns gap="lg" shares={[3, 3, 2.6]}>
      <Field label="Search">
        <SearchBox
          label="Title, school or program"
          initial={search}
          onSearch={(text) => setParams({ search: text || undefined })}
        />
      </Field>
      <ProgramField
        placeholder="All programs"
        value={programId}
        known={program && [programOption(program)]}
        onChange={(id) => setParams({ programId: id, cohortId: undefined })}
        otherwise={{
          label: 'All programs',
          onPress: () => setParams({ programId: undefined, cohortId: undefined }),
        }}
      />
      <Field label="Type">
        <Chips
          label="Type"
          options={kinds}
          value={kind ?? 'all'}
          onChange={(chosen) => setParams({ kind: chosen === 'all' ? undefined : chosen })}
        />
      </Field>
    </Columns>
  );
}

export function SessionsScreen(): ReactNode {
  const {
    add,
    when = 'coming',
    search,
    kind,
    schoolId,
    programId,
    cohortId,
  } = useLocalSearchParams() as Params;
  const filters = { search, kind, schoolId, programId, cohortId };
  const sessions = useList('GET /sessions', { query: { ...filters, when } }, { keepPrevious: true });
  const cohorts = useList('GET /cohorts', { query: { programId } }, { enabled: Boolean(programId) }).data;
  const suggestedCohortId = cohortId ?? (cohorts?.length === 1 ? cohorts[0]?.id : undefined);
  const isWide = useWide();
  const close = (): void => setParams({ add: undefined });
  const opens = (form: Params['add']) => ({
    compact: true,
    needsNetwork: true,
    onPress: () => setParams({ add: form }),
  });

  const empty =
    search || kind || when !== 'coming' ? (
      <EmptyState icon={CalendarDays} title="Nothing here" message="Try another search, filter or tab." />
    ) : (
      <EmptyState
        icon={CalendarDays}
        title="No sessions scheduled yet."
        message="A series fills a cohort's whole term at once. Students see each session as soon as you save."
        action={<Button kind="secondary" label="Plan a series" {...opens('series')} />}
      />
    );

  return (
    <Screen
      title="Sessions and events"
      width="wide"
      back="/console"
      actions={
        <>
          <Button
            kind="secondary"
            icon={isWide ? Plus : undefined}
            label="Add event"
            {...opens('career_event')}
          />
          <Button
            kind="secondary"
            icon={isWide ? Repeat : undefined}
            label="Add series"
            {...opens('series')}
          />
          <Button icon={isWide ? Plus : undefined} label="Add session" {...opens('session')} />
        </>
      }
    >
      <Stack gap="lg">
        <Segments
          label="Which sessions"
          options={periods}
          value={when}
          onChange={(chosen) => setParams({ when: chosen })}
        />
        <Filters {...filters} />
      </Stack>
      <QueryView query={sessions} empty={empty}>
        {(items) => <SessionsTable sessions={items} />}
      </QueryView>
      {add === 'series' && <SeriesDialog cohortId={suggestedCohortId} onClose={close} />}
      {(add === 'session' || add === 'career_event') && (
        <SessionDialog kind={add} cohortId={suggestedCohortId} onClose={close} />
      )}
    </Screen>
  );
}
