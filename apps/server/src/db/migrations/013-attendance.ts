import { type AnyDatabase, bit, counter, createTable, id, integer, moment, optional, text } from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  const mark = { sessionId: id, userId: id, status: text(16), markedById: id, markedAt: moment };
  await createTable(db, 'attendance', mark, {
    primary: ['sessionId', 'userId'],
    indexes: [['userId', 'status', 'sessionId']],
  });
  await createTable(
    db,
    'attendanceMarks',
    { id, ...mark, receivedAt: moment },
    { primary: ['sessionId', 'id'], indexes: [['userId', 'sessionId']] },
  );
  await createTable(db, 'attendanceWatch', { id, programId: id }, { indexes: [['programId']] });
  await createTable(db, 'attendanceThresholds', { id, percent: integer, version: counter });
  await createTable(
    db,
    'certificates',
    {
      id,
      userId: id,
      shareToken: optional(id),
      showFullName: bit(0),
      showSchool: bit(0),
      showAttendance: bit(0),
    },
    { unique: [['shareToken']], indexes: [['userId']] },
  );
}
