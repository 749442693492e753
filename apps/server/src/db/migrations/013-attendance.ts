import { type AnyDatabase, createTable, id, moment, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'attendance',
    { sessionId: id, userId: id, status: text(16), markedById: id, markedAt: moment },
    { primary: ['sessionId', 'userId'], indexes: [['userId']] },
  );
}
