import type { School } from '@finlit/shared/schools/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SchoolIcon from 'lucide-react-native/icons/school';
import { type ReactNode, useState } from 'react';
import { useList, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { Chips, optionsOf } from '#/ui/chips';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { timeZoneName } from '#/ui/form/time-zone-field';
import { Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Badge } from '#/ui/status';
import { useWide } from '#/ui/theme';
import { MergeDialog } from './merge-dialog';
import { SchoolDialog } from './school-dialog';

const viewNames = { all: 'All', unconfirmed: 'To confirm', archived: 'Archived' };
type View = keyof typeof viewNames;

const emptyWords: Record<View, { title: string; message: string }> = {
  all: { title: 'No schools yet', message: 'Add the first one, or bring in a spreadsheet of them.' },
  unconfirmed: {
    title: 'Nothing to confirm',
    message: 'A school that someone types in at sign-up waits here.',
  },
  archived: {
    title: 'No archived schools',
    message: 'A deleted school that had people or programs is kept here.',
  },
};

function statusCell({ active, archived }: School): ReactNode {
  if (archived) return <Badge label="Archived" />;
  return active ? (
    <Badge label="Listed" status="success" />
  ) : (
    <Badge label="Not confirmed" status="warning" />
  );
}

const columns: Column<School>[] = [
  { title: 'Status', cell: statusCell },
  { title: 'Time zone', cell: ({ timeZone }) => timeZoneName(timeZone) },
  { title: 'Outside id', cell: ({ externalId }) => externalId ?? '', wideOnly: true },
];

function SchoolActions({ school, onMerge }: { school: School; onMerge(): void }): ReactNode {
  const confirm = useWrite('POST /schools/:id/confirm');
  const restore = useWrite('POST /schools/:id/restore');
  const isWide = useWide();
  const params = { id: school.id };
  const button = (
    label: string,
    onPress: () => unknown,
    kind: 'secondary' | 'quiet' = 'secondary',
  ): ReactNode => (
    <Button
      compact
      needsNetwork
      kind={kind}
      label={label}
      fullLabel={`${label} ${school.name}`}
      onPress={onPress}
    />
  );
  if (school.archived)
    return button('Restore', () => restore({ params }).then(() => toast('School restored')));
  return (
    <>
      {!school.active && button('Confirm', () => confirm({ params }).then(() => toast('School confirmed')))}
      {button('Merge', onMerge, isWide ? 'quiet' : 'secondary')}
    </>
  );
}

export function SchoolsScreen(): ReactNode {
  const { search, view: asked } = useLocalSearchParams<{ search?: string; view?: string }>();
  const view = asked === 'unconfirmed' || asked === 'archived' ? asked : 'all';
  const filters = { all: {}, unconfirmed: { active: false }, archived: { archived: true } }[view];
  const schools = useList('GET /schools', { query: { search, ...filters } }, { keepPrevious: true });
  const [editing, setEditing] = useState<{ school?: School } | null>(null);
  const [merging, setMerging] = useState<School | null>(null);

  const empty = search ? (
    <EmptyState icon={SchoolIcon} title="No school matches" message="Try fewer words." />
  ) : (
    <EmptyState
      icon={SchoolIcon}
      {...emptyWords[view]}
      action={view === 'all' && <Button kind="secondary" label="Import schools" href="/console/import" />}
    />
  );
  return (
    <Screen
      title="Schools"
      back="/console"
      width="wide"
      actions={<Button icon={Plus} label="Add school" needsNetwork onPress={() => setEditing({})} />}
    >
      <Stack>
        <SearchBox
          label="Search by name or city"
          initial={search}
          onSearch={(text) => router.setParams({ search: text || undefined })}
        />
        <Chips
          label="Show"
          options={optionsOf(viewNames)}
          value={view}
          onChange={(view) => router.setParams({ view })}
        />
      </Stack>
      <QueryView query={schools} empty={empty}>
        {(items) => (
          <DataTable
            label="Schools"
            items={items}
            lead={{
              title: 'School',
              name: ({ name }) => name,
              detail: ({ city }) => city,
              onPress: view === 'archived' ? undefined : (school) => setEditing({ school }),
            }}
            columns={columns}
            actions={{
              width: 180,
              cell: (school) => <SchoolActions school={school} onMerge={() => setMerging(school)} />,
            }}
          />
        )}
      </QueryView>
      {editing && <SchoolDialog school={editing.school} onClose={() => setEditing(null)} />}
      {merging && <MergeDialog school={merging} onClose={() => setMerging(null)} />}
    </Screen>
  );
}
