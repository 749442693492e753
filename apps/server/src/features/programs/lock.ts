import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';

/**
 * Every change of seats starts here, before its transaction's first read: MySQL fixes a transaction's
 * view at that read, so a count taken earlier could be stale. Ids are locked in order, to avoid deadlocks.
 */
export async function lockPrograms({ tx }: Work, programIds: readonly string[]): Promise<void> {
  for (const batch of inBatches([...new Set(programIds)].sort())) {
    await tx
      .updateTable('programs')
      .set((eb) => ({ lockCount: eb('lockCount', '+', 1) }))
      .where('id', 'in', batch)
      .execute();
  }
}

export async function readSeatsToOffer({ tx }: Work, id: string): Promise<number> {
  return (
    await tx.selectFrom('programs').select('seatsToOffer').where('id', '=', id).executeTakeFirstOrThrow()
  ).seatsToOffer;
}

export async function saveSeatsToOffer({ tx }: Work, id: string, seatsToOffer: number): Promise<void> {
  await tx.updateTable('programs').set({ seatsToOffer }).where('id', '=', id).execute();
}
