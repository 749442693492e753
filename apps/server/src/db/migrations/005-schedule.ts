import {
  type AnyDatabase,
  counter,
  createTable,
  id,
  longText,
  moment,
  optional,
  searchText,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'sessions',
    {
      id,
      kind: text(16),
      cohortId: optional(id),
      seriesId: optional(id),
      lessonId: optional(id),
      title: text(200),
      description: optional(longText),
      startsAt: moment,
      endsAt: moment,
      timeZone: optional(text(64)),
      location: optional(text(200)),
      videoUrl: optional(text(2000)),
      audience: counter,
      searchText: { ...searchText, initial: '' },
      scheduledAt: moment,
      remindedAt: optional(moment),
      cancelledAt: optional(moment),
      version: counter,
      createdAt: moment,
    },
    {
      indexes: [
        ['cohortId', 'startsAt', 'id'],
        ['startsAt', 'id', 'endsAt'],
        ['seriesId', 'startsAt'],
      ],
      sparse: ['cancelledAt'],
    },
  );
  await createTable(
    db,
    'sessionVolunteers',
    { sessionId: id, userId: id },
    { primary: ['sessionId', 'userId'], indexes: [['userId', 'sessionId']] },
  );
  await createTable(
    db,
    'rsvps',
    { sessionId: id, userId: id, createdAt: moment },
    { primary: ['sessionId', 'userId'], indexes: [['userId'], ['sessionId', 'createdAt', 'userId']] },
  );
  await createTable(
    db,
    'calendarFeeds',
    { userId: id, tokenHash: id, createdAt: moment },
    { primary: ['userId'], unique: [['tokenHash']] },
  );
}
