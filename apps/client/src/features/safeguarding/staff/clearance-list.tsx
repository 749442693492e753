import { roleGroupNames } from '@finlit/shared/people/roles';
import type { Clearance, ClearanceFilters } from '@finlit/shared/safeguarding/contract';
import { formatDay } from '@finlit/shared/time/format';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { Button } from '#/ui/button';
import { Chips, optionsOf } from '#/ui/chips';
import { DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { SearchBox } from '#/ui/search-box';
import { formatDayOf } from '../format-when';
import { CheckBadge } from './badges';
import { CheckDialog } from './check-dialog';

const needNames = { all: 'All', check: 'Not cleared', renewal: 'Expiring', conduct: 'Code not accepted' };

export function ClearanceList({ role }: { role: NonNullable<ClearanceFilters['role']> }): ReactNode {
  const [search, setSearch] = useState('');
  const [needs, setNeeds] = useState<keyof typeof needNames>('all');
  const [editing, setEditing] = useState<Clearance | null>(null);
  const people = useList(
    'GET /clearances',
    { query: { role, search, needs: needs === 'all' ? undefined : needs } },
    { keepPrevious: true },
  );
  const group = roleGroupNames[role].toLowerCase();
  const empty =
    search || needs !== 'all' ? (
      <EmptyState icon={ShieldCheck} title="Nobody matches" message="Try another filter or search." />
    ) : (
      <EmptyState
        icon={ShieldCheck}
        title={`No ${group} yet`}
        message="They appear here once they sign up or are imported."
      />
    );

  return (
    <>
      <Stack>
        <SearchBox label={`Search ${group}`} onSearch={setSearch} />
        <Chips<keyof typeof needNames>
          label="Show"
          options={optionsOf(needNames)}
          value={needs}
          onChange={setNeeds}
        />
      </Stack>
      <QueryView query={people} empty={empty}>
        {(items) => (
          <DataTable
            label="Clearances"
            items={items}
            lead={{
              title: 'Name',
              name: ({ name }) => name,
              detail: ({ email }) => email,
              href: ({ id }) => `/console/people/${id}`,
            }}
            columns={[
              { title: 'Background check', cell: ({ standing }) => <CheckBadge standing={standing} /> },
              {
                title: 'Good through',
                cell: ({ expiresOn }) => (expiresOn ? formatDay(expiresOn, 'medium') : ''),
              },
              {
                title: 'Code of conduct',
                cell: ({ conductAcceptedAt }) =>
                  conductAcceptedAt ? formatDayOf(conductAcceptedAt) : 'Not accepted',
              },
            ]}
            actions={{
              width: 130,
              cell(person) {
                const label = person.expiresOn ? 'Update check' : 'Record check';
                return (
                  <Button
                    kind="secondary"
                    compact
                    label={label}
                    fullLabel={`${label} for ${person.name}`}
                    onPress={() => setEditing(person)}
                    needsNetwork
                  />
                );
              },
            }}
          />
        )}
      </QueryView>
      {editing && <CheckDialog clearance={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
