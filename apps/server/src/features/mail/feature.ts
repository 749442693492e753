import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { mailRoutes } from './routes';

export const mailFeature: Feature = {
  routes: mailRoutes,
  async erasePerson({ tx }, { id }) {
    await tx.deleteFrom('emails').where('userId', '=', id).execute();
  },
  async exportPerson(db, { id }) {
    const emails = await db
      .selectFrom('emails')
      .select(['kind', 'state', 'createdAt'])
      .where('userId', '=', id)
      .orderBy('id')
      .execute();
    return {
      emails: emails.map(({ createdAt, ...email }) => ({ ...email, queuedAt: toInstant(createdAt) })),
    };
  },
};
