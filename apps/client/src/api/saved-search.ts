import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { keptOffline } from './hooks';

interface SavedSearch {
  text: string | undefined;
  /** Gives the key under which it is saved. */
  save(text: string): string;
}

/** A search is kept with her saved answers, under a key that says nothing. So it survives a reload, and goes when she signs out. */
export function useSavedSearch(key: string | undefined): SavedSearch {
  const queryClient = useQueryClient();
  const [newKey] = useState(() => Math.random().toString(36).slice(2, 8));
  const ownKey = key ?? newKey;
  const queryKey = ['typed search', ownKey];
  const { data } = useQuery<string>({ queryKey, queryFn: skipToken, ...keptOffline });
  return {
    text: key && data,
    save(text) {
      queryClient.setQueryData(queryKey, text);
      return ownKey;
    },
  };
}
