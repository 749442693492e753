import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import { attendancePercent, attendanceRateDefinition } from '@finlit/shared/attendance/rules';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useList, useRead } from '#/api/hooks';
import { downloadCertificate } from '#/features/certificates/download';
import { ProgramField, programOption } from '#/features/programs/program-field';
import { Button } from '#/ui/button';
import { optionsOf, Segments } from '#/ui/chips';
import { DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { Row, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';
import { ThresholdNotice } from './threshold-notice';

const viewNames = { drifting: 'Drifting away', all: 'Everyone', completed: 'Completed' };
type View = keyof typeof viewNames;

const whenEmpty: Record<View, { title: string; message: string }> = {
  drifting: {
    title: 'Nobody is drifting away',
    message:
      'A student appears here when she misses two sessions in a row, or has missed two and is below the threshold.',
  },
  all: { title: 'No students found', message: 'Approved students appear here, with their attendance.' },
  completed: {
    title: 'No certificates yet',
    message: 'Students who meet the threshold appear here the day after their program ends.',
  },
};

function Standing({ completed, drifting, ended, counted, attended, threshold }: AttendanceRecord): ReactNode {
  if (completed) return <Badge label="Completed" status="success" />;
  if (drifting) return <Badge label="Drifting" status="danger" />;
  if (counted === 0) return <Badge label="Not taken" />;
  if (ended) return <Badge label="Not completed" />;
  const isOnTrack = (attendancePercent({ attended, counted }) ?? 0) >= threshold;
  return isOnTrack ? (
    <Badge label="On track" status="info" />
  ) : (
    <Badge label="Below threshold" status="warning" />
  );
}

function describeRate(record: AttendanceRecord): string {
  return record.counted > 0 ? `${attendancePercent(record)}% (${record.attended} of ${record.counted})` : '';
}

export function AttendanceScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: View; programId?: string }>();
  const { programId } = params;
  const view = params.view && params.view in viewNames ? params.view : 'drifting';
  const [search, setSearch] = useState('');
  const records = useList(
    'GET /attendance',
    { query: { search, programId, only: view === 'all' ? undefined : view } },
    { keepPrevious: true },
  );
  const program = useRead(
    'GET /programs/:id',
    { params: { id: programId ?? '' } },
    { enabled: Boolean(programId) },
  ).data;
  const download = (record: AttendanceRecord): ReactNode =>
    record.completed && (
      <Button
        kind="quiet"
        compact
        icon={Download}
        label="Certificate"
        fullLabel={`Download the certificate of ${record.name}`}
        onPress={() => downloadCertificate(record)}
        needsNetwork
      />
    );

  return (
    <Screen
      title="Attendance"
      subtitle="Choose a program to set what its certificate needs."
      width="wide"
      back="/console"
    >
      <Segments
        label="Students to show"
        options={optionsOf(viewNames)}
        value={view}
        onChange={(next) => router.setParams({ view: next })}
      />
      <Row wrap gap="lg" align="flex-end">
        <Stack style={{ flexGrow: 1, flexBasis: 260, flexShrink: 1 }}>
          <ProgramField
            value={programId}
            known={program ? [programOption(program)] : []}
            onChange={(id) => router.setParams({ programId: id })}
            placeholder="All programs"
            otherwise={{ label: 'All programs', onPress: () => router.setParams({ programId: undefined }) }}
          />
        </Stack>
        <Stack style={{ flexGrow: 1, flexBasis: 260, flexShrink: 1 }}>
          <SearchBox label="Search students" onSearch={setSearch} />
        </Stack>
      </Row>
      {programId && <ThresholdNotice programId={programId} />}
      <QueryView
        query={records}
        empty={<EmptyState icon={ClipboardCheck} {...whenEmpty[search ? 'all' : view]} />}
      >
        {(items) => (
          <DataTable
            label="Attendance"
            items={items}
            lead={{
              title: 'Student',
              share: 2.6,
              name: ({ name }) => name,
              detail: ({ programTitle, schoolName }) => `${programTitle} · ${schoolName}`,
              href: ({ userId }) => `/console/people/${userId}`,
            }}
            columns={[
              { title: 'Term', wideOnly: true, cell: ({ term }) => term },
              { title: 'Attended', cell: describeRate },
              { title: 'Missed in a row', cell: ({ missedInARow }) => missedInARow || '' },
              { title: 'Standing', cell: (record) => <Standing {...record} /> },
            ]}
            actions={view === 'completed' ? { width: 140, cell: download } : undefined}
          />
        )}
      </QueryView>
      <Text variant="small" color="muted">
        How it's counted: {attendanceRateDefinition}
      </Text>
    </Screen>
  );
}
