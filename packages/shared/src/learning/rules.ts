import type { Role } from '../people/roles';
import type { LessonSummary } from './contract';

/** Who gets facilitator notes and facilitator-only lessons. */
export function isFacilitator(role: Role): boolean {
  return role === 'volunteer' || role === 'staff';
}

// A studying pace, with stops to follow a sum.
const wordsInMinute = 130;
const questionsInMinute = 2;

export function readingMinutes(body: string, questionCount: number): number {
  const words = body.split(/\s+/).filter((word) => /\w/.test(word)).length;
  return Math.max(1, Math.round(words / wordsInMinute + questionCount / questionsInMinute));
}

type Progress = Pick<LessonSummary, 'openedAt' | 'finished'>;

/** The lesson that she opened last if it is unfinished, or else the next unfinished one, going round to the start. */
export function lessonToContinue<Lesson extends Progress>(lessons: Lesson[]): Lesson | undefined {
  const times = lessons.map(({ openedAt }) => (openedAt ? Date.parse(openedAt) : 0));
  const latest = times.indexOf(Math.max(...times));
  return [...lessons.slice(latest), ...lessons.slice(0, latest)].find(({ finished }) => !finished);
}
