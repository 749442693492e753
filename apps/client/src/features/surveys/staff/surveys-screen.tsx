import type { Survey } from '@finlit/shared/surveys/contract';
import { nextStage } from '@finlit/shared/surveys/names';
import { formatCount } from '@finlit/shared/text/counts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useList, useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { ask } from '#/ui/ask';
import { Button } from '#/ui/button';
import { type Column, DataTable } from '#/ui/data-table';
import { EmptyState } from '#/ui/empty-state';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { SearchBox } from '#/ui/search-box';
import { Badge } from '#/ui/status';
import { type Editing, SurveyDialog } from './survey-dialog';
import { stageWords } from './wording';

function describeResponses({ audience, beforeCount, afterCount }: Survey): string {
  if (audience === 'alumnae') return `${formatCount(afterCount)} answered`;
  return `${formatCount(beforeCount)} before · ${formatCount(afterCount)} after`;
}

const columns: Column<Survey>[] = [
  {
    title: 'Status',
    cell: (survey) => <Badge label={stageWords(survey).label} status={stageWords(survey).status} />,
  },
  { title: 'Responses', cell: describeResponses },
];

function SurveyActions({ survey, onCopy }: { survey: Survey; onCopy(): void }): ReactNode {
  const advance = useWrite('POST /surveys/:id/stage');
  const { step } = stageWords(survey);
  const stage = nextStage(survey);
  const name = `${survey.title}, ${survey.term ?? 'alumnae'}`;
  if (!step || !stage)
    return (
      <Button kind="quiet" compact label="Use again" fullLabel={`Use again: ${name}`} onPress={onCopy} />
    );
  return (
    <Button
      kind="secondary"
      compact
      needsNetwork
      label={step.action}
      fullLabel={`${step.action}: ${name}`}
      onPress={async () => {
        if (!(await ask({ title: name, ...step }))) return;
        toast(stageWords(await advance({ params: { id: survey.id }, body: { stage } })).label);
      }}
    />
  );
}

export function SurveysScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const surveys = useList('GET /surveys', { query: { search } }, { keepPrevious: true });
  const [editing, setEditing] = useState<Editing | null>(null);
  const words = search
    ? { title: 'No survey matches', message: 'Try fewer words.' }
    : {
        title: 'No surveys yet',
        message:
          'Ask the same few questions at the start and end of a term, and the impact report shows the gain.',
      };

  return (
    <Screen
      title="Surveys"
      subtitle="Answers appear as totals in the impact report, once a survey has closed."
      back="/console"
      width="wide"
      actions={<Button icon={Plus} label="New survey" needsNetwork onPress={() => setEditing({})} />}
    >
      <SearchBox label="Search by title or term" onSearch={setSearch} />
      <QueryView query={surveys} empty={<EmptyState icon={ClipboardList} {...words} />}>
        {(items) => (
          <DataTable
            label="Surveys"
            items={items}
            lead={{
              title: 'Survey',
              name: ({ title }) => title,
              detail: ({ term }) => term ?? 'Alumnae',
              onPress: (survey) => setEditing({ survey }),
            }}
            columns={columns}
            actions={{
              width: 190,
              cell: (survey) => (
                <SurveyActions survey={survey} onCopy={() => setEditing({ copyOf: survey })} />
              ),
            }}
          />
        )}
      </QueryView>
      {editing && <SurveyDialog {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
