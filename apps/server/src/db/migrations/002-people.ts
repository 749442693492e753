import {
  type AnyDatabase,
  bit,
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
    'users',
    {
      id,
      clerkId: optional(id),
      email: text(254),
      name: text(120),
      phone: optional(text(32)),
      role: text(16),
      schoolId: optional(id),
      gradYear: optional(integer),
      birthMonth: optional(text(7)),
      employer: optional(text(200)),
      sharePhone: bit(0),
      shareEmail: bit(0),
      notifyReminders: bit(1),
      notifyEnrollment: bit(1),
      notifyByEmail: bit(1),
      verifiedAt: optional(moment),
      suspendedAt: optional(moment),
      searchText,
      version: counter,
      createdAt: moment,
    },
    {
      unique: [['email'], ['clerkId']],
      indexes: [
        ['searchText', 'id'],
        ['role', 'searchText', 'id'],
        ['gradYear', 'searchText', 'id'],
        ['schoolId', 'searchText', 'id'],
        ['verifiedAt', 'searchText', 'id'],
        ['gradYear', 'role', 'schoolId'],
      ],
      sparse: ['suspendedAt'],
    },
  );
  await createTable(
    db,
    'userWords',
    { word: text(40), position: text(88), previous: text(40), userId: id },
    { primary: ['word', 'position'], indexes: [['userId', 'word']] },
  );
  await createTable(
    db,
    'schools',
    {
      id,
      name: text(200),
      city: text(100),
      timeZone: text(64),
      externalId: optional(id),
      active: bit(1),
      searchText,
      archivedAt: optional(moment),
      version: counter,
      createdAt: moment,
    },
    { unique: [['externalId']], indexes: [['searchText', 'id']] },
  );
  await createTable(db, 'organization', { id, name: text(200), timeZone: text(64), version: counter });
}
