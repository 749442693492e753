import { dayAt } from '../time/days';

export const programPeriods = ['current', 'past', 'archived'] as const;
export type ProgramPeriod = (typeof programPeriods)[number];

/** A program runs through the whole of its last day, at its school. */
export function hasEnded(program: { endDate: string; timeZone: string }, now: number): boolean {
  return dayAt(now, program.timeZone) > program.endDate;
}
