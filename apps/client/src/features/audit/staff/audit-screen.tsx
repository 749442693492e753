import type { AuditEntry } from '@finlit/shared/audit/contract';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useList } from '#/api/hooks';
import { ExportButton } from '#/features/exports/export-button';
import { useFilters } from '#/ui/address';
import type { Column } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { FilterBar } from '#/ui/filter-bar';
import { QueryTable } from '#/ui/query-table';
import { Screen } from '#/ui/screen';
import { Notice } from '#/ui/status';
import { Tap } from '#/ui/tap';
import { Text } from '#/ui/text';
import { touchTarget } from '#/ui/theme';
import { actorOf, whenOf } from './entry-words';

const pages: Partial<Record<NonNullable<AuditEntry['target']>['kind'], string>> = {
  person: '/console/people',
  program: '/console/programs',
  session: '/sessions',
};

function targetCell({ target }: AuditEntry): ReactNode {
  const page = target && pages[target.kind];
  if (!target || !page) return target?.name ?? '';
  return (
    <Tap
      href={`${page}/${target.id}`}
      style={{ minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center' }}
    >
      <Text variant="label" color="primary">
        {target.name}
      </Text>
    </Tap>
  );
}

const columns: Column<AuditEntry>[] = [
  { title: 'About', share: 1.6, cell: targetCell },
  { title: 'By', cell: actorOf },
  { title: 'When', share: 1.2, cell: whenOf },
];

export function AuditScreen(): ReactNode {
  const filters = useFilters({ search: 'text', targetId: 'text' });
  const query = filters.values;
  const entries = useList('GET /audit', { query }, { keepPrevious: true });
  return (
    <Screen
      title="Audit log"
      subtitle="Every change and export by staff, newest first."
      back="/console"
      width="wide"
    >
      <FilterBar
        filters={filters}
        searchLabel="Search by action or name"
        action={<ExportButton route="POST /exports/audit-log" query={query} />}
      />
      {query.targetId && (
        <Notice>These entries are about one record. Clear the filter to see them all.</Notice>
      )}
      <QueryTable
        label="Audit log"
        query={entries}
        isFiltered={query.search !== undefined}
        empty={
          <EmptyState
            icon={ScrollText}
            title="Nothing is logged yet"
            message="Changes that staff make will be listed here."
          />
        }
        lead={{ title: 'Action', name: ({ action }) => action, detail: ({ detail }) => detail }}
        columns={columns}
      />
    </Screen>
  );
}
