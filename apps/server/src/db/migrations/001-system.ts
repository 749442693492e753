import { type AnyDatabase, counter, createTable, id, longText, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'jobs',
    {
      id,
      kind: text(64),
      queue: text(32),
      payload: longText,
      runAt: moment,
      attempts: counter,
      uniqueKey: optional(text(255)),
      failedAt: optional(moment),
      lastError: optional(text(500)),
      createdAt: moment,
    },
    { unique: [['uniqueKey']], indexes: [['queue', 'failedAt', 'runAt']] },
  );
  await createTable(
    db,
    'idempotencyKeys',
    { keyHash: id, userId: id, response: optional(longText), createdAt: moment },
    { primary: ['keyHash'], indexes: [['createdAt']] },
  );
  await createTable(
    db,
    'auditEntries',
    {
      id,
      actorId: id,
      route: text(120),
      action: text(200),
      targetId: optional(id),
      detail: optional(text(500)),
      createdAt: moment,
    },
    {
      indexes: [['createdAt', 'id'], ['actorId', 'createdAt', 'id'], ['targetId'], ['route']],
      sparse: ['detail'],
    },
  );
}
