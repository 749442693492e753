import { inBatches } from '../../db/values';
import type { Bulk, Probes } from '../probe';

export const probes: Probes = {
  'GET /reports/impact': { allowed: ['staff'] },
  'GET /reports/impact.csv': { allowed: ['staff'] },
  'GET /reports/terms': { allowed: ['staff'] },
};

/** Volunteers work for 50 employers, and someone has left every program. */
export async function fill({ world, cohorts, volunteerIds }: Bulk): Promise<void> {
  const { db } = world.server.context;
  for (const [index, ids] of inBatches(volunteerIds, Math.ceil(volunteerIds.length / 50)).entries())
    await db
      .updateTable('users')
      .set({ employer: `Firm ${index + 1}` })
      .where('id', 'in', ids)
      .execute();
  for (const batch of inBatches(cohorts)) {
    const rows = batch.map(({ programId }) => ({ programId, measure: 'registered', total: 1 }));
    await db.insertInto('pastStudentTotals').values(rows).execute();
  }
}
