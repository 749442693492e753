import { type AnyDatabase, addColumn, createTable, id, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'webPushKeys', { id, publicKey: text(100), privateKey: text(100) });
  await addColumn(db, 'devices', 'endpoint', optional(text(2000)));
  await addColumn(db, 'devices', 'p256dh', optional(text(100)));
  await addColumn(db, 'devices', 'auth', optional(text(100)));
}
