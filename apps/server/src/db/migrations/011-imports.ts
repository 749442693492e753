import { type AnyDatabase, counter, createTable, id, integer, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'imports', {
    id,
    kind: text(16),
    created: integer,
    updated: integer,
    unchanged: integer,
    createdAt: moment,
  });
  await createTable(db, 'importLocks', { kind: text(16), lockedAt: moment }, { primary: ['kind'] });
  await createTable(
    db,
    'invitations',
    { userId: id, importId: id, requestedAt: optional(moment), dueAt: optional(moment), attempts: counter },
    { primary: ['userId'], indexes: [['importId', 'dueAt']] },
  );
}
