import { dayAt } from '../time/days';

export const programPeriods = ['current', 'past', 'archived'] as const;
export type ProgramPeriod = (typeof programPeriods)[number];

/** A program runs through the whole of its last day, at its school. */
export function hasEnded(program: { endDate: string; timeZone: string }, now: number): boolean {
  return dayAt(now, program.timeZone) > program.endDate;
}

export const closures = ['ended', 'archived', 'school-archived', 'closed'] as const;
export type Closure = (typeof closures)[number];

export interface ProgramState {
  ended: boolean;
  archived?: boolean;
  schoolArchived: boolean;
  registrationOpen: boolean;
}

/** Why nobody can register, whoever she is. */
export function findClosure({
  ended,
  archived,
  schoolArchived,
  registrationOpen,
}: ProgramState): Closure | null {
  if (ended) return 'ended';
  if (archived) return 'archived';
  if (schoolArchived) return 'school-archived';
  return registrationOpen ? null : 'closed';
}
