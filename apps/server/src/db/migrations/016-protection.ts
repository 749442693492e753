import {
  type AnyDatabase,
  addColumn,
  addIndex,
  bit,
  createTable,
  id,
  integer,
  moment,
  optional,
  text,
} from './schema';

export async function up(db: AnyDatabase): Promise<void> {
  await createTable(
    db,
    'concernMentions',
    { mention: id, concernId: id },
    { primary: ['mention', 'concernId'] },
  );
  await createTable(db, 'pastNames', { userId: id, name: text(120) }, { primary: ['userId', 'name'] });
  await createTable(
    db,
    'mailboxCounts',
    { id, mailboxHash: id, kind: text(100), count: integer, expiresAt: moment },
    { indexes: [['mailboxHash'], ['expiresAt']] },
  );
  await addColumn(db, 'users', 'acceptedName', optional(text(120)));
  await addColumn(db, 'users', 'mailbox', optional(text(254)));
  await addIndex(db, 'users', ['mailbox']);
  await addColumn(db, 'users', 'nameKey', optional(text(255)));
  await addIndex(db, 'users', ['nameKey', 'schoolId']);
  await addColumn(db, 'consents', 'addressedByStaff', bit(0));
  await addColumn(db, 'organization', 'contactEmail', optional(text(254)));
}
