import { lastYears, type Observation, toReadings, yearOnYear } from '@finlit/shared/markets/readings';
import { topicIds, topics, yearsOfHistory } from '@finlit/shared/markets/topics';
import { day, hour, toInstant } from '@finlit/shared/time/units';
import { members } from '../../http/access';
import { found } from '../../http/problem';
import { route } from '../../http/route';

/** A day, and time for the refresh to have had its turn. */
const staleAfter = day + 2 * hour;

export const marketRoutes = [
  route('GET /markets/:id', {
    access: members,
    async handle({ db, clock, series }, { params }) {
      const id = found(
        topicIds.find((known) => known === params.id),
        'series',
      );
      const { lines, isPriceIndex } = topics[id];
      const seriesIds = lines.map(({ seriesId }) => seriesId);
      const rows = await db
        .selectFrom('seriesCache')
        .selectAll()
        .where('seriesId', 'in', seriesIds)
        .execute();
      const saved = seriesIds.map((seriesId): Observation[] =>
        JSON.parse(rows.find((row) => row.seriesId === seriesId)?.observations ?? '[]'),
      );
      const readings = lastYears(toReadings(isPriceIndex ? saved.map(yearOnYear) : saved), yearsOfHistory);
      const fetchedAt = readings.length > 0 ? Math.min(...rows.map((row) => row.fetchedAt)) : null;
      return {
        id,
        readings,
        fetchedAt: toInstant(fetchedAt),
        isStale: fetchedAt !== null && clock.now() - fetchedAt > staleAfter,
        isSample: series?.isSample ?? false,
      };
    },
  }),
];
