import type { Probes } from '../probe';
import { memberPersonas } from '../world';

export const probes: Probes = {
  'GET /me/enrollments': {
    allowed: ['student', ...memberPersonas.filter((persona) => persona !== 'student')],
  },
  'GET /enrollments': { allowed: ['staff'], call: () => ({ query: { status: 'approved' } }) },
  'POST /enrollments': {
    allowed: ['student', 'stranger'],
    call: async ({ server, schoolId }) => ({
      body: { programId: (await server.add.program(schoolId)).programId },
    }),
  },
  'PATCH /enrollments/:id': {
    allowed: ['student', 'staff'],
    call: ({ enrollmentId }) => ({ params: { id: enrollmentId }, body: { status: 'withdrawn' } }),
  },
  'POST /enrollments/changes': {
    allowed: ['staff'],
    call: ({ enrollmentId }) => ({ body: { ids: [enrollmentId], status: 'declined' } }),
  },
};
