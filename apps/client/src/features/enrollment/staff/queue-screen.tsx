import { statusNames } from '@finlit/shared/enrollment/statuses';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { ExportButton } from '#/features/exports/export-button';
import { ProgramFilter } from '#/features/programs/staff/program-filter';
import { SchoolFilter } from '#/features/schools/staff/school-filter';
import { useFilters, useTabs } from '#/ui/address';
import { Segments } from '#/ui/chips';
import { FilterBar } from '#/ui/filter-bar';
import { Screen } from '#/ui/screen';
import { useWide } from '#/ui/theme';
import { QueueTable } from './queue-table';

const { pending, waitlisted, approved, declined, withdrawn } = statusNames;
const tabNames = { pending, waitlisted, approved, declined, withdrawn };

export function QueueScreen(): ReactNode {
  const tabs = useTabs('status', tabNames);
  const filters = useFilters({ search: 'text', programId: 'text', schoolId: 'text' });
  const query = { ...filters.values, status: tabs.value };
  const entries = useList('GET /enrollments', { query }, { keepPrevious: query.search !== undefined });
  // A phone has room for four tabs, and there is nothing to do about a withdrawal.
  const shownTabs = useWide() || tabs.value === 'withdrawn' ? tabs.options : tabs.options.slice(0, 4);

  return (
    <Screen title="Registrations" width="wide" back="/console">
      <Segments label="Status" {...tabs} options={shownTabs} />
      <FilterBar
        filters={filters}
        searchLabel="Search by name or email"
        action={<ExportButton route="POST /exports/registrations" query={query} />}
      >
        <ProgramFilter {...filters.field('programId')} />
        <SchoolFilter {...filters.field('schoolId')} />
      </FilterBar>
      <QueueTable status={tabs.value} entries={entries} isFiltered={query.search !== undefined} />
    </Screen>
  );
}
