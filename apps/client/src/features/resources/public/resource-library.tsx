import type { ListedResource } from '@finlit/shared/resources/contract';
import { topicNames } from '@finlit/shared/resources/names';
import { matchesText } from '@finlit/shared/text/search';
import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useOffline } from '#/api/connection';
import { useList } from '#/api/hooks';
import { HeldFilesNotice } from '#/features/profile/public/unverified-notice';
import { Chips, optionsOf } from '#/ui/chips';
import { EmptyState } from '#/ui/empty-state';
import { Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { SearchBox } from '#/ui/search-box';
import { ResourceRow } from './resource-row';

const topicFilters = [{ value: '', label: 'All' }, ...optionsOf(topicNames)];

const noMatches = (
  <EmptyState icon={SearchX} title="Nothing matches" message="Try fewer words or another topic." />
);

/** How many come before the market card, which a long list would otherwise bury. */
const leading = 5;

function toRows(resources: ListedResource[]): ReactNode {
  return resources.map((resource) => <ResourceRow key={resource.id} resource={resource} />);
}

export function ResourceLibrary({ marketCard }: { marketCard: ReactNode }): ReactNode {
  const [search, setSearch] = useState('');
  const [topic, setTopic] = useState('');
  const isFiltered = search !== '' || topic !== '';
  const asksServer = !useOffline() && isFiltered;
  const all = useList('GET /resources', {}, { keepOffline: true });
  const matching = useList('GET /resources', { query: { search, topic } }, { enabled: asksServer });

  // The saved list answers while she is offline, and until the server does.

  const saved = all.data?.filter(
    (item) => (!topic || item.topic === topic) && matchesText(`${item.title} ${item.topic}`, search),
  );
  const shown = asksServer ? { ...matching, data: matching.data ?? saved } : { ...all, data: saved };

  const hasRest = !isFiltered && (shown.data?.length ?? 0) > leading;
  const noResources = (
    <EmptyState
      icon={Library}
      title="No resources yet"
      message="Guides, worksheets and videos will appear here as staff add them."
    />
  );

  return (
    <>
      <Stack>
        <HeldFilesNotice />
        <SearchBox label="Search resources" onSearch={setSearch} />
        <Chips label="Topic" options={topicFilters} value={topic} onChange={setTopic} />
        <QueryView
          query={hasRest ? { ...shown, data: shown.data?.slice(0, leading), more: undefined } : shown}
          empty={isFiltered ? noMatches : noResources}
        >
          {(resources) => <View>{toRows(resources)}</View>}
        </QueryView>
      </Stack>
      {(!isFiltered || topic === 'markets') && marketCard}
      {hasRest && (
        <Section title="More resources">
          <QueryView query={{ ...shown, error: null }}>
            {(resources) => toRows(resources.slice(leading))}
          </QueryView>
        </Section>
      )}
    </>
  );
}
