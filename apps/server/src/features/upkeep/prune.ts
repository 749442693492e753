import { setImmediate as nextTurn } from 'node:timers/promises';
import { day, hour } from '@finlit/shared/time/units';
import { type SqlBool, sql } from 'kysely';
import type { Database, Tables } from '../../db/tables';
import type { Job } from '../../jobs/job';

type Retention = {
  [Table in keyof Tables]: {
    table: Table;
    key: keyof Tables[Table] & string;
    /** A row goes once this moment is `keep` old. It stays while the moment is null. */
    since: keyof Tables[Table] & string;
    keep: number;
  };
}[keyof Tables];

const retentions: Retention[] = [
  // The row outlives its code by a day, because it holds the day's count of wrong codes.
  { table: 'signInCodes', key: 'email', since: 'expiresAt', keep: day },
  { table: 'signIns', key: 'tokenHash', since: 'expiresAt', keep: 0 },
  { table: 'setupLinks', key: 'keyHash', since: 'expiresAt', keep: 0 },
  { table: 'idempotencyKeys', key: 'keyHash', since: 'createdAt', keep: 7 * day },
  { table: 'jobs', key: 'id', since: 'failedAt', keep: 30 * day },
  { table: 'notifications', key: 'id', since: 'dispatchedAt', keep: 365 * day },
];

const batchSize = 500;

/** In small steps, so that no lock is held long and requests get their turn. */
async function prune(db: Database, { table, key, since, keep }: Retention, now: number): Promise<void> {
  const isOld = sql<SqlBool>`${sql.ref(since)} < ${now - keep}`;
  while (true) {
    const rows = await db
      .selectFrom(table)
      .select(sql.ref(key).as('key'))
      .where(isOld)
      .limit(batchSize)
      .execute();
    if (rows.length === 0) return;
    const keys = rows.map((row) => row.key);
    await db.deleteFrom(table).where(sql.ref(key), 'in', keys).where(isOld).execute();
    await nextTurn();
  }
}

export const pruneOldRows: Job = {
  kind: 'prune-old-rows',
  queue: 'upkeep',
  every: hour,
  async run({ db, clock }) {
    for (const retention of retentions) await prune(db, retention, clock.now());
  },
};
