import { type AnyDatabase, createTable, id, longText, moment } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'seriesCache',
    { seriesId: id, observations: longText, fetchedAt: moment },
    { primary: ['seriesId'] },
  );
}
