import type { ImpactReport, ReportFilters } from '@finlit/shared/impact/contract';
import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { requestFile } from '#/api/client';
import { useRead } from '#/api/hooks';
import { useConfig } from '#/api/me';
import { TermField } from '#/features/programs/term-field';
import { SchoolField } from '#/features/schools/school-field';
import { saveFile } from '#/platform/save-file';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { FieldRow } from '#/ui/form/form-parts';
import { Row, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { printReport } from './print-report';
import { ReportView } from './report-view';

function ReportActions({ report, query }: { report: ImpactReport; query: ReportFilters }): ReactNode {
  const organization = useConfig().data?.organizationName ?? '';
  async function download(): Promise<void> {
    const content = await requestFile('GET /reports/impact.csv', { query });
    await saveFile({ name: `impact-report-${report.asOf}.csv`, mediaType: 'text/csv', content });
  }
  return (
    <Row wrap>
      <Button compact icon={Printer} label="Print" onPress={() => printReport(report, organization)} />
      <Button kind="secondary" compact needsNetwork icon={Download} label="Download CSV" onPress={download} />
    </Row>
  );
}

export function ImpactScreen(): ReactNode {
  const { term, schoolId } = useLocalSearchParams<{ term?: string; schoolId?: string }>();
  const query = { term: term || undefined, schoolId: schoolId || undefined };
  // It is the costliest read there is, so it is not refreshed on a timer.
  const report = useRead('GET /reports/impact', { query }, { refetchInterval: false });
  const schoolName = report.data?.schoolName;
  const filter = (name: keyof ReportFilters, everything: string) => ({
    value: query[name],
    placeholder: everything,
    onChange: (value: string) => router.setParams({ [name]: value }),
    otherwise: { label: everything, onPress: () => router.setParams({ [name]: undefined }) },
  });

  return (
    <Screen title="Impact report" back="/console" width="wide">
      <Stack>
        <FieldRow>
          <TermField {...filter('term', 'All terms')} />
          <SchoolField
            {...filter('schoolId', 'All schools')}
            known={schoolId && schoolName ? [{ value: schoolId, label: schoolName }] : []}
          />
        </FieldRow>
        {report.data && <ReportActions report={report.data} query={query} />}
      </Stack>
      <QueryView query={report}>
        {(data) =>
          data.programs > 0 || data.alumnae.path ? (
            <ReportView report={data} />
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="Nothing to report yet"
              message={
                term || schoolId
                  ? 'No program matches. Try another term or school.'
                  : 'The report fills itself in as students register, attend and answer surveys.'
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
