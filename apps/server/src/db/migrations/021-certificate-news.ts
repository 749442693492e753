import { type AnyDatabase, addColumn, bit } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await addColumn(db, 'certificates', 'isTold', bit(1));
}
