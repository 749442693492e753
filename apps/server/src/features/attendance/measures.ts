// The one definition of attendance and of "completed". Each is an expression for a query that has
// `enrollments` and `programs` in scope under those names.
import { defaultThreshold, missesThatMeanDrifting } from '@finlit/shared/attendance/rules';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

export interface AsOf {
  now: number;
  /** In the organization's zone. */
  today: string;
}

/** Her marks at the program's sessions that have begun, in whichever of its cohorts. */
function fromHerMarks(now: number): RawBuilder<unknown> {
  return sql`from attendance as mark
    join sessions as markedSession on markedSession.id = mark.sessionId
    join cohorts as markedCohort on markedCohort.id = markedSession.cohortId
    where mark.userId = enrollments.userId and markedCohort.programId = enrollments.programId
    and markedSession.cancelledAt is null and markedSession.startsAt <= ${now}`;
}

/** Her cohort's finished sessions at which attendance was taken. With `exists`, MySQL would read every mark. */
function fromSessionsTaken(now: number): RawBuilder<unknown> {
  return sql`from sessions as held
    where held.cohortId = enrollments.cohortId and held.startsAt <= ${now}
    and held.cancelledAt is null and held.endsAt <= ${now}
    and (select 1 from attendance as anyMark where anyMark.sessionId = held.id limit 1) = 1`;
}

export function sessionsAttended(now: number): RawBuilder<number> {
  return sql`(select count(*) ${fromHerMarks(now)} and mark.status = 'present')`;
}

/** The larger of her own marks and her cohort's sessions, so that a change of cohort counts no week twice. */
export function sessionsCounted(now: number): RawBuilder<number> {
  const taken = sql`(select count(*) ${fromSessionsTaken(now)})`;
  return sql`(select case when ${taken} > count(*) then ${taken} else count(*) end
    - count(case when mark.status = 'excused' then 1 end) ${fromHerMarks(now)})`;
}

/** Sessions missed without an excuse since she last came. */
function missedInARow(now: number): RawBuilder<number> {
  return sql`(select count(*) ${fromSessionsTaken(now)}
    and not exists (select 1 from attendance as excuse
      where excuse.sessionId = held.id and excuse.userId = enrollments.userId and excuse.status = 'excused')
    and not exists (select 1 ${fromHerMarks(now)} and mark.status = 'present' and markedSession.startsAt >= held.startsAt))`;
}

const threshold: RawBuilder<number> = sql`coalesce(
  (select percent from attendanceThresholds where attendanceThresholds.id = enrollments.programId), ${defaultThreshold})`;

/** The numbers behind each verdict. A query that has already worked them out can pass its columns. */
export type Tally = Record<'attended' | 'counted' | 'missedInARow' | 'threshold', RawBuilder<number>>;

export function tallyAt(now: number): Tally {
  return {
    attended: sessionsAttended(now),
    counted: sessionsCounted(now),
    missedInARow: missedInARow(now),
    threshold,
  };
}

function reachesThreshold(tally: Tally): RawBuilder<SqlBool> {
  return sql`${tally.attended} * 100 >= ${tally.threshold} * ${tally.counted}`;
}

/** Archiving a running program cancels its remaining sessions at the same moment. */
const wasCalledOff: RawBuilder<SqlBool> = sql`(programs.archivedAt is not null and exists (
  select 1 from sessions as dropped
  where dropped.cohortId = enrollments.cohortId and dropped.cancelledAt = programs.archivedAt))`;

export function hasCompleted({ now, today }: AsOf, tally = tallyAt(now)): RawBuilder<SqlBool> {
  return sql`(enrollments.status = 'approved' and programs.endDate < ${today} and not ${wasCalledOff}
    and ${tally.attended} > 0 and ${reachesThreshold(tally)})`;
}

export function hasMissedSeveral({ counted, attended }: Tally): RawBuilder<SqlBool> {
  return sql`(${counted} - ${attended} >= ${missesThatMeanDrifting})`;
}

/** In a running program, she has missed the last two sessions, or has missed two and is below the threshold. */
export function isDrifting({ now, today }: AsOf, tally = tallyAt(now)): RawBuilder<SqlBool> {
  return sql`(programs.endDate >= ${today} and programs.archivedAt is null
    and (${tally.missedInARow} >= ${missesThatMeanDrifting}
      or (${hasMissedSeveral(tally)} and not (${reachesThreshold(tally)}))))`;
}
