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
    'programs',
    {
      id,
      schoolId: id,
      title: text(200),
      term: text(100),
      description: longText,
      capacity: integer,
      registrationOpen: bit(0),
      startDate: day,
      endDate: day,
      lockCount: counter,
      searchText,
      archivedAt: optional(moment),
      version: counter,
      createdAt: moment,
    },
    {
      indexes: [
        ['term', 'startDate', 'id'],
        ['schoolId', 'startDate', 'id'],
        ['startDate', 'id'],
      ],
    },
  );
  await createTable(
    db,
    'cohorts',
    { id, programId: id, name: text(200), archivedAt: optional(moment), version: counter, createdAt: moment },
    { indexes: [['programId']] },
  );
  await createTable(
    db,
    'cohortMembers',
    { cohortId: id, userId: id, createdAt: moment },
    { primary: ['cohortId', 'userId'], indexes: [['userId', 'cohortId']] },
  );
  await createTable(
    db,
    'enrollments',
    {
      id,
      userId: id,
      programId: id,
      status: text(16),
      active: optional(integer),
      cohortId: optional(id),
      waitlistOrder: optional(integer),
      version: counter,
      createdAt: moment,
      updatedAt: moment,
    },
    {
      unique: [['userId', 'programId', 'active']],
      indexes: [
        ['programId', 'status', 'cohortId'],
        ['programId', 'waitlistOrder'],
        ['programId', 'active', 'userId'],
        ['createdAt', 'id'],
        ['status', 'createdAt', 'id'],
      ],
    },
  );
}
