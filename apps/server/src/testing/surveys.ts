import type { Stage } from '@finlit/shared/surveys/names';
import { starterQuestions } from '@finlit/shared/surveys/starter';
import type { Client } from './client';

export const studentSurvey = {
  title: 'Money check',
  audience: 'students',
  questions: starterQuestions,
  asksRace: true,
} as const;

/** Answers to the starter questions, of which the first `right` are right. */
export function choicesWith(right: number): number[] {
  return starterQuestions.map(
    ({ choices, answer }, index) => (choices.indexOf(answer) + Number(index >= right)) % choices.length,
  );
}

export async function advance(staff: Client, id: string, ...stages: Stage[]): Promise<void> {
  for (const stage of stages)
    await staff.call('POST /surveys/:id/stage', { params: { id }, body: { stage } });
}

/** A survey of a term's students, with its before round open. */
export async function openSurvey(staff: Client, term: string): Promise<string> {
  const { id } = await staff.call('POST /surveys', { body: { ...studentSurvey, term } });
  await advance(staff, id, 'before');
  return id;
}
