import {
  type AnyDatabase,
  counter,
  createTable,
  id,
  integer,
  moment,
  optional,
  searchText,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'resources',
    {
      id,
      title: text(200),
      url: optional(text(2000)),
      fileKey: optional(id),
      fileType: text(16),
      topic: text(64),
      roles: integer,
      sessionId: optional(id),
      searchText,
      version: counter,
      createdAt: moment,
    },
    {
      indexes: [
        ['sessionId', 'createdAt', 'id'],
        ['fileKey'],
        ['createdAt', 'id'],
        ['topic', 'createdAt', 'id'],
      ],
    },
  );
  await createTable(db, 'uploads', { id, createdAt: moment });
}
