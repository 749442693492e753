import type { Probes } from '../probe';

export const probes: Probes = {
  'GET /me/cohorts': { allowed: ['student', 'stranger', 'outsider', 'volunteer', 'alumna', 'staff'] },
  'GET /cohorts/:id/members': {
    allowed: ['student', 'volunteer', 'alumna', 'staff'],
    call: ({ cohortId }) => ({ params: { id: cohortId } }),
  },
};
