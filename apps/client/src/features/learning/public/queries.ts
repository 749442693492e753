import type { CurriculumModule, LessonSummary } from '@finlit/shared/learning/contract';
import { lessonLimits } from '@finlit/shared/learning/names';
import { type Loaded, useList } from '#/api/hooks';

/** The whole curriculum fits one page. */
export const wholeCurriculum = { query: { limit: lessonLimits.modules } };

/** Home, Learn and each lesson share the one saved copy. */
export function useCurriculum(): Loaded<CurriculumModule[]> {
  return useList('GET /curriculum', wholeCurriculum, { keepOffline: true });
}

/** "3 of 16" */
export function countDone(lessons: LessonSummary[]): string {
  return `${lessons.filter(({ finished }) => finished).length} of ${lessons.length}`;
}

export function lessonsIn(modules: CurriculumModule[] | undefined): LessonSummary[] {
  return modules?.flatMap((module) => module.lessons) ?? [];
}
