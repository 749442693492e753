import type { Posting } from '@finlit/shared/careers/contract';
import type { PostingType } from '@finlit/shared/careers/names';
import { router, useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { deviceTimeZone } from '#/platform/time-zone';
import { Button } from '#/ui/button';
import { optionsOf, Segments } from '#/ui/chips';
import { EmptyState } from '#/ui/empty-state';
import { Columns, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Notice } from '#/ui/status';
import { TypeFilter } from '../type-filter';
import { PostingDialog } from './posting-dialog';
import { PostingsTable } from './postings-table';

const emptyWords = {
  open: {
    title: 'No open postings',
    message: 'Add an internship or a job, or import a spreadsheet of them.',
  },
  suggested: {
    title: 'No suggestions waiting',
    message: 'Verified alumnae and volunteers can suggest postings from Careers.',
  },
  past: { title: 'No past postings', message: 'A posting moves here after its deadline day.' },
};
const noMatch = { title: 'Nothing matches', message: 'Try other words, or another type.' };

export function PostingsScreen(): ReactNode {
  const { view } = useLocalSearchParams<{ view?: string }>();
  const standing = view === 'past' || view === 'suggested' ? view : 'open';
  const [search, setSearch] = useState('');
  const [type, setType] = useState<PostingType>();
  const [editing, setEditing] = useState<{ posting?: Posting } | null>(null);
  const postings = useList(
    'GET /managed-postings',
    { query: { standing, search, type, timeZone: deviceTimeZone() } },
    { keepPrevious: search !== '' },
  );
  const waiting = useList('GET /managed-postings', { query: { standing: 'suggested' } });
  const waitingCount = waiting.data?.length ? ` (${waiting.data.length}${waiting.more ? '+' : ''})` : '';

  return (
    <Screen
      title="Postings"
      width="wide"
      back="/console"
      actions={<Button icon={Plus} label="Add posting" needsNetwork onPress={() => setEditing({})} />}
    >
      <Segments
        label="Postings"
        options={optionsOf({ open: 'Open', suggested: `Suggested${waitingCount}`, past: 'Past' })}
        value={standing}
        onChange={(next) => router.setParams({ view: next })}
      />
      <Stack gap="lg">
        <Columns gap="md">
          <SearchBox label="Search postings" onSearch={setSearch} />
          <TypeFilter value={type} onChange={setType} />
        </Columns>
        {standing === 'suggested' && waitingCount !== '' && (
          <Notice>Open each one and check its link before you publish it.</Notice>
        )}
        <QueryView
          query={postings}
          empty={<EmptyState icon={Briefcase} {...(search || type ? noMatch : emptyWords[standing])} />}
        >
          {(items) => (
            <PostingsTable
              postings={items}
              areSuggestions={items[0]?.suggested}
              onEdit={(posting) => setEditing({ posting })}
            />
          )}
        </QueryView>
      </Stack>
      {editing && <PostingDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
