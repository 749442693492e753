import type { SeekerFilters } from '@finlit/shared/careers/contract';
import { isPastDeadline } from '@finlit/shared/careers/rules';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useList } from '#/api/hooks';
import { useMe } from '#/api/me';
import { deviceDay } from '#/platform/time-zone';
import { Button } from '#/ui/button';
import { Chip } from '#/ui/chips';
import { EmptyState } from '#/ui/empty-state';
import { Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { QueryView } from '#/ui/query-view';
import { SearchBox } from '#/ui/search-box';
import { Notice } from '#/ui/status';
import { space } from '#/ui/theme';
import { PostingRow } from './posting-parts';
import { openings } from './public/queries';
import { SaveButton } from './save-button';
import { TypeFilter } from './type-filter';

const switches = [
  ['openToMe', 'Open to me'],
  ['paid', 'Paid'],
  ['remote', 'Remote'],
] as const;

export function Openings(): ReactNode {
  const { role, gradYear } = useMe();
  const isStaff = role === 'staff';
  const [filters, setFilters] = useState<SeekerFilters>({});
  const change = (changes: SeekerFilters): void => setFilters((others) => ({ ...others, ...changes }));
  const isFiltered = Object.values(filters).some(Boolean);
  const list = useList('GET /postings', openings(filters), { keepOffline: !isFiltered, keepPrevious: true });
  // A list saved on the device can outlive a deadline.
  const open = { ...list, data: list.data?.filter(({ deadline }) => !isPastDeadline(deadline, deviceDay())) };

  const empty = isFiltered ? (
    <EmptyState icon={SearchX} title="Nothing matches" message="Try other words, or turn off a filter." />
  ) : (
    <EmptyState
      icon={Briefcase}
      title="No openings right now"
      message="Internships and jobs appear here as staff add them."
      action={isStaff && <Button label="Manage postings" href="/console/postings" />}
    />
  );
  return (
    <Stack>
      <SearchBox label="Search postings" onSearch={(search) => change({ search: search || undefined })} />
      <Row wrap justify="space-between" style={{ columnGap: space.xl }}>
        <TypeFilter value={filters.type} onChange={(type) => change({ type })} />
        <Row wrap role="group" aria-label="Only show">
          {switches.map(([name, label]) => (
            <Chip
              key={name}
              role="checkbox"
              label={label}
              checked={filters[name] ?? false}
              onPress={() => change({ [name]: filters[name] ? undefined : true })}
            />
          ))}
        </Row>
      </Row>
      {filters.openToMe && role === 'student' && gradYear === null && (
        <Notice>We don't know your graduation year, so openings for certain grades are left out.</Notice>
      )}
      <QueryView query={open} empty={empty}>
        {(postings) => (
          <Section title="By deadline">
            {postings.map((posting) => (
              <PostingRow
                key={posting.id}
                posting={posting}
                actions={<SaveButton posting={posting} kind="quiet" iconOnly />}
              />
            ))}
          </Section>
        )}
      </QueryView>
    </Stack>
  );
}
