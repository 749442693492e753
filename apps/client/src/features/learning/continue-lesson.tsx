import { lessonToContinue } from '@finlit/shared/learning/rules';
import type { ReactNode } from 'react';
import { Section } from '#/ui/list';
import { Text } from '#/ui/text';
import { LessonRow } from './lesson-row';
import { lessonsIn, useCurriculum } from './queries';

/** For Home. It shows nothing where no lesson is left. */
export function ContinueLesson(): ReactNode {
  const lessons = lessonsIn(useCurriculum().data);
  const next = lessonToContinue(lessons);
  if (!next) return null;
  return (
    <Section
      title={lessons.some(({ openedAt }) => openedAt) ? 'Continue' : 'Start learning'}
      action={
        <Text variant="small" color="muted">
          {lessons.filter(({ finished }) => finished).length} of {lessons.length} done
        </Text>
      }
    >
      <LessonRow lesson={next} />
    </Section>
  );
}
