// The one definition of attendance, of drifting and of "completed". Every list, total, certificate and report uses it.

import type { AttendanceRecord } from '@finlit/shared/attendance/contract';
import type { MarkStatus } from '@finlit/shared/attendance/rules';
import { missesThatMeanDrifting } from '@finlit/shared/attendance/rules';
import type { SqlBool } from 'kysely';
import type { SeatPeriod } from '../../belonging/membership';
import { coversClass } from '../../belonging/membership';

export interface HeldClass {
  id: string;
  cohortId: string | null;
  startsAt: number;
  endsAt: number;
  wasTaken: SqlBool;
}

/** A class that counts for a student. With no mark, she missed it. */
export interface CountedClass {
  id: string;
  status: MarkStatus | null;
}

/** Of a program's classes that have begun: those where she was marked, and the finished ones that she had a seat for. */
export function countClasses(
  held: readonly HeldClass[],
  periods: readonly SeatPeriod[],
  marks: ReadonlyMap<string, MarkStatus>,
  now: number,
): CountedClass[] {
  const isMissed = (session: HeldClass): boolean =>
    Boolean(session.wasTaken) &&
    session.endsAt <= now &&
    periods.some((period) => coversClass(period, session));
  return held
    .filter((session) => marks.has(session.id) || isMissed(session))
    .map(({ id }) => ({ id, status: marks.get(id) ?? null }));
}

type Tally = Pick<AttendanceRecord, 'attended' | 'counted' | 'excused' | 'missedInARow'>;

/** The classes are oldest first. */
export function tallyOf(classes: readonly CountedClass[]): Tally {
  const came = classes.filter(({ status }) => status !== 'excused').map(({ status }) => status === 'present');
  return {
    attended: came.filter(Boolean).length,
    counted: came.length,
    excused: classes.length - came.length,
    missedInARow: came.length - 1 - came.lastIndexOf(true),
  };
}

export function meetsThreshold(
  { attended, counted }: Pick<Tally, 'attended' | 'counted'>,
  threshold: number,
): boolean {
  return attended > 0 && attended * 100 >= threshold * counted;
}

/** She has missed the last two classes, or has missed two and is below the threshold. */
export function isDrifting(tally: Tally, threshold: number): boolean {
  const { attended, counted, missedInARow } = tally;
  return (
    missedInARow >= missesThatMeanDrifting ||
    (counted - attended >= missesThatMeanDrifting && !meetsThreshold(tally, threshold))
  );
}
