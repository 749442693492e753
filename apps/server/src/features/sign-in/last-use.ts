import { second } from '@finlit/shared/time/units';
import { inBatches } from '../../db/values';
import type { Context } from '../../ports/context';
import { describeFault } from '../../ports/faults';

/** Gives a function that notes a sign-in's use. No request waits for it, and those of one second share a write. */
export function createUseRecorder({
  db,
  clock,
  log,
}: Pick<Context, 'db' | 'clock' | 'log'>): (signInHash: string) => void {
  const unsaved = new Set<string>();

  async function save(): Promise<void> {
    const hashes = [...unsaved];
    unsaved.clear();
    try {
      for (const batch of inBatches(hashes))
        await db
          .updateTable('signIns')
          .set({ lastUsedAt: clock.now() })
          .where('tokenHash', 'in', batch)
          .execute();
    } catch (error) {
      // Her next request notes it again.
      log.debug({ fault: describeFault(error) }, 'last use not saved');
    }
  }

  return (signInHash) => {
    if (unsaved.size === 0) setTimeout(save, second).unref();
    unsaved.add(signInHash);
  };
}
