import {
  type AnyDatabase,
  bit,
  counter,
  createTable,
  day,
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
    'postings',
    {
      id,
      title: text(200),
      employer: text(200),
      location: text(200),
      type: text(16),
      deadline: optional(day),
      listedThrough: day,
      applyUrl: text(2000),
      description: optional(longText),
      paid: optional(integer),
      remote: bit(0),
      minGrade: optional(integer),
      maxGrade: optional(integer),
      minAge: optional(integer),
      maxAge: optional(integer),
      suggested: bit(0),
      suggestedBy: optional(id),
      searchText,
      archivedAt: optional(moment),
      version: counter,
      createdAt: moment,
    },
    { indexes: [['suggested', 'archivedAt', 'listedThrough', 'id'], ['suggestedBy'], ['searchText']] },
  );
  await createTable(
    db,
    'savedPostings',
    {
      userId: id,
      postingId: id,
      stage: text(16),
      timeZone: text(64),
      remindAt: optional(moment),
      savedAt: moment,
    },
    { primary: ['userId', 'postingId'], indexes: [['postingId'], ['remindAt']] },
  );
}
