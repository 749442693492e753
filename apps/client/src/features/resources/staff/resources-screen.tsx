import { roleGroupNames, type SignUpRole, signUpRoles } from '@finlit/shared/people/roles';
import type { ListedResource } from '@finlit/shared/resources/contract';
import { siteOf } from '@finlit/shared/resources/links';
import { fileTypeNames, topicName } from '@finlit/shared/resources/names';
import { countOf } from '@finlit/shared/text/counts';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useList, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { BulkBar } from '#/ui/bulk';
import { Button } from '#/ui/button';
import { type Option, optionsOf } from '#/ui/chips';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { FieldRow } from '#/ui/form/form-parts';
import { SelectField } from '#/ui/form/select-field';
import { Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { noMatches, topicFilters } from '../resource-library';
import { ResourceDialog } from './resource-dialog';

const roleFilters: Option<SignUpRole | ''>[] = [
  { value: '', label: 'Any role' },
  ...optionsOf(roleGroupNames, signUpRoles),
];
const placeFilters = optionsOf({ anywhere: 'Anywhere', library: 'Library only', sessions: 'On a session' });

const columns: Column<ListedResource>[] = [
  { title: 'Topic', cell: ({ topic }) => topicName(topic) },
  { title: 'For', share: 2, cell: ({ roles }) => roles.map((role) => roleGroupNames[role]).join(', ') },
  { title: 'Session', share: 2, cell: ({ sessionTitle }) => sessionTitle ?? '' },
];

export function ResourcesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [topic, setTopic] = useState('');
  const [role, setRole] = useState<SignUpRole | ''>('');
  const [place, setPlace] = useState('anywhere');
  const [ticked, setTicked] = useState<string[]>([]);
  const [editing, setEditing] = useState<{ resource?: ListedResource }>();
  const attached = place === 'anywhere' ? undefined : place === 'sessions';
  const resources = useList(
    'GET /resources',
    { query: { search, topic, role: role || undefined, attached } },
    { keepPrevious: true },
  );
  const removeAll = useWrite('POST /resources/delete');
  // A row that a filter has hidden must not be deleted unseen.
  const ids = ticked.filter((id) => resources.data?.some((resource) => resource.id === id));

  async function deleteSelected(): Promise<void> {
    const count = countOf(ids.length, 'resource');
    const message = "They will be gone from the library and from their sessions. This can't be undone.";
    if (!(await ask({ title: `Delete ${count}?`, message, action: `Delete ${count}`, destructive: true })))
      return;
    await removeAll({ body: { ids } });
    toast(`${count} deleted`);
  }

  return (
    <Screen
      title="Resources"
      width="wide"
      back="/console"
      actions={<Button icon={Plus} label="Add resource" onPress={() => setEditing({})} needsNetwork />}
    >
      <Stack>
        <SearchBox label="Search resources" onSearch={setSearch} />
        <FieldRow>
          <SelectField label="Topic" options={topicFilters} value={topic} onChange={setTopic} />
          <SelectField<SignUpRole | ''> label="Role" options={roleFilters} value={role} onChange={setRole} />
          <SelectField label="Place" options={placeFilters} value={place} onChange={setPlace} />
        </FieldRow>
      </Stack>
      <BulkBar count={ids.length}>
        <Button kind="danger" compact label="Delete selected" onPress={deleteSelected} needsNetwork />
      </BulkBar>
      <QueryView
        query={resources}
        empty={
          search || topic || role || attached !== undefined ? (
            noMatches
          ) : (
            <EmptyState
              icon={Library}
              title="No resources yet"
              message="Add a link or a PDF, and choose which roles can see it."
            />
          )
        }
      >
        {(items) => (
          <DataTable
            label="Resources"
            items={items}
            lead={{
              title: 'Resource',
              share: 3,
              name: ({ title }) => title,
              detail: ({ fileType, url }) => `${fileTypeNames[fileType]} · ${siteOf(url) ?? 'Uploaded'}`,
              onPress: (resource) => setEditing({ resource }),
            }}
            columns={columns}
            selection={{ ids, onChange: setTicked }}
          />
        )}
      </QueryView>
      {editing && <ResourceDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
