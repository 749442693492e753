import type { HardQuestion } from '@finlit/shared/learning/contract';
import { lessonLimits } from '@finlit/shared/learning/names';
import { router, useLocalSearchParams } from 'expo-router';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { useMe } from '#/api/me';
import { CohortField } from '#/pickers/cohort-field';
import { EmptyState } from '#/ui/empty-state';
import { Figure } from '#/ui/figures';
import { SelectField } from '#/ui/form/select-field';
import { Row, Stack } from '#/ui/layout';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { Badge, ProgressBar } from '#/ui/status';
import { Text } from '#/ui/text';
import { space, useColors } from '#/ui/theme';
import { useCurriculum } from './public/queries';

function QuestionResults({ question }: { question: HardQuestion }): ReactNode {
  const { prompt, lessonTitle, choices, picks, answer, answered, explanation } = question;
  return (
    <Stack style={{ paddingTop: space.lg, borderTopWidth: 2, borderColor: useColors().ink }}>
      <Row gap="lg" align="flex-start">
        <Stack gap="xs" grow>
          <Text variant="small" color="muted">
            {lessonTitle}
          </Text>
          <Text variant="strong" level={2}>
            {prompt}
          </Text>
        </Stack>
        <Figure value={String(answered - (picks[answer] ?? 0))} label={`of ${answered} missed`} />
      </Row>
      {choices.map((choice, index) => (
        <Stack key={choice} gap="xs">
          <Row>
            <Text variant="small">{choice}</Text>
            {index === answer && <Badge label="Right answer" status="success" />}
            <Text variant="label" tabular style={{ marginLeft: 'auto', flexShrink: 0 }}>
              {picks[index]}
            </Text>
          </Row>
          <ProgressBar value={(picks[index] ?? 0) / answered} label={`Share who chose ${choice}`} />
        </Stack>
      ))}
      <Text variant="small" color="muted">
        {explanation}
      </Text>
    </Stack>
  );
}

function LessonFilter({ lessonId }: { lessonId: string | undefined }): ReactNode {
  const options = (useCurriculum().data ?? []).flatMap((module) =>
    module.lessons.map(({ id, title }) => ({ value: id, label: title, detail: module.title })),
  );
  const choose = (id?: string): void => router.setParams({ lessonId: id });
  return (
    <SelectField
      label="Lesson"
      options={options}
      value={lessonId}
      onChange={choose}
      // A link may name a lesson that has since been deleted.
      placeholder={lessonId ? 'One lesson' : 'All lessons'}
      otherwise={{ label: 'All lessons', onPress: () => choose() }}
    />
  );
}

export function HardQuestionsScreen(): ReactNode {
  const { cohortId, lessonId } = useLocalSearchParams<{ cohortId?: string; lessonId?: string }>();
  const query = useRead('GET /hard-questions', { query: { cohortId, lessonId } }, { keepOffline: true });
  const isStaff = useMe().role === 'staff';
  const options = (query.data?.cohorts ?? []).map(({ id, name, programTitle, schoolName }) => ({
    value: id,
    label: `${programTitle} · ${name}`,
    detail: schoolName,
  }));
  const picker = {
    value: cohortId ?? query.data?.cohortId,
    onChange: (id: string) => router.setParams({ cohortId: id }),
  };

  const noCohort = isStaff ? (
    <EmptyState
      icon={ChartBar}
      title="Choose a cohort"
      message="You will see the questions that its students missed most."
    />
  ) : (
    <EmptyState
      icon={ChartBar}
      title="No cohort yet"
      message="This fills in once staff add you to a cohort or a session."
    />
  );
  const nothingHard = (
    <EmptyState
      icon={ChartBar}
      title={lessonId ? 'Nothing stands out in this lesson yet' : 'Nothing stands out yet'}
      message={`A question shows here once at least ${lessonLimits.answersToReport} students have answered it and someone has missed it.`}
    />
  );

  return (
    <Screen
      title="Hard questions"
      subtitle="First answers, most missed first. No student is named."
      back="/learn"
    >
      {isStaff ? (
        <CohortField known={options} {...picker} />
      ) : (
        options.length > 0 && <SelectField label="Cohort" options={options} {...picker} />
      )}
      {(picker.value || lessonId) && <LessonFilter lessonId={lessonId} />}
      <QueryView
        query={{ ...query, data: query.data?.questions }}
        empty={picker.value ? nothingHard : noCohort}
      >
        {(questions) =>
          questions.map((question) => <QuestionResults key={question.id} question={question} />)
        }
      </QueryView>
    </Screen>
  );
}
