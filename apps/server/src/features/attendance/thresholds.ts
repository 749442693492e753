import type { ThresholdInput } from '@finlit/shared/attendance/inputs';
import { defaultThreshold } from '@finlit/shared/attendance/rules';
import { insertUnlessPresent } from '../../db/dialect';
import type { Consequence } from '../../db/effects';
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

const lowerThreshold = (percent: number): Consequence => ({
  code: 'lower-threshold',
  say: () => `A certificate needs ${percent}% attendance, the lower of the two thresholds.`,
});

/** For two programs that become one. Nobody is asked for more than she was. */
export async function joinThresholds(work: Work, fromId: string, intoId: string): Promise<void> {
  const [from, into] = [await readThreshold(work.tx, fromId), await readThreshold(work.tx, intoId)];
  await work.tx.deleteFrom('attendanceThresholds').where('id', '=', fromId).execute();
  if (from.percent === into.percent) return;
  const percent = Math.min(from.percent, into.percent);
  await setThreshold(work, intoId, { percent });
  work.effects.state(lowerThreshold(percent));
}
