import { isBeforeTheDay } from '@finlit/shared/attendance/rules';
import { groupBy } from '@finlit/shared/lists/group-by';
import { isAmong } from '../../db/narrowing';
import { newId } from '../../db/tokens';
import { upgradeOfRows } from '../../db/upgrade';
import { sessionsInPlace } from '../schedule/public';
import { saveMarks } from './marks';

/**
 * 1.0.0 took marks weeks ahead, and one of them would make everyone else absent. Those at classes that have yet to
 * begin are cleared, and the roster goes on showing what they were. An excuse was meant, so it stays, as does
 * whatever has already counted.
 */
export const clearEarlyMarks = upgradeOfRows('early-marks', 'sessions', async (work, sessions) => {
  const { tx, now } = work;
  const comingIds = sessions.filter(({ startsAt }) => startsAt > now).map(({ id }) => id);
  const marks = await sessionsInPlace(tx)
    .innerJoin('attendance', 'attendance.sessionId', 'sessions.id')
    .select(['sessionId', 'userId', 'markedById', 'markedAt', 'startsAt'])
    .where(isAmong('sessions.id', comingIds))
    .where('status', '!=', 'excused')
    .execute();
  const early = marks.filter(({ startsAt, zone, markedAt }) =>
    isBeforeTheDay({ startsAt, timeZone: zone }, markedAt),
  );
  for (const [sessionId, its] of groupBy(early, (mark) => mark.sessionId))
    await saveMarks(
      work,
      sessionId,
      its.map(({ userId, markedById, markedAt }) => ({
        id: newId(),
        userId,
        markedById,
        status: 'cleared',
        markedAt: markedAt + 1,
      })),
    );
});
