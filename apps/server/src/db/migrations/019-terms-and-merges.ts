import {
  type AnyDatabase,
  addColumn,
  addIndex,
  createTable,
  dropIndex,
  id,
  integer,
  moment,
  optional,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'termLocks', { id, lockedAt: moment });
  await createTable(
    db,
    'formerSchools',
    { id, schoolId: id, name: text(200), city: text(100), externalId: optional(text(64)) },
    { indexes: [['schoolId'], ['externalId']] },
  );
  await createTable(db, 'formerPrograms', { id, programId: id }, { indexes: [['programId']] });
  await addColumn(db, 'enrollments', 'wasLeftBehind', optional(integer));
  await addIndex(db, 'enrollments', ['wasLeftBehind']);
  await addIndex(db, 'programs', ['seatsToOffer']);

  // Two terms that are joined may each bring a survey.
  await dropIndex(db, 'surveys', ['term']);
  await addIndex(db, 'surveys', ['term', 'id']);
}
