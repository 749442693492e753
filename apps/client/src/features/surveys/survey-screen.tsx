import type { SurveyForm } from '@finlit/shared/surveys/contract';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useRead } from '#/api/hooks';
import { Button } from '#/ui/button';
import { EmptyState } from '#/ui/empty-state';
import { QueryView } from '#/ui/query-view';
import { Screen } from '#/ui/screen';
import { AnswerForm } from './answer-form';

function Content({ survey }: { survey: SurveyForm }): ReactNode {
  const { round, answered } = survey;
  if (round && !answered) return <AnswerForm key={round} survey={survey} round={round} />;
  const home = <Button kind="secondary" label="Back to Home" onPress={() => router.dismissTo('/')} />;
  if (!answered) {
    const message = 'We will let you know when there is another one for you.';
    return (
      <EmptyState icon={ClipboardList} title="This survey is not open" message={message} action={home} />
    );
  }
  const message =
    round === 'before'
      ? 'We will ask once more at the end of your program.'
      : 'Your answers help keep this program going for the next class.';
  return <EmptyState icon={CircleCheck} title="Thank you" message={message} action={home} />;
}

export function SurveyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const survey = useRead('GET /me/surveys/:id', { params: { id } });
  return (
    <Screen title={survey.data?.title ?? 'Survey'} back="/">
      <QueryView query={survey}>{(data) => <Content survey={data} />}</QueryView>
    </Screen>
  );
}
