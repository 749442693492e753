import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { sendReminders } from './reminders';
import { scheduleRoutes } from './routes';

const personalTables = ['rsvps', 'sessionVolunteers'] as const;

export const scheduleFeature: Feature = {
  routes: scheduleRoutes,
  jobs: [sendReminders],

  async erasePerson({ tx }, { id }) {
    for (const table of personalTables) await tx.deleteFrom(table).where('userId', '=', id).execute();
  },

  async exportPerson(db, { id }) {
    const [rsvps, sessionsTaught] = await Promise.all(
      personalTables.map(async (table) => {
        const sessions = await db
          .selectFrom('sessions')
          .select(['title', 'startsAt'])
          .where('id', 'in', db.selectFrom(table).select('sessionId').where('userId', '=', id))
          .orderBy('startsAt')
          .execute();
        return sessions.map(({ title, startsAt }) => ({ title, startsAt: toInstant(startsAt) }));
      }),
    );
    return { rsvps, sessionsTaught };
  },
};
