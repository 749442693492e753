import { type EnrollmentStatus, statusNames } from '@finlit/shared/enrollment/statuses';
import { router, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '#/api/hooks';
import { ProgramField, programOption } from '#/features/programs/program-field';
import { SchoolField } from '#/features/schools/school-field';
import { optionsOf, Segments } from '#/ui/chips';
import { EmptyState } from '#/ui/empty-state';
import { Row } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { useWide } from '#/ui/theme';
import { QueueTable } from './queue-table';
import { useDecide } from './use-decide';

const tabs = optionsOf(statusNames, ['pending', 'waitlisted', 'approved', 'declined', 'withdrawn']);

const emptyWords: Record<EnrollmentStatus, { title: string; message: string }> = {
  pending: {
    title: 'Nobody is waiting for you',
    message: "New registrations land here. Share a program's join link to bring students in.",
  },
  waitlisted: {
    title: 'Nobody is in line',
    message: 'When a seat frees, the first student in line gets it at once.',
  },
  approved: { title: 'Nobody has a seat yet', message: 'Approve a pending registration to give her one.' },
  declined: { title: 'Nobody was declined', message: 'Registrations that you decline can be reopened here.' },
  withdrawn: { title: 'Nobody has withdrawn', message: 'Students who leave a program are listed here.' },
};

const filterBox = { flexGrow: 1, flexShrink: 1, flexBasis: 150 };

export function QueueScreen(): ReactNode {
  const params = useLocalSearchParams<{ status?: string; programId?: string }>();
  const { programId } = params;
  const status = tabs.find(({ value }) => value === params.status)?.value ?? 'pending';
  const [search, setSearch] = useState('');
  const [schoolId, setSchoolId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { decide, dialogs } = useDecide(() => setSelectedIds([]));
  const entries = useList(
    'GET /enrollments',
    { query: { status, programId, schoolId, search } },
    { keepPrevious: search !== '' },
  );
  const program = useRead(
    'GET /programs/:id',
    { params: { id: programId ?? '' } },
    { enabled: Boolean(programId) },
  ).data;

  // A phone has room for four tabs, and there is nothing to do about a withdrawal.
  const shownTabs = useWide() || status === 'withdrawn' ? tabs : tabs.slice(0, 4);

  function show(changes: typeof params): void {
    setSelectedIds([]);
    router.setParams(changes);
  }

  const empty = search ? (
    <EmptyState icon={SearchX} title="Nobody matches" message="Try other words, or another tab." />
  ) : (
    <EmptyState icon={Inbox} {...emptyWords[status]} />
  );
  return (
    <Screen title="Registrations" width="wide" back="/console">
      <Segments
        label="Status"
        options={shownTabs}
        value={status}
        onChange={(value) => show({ status: value })}
      />
      <Row wrap gap="md" align="flex-end">
        <View style={[filterBox, { flexBasis: 260 }]}>
          <SearchBox label="Search by name or email" onSearch={setSearch} />
        </View>
        <View style={filterBox}>
          <ProgramField
            value={programId}
            known={program && [programOption(program)]}
            placeholder="Any program"
            onChange={(value) => show({ programId: value })}
            otherwise={{ label: 'Any program', onPress: () => show({ programId: undefined }) }}
          />
        </View>
        <View style={filterBox}>
          <SchoolField
            value={schoolId}
            placeholder="Any school"
            onChange={setSchoolId}
            otherwise={{ label: 'Any school', onPress: () => setSchoolId(undefined) }}
          />
        </View>
      </Row>
      <QueryView query={entries} empty={empty}>
        {(items) => (
          <QueueTable
            status={status}
            entries={items}
            selection={{ ids: selectedIds, onChange: setSelectedIds }}
            decide={decide}
          />
        )}
      </QueryView>
      {dialogs}
    </Screen>
  );
}
