import { type AnyDatabase, createTable, id, longText, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'notifications',
    {
      id,
      userId: id,
      kind: text(16),
      title: text(400),
      body: longText,
      targetType: text(32),
      targetId: id,
      uniqueKey: optional(text(200)),
      expiresAt: optional(moment),
      dispatchedAt: optional(moment),
      readAt: optional(moment),
      sentAt: moment,
    },
    { unique: [['userId', 'uniqueKey']], indexes: [['userId', 'sentAt', 'id'], ['dispatchedAt']] },
  );
}
