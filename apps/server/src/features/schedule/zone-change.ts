import { groupBy } from '@finlit/shared/lists/group-by';
import type { ZoneChoice } from '@finlit/shared/schools/inputs';
import { countOf } from '@finlit/shared/text/counts';
import { formatZonedTime } from '@finlit/shared/time/format';
import { minute } from '@finlit/shared/time/units';
import { momentAt, wallClockAt } from '@finlit/shared/time/wall-clock';
import { forUpdate } from '../../db/dialect';
import type { Consequence } from '../../db/effects';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { updateMany } from '../../db/update-many';
import { inBatches } from '../../db/values';
import { toCases } from './cases';
import { tellExpected } from './notices';
import { selectCohortPlaces, selectZoned, type ZonedSession } from './store';

const keepsClockTime: Consequence = {
  code: 'keeps-clock-time',
  say: (count) =>
    `${countOf(count, 'coming session keeps its', 'coming sessions keep their')} time on the clock, in the new time zone.`,
};

const changesClockTime: Consequence = {
  code: 'changes-clock-time',
  isWarning: true,
  say: (count) =>
    `${countOf(count, 'coming session shows', 'coming sessions show')} a different time on the clock, in the new time zone.`,
};

const hasThenBegun: Consequence = {
  code: 'has-then-begun',
  isWarning: true,
  say: (count) => `${countOf(count, 'session has', 'sessions have')} already begun in the new time zone.`,
};

/** Each cohort's zone. Its rows are held, so that no session is added meanwhile by the old clock. */
async function lockZones(
  { tx }: Work,
  by: 'programs.schoolId' | 'cohorts.id',
  ids: readonly string[],
): Promise<Map<string, string>> {
  const zones = new Map<string, string>();
  for (const batch of inBatches(ids)) {
    const cohorts = await forUpdate(tx, selectCohortPlaces(tx).where(by, 'in', batch)).execute();
    for (const { id, timeZone } of cohorts) zones.set(id, timeZone);
  }
  return zones;
}

interface Rezoned {
  /** As it was stored, in the new zone. */
  session: ZonedSession;
  oldZone: string;
}

/** What has been held goes on showing the day and time that it always did. Gives what is still to come. */
async function leaveZone({ tx, now }: Work, cohortIds: string[], oldZone: string): Promise<Rezoned[]> {
  await tx
    .updateTable('sessions')
    .set({ timeZone: oldZone })
    .where('cohortId', 'in', cohortIds)
    .where('startsAt', '<=', now)
    .where('timeZone', 'is', null)
    .execute();
  const coming = selectZoned(tx).where('cohortId', 'in', cohortIds).where('startsAt', '>', now);
  return (await forUpdate(tx, coming).execute()).map((session) => ({ session, oldZone }));
}

function atSameClockTime({ session, oldZone }: Rezoned): ZonedSession {
  const { day, time } = wallClockAt(session.startsAt, oldZone);
  const startsAt = momentAt(day, time, session.zone) + (session.startsAt % minute);
  return { ...session, startsAt, endsAt: startsAt + session.endsAt - session.startsAt };
}

const describeClock = ({ startsAt, zone }: ZonedSession): string => formatZonedTime(startsAt, zone);

/** Cancelled sessions move too, in silence, so that one which is restored is right. */
async function moveToSameClockTimes(work: Work, rezoned: readonly Rezoned[]): Promise<void> {
  const { tx, now, effects } = work;
  const moved = rezoned.map(atSameClockTime);
  await updateMany(
    tx,
    'sessions',
    moved.map(({ id, startsAt, endsAt, version }) => ({
      id,
      startsAt,
      endsAt,
      scheduledAt: now,
      remindedAt: null,
      version: version + 1,
    })),
  );
  const uncancelled = moved.filter(({ cancelledAt }) => cancelledAt === null);
  effects.state(keepsClockTime, toCases(uncancelled, describeClock));
  effects.state(
    hasThenBegun,
    toCases(
      uncancelled.filter(({ startsAt }) => startsAt <= now),
      describeClock,
    ),
  );
  await tellExpected(work, uncancelled, 'newZone');
}

/**
 * Makes a change that may put these schools' programs in another time zone, and has their sessions follow it.
 * It reads nothing before `change` without a lock, so `change` may still be the one to lock programs.
 */
export async function withZoneChange<Result>(
  work: Work,
  schoolIds: readonly string[],
  { keepClockTimes = true }: ZoneChoice,
  change: () => Promise<Result>,
): Promise<Result> {
  const before = await lockZones(work, 'programs.schoolId', schoolIds);
  const result = await change();
  const after = await lockZones(work, 'cohorts.id', [...before.keys()]);

  const changed = [...before].filter(([cohortId, zone]) => (after.get(cohortId) ?? zone) !== zone);
  const coming = [];
  for (const [oldZone, cohorts] of groupBy(changed, ([, zone]) => zone))
    for (const cohortIds of inBatches(cohorts.map(([id]) => id)))
      coming.push(await leaveZone(work, cohortIds, oldZone));
  // Two zones may well keep the same time.
  const rezoned = coming
    .flat()
    .filter((one) => atSameClockTime(one).startsAt !== one.session.startsAt)
    .sort((one, other) => one.session.startsAt - other.session.startsAt);

  if (keepClockTimes) await moveToSameClockTimes(work, rezoned);
  else
    work.effects.state(
      changesClockTime,
      rezoned
        .filter(({ session }) => session.cancelledAt === null)
        .flatMap(({ session, oldZone }) =>
          toCases(
            [session],
            () => `${describeClock(session)}, not ${formatZonedTime(session.startsAt, oldZone)}`,
          ),
        ),
    );
  return result;
}

/** For an import, whose preview tries nothing: a sentence, if these schools have any coming session. */
export async function describeZoneChange(
  db: Database,
  schoolIds: readonly string[],
  { keepClockTimes = true }: ZoneChoice,
  now: number,
): Promise<string[]> {
  let total = 0;
  for (const batch of inBatches(schoolIds)) {
    const { count } = await selectCohortPlaces(db)
      .innerJoin('sessions', 'sessions.cohortId', 'cohorts.id')
      .clearSelect()
      .select(db.fn.countAll().as('count'))
      .where('programs.schoolId', 'in', batch)
      .where('startsAt', '>', now)
      .where('cancelledAt', 'is', null)
      .executeTakeFirstOrThrow();
    total += Number(count);
  }
  if (total === 0) return [];
  return [
    keepClockTimes
      ? `${keepsClockTime.say(total)} If that moves a session, its people are told.`
      : `${countOf(total, 'coming session stays', 'coming sessions stay')} at the same moment, shown in the new time zone.`,
  ];
}
