import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { recordRoutes } from './record-routes';
import { rosterRoutes } from './roster-routes';
import { deriveSeatPeriods } from './seat-history';

export const attendanceFeature: Feature = {
  routes: [...rosterRoutes, ...recordRoutes],
  upgrades: [deriveSeatPeriods],

  // Marks that she made for others stay. They hold only her id, which then names nobody.
  async erasePerson({ tx }, { id }) {
    await tx.deleteFrom('attendance').where('userId', '=', id).execute();
    await tx.deleteFrom('attendanceMarks').where('userId', '=', id).execute();
  },

  async exportPerson(db, { id }) {
    const marks = await db
      .selectFrom('attendance')
      .innerJoin('sessions', 'sessions.id', 'attendance.sessionId')
      .select(['title', 'startsAt', 'status'])
      .where('userId', '=', id)
      .orderBy('startsAt')
      .execute();
    return { attendance: marks.map((mark) => ({ ...mark, startsAt: toInstant(mark.startsAt) })) };
  },
};
