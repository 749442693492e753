import { insertUnlessPresent } from '../../db/dialect';
import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { withdrawConcernNotices } from '../notifications/public';
import type { UserRow } from './store';

/** Call it once people's new names are saved, with their rows as they were. */
export async function rememberNames(work: Work, before: readonly UserRow[]): Promise<void> {
  const { tx } = work;
  for (const batch of inBatches(before)) {
    const rows = batch.map(({ id, name }) => ({ userId: id, name }));
    await insertUnlessPresent(tx, tx.insertInto('pastNames').values(rows));
  }
  for (const { id, role } of before) if (role === 'staff') await withdrawConcernNotices(work, id);
}
