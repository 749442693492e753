import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { invitationJob, invitationLetters } from './invitations';
import { importRoutes } from './routes';

export const importsFeature: Feature = {
  routes: importRoutes,
  jobs: [invitationJob],
  letters: invitationLetters,
  async erasePerson({ tx }, { id }) {
    await tx.deleteFrom('invitations').where('userId', '=', id).execute();
  },
  async exportPerson(db, { id }) {
    const row = await db
      .selectFrom('invitations')
      .select('requestedAt')
      .where('userId', '=', id)
      .executeTakeFirst();
    return { invitation: row ? { invitedAt: toInstant(row.requestedAt) } : null };
  },
};
