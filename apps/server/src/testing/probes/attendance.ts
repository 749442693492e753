import { sql } from 'kysely';
import { inBatches } from '../../db/values';
import type { Bulk, Probes } from '../probe';
import { memberPersonas } from '../world';

export const probes: Probes = {
  'GET /sessions/:id/attendance': {
    allowed: ['volunteer', 'staff'],
    call: ({ sessionId }) => ({ params: { id: sessionId } }),
  },
  'POST /sessions/:id/attendance': {
    allowed: ['volunteer', 'staff'],
    call: ({ sessionId, student }) => ({
      params: { id: sessionId },
      body: { marks: [{ userId: student.id, status: 'present' }] },
    }),
  },
  'GET /me/classes': { allowed: ['volunteer', 'alumna', 'staff'] },
  'GET /me/attendance': { allowed: ['student', ...memberPersonas] },
  'GET /me/attendance/sessions': { allowed: ['student', ...memberPersonas] },
  'GET /attendance': { allowed: ['staff'], call: () => ({ query: { only: 'drifting' } }) },
  'GET /programs/:id/attendance-threshold': {
    allowed: ['staff'],
    call: ({ programId }) => ({ params: { id: programId } }),
  },
  'PUT /programs/:id/attendance-threshold': {
    allowed: ['staff'],
    call: ({ programId }) => ({ params: { id: programId }, body: { percent: 75 } }),
  },
};

/** Marks every past session. By the random last digits of ids, one student in eight misses half of them. */
export async function fill({ world, cohorts }: Bulk): Promise<void> {
  const { db, clock } = world.server.context;
  const status = sql`case when substr(enrollments.userId, -1) < '2' and substr(sessions.id, -1) < '8' then 'absent' else 'present' end`;
  for (const programIds of inBatches([...new Set(cohorts.map(({ programId }) => programId))], 100)) {
    const marks = db
      .selectFrom('enrollments')
      .innerJoin('sessions', 'sessions.cohortId', 'enrollments.cohortId')
      .select([
        'sessions.id',
        'enrollments.userId',
        status.as('status'),
        sql.val(world.volunteer.id).as('by'),
        'sessions.startsAt',
      ])
      .where('enrollments.programId', 'in', programIds)
      .where('enrollments.status', '=', 'approved')
      .where('sessions.startsAt', '<', clock.now());
    await db
      .insertInto('attendance')
      .columns(['sessionId', 'userId', 'status', 'markedById', 'markedAt'])
      .expression(marks)
      .execute();
  }
}
