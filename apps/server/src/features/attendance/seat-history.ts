// 1.0.0 kept only who was in a cohort at the moment. Her earlier periods are derived, once, from her marks and her
// registrations. Where those say nothing, nothing counts against her.

import type { MarkStatus } from '@finlit/shared/attendance/rules';
import { defaultThreshold } from '@finlit/shared/attendance/rules';
import { isActive } from '@finlit/shared/enrollment/statuses';
import { groupBy } from '@finlit/shared/lists/group-by';
import { hasEnded } from '@finlit/shared/programs/rules';
import type { SeatPeriod } from '../../belonging/membership';
import { coversClass, selectMemberships } from '../../belonging/membership';
import { recordSeatPeriods } from '../../belonging/membership-changes';
import type { Work } from '../../db/transact';
import { upgradeOfRows } from '../../db/upgrade';
import { readHistory } from './classes';
import { selectEnrolled } from './records';
import type { HeldClass } from './tally';
import { countClasses, meetsThreshold, tallyOf } from './tally';

interface Evidence {
  userId: string;
  /** Her present seat. A graduate who was taken out of the cohort has it until the upgrade. */
  seat: SeatPeriod | undefined;
  /** When she withdrew or was removed. */
  departures: number[];
  /** Oldest first. */
  markedAt: HeldClass[];
}

/** Each run of marks in one cohort is a period. It lasts until the next sign that she had gone. */
function derivePeriods({ userId, seat, departures, markedAt }: Evidence): SeatPeriod[] {
  const periods: SeatPeriod[] = [];
  for (const { cohortId, startsAt, endsAt } of markedAt) {
    const last = periods.at(-1);
    if (
      !cohortId ||
      (seat && startsAt >= seat.startedAt) ||
      (last && coversClass(last, { cohortId, startsAt }))
    )
      continue;
    if (last?.endedAt) last.endedAt = Math.min(last.endedAt, startsAt);
    const signs = [...departures, ...(seat ? [seat.startedAt] : [])].filter((moment) => moment > startsAt);
    periods.push({
      userId,
      cohortId,
      startedAt: startsAt,
      endedAt: signs.length > 0 ? Math.min(...signs) : endsAt,
    });
  }
  return seat ? [...periods, seat] : periods;
}

/** 1.0.0 counted the larger of her own marks and her present cohort's classes. */
function tallyAsReleased(
  held: HeldClass[],
  marks: Map<string, MarkStatus>,
  cohortId: string | null,
  now: number,
) {
  const hers = held.flatMap(({ id }) => marks.get(id) ?? []);
  const taken = held.filter(
    (session) => session.cohortId === cohortId && session.wasTaken && session.endsAt <= now,
  );
  const having = (wanted: MarkStatus): number => hers.filter((status) => status === wanted).length;
  return { attended: having('present'), counted: Math.max(taken.length, hers.length) - having('excused') };
}

function beginningAfter(periods: SeatPeriod[], moment: number): SeatPeriod[] {
  return periods
    .filter(({ endedAt }) => endedAt === null || endedAt > moment)
    .map((period) => ({ ...period, startedAt: Math.max(period.startedAt, moment + 1) }));
}

async function deriveForProgram(work: Work, programId: string): Promise<void> {
  const { tx, now } = work;
  const enrollments = await selectEnrolled(tx)
    .select(['enrollments.cohortId', 'enrollments.updatedAt'])
    .where('programs.id', '=', programId)
    .execute();
  const members = await selectMemberships(tx)
    .select(['membership.userId', 'membership.cohortId', 'membership.createdAt'])
    .where('programs.id', '=', programId)
    .execute();
  const joinedAt = new Map(
    members.map(({ userId, cohortId, createdAt }) => [`${userId} ${cohortId}`, createdAt]),
  );
  const history = await readHistory(tx, enrollments, now);
  const held = history.classesOf(programId);

  for (const [userId, hers] of groupBy(enrollments, (row) => row.userId)) {
    const approved = hers.find(({ status }) => status === 'approved');
    const since = joinedAt.get(`${userId} ${approved?.cohortId}`);
    const seat = approved?.cohortId
      ? {
          userId,
          cohortId: approved.cohortId,
          startedAt: since ?? approved.updatedAt,
          endedAt: since === undefined ? now : null,
        }
      : undefined;
    const marks = history.marksOf(userId);
    const periods = derivePeriods({
      userId,
      seat,
      departures: hers.filter(({ status }) => !isActive(status)).map(({ updatedAt }) => updatedAt),
      markedAt: held.filter(({ id }) => marks.has(id)),
    });

    const threshold = approved?.percent ?? defaultThreshold;
    const released =
      approved && hasEnded(approved, now) && tallyAsReleased(held, marks, approved.cohortId, now);
    const classes = countClasses(held, periods, marks, now);
    const tally = tallyOf(classes);
    if (released && meetsThreshold(released, threshold) && !meetsThreshold(tally, threshold)) {
      // A certificate that 1.0.0 gave stands, with its figures: her history begins after the misses that it overlooked.
      const missed = held.filter(({ id }) => classes.some((one) => one.id === id && one.status === null));
      const lastOverlooked = missed[tally.counted - released.counted - 1];
      await recordSeatPeriods(work, beginningAfter(periods, lastOverlooked?.startsAt ?? now));
    } else {
      await recordSeatPeriods(work, periods);
    }
  }
}

export const deriveSeatPeriods = upgradeOfRows(
  'seat-periods',
  'programs',
  async (work, programs) => {
    for (const { id } of programs) await deriveForProgram(work, id);
  },
  10,
);
