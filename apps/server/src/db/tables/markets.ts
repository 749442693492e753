export interface MarketTables {
  /** `observations` is JSON, replaced whole because past values get revised. */
  seriesCache: { seriesId: string; observations: string; fetchedAt: number };
}
