import { type DehydratedState, hydrate, type QueryClient } from '@tanstack/react-query';
import { accountStore } from '#/platform/storage';
import { isWithdrawn } from './failure';

type SavedQuery = DehydratedState['queries'][number];

const prefix = 'query:';
const mostKept = 200;

export async function restoreQueries(client: QueryClient): Promise<void> {
  const saved = await accountStore.all<SavedQuery>(prefix);
  saved.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const { queryHash } of saved.splice(mostKept)) await accountStore.remove(prefix + queryHash);
  hydrate(
    client,
    { queries: saved, mutations: [] },
    { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } },
  );
}

/**
 * Saves each good answer of a `keepOffline` query as it arrives, until the returned function is called.
 * TanStack's own persister rewrites the whole cache each time, and drops a query whose refetch failed.
 */
export function keepSavingQueries(client: QueryClient): () => void {
  return client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || !event.query.meta?.keepOffline) return;
    const { queryKey, queryHash, state, meta } = event.query;
    // A full disk must not break the screen that has just loaded.
    if (event.action.type === 'success')
      accountStore.set(prefix + queryHash, { queryKey, queryHash, state, meta }).catch(() => {});
    if (event.action.type === 'error' && isWithdrawn(state.error))
      void accountStore.remove(prefix + queryHash);
  });
}
