import { topics, yearsOfHistory } from '@finlit/shared/markets/topics';
import { day, hour } from '@finlit/shared/time/units';
import { upsert } from '../../db/dialect';
import { type Job, RetryLater } from '../../jobs/job';
import type { Context } from '../../ports/context';
import type { SeriesSource } from '../../ports/series';

const seriesIds = Object.values(topics).flatMap(({ lines }) => lines.map(({ seriesId }) => seriesId));

async function refreshOne({ db, clock }: Context, source: SeriesSource, seriesId: string): Promise<void> {
  // One year more for the year-on-year rate, and one for figures that are published late.
  const since = `${new Date(clock.now()).getUTCFullYear() - yearsOfHistory - 2}-01-01`;
  const observations = await source.fetch(seriesId, since);
  if (observations.length === 0) throw new Error(`${seriesId} came back empty`);
  const fresh = { observations: JSON.stringify(observations), fetchedAt: clock.now() };
  await upsert(db, db.insertInto('seriesCache').values({ seriesId, ...fresh }), fresh);
}

/** Fetches each series that is a day old. One that fails keeps what was saved, and does not hold up the others. */
export async function refreshSeries(context: Context): Promise<void> {
  const { db, clock, series } = context;
  if (!series) return;
  const current = await db
    .selectFrom('seriesCache')
    .select('seriesId')
    .where('fetchedAt', '>', clock.now() - day)
    .execute();
  const failures: unknown[] = [];
  for (const id of seriesIds.filter((one) => !current.some(({ seriesId }) => seriesId === one))) {
    await refreshOne(context, series, id).catch((error: unknown) => {
      if (error instanceof RetryLater) throw error;
      failures.push(error);
    });
  }
  if (failures.length > 0) throw failures[0];
}

export const refreshSeriesJob: Job = {
  kind: 'refresh-series',
  queue: 'markets',
  every: hour,
  run: refreshSeries,
};
