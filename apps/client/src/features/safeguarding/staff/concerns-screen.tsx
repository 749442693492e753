import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { Chips, optionsOf } from '#/ui/chips';
import { DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { formatDayOf } from '../format-when';
import { ConcernBadge } from './badges';

const filterNames = { unresolved: 'Still open', closed: 'Closed', all: 'All' };

export function ConcernsScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<keyof typeof filterNames>('unresolved');
  const concerns = useList(
    'GET /concerns',
    { query: { search, status: filter === 'all' ? undefined : filter } },
    { keepPrevious: true },
  );
  const empty = (
    <EmptyState
      icon={ShieldCheck}
      title={filter === 'unresolved' && !search ? 'No open concerns' : 'No concerns found'}
      message="Anyone can report one from her profile or her cohort list. You'll be notified when she does."
    />
  );
  return (
    <Screen title="Concerns" subtitle="Only staff can read these." width="wide" back="/console">
      <Stack>
        <SearchBox label="Search concerns" onSearch={setSearch} />
        <Chips<keyof typeof filterNames>
          label="Show"
          options={optionsOf(filterNames)}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <QueryView query={concerns} empty={empty}>
        {(items) => (
          <DataTable
            label="Concerns"
            items={items}
            lead={{
              title: 'Concern',
              share: 3,
              name: ({ aboutName }) => (aboutName ? `About ${aboutName}` : 'General concern'),
              detail: ({ description }) =>
                description.replace(/\s+/g, ' ').replace(/^(.{90}\S{0,20}).+/u, '$1…'),
              href: ({ id }) => `/console/concerns/${id}`,
            }}
            columns={[
              { title: 'Status', cell: ({ status }) => <ConcernBadge status={status} /> },
              { title: 'Reported', cell: ({ createdAt }) => formatDayOf(createdAt) },
              { title: 'From', cell: ({ reporterName }) => reporterName ?? 'Deleted account' },
            ]}
          />
        )}
      </QueryView>
    </Screen>
  );
}
