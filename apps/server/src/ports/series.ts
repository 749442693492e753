export interface Observation {
  date: string;
  value: number;
}

export interface SeriesSource {
  /** Oldest first, without the dates that have no value. */
  fetch(seriesId: string, since: string): Promise<Observation[]>;
}
