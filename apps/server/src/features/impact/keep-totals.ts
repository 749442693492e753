// What a person added to the report is moved into totals before her account is erased.

import { sql } from 'kysely';
import { upsert } from '../../db/dialect';
import type { Work } from '../../db/transact';
import { reachedMeasure, readPlaces } from './places';
import { selectTimeGiven } from './volunteer-time';

export async function keepStudentTotals({ tx, now }: Work, userId: string): Promise<void> {
  const reachedIn = new Set<string>();
  for (const place of await readPlaces(tx, now, 'userId', [userId])) {
    const { programId, term, schoolId, wasReached, counts } = place;
    for (const scope of wasReached ? [{}, { term }, { schoolId }, { term, schoolId }] : []) {
      const key = JSON.stringify(scope);
      if (!reachedIn.has(key)) counts[reachedMeasure(scope)] = 1;
      reachedIn.add(key);
    }
    for (const [measure, total] of Object.entries(counts)) {
      const row = { programId, measure, total };
      await upsert(tx, tx.insertInto('pastStudentTotals').values(row), { total: sql`total + ${total}` });
    }
  }
}

export async function keepVolunteerTotals({ tx, now }: Work, userId: string): Promise<void> {
  const rows = await selectTimeGiven(tx, now).where('teaching.userId', '=', userId).execute();
  if (!rows[0]) return;
  // An employer that only she lists would point to her.
  const colleague = await tx
    .selectFrom('users')
    .select('id')
    .where('role', 'in', ['volunteer', 'alumna'])
    .where(sql`lower(employer)`, '=', sql`lower(${rows[0].employer})`)
    .where('id', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  for (const { programId, employer, minutes } of rows) {
    const row = { programId, employer: colleague ? employer : '', minutes };
    await upsert(tx, tx.insertInto('pastVolunteerTotals').values(row), {
      minutes: sql`minutes + ${minutes}`,
    });
  }
}
