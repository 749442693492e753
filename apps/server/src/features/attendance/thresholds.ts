import type { ThresholdInput } from '@finlit/shared/attendance/inputs';
import { defaultThreshold } from '@finlit/shared/attendance/rules';
import { insertUnlessPresent } from '../../db/dialect';
import type { Database } from '../../db/tables';
import type { Work } from '../../db/transact';
import { found } from '../../http/problem';
import { updateVersioned } from '../../http/versions';

export async function readThreshold(db: Database, programId: string): Promise<Required<ThresholdInput>> {
  const row = await db
    .selectFrom('programs')
    .leftJoin('attendanceThresholds as set', 'set.id', 'programs.id')
    .select(['set.percent', 'set.version'])
    .where('programs.id', '=', programId)
    .executeTakeFirst();
  const { percent, version } = found(row, 'program');
  return { percent: percent ?? defaultThreshold, version: version ?? 0 };
}

export async function setThreshold(
  work: Work,
  id: string,
  { percent, version }: ThresholdInput,
): Promise<Required<ThresholdInput>> {
  const { tx } = work;
  await insertUnlessPresent(
    tx,
    tx.insertInto('attendanceThresholds').values({ id: id.slice(0, 64), percent }),
  );
  await updateVersioned(work, 'attendanceThresholds', { id, version, thing: 'program' }, { percent });
  return readThreshold(tx, id);
}
