import type { Work } from '../../db/transact';
import type { Notice } from '../notifications/public';
import { notify } from '../notifications/public';

export async function tellStaff(
  work: Work,
  notice: Omit<Notice, 'kind'>,
  except: string | null = null,
): Promise<void> {
  const staff = await work.tx.selectFrom('users').select('id').where('role', '=', 'staff').execute();
  const ids = staff.map(({ id }) => id).filter((id) => id !== except);
  await notify(work, ids, { ...notice, kind: 'announcement' });
}
