import type { AnyDatabase } from './schema';

export async function up(_db: AnyDatabase): Promise<void> {}
