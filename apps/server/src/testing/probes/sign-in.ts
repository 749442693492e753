import { printSetupLink } from '../../features/sign-in/first-staff';
import type { Probes } from '../probe';
import { memberPersonas, personas } from '../world';

const email = 'ana@example.org';

export const probes: Probes = {
  'GET /config': { allowed: personas },
  'POST /auth/code': { allowed: personas, call: () => ({ body: { email } }) },
  'POST /auth/session': {
    allowed: personas,
    async call({ server }) {
      await server.visitor.call('POST /auth/code', { body: { email } });
      return { body: { email, code: server.lastCodeFor(email) ?? '' } };
    },
  },
  'DELETE /auth/session': { allowed: personas },
  // Only Clerk's signature opens it, and no account does.
  'POST /webhooks/clerk': { allowed: [] },
  'POST /auth/first-staff': {
    allowed: ['newcomer', ...memberPersonas],
    async call({ server }) {
      await server.context.db
        .updateTable('users')
        .set({ role: 'volunteer' })
        .where('role', '=', 'staff')
        .execute();
      await server.context.db.updateTable('users').set({ birthMonth: null }).execute();
      await printSetupLink(server.context);
      return { body: { key: server.printed.at(-1)?.split('key=')[1] ?? '', name: 'Dana Cole' } };
    },
  },
};
