import type { Database } from '../db/tables';

/** Her name, and then each that she has had before. */
export async function readNames(db: Database, userId: string): Promise<string[]> {
  const now = await db.selectFrom('users').select('name').where('id', '=', userId).execute();
  const before = await db.selectFrom('pastNames').select('name').where('userId', '=', userId).execute();
  return [...new Set([...now, ...before].map(({ name }) => name))];
}
