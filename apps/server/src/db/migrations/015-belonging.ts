import {
  type AnyDatabase,
  addColumn,
  addIndex,
  bit,
  counter,
  createTable,
  dropIndex,
  id,
  moment,
  optional,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(db, 'upgrades', { id, position: text(255), finishedAt: optional(moment) });
  await createTable(
    db,
    'auditSubjects',
    { subjectId: id, entryId: id },
    { primary: ['subjectId', 'entryId'], indexes: [['entryId']] },
  );
  await createTable(
    db,
    'pastMemberships',
    { id, cohortId: id, userId: id, seated: bit(0), startedAt: moment, endedAt: moment },
    {
      indexes: [
        ['userId', 'cohortId'],
        ['cohortId', 'endedAt'],
      ],
    },
  );
  await addColumn(db, 'cohortMembers', 'seatedAt', optional(moment));
  await addColumn(db, 'programs', 'seatsToOffer', counter);
  await addColumn(db, 'enrollments', 'lapsedFrom', optional(text(16)));
  await addIndex(db, 'enrollments', ['programId', 'status', 'createdAt', 'id']);
  await addIndex(db, 'enrollments', ['programId', 'id']);
  await addIndex(db, 'schools', ['timeZone']);

  // The line goes by time of registration, and drifting is worked out from the marks alone.
  await dropIndex(db, 'enrollments', ['programId', 'waitlistOrder']);
  await db.schema.alterTable('enrollments').dropColumn('waitlistOrder').execute();
  await db.schema.dropTable('attendanceWatch').execute();
}
