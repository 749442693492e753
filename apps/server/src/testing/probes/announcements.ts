import type { Probes } from '../probe';
import type { World } from '../world';

const toCohort = ({ cohortId }: World) => ({
  body: {
    title: 'Bring a calculator',
    body: 'We start on compound interest.',
    audience: { cohortIds: [cohortId] },
  },
});

export const probes: Probes = {
  'GET /announcements': { allowed: ['staff'] },
  'GET /announcements/:id': {
    allowed: ['student', 'volunteer', 'alumna', 'staff'],
    async call(world) {
      const { id } = await world.staff.call('POST /announcements', toCohort(world));
      await world.server.drain();
      return { params: { id } };
    },
  },
  'POST /announcements/head-count': { allowed: ['staff'], call: () => ({ body: { roles: ['student'] } }) },
  'POST /announcements': { allowed: ['staff'], call: toCohort },
};
