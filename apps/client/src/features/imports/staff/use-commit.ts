import type { ImportReceipt } from '@finlit/shared/imports/contract';
import type { ImportOptions } from '@finlit/shared/imports/inputs';
import type { ImportKind } from '@finlit/shared/imports/names';
import { second } from '@finlit/shared/time/units';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '#/api/client';
import { mayHaveWorked } from '#/api/failure';
import { useWrite } from '#/api/hooks';
import type { ChosenFile } from './draft';

async function findReceipt(idempotencyKey: string): Promise<ImportReceipt | null> {
  const [saved] = (await request('GET /imports', { query: { idempotencyKey, limit: 1 } })).items;
  return saved ? request('GET /imports/:id', { params: { id: saved.id } }) : null;
}

interface Commit {
  send(query: ImportOptions): Promise<void>;
  isSaving: boolean;
  /** It was sent and no reply came, so it may be saved, still running, or lost. */
  isUnanswered: boolean;
}

/** Saves a file. If the reply is lost, it keeps asking whether that import was saved. Sending it again is safe. */
export function useCommit(
  kind: ImportKind,
  file: ChosenFile,
  onSaved: (receipt: ImportReceipt) => void,
): Commit {
  const queryClient = useQueryClient();
  const write = useWrite(`POST /imports/${kind}`);
  const idempotencyKey = `${kind}-${file.chosenAt}`;
  const [isSaving, setSaving] = useState(false);
  const [unansweredKey, setUnansweredKey] = useState<string>();
  const isUnanswered = unansweredKey === idempotencyKey && !isSaving;

  const { data: found } = useQuery({
    queryKey: ['GET /imports/:id', idempotencyKey],
    queryFn: () => findReceipt(idempotencyKey),
    enabled: isUnanswered,
    refetchInterval: 2 * second,
    retry: false,
    gcTime: 0,
  });
  useEffect(() => {
    if (!found) return;
    onSaved(found);
    void queryClient.invalidateQueries();
  }, [found, onSaved, queryClient]);

  async function send(query: ImportOptions): Promise<void> {
    setSaving(true);
    try {
      onSaved(await write({ query: { ...query, commit: true }, file: file.bytes, idempotencyKey }));
    } catch (error) {
      if (!mayHaveWorked(error)) throw error;
      setUnansweredKey(idempotencyKey);
    } finally {
      setSaving(false);
    }
  }
  return { send, isSaving, isUnanswered };
}
