import { type AnyDatabase, addColumn, createTable, day, id, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'skippedDates', { seriesId: id, day }, { primary: ['seriesId', 'day'] });
  await addColumn(db, 'uploads', 'fileName', optional(text(200)));
}
