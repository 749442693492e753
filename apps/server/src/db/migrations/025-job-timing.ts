import { type AnyDatabase, addColumn, moment, optional } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await addColumn(db, 'jobs', 'timedAt', optional(moment));
}
