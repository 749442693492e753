import { lessonToContinue } from '@finlit/shared/learning/rules';
import type { ReactNode } from 'react';
import { useMe } from '#/api/me';
import { Section } from '#/ui/list';
import { LessonRow } from './lesson-row';
import { countDone, lessonsIn, useCurriculum } from './queries';

/** For Home. It shows nothing where no lesson is left, and invites only students to start. */
export function ContinueLesson(): ReactNode {
  const lessons = lessonsIn(useCurriculum().data);
  const next = lessonToContinue(lessons);
  const hasStarted = lessons.some(({ openedAt }) => openedAt);
  const isStudent = useMe().role === 'student';
  if (!next || !(hasStarted || isStudent)) return null;
  return (
    <Section title={hasStarted ? 'Continue' : 'Start learning'} note={`${countDone(lessons)} done`}>
      <LessonRow lesson={next} />
    </Section>
  );
}
