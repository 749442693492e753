import type { LooseCall } from '@finlit/shared/api/request';
import type { CallOf, ItemOf, ListKey, ReadKey, ResponseOf } from '@finlit/shared/api/types';
import type { FetchQueryOptions, QueryClient, QueryKey, QueryState } from '@tanstack/react-query';
import { getDefaultStore } from 'jotai';
import { hasCode } from './failure';
import { keptOffline, listQuery, readQuery } from './hooks';
import { sessionAtom } from './session';

/** Saves on the device what a screen would show, before she has opened it. A failure gives what was saved before. */
export interface Saver {
  read<Key extends ReadKey>(key: Key, call: CallOf<Key>): Promise<ResponseOf<Key> | undefined>;
  list<Key extends ListKey>(key: Key, call?: CallOf<Key>): Promise<ItemOf<Key>[]>;
  /** For a query that is not one route's answer. */
  query<Data, Key extends QueryKey>(
    options: FetchQueryOptions<Data, Error, Data, Key>,
  ): Promise<Data | undefined>;
}

interface Freshness {
  /** Whatever has been asked for since this moment is not asked for again. */
  since: number;
  /** Unless she has made a change after it. */
  heedsChanges?: boolean;
}

function isDue(state: QueryState | undefined, { since, heedsChanges }: Freshness): boolean {
  if (!state) return true;
  // A refusal counts as an answer, so that it is not asked for over and over.
  if (state.error && !hasCode(state.error, 'offline')) return state.errorUpdatedAt < since;
  return state.dataUpdatedAt < since || Boolean(heedsChanges && state.isInvalidated);
}

export function createSaver(client: QueryClient, freshness: Freshness): Saver {
  const isWanted = (queryKey: QueryKey): boolean =>
    getDefaultStore().get(sessionAtom)?.queryClient === client &&
    isDue(client.getQueryState(queryKey), freshness);

  const query: Saver['query'] = async (options) => {
    if (isWanted(options.queryKey)) await client.prefetchQuery(options);
    return client.getQueryData(options.queryKey as QueryKey);
  };

  return {
    query,
    read: (key, call) =>
      query({ ...readQuery(key, call as LooseCall), ...keptOffline }) as Promise<
        ResponseOf<typeof key> | undefined
      >,
    async list(key, call) {
      const list = listQuery(key, (call ?? {}) as LooseCall);
      if (isWanted(list.queryKey)) await client.prefetchInfiniteQuery({ ...list, ...keptOffline });
      return client.getQueryData(list.queryKey)?.pages.flatMap((page) => page.items) ?? [];
    },
  };
}
