import { groupBy } from '@finlit/shared/lists/group-by';
import { addDays, daysBetween } from '@finlit/shared/time/days';
import { insertUnlessPresent } from '../../db/dialect';
import { isAmong } from '../../db/narrowing';
import type { Database, Tables } from '../../db/tables';
import type { Work } from '../../db/transact';
import type { Upgrade } from '../../db/upgrade';
import { inBatches } from '../../db/values';
import { dayOf } from './cases';
import { sessionsInPlace } from './store';

type SkippedDay = Tables['skippedDates'];

export async function saveSkippedDays({ tx }: Work, days: readonly SkippedDay[]): Promise<void> {
  for (const batch of inBatches(days))
    await insertUnlessPresent(tx, tx.insertInto('skippedDates').values(batch));
}

function readSaved(db: Database, seriesIds: readonly string[]): Promise<SkippedDay[]> {
  return db.selectFrom('skippedDates').selectAll().where(isAmong('seriesId', seriesIds)).execute();
}

async function readDaysOf(db: Database, seriesIds: readonly string[]) {
  const sessions = await sessionsInPlace(db)
    .select(['seriesId', 'startsAt', 'cancelledAt'])
    .where(isAmong('seriesId', seriesIds))
    .orderBy('startsAt')
    .execute();
  return sessions.map((session) => ({ ...session, seriesId: session.seriesId ?? '', day: dayOf(session) }));
}

/** The days that these sessions' series left out when they were made, and those that were cancelled later. */
export async function readSkippedDays(
  db: Database,
  sessions: readonly { seriesId: string | null }[],
): Promise<SkippedDay[]> {
  const seriesIds = [...new Set(sessions.flatMap(({ seriesId }) => seriesId ?? []))];
  if (seriesIds.length === 0) return [];
  const cancelled = (await readDaysOf(db, seriesIds)).filter(({ cancelledAt }) => cancelledAt !== null);
  return [...(await readSaved(db, seriesIds)), ...cancelled];
}

/** `copyIds` gives each copied series' id by its original's. */
export async function copySkippedDays(
  work: Work,
  copyIds: Map<string, string>,
  shiftDays: number,
): Promise<void> {
  const days = await readSaved(work.tx, [...copyIds.keys()]);
  await saveSkippedDays(
    work,
    days.map(({ seriesId, day }) => ({
      seriesId: copyIds.get(seriesId) ?? '',
      day: addDays(day, shiftDays),
    })),
  );
}

/** The days that are missing from a weekly or fortnightly run. A gap beside a session that was moved says nothing. */
function findGaps(days: readonly string[]): string[] {
  const gaps = days.slice(1).map((to, index) => {
    const from = days[index] ?? to;
    return { from, length: daysBetween(from, to) };
  });
  const step = gaps.every(({ length }) => length >= 14) ? 14 : 7;
  return gaps
    .filter(({ length }) => length > step && length % step === 0)
    .flatMap(({ from, length }) =>
      Array.from({ length: length / step - 1 }, (_, index) => addDays(from, (index + 1) * step)),
    );
}

/** 1.0.0 kept no skipped dates, so they are read from the gaps in each series. */
export const deriveSkippedDates: Upgrade = {
  id: 'skipped-dates',
  async step(work, position) {
    const rows = await work.tx
      .selectFrom('sessions')
      .select('seriesId')
      .distinct()
      .where('seriesId', '>', position)
      .orderBy('seriesId')
      .limit(100)
      .execute();
    const seriesIds = rows.flatMap(({ seriesId }) => seriesId ?? []);
    const series = groupBy(await readDaysOf(work.tx, seriesIds), ({ seriesId }) => seriesId);
    await saveSkippedDays(
      work,
      [...series].flatMap(([seriesId, sessions]) =>
        findGaps(sessions.map(({ day }) => day)).map((day) => ({ seriesId, day })),
      ),
    );
    return seriesIds.at(-1) ?? null;
  },
};
