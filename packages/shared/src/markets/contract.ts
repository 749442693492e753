import { type Static, Type } from '@sinclair/typebox';
import { Day, type Endpoints, Flag, Instant, Nullable, OneOf } from '../api/endpoint';
import { topicIds } from './topics';

export const MarketData = Type.Object({
  id: OneOf(topicIds),
  /** Oldest first. Empty until a fetch has worked. */
  readings: Type.Array(Type.Object({ date: Day, values: Type.Array(Type.Number()) })),
  fetchedAt: Nullable(Instant),
  /** The daily refresh is overdue, so these are the saved figures. */
  isStale: Flag,
  isSample: Flag,
});
export type MarketData = Static<typeof MarketData>;

export const marketsContract = {
  'GET /markets/:id': { summary: `Read an economic series: ${topicIds.join(', ')}`, response: MarketData },
} as const satisfies Endpoints;
