import type { Probes } from '../probe';

export const probes: Probes = {
  'GET /users': { allowed: ['staff'] },
  'GET /users/:id': { allowed: ['staff'], call: ({ student }) => ({ params: { id: student.id } }) },
};
