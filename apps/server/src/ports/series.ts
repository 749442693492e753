import type { Observation } from '@finlit/shared/markets/readings';

export interface SeriesSource {
  /** Its numbers are made up, and must be labelled so. */
  isSample?: true;
  /** Oldest first, without the dates that have no value. Throws RetryLater when asked to slow down. */
  fetch(seriesId: string, since: string): Promise<Observation[]>;
}
