import { second } from '@finlit/shared/time/units';
import type { Config } from '../config';
import type { SeriesSource } from '../ports/series';

export function createFredSource({ apiKey, url }: NonNullable<Config['fred']>): SeriesSource {
  return {
    async fetch(seriesId, since) {
      const query = new URLSearchParams({
        series_id: seriesId,
        api_key: apiKey,
        file_type: 'json',
        observation_start: since,
      });
      const response = await fetch(`${url}/fred/series/observations?${query}`, {
        signal: AbortSignal.timeout(20 * second),
      });
      // The address holds the key, so it stays out of the message.
      if (!response.ok) throw new Error(`FRED answered ${response.status} for ${seriesId}`);
      const { observations } = (await response.json()) as { observations: { date: string; value: string }[] };
      return observations
        .filter(({ value }) => value !== '.')
        .map(({ date, value }) => ({ date, value: Number(value) }));
    },
  };
}
