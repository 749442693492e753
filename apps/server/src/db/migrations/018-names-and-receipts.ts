import { type AnyDatabase, addColumn, addIndex, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await addColumn(db, 'schools', 'label', { ...text(400), initial: '' });
  await addColumn(db, 'schools', 'nameKey', { ...text(255), initial: '' });
  await addIndex(db, 'schools', ['nameKey']);
}
