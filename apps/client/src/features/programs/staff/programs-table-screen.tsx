import type { Program } from '@finlit/shared/programs/contract';
import type { ProgramPeriod } from '@finlit/shared/programs/rules';
import { formatCount } from '@finlit/shared/text/counts';
import { router, useLocalSearchParams } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { Button } from '#/ui/button';
import { optionsOf, Segments } from '#/ui/chips';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Badge } from '#/ui/status';
import { availability, formatDates } from '../wording';
import { ProgramActions } from './program-actions';
import { AddProgramDialog } from './program-dialogs';

const periods = optionsOf<ProgramPeriod>({ current: 'Now and next', past: 'Ended', archived: 'Archived' });

const columns: Column<Program>[] = [
  { title: 'Registration', cell: (program) => <Badge {...availability(program)} /> },
  { title: 'Term', share: 1.2, cell: ({ term }) => term },
  { title: 'Dates', share: 1.8, wideOnly: true, cell: formatDates },
  {
    title: 'Seats taken',
    cell: ({ capacity, seatsLeft }) => `${formatCount(capacity - seatsLeft)} of ${formatCount(capacity)}`,
  },
  { title: 'Pending', share: 0.7, cell: ({ pendingCount }) => pendingCount },
  { title: 'Waitlist', share: 0.7, cell: ({ waitlistCount }) => waitlistCount },
];

export function ProgramsTableScreen(): ReactNode {
  const params = useLocalSearchParams<{ period?: string; add?: string }>();
  const period = periods.find(({ value }) => value === params.period)?.value ?? 'current';
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isAdding, setAdding] = useState(params.add !== undefined);
  const programs = useList('GET /programs', { query: { period, search } }, { keepPrevious: true });

  const empty =
    search || period !== 'current' ? (
      <EmptyState icon={SearchX} title="No programs here" message="Try other words, or another tab." />
    ) : (
      <EmptyState
        icon={GraduationCap}
        title="No programs this term"
        message="Add one at a school and give it sessions. Then copy it to your other schools in one step."
      />
    );
  return (
    <Screen
      title="Programs"
      width="wide"
      back="/console"
      actions={<Button icon={Plus} label="Add program" onPress={() => setAdding(true)} />}
    >
      <Segments
        label="Which programs"
        options={periods}
        value={period}
        onChange={(value) => router.setParams({ period: value })}
      />
      <SearchBox label="Search by title, term or school" onSearch={setSearch} />
      <QueryView query={programs} empty={empty}>
        {(items) => (
          <Stack gap="sm">
            <ProgramActions programs={items.filter(({ id }) => selectedIds.includes(id))} />
            <DataTable
              label="Programs"
              items={items}
              lead={{
                title: 'Program',
                share: 2.4,
                name: ({ title }) => title,
                detail: ({ schoolName }) => schoolName,
                href: ({ id }) => `/console/programs/${id}`,
              }}
              columns={columns}
              selection={period === 'current' ? { ids: selectedIds, onChange: setSelectedIds } : undefined}
            />
          </Stack>
        )}
      </QueryView>
      {isAdding && <AddProgramDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
