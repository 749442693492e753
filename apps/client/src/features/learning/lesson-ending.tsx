import type { Lesson } from '@finlit/shared/learning/contract';
import { countOf } from '@finlit/shared/text/counts';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useOffline } from '#/api/connection';
import { useWrite } from '#/api/hooks';
import { toast } from '#/platform/toast';
import { Button } from '#/ui/button';
import { BrandPanel, Figure, PanelHeading } from '#/ui/figures';
import { Row, Stack } from '#/ui/layout';
import { Section } from '#/ui/list';
import { Badge } from '#/ui/status';
import { Text } from '#/ui/text';
import { lessonsIn, useCurriculum } from './public/queries';
import { QuestionCard } from './question-card';

export function FinishButton({ lesson, compact }: { lesson: Lesson; compact?: boolean }): ReactNode {
  const record = useWrite('PUT /lessons/:id/progress');
  async function finish(): Promise<void> {
    await record({ params: { id: lesson.id }, body: { finished: true } });
    toast('Progress saved');
  }
  if (lesson.finished) return <Badge label="Done" status="success" />;
  return <Button compact={compact} icon={Check} label="Finish lesson" onPress={finish} needsNetwork />;
}

export function Questions({ lesson }: { lesson: Lesson }): ReactNode {
  const answer = useWrite('PUT /questions/:id/answer');
  const isOffline = useOffline();
  if (lesson.questions.length === 0) return null;
  return (
    <Section title="Check yourself" padded>
      <Text variant="small" color="muted">
        {isOffline
          ? 'You can check your answers once you are back online.'
          : "This isn't graded. Volunteers see totals for the cohort, with no names."}
      </Text>
      {lesson.questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          number={index + 1}
          onAnswer={(choice) => answer({ params: { id: question.id }, body: { choice } })}
        />
      ))}
    </Section>
  );
}

/** The button that finishes a written lesson, and afterwards her score and the way on. */
export function LessonEnding({ lesson }: { lesson: Lesson }): ReactNode {
  const lessons = lessonsIn(useCurriculum().data);
  const next = lessons[lessons.findIndex(({ id }) => id === lesson.id) + 1];
  const results = lesson.questions.flatMap(({ result }) => result ?? []);
  const left = lesson.questions.length - results.length;

  if (!lesson.finished) {
    return (
      <Stack gap="sm">
        <FinishButton lesson={lesson} />
        {left > 0 && (
          <Text variant="small" color="muted" style={{ textAlign: 'center' }}>
            {countOf(left, 'question')} still to try
          </Text>
        )}
      </Stack>
    );
  }
  const right = results.filter(({ choice, answer }) => choice === answer).length;
  return (
    <BrandPanel>
      <PanelHeading title="Lesson finished" />
      {results.length > 0 && (
        <Figure onBrand value={`${right} of ${results.length}`} label="right on the first try" />
      )}
      {next && <Text color="onBrandMuted">Up next: {next.title}</Text>}
      <Row wrap>
        {next && (
          <Button kind="accent" label="Next lesson" onPress={() => router.replace(`/lessons/${next.id}`)} />
        )}
        <Button kind="onBrand" label="All lessons" href="/learn" />
      </Row>
    </BrandPanel>
  );
}
