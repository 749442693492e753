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
  await createTable(
    db,
    'surveys',
    {
      id,
      title: text(200),
      audience: text(16),
      term: optional(text(200)),
      stage: text(16),
      questions: longText,
      asksRace: bit(0),
      beforeCount: counter,
      afterCount: counter,
      searchText,
      closedAt: optional(moment),
      version: counter,
      createdAt: moment,
    },
    { unique: [['term']], indexes: [['stage'], ['createdAt', 'id']] },
  );
  await createTable(
    db,
    'surveyAnswers',
    {
      userId: id,
      surveyId: id,
      round: text(16),
      choices: text(100),
      interest: optional(integer),
      createdAt: moment,
    },
    { primary: ['userId', 'surveyId', 'round'] },
  );
  await createTable(
    db,
    'surveyTotals',
    { surveyId: id, schoolId: id, measure: text(40), total: integer },
    { primary: ['surveyId', 'schoolId', 'measure'] },
  );
  await createTable(
    db,
    'pastStudentTotals',
    { programId: id, measure: text(40), total: integer },
    { primary: ['programId', 'measure'] },
  );
  await createTable(
    db,
    'pastVolunteerTotals',
    { programId: id, employer: text(200), minutes: integer },
    { primary: ['programId', 'employer'] },
  );
}
