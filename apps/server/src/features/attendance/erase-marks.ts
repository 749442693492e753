import type { Work } from '../../db/transact';
import { inBatches } from '../../db/values';
import { showsItWasTaken } from '../schedule/public';

/**
 * Where hers was the only mark, one that names nobody takes its place. Attendance was still taken, so her
 * classmates' absences go on counting. Marks that she made for others stay: they hold only her id.
 */
export async function eraseMarks({ tx }: Work, userId: string): Promise<void> {
  const markedAlone = await tx
    .selectFrom('attendance as hers')
    .innerJoin('sessions', 'sessions.id', 'hers.sessionId')
    .innerJoin('attendance as anyones', 'anyones.sessionId', 'hers.sessionId')
    .select('hers.sessionId')
    .where('hers.userId', '=', userId)
    .where(showsItWasTaken('hers'))
    .where(showsItWasTaken('anyones'))
    .groupBy('hers.sessionId')
    .having((eb) => eb.fn.countAll(), '=', 1)
    .execute();
  for (const sessionIds of inBatches(markedAlone.map(({ sessionId }) => sessionId)))
    await tx
      .updateTable('attendance')
      .set({ userId: '', status: 'absent' })
      .where('userId', '=', userId)
      .where('sessionId', 'in', sessionIds)
      .execute();
  await tx.deleteFrom('attendance').where('userId', '=', userId).execute();
  await tx.deleteFrom('attendanceMarks').where('userId', '=', userId).execute();
}
