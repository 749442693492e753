import { readToday } from '../../db/organization';
import type { Bulk, Probes } from '../probe';
import { earnCertificate } from '../safety';
import { memberPersonas, personas, type World } from '../world';

const hers = async (world: World) => ({ params: { id: await earnCertificate(world, world.student.id) } });

export const probes: Probes = {
  'GET /certificates/:id': { allowed: ['student', 'staff'], call: hers },
  'PUT /certificates/:id/link': {
    allowed: ['student'],
    call: async (world) => ({ ...(await hers(world)), body: {} }),
  },
  'DELETE /certificates/:id/link': { allowed: ['student'], call: hers },
  'GET /me/paused-certificate-links': { allowed: ['student', ...memberPersonas] },
  'PUT /users/:id/accepted-name': {
    allowed: ['staff'],
    call: ({ student }) => ({ params: { id: student.id }, body: { name: student.name } }),
  },
  'GET /certificate-links/:token': {
    allowed: personas,
    async call(world) {
      const { url } = await world.student.call('PUT /certificates/:id/link', {
        ...(await hers(world)),
        body: {},
      });
      return { params: { token: url.split('/verify/')[1] ?? '' } };
    },
  },
};

/** Last term's certificates were announced when it ended, so no server starts out with them all to send. */
export async function fill({ world }: Bulk): Promise<void> {
  const { db, clock } = world.server.context;
  const lastTerm = db
    .selectFrom('enrollments')
    .innerJoin('programs', 'programs.id', 'enrollments.programId')
    .select(['enrollments.id', 'enrollments.userId'])
    .where('programs.endDate', '<', await readToday(db, clock.now()))
    .where('enrollments.status', '=', 'approved');
  await db.insertInto('certificates').columns(['id', 'userId']).expression(lastTerm).execute();
}
