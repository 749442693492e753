import { type AnyDatabase, counter, createTable, id, integer, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'emails',
    {
      id,
      kind: text(16),
      priority: integer,
      userId: optional(id),
      aboutId: optional(id),
      sourceId: optional(id),
      state: text(16),
      attempts: counter,
      fault: optional(text(500)),
      dueAt: moment,
      expiresAt: moment,
      settledAt: optional(moment),
      createdAt: moment,
    },
    {
      indexes: [
        ['state', 'priority', 'expiresAt', 'id', 'dueAt'],
        ['state', 'settledAt'],
        ['sourceId', 'state', 'id'],
        ['userId'],
      ],
    },
  );
  await createTable(db, 'mailFaults', { id, fault: text(500), since: moment });
}
