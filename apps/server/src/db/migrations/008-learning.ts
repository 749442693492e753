import {
  type AnyDatabase,
  bit,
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
  const ordered = {
    id,
    title: text(200),
    position: integer,
    starterKey: optional(id),
    version: counter,
    createdAt: moment,
  };
  await createTable(
    db,
    'modules',
    { ...ordered, summary: text(200) },
    { unique: [['starterKey']], indexes: [['position', 'id']] },
  );
  await createTable(
    db,
    'lessons',
    {
      ...ordered,
      moduleId: id,
      kind: text(16),
      url: optional(text(2000)),
      fileKey: optional(id),
      body: longText,
      facilitatorNotes: longText,
      facilitatorOnly: bit(0),
      minutes: optional(integer),
      searchText,
      archivedAt: optional(moment),
    },
    { unique: [['starterKey']], indexes: [['moduleId', 'position'], ['fileKey']] },
  );
  await createTable(
    db,
    'lessonQuestions',
    {
      id,
      lessonId: id,
      position: integer,
      prompt: text(500),
      choices: longText,
      answer: integer,
      explanation: text(1000),
    },
    { indexes: [['lessonId', 'position']] },
  );
  await createTable(
    db,
    'lessonAnswers',
    { userId: id, questionId: id, choice: integer, createdAt: moment },
    { primary: ['userId', 'questionId'], indexes: [['questionId']] },
  );
  await createTable(
    db,
    'lessonProgress',
    { userId: id, lessonId: id, openedAt: moment, finishedAt: optional(moment) },
    { primary: ['userId', 'lessonId'], indexes: [['lessonId']] },
  );
}
