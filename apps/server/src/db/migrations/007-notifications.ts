import {
  type AnyDatabase,
  counter,
  createTable,
  id,
  integer,
  longText,
  moment,
  optional,
  searchText,
  text,
} from './schema';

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
    { unique: [['userId', 'uniqueKey']], indexes: [['userId', 'sentAt', 'id', 'readAt'], ['dispatchedAt']] },
  );
  await createTable(
    db,
    'announcements',
    {
      id,
      title: text(200),
      body: longText,
      audience: longText,
      audienceLabel: longText,
      headCount: integer,
      reached: counter,
      lastUserId: id,
      finishedAt: optional(moment),
      searchText,
      createdAt: moment,
    },
    { indexes: [['createdAt', 'id']] },
  );
  await createTable(
    db,
    'devices',
    { token: text(200), userId: id, signInHash: id, registeredAt: moment },
    { primary: ['token'], indexes: [['userId']] },
  );
  await createTable(
    db,
    'deliveries',
    {
      id,
      batchId: id,
      notificationId: id,
      userId: id,
      token: optional(text(200)),
      ticketId: optional(id),
      sentAt: optional(moment),
      createdAt: moment,
    },
    { indexes: [['batchId'], ['userId']] },
  );
  await createTable(
    db,
    'deliveryTallies',
    { channel: text(16), hourAt: moment, sent: counter, failed: counter, lastFault: optional(text(500)) },
    { primary: ['channel', 'hourAt'] },
  );
  await createTable(
    db,
    'unsubscribeLinks',
    { tokenHash: id, userId: id, createdAt: moment },
    { primary: ['tokenHash'], indexes: [['userId'], ['createdAt']] },
  );
}
