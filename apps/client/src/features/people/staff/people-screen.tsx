import type { BulkResult } from '@finlit/shared/api/endpoint';
import { roleNames } from '@finlit/shared/people/roles';
import type { User } from '@finlit/shared/profile/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { BulkResultDialog } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { GraduateDialog } from './graduate-dialog';
import { PeopleBulkBar } from './people-bulk-bar';
import { type Filters, PeopleFilterBar } from './people-filters';
import { PersonDialog } from './person-dialog';
import { StandingBadge } from './standing-badge';

const columns: Column<User>[] = [
  { title: 'Role', share: 0.8, cell: ({ role }) => roleNames[role] },
  { title: 'School', share: 1.6, cell: ({ schoolName }) => schoolName ?? '', wideOnly: true },
  { title: 'Class', share: 0.6, cell: ({ gradYear }) => gradYear ?? '' },
  { title: 'Status', share: 0.9, cell: (person) => <StandingBadge person={person} /> },
];

export function PeopleScreen(): ReactNode {
  const { search, role, schoolId, standing } = useLocalSearchParams<Filters>();
  const filters = { search, role, schoolId, standing };
  const people = useList('GET /users', { query: filters }, { keepPrevious: true });
  const [ids, setIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<'add' | 'graduate' | null>(null);
  const [result, setResult] = useState<BulkResult | null>(null);

  function filter(changes: Filters): void {
    setIds([]);
    router.setParams(changes);
  }
  function finishBulk(outcome: BulkResult): void {
    setIds([]);
    setResult(outcome);
  }

  const actions = (
    <>
      <Button kind="secondary" label="Graduate a class" needsNetwork onPress={() => setDialog('graduate')} />
      <Button icon={Plus} label="Add person" needsNetwork onPress={() => setDialog('add')} />
    </>
  );
  const empty =
    standing === 'unverified' && !search ? (
      <EmptyState
        icon={Users}
        title="Nobody is waiting"
        message="People who sign up wait here until you verify them."
      />
    ) : (
      <EmptyState
        icon={Users}
        title="Nobody matches"
        message="Try the start of a name or an email, or fewer filters."
      />
    );
  return (
    <Screen title="People" back="/console" width="wide" actions={actions}>
      <PeopleFilterBar filters={filters} schoolName={people.data?.[0]?.schoolName} onChange={filter} />
      <PeopleBulkBar people={people.data?.filter(({ id }) => ids.includes(id)) ?? []} onDone={finishBulk} />
      <QueryView query={people} empty={empty}>
        {(items) => (
          <DataTable
            label="People"
            items={items}
            lead={{
              title: 'Name',
              share: 2.2,
              name: ({ name }) => name,
              detail: ({ email }) => email,
              href: ({ id }) => `/console/people/${id}`,
            }}
            columns={columns}
            selection={{ ids, onChange: setIds }}
          />
        )}
      </QueryView>
      {dialog === 'add' && <PersonDialog onClose={() => setDialog(null)} />}
      {dialog === 'graduate' && <GraduateDialog onClose={() => setDialog(null)} />}
      {result && <BulkResultDialog result={result} onClose={() => setResult(null)} />}
    </Screen>
  );
}
