import type { Probes } from '../probe';
import { memberPersonas } from '../world';

export const probes: Probes = {
  'GET /me': { allowed: memberPersonas },
  'PUT /me': {
    allowed: ['newcomer', ...memberPersonas],
    async call({ server, schoolId }) {
      await server.context.db.updateTable('users').set({ birthMonth: null }).execute();
      return {
        body: { name: 'Ana Núñez', role: 'student', schoolId, gradYear: 2028, birthMonth: '2000-05' },
      };
    },
  },
};
